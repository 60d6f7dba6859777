import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';
import { sizes } from './theme';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Classes for the content, such as `gap-3`. */
  className?: string;
  children: ReactNode;
};

/** A sheet as tall as its content, open while mounted. Forms with text fields are screens instead. */
export function Sheet({ title, onClose, className = '', children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetScrollView>
        <SheetTitle title={title} onClose={onClose} />
        <View
          className={`px-gutter ${className}`}
          style={{ paddingBottom: Math.max(insets.bottom, sizes.gutter) }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
