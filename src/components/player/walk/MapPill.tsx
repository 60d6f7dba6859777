import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';

type MapPillProps = { leading: ReactNode; label: string };

export function MapPill({ leading, label }: MapPillProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-ground/90 px-3 py-1.5">
      {leading}
      <Text variant="caption">{label}</Text>
    </View>
  );
}
