import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageFooter } from './PageFooter';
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
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer
    ? footerHeight + sizes.gutter
    : Math.max(insets.bottom, sizes.gutter);
  const measuredFooter = footer && (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <PageFooter className="border-x border-t border-line bg-raised">{footer}</PageFooter>
    </View>
  );

  return (
    <SheetFrame title={title} footer={measuredFooter} onClose={onClose}>
      <BottomSheetScrollView>
        <SheetTitle title={title} onClose={onClose} />
        <View className={`px-gutter ${className}`} style={{ paddingBottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
