import { formatClock, getLabelNumber, type Stop } from '@cobbletale/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

import { getRoomHint } from './stopLabels';
import { StopThumbnail } from './StopThumbnail';

export type StopRowState = 'heard' | 'current' | 'next';

type StopRowProps = {
  stop: Stop;
  state?: StopRowState;
  onPlay: () => void;
  /** Buttons beside the row. Without any, the row shows a play icon. */
  children?: ReactNode;
};

export function StopRow({ stop, state, onPlay, children }: StopRowProps): ReactElement {
  const { t } = useTranslation('player');
  const { formatSpokenClock } = useFormatters();
  const title = `${getLabelNumber(stop)}. ${stop.title}`;
  const stateLabel = state && t(`stopState.${state}`);
  const roomHint = getRoomHint(stop);
  const spokenParts = [
    t('playNamed', { title }),
    stateLabel,
    formatSpokenClock(stop.audioSec),
    roomHint,
  ];

  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={onPlay}
      >
        <View>
          <StopThumbnail stop={stop} className="h-[52px] w-[52px]" />
          {state === 'heard' && (
            <View className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-ground bg-success">
              <Icon name="check" size={12} tone="accent-ink" />
            </View>
          )}
        </View>
        <View className="flex-1">
          <Text variant="label" tone={state === 'current' ? 'accent' : 'primary'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {stateLabel ? (
              <Text
                variant="smallStrong"
                tone={state === 'heard' ? 'success' : 'accent'}
              >{`${stateLabel} · `}</Text>
            ) : null}
            {[formatClock(stop.audioSec), roomHint].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {!children && (
          <View className="h-target w-target items-center justify-center rounded-full bg-chip">
            <Icon name="play" size={18} />
          </View>
        )}
      </Touchable>
      {children}
    </View>
  );
}
