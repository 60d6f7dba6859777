import { CALLOUT_ICONS, type Callout } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { Icon, Text } from '@/design-system';

type CalloutRowProps = { callout: Callout; textStyle: TextStyle };

export function CalloutRow({ callout: { kind, text }, textStyle }: CalloutRowProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <View accessible className="flex-row gap-3">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-chip">
        <Icon name={CALLOUT_ICONS[kind]} size={18} tone="accent" />
      </View>
      <View className="flex-1">
        <Text variant="smallStrong" tone="accent">
          {t(`callouts.${kind}`)}
        </Text>
        <Text tone="secondary" style={textStyle}>
          {text}
        </Text>
      </View>
    </View>
  );
}
