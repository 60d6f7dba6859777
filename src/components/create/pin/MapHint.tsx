import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';

type MapHintProps = { text: string };

/** Sits above the map's credit and scale, and lets touches through. */
export function MapHint({ text }: MapHintProps): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-x-3 bottom-8 items-center">
      <View className="rounded-full bg-ground/90 px-3 py-1.5">
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}
