import { findStop, getCurrentStopId, type Callout } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ignoreSecondTap, Page, RoundButton } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { AutoPlayQuestion } from './AutoPlayQuestion';
import { KeypadView } from './museum/KeypadView';
import { FinishScreen } from './recap/FinishScreen';
import { CalloutSheet } from './story/CalloutSheet';
import { QuizView } from './story/QuizView';
import { StoryView } from './story/StoryView';
import { TourScope } from './TourScope';
import { TourStopsSheet } from './TourStopsSheet';
import { useOfferPriority } from './useOfferPriority';
import { useTour } from './useTour';
import { WalkView } from './walk/WalkView';

type TourPlayerProps = { onOpenCallouts: (callouts: Callout[]) => void };

function TourPlayer({ onOpenCallouts }: TourPlayerProps): ReactElement {
  const { t } = useTranslation('player');
  const { listening } = useRuntime();
  const isMuseum = useTour(({ experience }) => experience.type === 'museum_guide');
  const currentStop = useTour(({ experience, state }) =>
    findStop(experience.stops, getCurrentStopId(state)),
  );
  const pendingQuizStop = useTour(({ experience, state }) =>
    findStop(experience.stops, state.quizStopId),
  );
  const { shouldShowOffer, deferOffer } = useOfferPriority();
  const [isStopListOpen, setIsStopListOpen] = useState(false);
  /** The stop whose story the listener has put aside to see the map or the keypad. */
  const [minimisedStopId, setMinimisedStopId] = useState<string | null>(null);
  // On the keypad, a minimised story's quiz stays minimised, so that it cannot interrupt an entry.
  const minimisableStop = currentStop ?? (isMuseum ? pendingQuizStop : undefined);
  if (minimisedStopId !== null && minimisedStopId !== minimisableStop?.id) setMinimisedStopId(null);

  function minimiseStory(stopId: string): void {
    ignoreSecondTap();
    setMinimisedStopId(stopId);
  }

  function showStory(): void {
    ignoreSecondTap();
    setMinimisedStopId(null);
    deferOffer();
  }

  function playStop(stopId: string): void {
    listening.send({ type: 'play', stopId });
    showStory();
  }

  const storyStop = minimisedStopId === null && !shouldShowOffer ? currentStop : undefined;
  const quizStop = minimisedStopId === null ? pendingQuizStop : undefined;
  const isCovered = Boolean(storyStop ?? quizStop);
  const stopsButton = (
    <RoundButton icon="list" label={t('stops')} onPress={() => setIsStopListOpen(true)} />
  );

  return (
    <Page isEdgeToEdge>
      {/* The map stays mounted under a story, because a native map is slow to create. */}
      {!isMuseum && (
        <WalkView
          isCovered={isCovered}
          stopsButton={stopsButton}
          onPlay={playStop}
          onShowStory={showStory}
        />
      )}
      {isMuseum && !isCovered && (
        <KeypadView stopsButton={stopsButton} onPlay={playStop} onShowStory={showStory} />
      )}
      {isCovered && (
        <View className="absolute inset-0">
          {storyStop && (
            <StoryView
              stop={storyStop}
              onMinimise={() => minimiseStory(storyStop.id)}
              onOpenCallouts={() => onOpenCallouts(storyStop.callouts)}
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
  // Held outside the tour, so that the sheet stays open when its story or the tour ends.
  const [openCallouts, setOpenCallouts] = useState<Callout[] | null>(null);
  return (
    <>
      <TourScope fallback={<FinishScreen />}>
        <TourPlayer onOpenCallouts={setOpenCallouts} />
      </TourScope>
      {openCallouts && (
        <CalloutSheet callouts={openCallouts} onClose={() => setOpenCallouts(null)} />
      )}
    </>
  );
}
