import { getCurrentStopId, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { navigateBack } from '@/components/navigation/navigateBack';
import { ignoreSecondTap, RoundButton, sizes } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { OfferBar } from '../bar/OfferBar';
import { StoryBar } from '../bar/StoryBar';
import { useOfferPriority } from '../useOfferPriority';
import { useTour } from '../useTour';
import { TranscriptDock } from './TranscriptDock';

type TranscriptControlsProps = { stop: Stop; onMarkRead: () => void };

function StopControls({ stop, onMarkRead }: TranscriptControlsProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const isInPlayer = useTour(({ state }) => getCurrentStopId(state) === stop.id);
  const isPlaying = useTour(({ state }) => state.playback.kind === 'playing');
  const isHeard = useTour(({ state }) => state.progress.completedStopIds.includes(stop.id));

  if (isInPlayer) return <TranscriptDock stop={stop} />;
  return (
    <>
      {/* The Play button of another, paused story would be mistaken for this stop's. */}
      {isPlaying && <StoryBar onPress={navigateBack} />}
      <View className="mt-1 flex-row gap-2.5">
        <RoundButton
          icon="play"
          label={t('playNamed', { title: stop.title })}
          size={sizes.button}
          onPress={() => {
            ignoreSecondTap();
            listening.send({ type: 'play', stopId: stop.id });
          }}
        />
        <GuardedButton
          label={t(isHeard ? 'common:done' : 'reading.markRead')}
          icon="check"
          className="flex-1"
          onPress={isHeard ? navigateBack : onMarkRead}
        />
      </View>
    </>
  );
}

/** The transcript's footer while the tour runs. */
export function TranscriptControls({ stop, onMarkRead }: TranscriptControlsProps): ReactElement {
  const { shouldShowOffer } = useOfferPriority();
  const isOffered = useTour(({ state }) => state.offer?.stopId === stop.id);
  return (
    <>
      {shouldShowOffer && !isOffered && <OfferBar onPress={navigateBack} />}
      <StopControls stop={stop} onMarkRead={onMarkRead} />
    </>
  );
}
