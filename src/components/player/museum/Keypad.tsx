import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useIsCompact } from '@/design-system';

const DIGIT_ROWS = ['123', '456', '789'];

type KeypadProps = { entry: string; onChange: (text: string) => void };

export function Keypad({ entry, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation('player');
  const isCompact = useIsCompact();
  const gap = isCompact ? 'gap-1.5' : 'gap-2.5';

  function renderKey(
    label: string,
    nextText: string,
    content: ReactNode,
    surface = '',
  ): ReactElement {
    return (
      <Touchable
        key={label}
        aria-label={label}
        className={`flex-1 items-center justify-center rounded-full ${isCompact ? 'min-h-target' : 'min-h-[60px]'} ${surface}`}
        onPress={() => {
          void selectionAsync();
          onChange(nextText);
        }}
      >
        {content}
      </Touchable>
    );
  }

  function renderDigit(digit: string): ReactElement {
    return renderKey(digit, entry + digit, <Text variant="title">{digit}</Text>, 'bg-chip');
  }

  return (
    <View className={gap}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className={`flex-row ${gap}`}>
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View className={`flex-row ${gap}`}>
        {renderKey(
          t('keypad.clear'),
          '',
          <Text variant="label" tone="secondary">
            {t('keypad.clear')}
          </Text>,
        )}
        {renderDigit('0')}
        {renderKey(
          t('keypad.backspace'),
          entry.slice(0, -1),
          <Icon name="delete" size={24} tone="secondary" />,
        )}
      </View>
    </View>
  );
}
