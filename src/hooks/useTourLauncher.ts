import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useCallback } from 'react';

import { ignoreSecondTap, showToast } from '@/design-system';
import type { ActiveTour, TourOptions } from '@/listening/listeningTypes';

import { useRuntime } from './useRuntime';

export function openPlayer(): void {
  router.navigate('/player', { dangerouslySingular: true });
}

function openTour({ stopId, isReading }: TourOptions = {}): void {
  openPlayer();
  if (isReading && stopId) router.navigate({ pathname: '/player/transcript', params: { stopId } });
}

/** True when the tour, once closed, is listed under In progress. */
export function canContinueLater({ isRehearsal, state: { progress } }: ActiveTour): boolean {
  return !isRehearsal && progress.lastStopId !== null && progress.finishedAt === null;
}

/** Says where to find a tour that starting another has ended. */
function reportReplacedTour(tour: ActiveTour): void {
  if (!canContinueLater(tour)) return;
  showToast(t('player:previousTourSaved', { title: tour.experience.title }), { tone: 'info' });
}

/** Returns the function that starts or resumes an experience and opens the Player. */
export function useTourLauncher(): (experience: Experience, options?: TourOptions) => void {
  const { listening } = useRuntime();
  return useCallback(
    (experience, options) => {
      const { tour } = listening.store.getState();
      void listening.startTour(experience, options).then(() => openTour(options));
      ignoreSecondTap();
      if (tour && tour.experience.id !== experience.id) reportReplacedTour(tour);
    },
    [listening],
  );
}
