import { findStop, getCurrentStopId, getLabelNumber } from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/design-system';

import { PlayPauseButton, SkipButton } from '../story/transportButtons';
import { useTour } from '../useTour';
import { BarFrame } from './BarFrame';

type StoryProgressProps = { durationSec: number };

function StoryProgress({ durationSec }: StoryProgressProps): ReactElement {
  // A bar on a covered screen does not follow the playback.
  const isFocused = useIsFocused();
  const positionSec = useTour(({ state }) => (isFocused ? Math.floor(state.positionSec) : 0));
  return <ProgressBar fraction={positionSec / durationSec} />;
}

type StoryBarProps = {
  onPress: () => void;
  /** Replaces the skip button while the story is not playing. */
  closeButton?: ReactNode;
};

/** The story in the player, with its main controls. It renders nothing between stories. */
export function StoryBar({ onPress, closeButton }: StoryBarProps): ReactElement | null {
  const { t } = useTranslation('player');
  const experience = useTour((tour) => tour.experience);
  const stop = useTour(({ state }) => findStop(experience.stops, getCurrentStopId(state)));
  const hasFailed = useTour(({ state }) => state.playback.kind === 'failed');
  const isPlaying = useTour(({ state }) => state.playback.kind === 'playing');
  if (!stop) return null;
  const isClosable = closeButton !== undefined && !isPlaying;
  const subtitleParts = hasFailed
    ? [t('audioFailed')]
    : [t('stopNumber', { number: getLabelNumber(stop) }), experience.title];

  return (
    <BarFrame
      photoUrl={stop.photoUrls[0] ?? experience.coverUrl}
      title={stop.title}
      subtitle={subtitleParts.join(' · ')}
      spokenSubtitle={subtitleParts.join(', ')}
      subtitleTone={hasFailed ? 'danger' : 'secondary'}
      onPress={onPress}
    >
      {!hasFailed && !isClosable && <SkipButton direction={-1} />}
      <PlayPauseButton stopId={stop.id} />
      {isClosable && closeButton}
      <View className="pointer-events-none absolute inset-x-5 bottom-0">
        <StoryProgress durationSec={stop.audioSec} />
      </View>
    </BarFrame>
  );
}
