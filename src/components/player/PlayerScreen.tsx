import { findStop, getCurrentStopId } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page, RoundButton } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { AutoPlayQuestion } from './AutoPlayQuestion';
import { DownloadOffer } from './DownloadOffer';
import { KeypadView } from './museum/KeypadView';
import { RecapScreen } from './recap/RecapScreen';
import { QuizView } from './story/QuizView';
import { StoryView } from './story/StoryView';
import { TourScope } from './TourScope';
import { TourStopsSheet } from './TourStopsSheet';
import { useTour } from './useTour';
import { WalkView } from './walk/WalkView';

function TourPlayer(): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isMuseum = useTour(({ experience }) => experience.type === 'museum_guide');
  const currentStop = useTour(({ experience, state }) =>
    findStop(experience.stops, getCurrentStopId(state)),
  );
  const quizStop = useTour(({ experience, state }) => findStop(experience.stops, state.quizStopId));
  const hasOffer = useTour(({ state }) => state.offer !== null);
  const [isStopListOpen, setIsStopListOpen] = useState(false);
  /** The stop whose story the listener has put aside to see the map or the keypad. */
  const [minimisedStopId, setMinimisedStopId] = useState<string | null>(null);
  if (minimisedStopId !== null && minimisedStopId !== currentStop?.id) setMinimisedStopId(null);

  // The offer stays through the permission prompts, until it is dismissed or a story starts.
  const [isDownloadOffered, setIsDownloadOffered] = useState(true);
  if (isDownloadOffered && currentStop) setIsDownloadOffered(false);

  function showStory(): void {
    setMinimisedStopId(null);
  }

  function playStop(stopId: string): void {
    listening.send({ type: 'play', stopId });
    showStory();
  }

  const storyStop = minimisedStopId === null && !hasOffer ? currentStop : undefined;
  const isCovered = Boolean(storyStop ?? quizStop);
  const notice = isDownloadOffered && (
    <DownloadOffer onDismiss={() => setIsDownloadOffered(false)} />
  );
  const stopsButton = (
    <RoundButton icon="list" label={t('stops')} onPress={() => setIsStopListOpen(true)} />
  );

  return (
    <Page isEdgeToEdge>
      {/* The map stays mounted under a story, because a native map is slow to create. */}
      {!isMuseum && (
        <WalkView
          notice={notice}
          isCovered={isCovered}
          stopsButton={stopsButton}
          onShowStory={showStory}
        />
      )}
      {isMuseum && !isCovered && (
        <KeypadView
          notice={notice}
          stopsButton={stopsButton}
          onPlay={playStop}
          onShowStory={showStory}
        />
      )}
      {isCovered && (
        <View className="absolute inset-0">
          {storyStop && (
            <StoryView
              stop={storyStop}
              onMinimise={() => setMinimisedStopId(storyStop.id)}
              onOpenStops={() => setIsStopListOpen(true)}
            />
          )}
          {quizStop && <QuizView stop={quizStop} stopsButton={stopsButton} />}
        </View>
      )}
      {!isMuseum && !isCovered && <AutoPlayQuestion />}
      {isStopListOpen && (
        <TourStopsSheet onPlay={playStop} onClose={() => setIsStopListOpen(false)} />
      )}
    </Page>
  );
}

export function PlayerScreen(): ReactElement {
  return (
    <TourScope fallback={<RecapScreen />}>
      <TourPlayer />
    </TourScope>
  );
}
