import { formatClock, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useIsCompact } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { getRoomHint } from '../stopLabels';
import { useTour } from '../useTour';
import { PreviewLayout } from './PreviewLayout';

type StopPreviewProps = {
  stop: Stop;
  /** False for the stop that is suggested while the entry is empty. */
  isMatch: boolean;
  onOpen: (stopId: string) => void;
};

export function StopPreview({ stop, isMatch, onOpen }: StopPreviewProps): ReactElement {
  const { t } = useTranslation('player');
  const { formatSpokenClock } = useFormatters();
  const isCompact = useIsCompact();
  const isHeard = useTour(({ state }) => state.progress.completedStopIds.includes(stop.id));
  const numberLabel = t(isMatch ? 'stopNumber' : 'keypad.suggestion', { number: stop.number });
  const roomHint = getRoomHint(stop);
  const spokenParts = [
    numberLabel,
    stop.title,
    isHeard && t('stopState.heard'),
    formatSpokenClock(stop.audioSec),
    roomHint,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      className="grow"
      onPress={() => onOpen(stop.id)}
    >
      <PreviewLayout photoUrl={stop.photoUrls[0]}>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" tone={isMatch ? 'secondary' : 'accent'} className="flex-1">
            {`${numberLabel} · ${formatClock(stop.audioSec)}`}
          </Text>
          {isMatch && (
            <>
              <Icon name={isHeard ? 'check-circle' : 'check'} size={14} tone="success" />
              <Text variant="caption" tone="success">
                {t(isHeard ? 'stopState.heard' : 'keypad.match')}
              </Text>
            </>
          )}
        </View>
        <Text variant={isCompact ? 'label' : 'heading'} numberOfLines={2}>
          {stop.title}
        </Text>
        {roomHint ? (
          <Text variant={isCompact ? 'caption' : 'small'} tone="secondary">
            {roomHint}
          </Text>
        ) : null}
      </PreviewLayout>
    </Touchable>
  );
}
