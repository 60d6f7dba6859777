import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/design-system';

/** Takes every touch for a moment after `ignoreSecondTap`. */
export function DoubleTapOverlay(): ReactElement | null {
  const isGuarded = useDoubleTapGuard();
  if (!isGuarded) return null;
  return (
    <View collapsable={false} className="absolute inset-0" onStartShouldSetResponder={() => true} />
  );
}
