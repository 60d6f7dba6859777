import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

const FONT_SIZE = { min: 14, max: 30, step: 2 };

const BUTTONS = [
  { labelKey: 'reading.smaller', change: -FONT_SIZE.step, variant: 'caption' },
  { labelKey: 'reading.larger', change: FONT_SIZE.step, variant: 'section' },
] as const;

export function TextSizeButtons(): ReactElement {
  const { t } = useTranslation('player');
  const [fontSize, setFontSize] = useSetting('transcriptFontSize');
  return (
    <View className="flex-row rounded-full bg-chip">
      {BUTTONS.map(({ labelKey, change, variant }) => {
        const nextSize = fontSize + change;
        const isAtLimit = nextSize < FONT_SIZE.min || nextSize > FONT_SIZE.max;
        return (
          <Touchable
            key={labelKey}
            aria-label={t(labelKey)}
            disabled={isAtLimit}
            className="h-target w-target items-center justify-center"
            onPress={() => setFontSize(nextSize)}
          >
            <Text variant={variant} tone={isAtLimit ? 'muted' : 'primary'} allowFontScaling={false}>
              A
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
