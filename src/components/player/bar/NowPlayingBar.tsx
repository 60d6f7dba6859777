import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RoundButton } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { openPlayer } from '@/hooks/useTourLauncher';
import { getNextStop } from '@/listening/guidanceText';

import { TourScope } from '../TourScope';
import { useHeardCountText } from '../useHeardCountText';
import { useOfferPriority } from '../useOfferPriority';
import { useStatusLine } from '../useStatusLine';
import { useTour } from '../useTour';
import { BarFrame } from './BarFrame';
import { CloseTourButton } from './CloseTourButton';
import { OfferBar } from './OfferBar';
import { StoryBar } from './StoryBar';

function BetweenStoriesBar(): ReactElement {
  const { t } = useTranslation('player');
  const experience = useTour((tour) => tour.experience);
  const isMuseum = experience.type === 'museum_guide';
  const nextStop = useTour((tour) => (isMuseum ? undefined : getNextStop(tour)));
  const statusLine = useStatusLine(nextStop);
  const heardCountText = useHeardCountText();

  return (
    <BarFrame
      photoUrl={nextStop?.photoUrls[0] ?? experience.coverUrl}
      title={nextStop ? t('nextStopNamed', { title: nextStop.title }) : experience.title}
      subtitle={nextStop ? statusLine.text : heardCountText}
      spokenSubtitle={nextStop && statusLine.spokenText}
      onPress={openPlayer}
    >
      <CloseTourButton />
    </BarFrame>
  );
}

function TourBar(): ReactElement {
  const hasStory = useTour(({ state }) => state.playback.kind !== 'idle');
  const { shouldShowOffer } = useOfferPriority();
  if (shouldShowOffer) return <OfferBar onPress={openPlayer} closeButton={<CloseTourButton />} />;
  if (hasStory) return <StoryBar onPress={openPlayer} closeButton={<CloseTourButton />} />;
  return <BetweenStoriesBar />;
}

function RecapBar(): ReactElement | null {
  const { t } = useTranslation(['player', 'common']);
  const { listening } = useRuntime();
  const experience = useStore(listening.store, ({ recap }) => recap?.experience);
  if (!experience) return null;
  return (
    <BarFrame
      photoUrl={experience.coverUrl}
      title={experience.title}
      subtitle={t('recap.open')}
      subtitleTone="success"
      onPress={openPlayer}
    >
      <RoundButton
        icon="x"
        variant="plain"
        label={t('common:close')}
        onPress={listening.dismissRecap}
      />
    </BarFrame>
  );
}

/** The running tour, or the recap of one that has just ended, on screens other than the Player. */
export function NowPlayingBar(): ReactElement {
  return (
    <TourScope fallback={<RecapBar />}>
      <TourBar />
    </TourScope>
  );
}
