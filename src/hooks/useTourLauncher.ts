import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useCallback } from 'react';

import type { TourOptions } from '@/listening/listeningTypes';

import { useRuntime } from './useRuntime';

export function openPlayer(): void {
  router.navigate('/player', { dangerouslySingular: true });
}

/** Returns the function that starts or resumes an experience and opens the Player. */
export function useTourLauncher(): (experience: Experience, options?: TourOptions) => void {
  const { listening } = useRuntime();
  return useCallback(
    (experience, options) => {
      void listening.startTour(experience, options).then(openPlayer);
    },
    [listening],
  );
}
