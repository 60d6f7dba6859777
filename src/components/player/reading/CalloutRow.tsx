import type { Callout } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalloutIcon } from './CalloutIcon';
import { ReadingText } from './ReadingText';

type CalloutRowProps = { callout: Callout };

export function CalloutRow({ callout: { kind, text } }: CalloutRowProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <View accessible className="flex-row gap-3">
      <CalloutIcon kind={kind} />
      <View className="flex-1">
        <ReadingText variant="smallStrong" tone="accent">
          {t(`callouts.${kind}`)}
        </ReadingText>
        <ReadingText tone="secondary">{text}</ReadingText>
      </View>
    </View>
  );
}
