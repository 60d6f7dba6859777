import { findStop, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ignoreSecondTap, RoundButton, useAnnouncement } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { BarFrame } from '../bar/BarFrame';
import { StoryBar } from '../bar/StoryBar';
import { DownloadOffer } from '../DownloadOffer';
import { openTranscript } from '../playerNavigation';
import { useTour } from '../useTour';

type QuizBarProps = { stop: Stop; onPress: () => void };

function QuizBar({ stop, onPress }: QuizBarProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const label = `${t('quiz.title')}, ${stop.title}`;
  useAnnouncement(label);

  function skipQuiz(): void {
    ignoreSecondTap();
    listening.send({ type: 'close_quiz' });
  }

  return (
    <BarFrame
      photoUrl={stop.photoUrls[0] ?? null}
      title={t('quiz.title')}
      subtitle={t('quiz.answer')}
      subtitleTone="accent"
      accessibilityLabel={label}
      onPress={onPress}
    >
      <RoundButton icon="x" variant="plain" label={t('quiz.skip')} onPress={skipQuiz} />
    </BarFrame>
  );
}

type FinishedStopBarProps = { stop: Stop };

function FinishedStopBar({ stop }: FinishedStopBarProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <BarFrame
      photoUrl={stop.photoUrls[0] ?? null}
      title={stop.title}
      subtitle={`${t('stopState.heard')} · ${t('keypad.readMore')}`}
      subtitleTone="success"
      accessibilityLabel={[stop.title, t('stopState.heard'), t('keypad.readMore')].join(', ')}
      onPress={() => openTranscript(stop.id)}
    >
      <Icon name="check" tone="success" />
    </BarFrame>
  );
}

type KeypadBarProps = { onShowStory: () => void };

/**
 * The minimised story, else its quiz, else the stop finished last, else the download offer. It is
 * above the preview card, which absorbs its height, so that the keys never move.
 */
export function KeypadBar({ onShowStory }: KeypadBarProps): ReactElement {
  const hasStory = useTour(({ state }) => state.playback.kind !== 'idle');
  const quizStop = useTour(({ experience, state }) => findStop(experience.stops, state.quizStopId));
  const finishedStop = useTour(({ experience, state: { progress } }) => {
    const stop = findStop(experience.stops, progress.lastStopId);
    return stop && progress.completedStopIds.includes(stop.id) ? stop : undefined;
  });

  function renderBar(): ReactElement | undefined {
    if (hasStory) return <StoryBar onPress={onShowStory} />;
    if (quizStop) return <QuizBar stop={quizStop} onPress={onShowStory} />;
    return finishedStop && <FinishedStopBar stop={finishedStop} />;
  }

  const bar = renderBar();
  return bar ? <View className="mb-2 px-gutter">{bar}</View> : <DownloadOffer />;
}
