import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

type PageFooterProps = { className?: string; children: ReactNode };

/** Pins the screen's primary button under the thumb, clear of the home indicator. */
export function PageFooter({ className = '', children }: PageFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`gap-2.5 px-gutter pt-3 ${className}`}
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
