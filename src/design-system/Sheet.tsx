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
  /** Pinned below the content, which scrolls when it is too tall. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A sheet as tall as its content, open while mounted. Forms with text fields are screens instead. */
export function Sheet({
  title,
  onClose,
  className = '',
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame title={title} footer={footer} onClose={onClose}>
      <BottomSheetScrollView enableFooterMarginAdjustment={Boolean(footer)}>
        <SheetTitle title={title} onClose={onClose} />
        <View
          className={`px-gutter ${className}`}
          style={{ paddingBottom: Math.max(footer ? 0 : insets.bottom, sizes.gutter) }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
