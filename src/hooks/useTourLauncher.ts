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

/** Says where to find a tour that starting another has ended. */
function reportReplacedTour({ experience, isRehearsal, state: { progress } }: ActiveTour): void {
  if (isRehearsal || !progress.lastStopId || progress.finishedAt) return;
  showToast(t('player:previousTourSaved', { title: experience.title }), { tone: 'info' });
}

/** Returns the function that starts or resumes an experience and opens the Player. */
export function useTourLauncher(): (experience: Experience, options?: TourOptions) => void {
  const { listening } = useRuntime();
  return useCallback(
    (experience, options) => {
      const { tour } = listening.store.getState();
      void listening.startTour(experience, options).then(openPlayer);
      ignoreSecondTap();
      if (tour && tour.experience.id !== experience.id) reportReplacedTour(tour);
    },
    [listening],
  );
}
