import { getNextQueuedOffer } from '@cobbletale/domain';
import { useState } from 'react';

import { useTour } from './useTour';

type OfferPriority = {
  /** True when there is an offer and it should be shown in place of the story. */
  shouldShowOffer: boolean;
  /** Puts the current offer behind the story. */
  deferOffer: () => void;
};

/**
 * A pause or a failure releases the offer that was queued behind a story. That offer stays behind
 * the story, so that Pause turns into Play for the same story and a failure is seen.
 */
export function useOfferPriority(): OfferPriority {
  const hasStory = useTour(({ state }) => state.playback.kind !== 'idle');
  const offeredStopId = useTour(({ state }) => state.offer?.stopId);
  const queuedStopId = useTour(({ state }) =>
    state.playback.kind === 'playing' ? getNextQueuedOffer(state)?.stopId : undefined,
  );
  const [deferredStopId, setDeferredStopId] = useState<string>();
  if (queuedStopId && queuedStopId !== deferredStopId) setDeferredStopId(queuedStopId);

  const isDeferred = hasStory && offeredStopId === deferredStopId;
  return {
    shouldShowOffer: offeredStopId !== undefined && !isDeferred,
    deferOffer: () => setDeferredStopId(offeredStopId),
  };
}
