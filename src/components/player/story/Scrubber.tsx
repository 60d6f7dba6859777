import { formatClock } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { getAdjustableProps, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { useTour } from '../useTour';
import { SKIP_SEC } from './transportButtons';

/** `trackLeft` is in page coordinates, which stay valid when the finger leaves the track. */
type Drag = { trackLeft: number; pageX: number };

type ScrubberProps = {
  durationSec: number;
  /** Puts the times beside the track instead of below it. */
  isInline?: boolean;
};

/** The only part of the Player that redraws as the story plays. */
export function Scrubber({ durationSec, isInline = false }: ScrubberProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const { formatSpokenClock } = useFormatters();
  const playedSec = useTour(({ state }) => Math.floor(state.positionSec));
  const isLoading = useTour(
    ({ isAudioLoading, state }) => isAudioLoading && state.playback.kind === 'playing',
  );
  const [trackWidth, setTrackWidth] = useState(1);
  const [drag, setDrag] = useState<Drag | null>(null);

  function getDragSec({ trackLeft, pageX }: Drag): number {
    return Math.round(Math.min(1, Math.max(0, (pageX - trackLeft) / trackWidth)) * durationSec);
  }

  /** Returns true, which keeps Android's scroll view from taking over the drag. */
  function startDrag({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): boolean {
    setDrag({ trackLeft: pageX - locationX, pageX });
    return true;
  }

  function finishDrag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    if (drag) listening.send({ type: 'seek', positionSec: getDragSec({ ...drag, pageX }) });
    setDrag(null);
  }

  const positionSec = drag ? getDragSec(drag) : playedSec;
  const percent = durationSec > 0 ? Math.min(100, (positionSec / durationSec) * 100) : 0;
  const elapsed = (
    <Text aria-hidden variant="caption" tone="secondary" className="min-w-8">
      {formatClock(positionSec)}
    </Text>
  );
  const remaining = (
    <Text
      aria-hidden
      variant="caption"
      tone="secondary"
      className="min-w-9 text-right"
    >{`−${formatClock(durationSec - positionSec)}`}</Text>
  );

  return (
    <View className={isInline ? 'flex-row items-center gap-3' : ''}>
      {isInline && elapsed}
      <View
        {...getAdjustableProps({
          label: t('position'),
          min: 0,
          max: durationSec,
          value: Math.min(positionSec, durationSec),
          valueText: t('positionValue', {
            position: formatSpokenClock(positionSec),
            duration: formatSpokenClock(durationSec),
          }),
          onStep: (direction) => listening.send({ type: 'skip', offsetSec: direction * SKIP_SEC }),
        })}
        className={`h-target justify-center ${isInline ? 'flex-1' : ''}`}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width || trackWidth)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={({ nativeEvent: { pageX } }) =>
          setDrag((current) => current && { ...current, pageX })
        }
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDrag(null)}
      >
        <View className="pointer-events-none h-5 justify-center">
          <View className="h-1.5 overflow-hidden rounded-full bg-track">
            <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
          </View>
          <View
            className="absolute -ml-2 h-4 w-4 rounded-full bg-accent"
            style={{ left: `${percent}%`, transform: [{ scale: drag ? 1.5 : 1.15 }] }}
          />
        </View>
      </View>
      {isInline ? (
        remaining
      ) : (
        <View className="pointer-events-none -mt-2 flex-row justify-between">
          {elapsed}
          {isLoading && (
            <Text variant="caption" tone="muted">
              {t('audioLoading')}
            </Text>
          )}
          {remaining}
        </View>
      )}
    </View>
  );
}
