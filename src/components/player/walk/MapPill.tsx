import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';

type MapPillProps = { leading: ReactNode; label: string; isLabelHidden?: boolean };

export function MapPill({ leading, label, isLabelHidden = false }: MapPillProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className={`flex-row items-center gap-2 rounded-full border border-line bg-ground/90 py-1.5 ${isLabelHidden ? 'px-1.5' : 'px-3'}`}
    >
      {leading}
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
    </View>
  );
}
