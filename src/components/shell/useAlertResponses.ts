import { useEffect } from 'react';

import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { openPlayer, useTourLauncher } from '@/hooks/useTourLauncher';
import { describeError } from '@/i18n/errorMessages';
import type { AlertResponse } from '@/services/alerts';

/** Opens the Player from a tour notification, also when the app was killed in between. */
export function useAlertResponses(): void {
  const { services, offline, listening } = useRuntime();
  const launchTour = useTourLauncher();

  useEffect(() => {
    async function openAlert({
      experienceId,
      stopId,
      isActionPressed,
    }: AlertResponse): Promise<void> {
      const isRunning = listening.store.getState().tour?.experience.id === experienceId;
      if (isRunning && !isActionPressed) return openPlayer();
      launchTour(await offline.loadExperience(experienceId), { stopId });
    }

    return services.alerts.onResponse((response) => {
      openAlert(response).catch((error: unknown) =>
        showToast(describeError(error), { tone: 'danger' }),
      );
    });
  }, [services, offline, listening, launchTour]);
}
