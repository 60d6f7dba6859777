import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from './theme';

type PageBodyProps = {
  /** Classes for the content, such as `gap-4`. */
  className?: string;
  /** Space to keep clear at the end, such as `useTabBarClearance()`. */
  bottomClearance?: number;
  children: ReactNode;
  ref?: Ref<ScrollView>;
};

/** The scrolling part of a `Page`, with the side margins. */
export function PageBody({
  className = '',
  bottomClearance,
  children,
  ref,
}: PageBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View
        className={`grow px-gutter ${className}`}
        style={{ paddingBottom: bottomClearance ?? insets.bottom + sizes.gutter }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
