import { isAvailableAsync, requestReview } from 'expo-store-review';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';

const REQUIRED_TOUR_COUNT = 2;
const PROMPT_DELAY_MS = 4000;

/**
 * Shows the store's review prompt once, after a second finished tour. It waits for a later launch,
 * so that it never appears beside the recap's own question.
 */
export function useStoreReviewPrompt(): void {
  const { settings, listening, account } = useRuntime();

  useEffect(() => {
    const { finishedTourCount, hasRequestedStoreReview } = settings.getState();
    if (finishedTourCount < REQUIRED_TOUR_COUNT || hasRequestedStoreReview) return;

    async function requestStoreReview(): Promise<void> {
      const { tour, recap } = listening.store.getState();
      if (tour || recap || AppState.currentState !== 'active' || !(await isAvailableAsync()))
        return;
      await requestReview();
      await settings.update({ hasRequestedStoreReview: true });
    }

    const timer = setTimeout(
      () => requestStoreReview().catch(account.diagnostics.recordCrash),
      PROMPT_DELAY_MS,
    );
    return (): void => clearTimeout(timer);
  }, [settings, listening, account]);
}
