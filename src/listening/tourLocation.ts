import type { Fix, LocationAccess } from '@cobbletale/domain';
import pLimit from 'p-limit';

import type { LocationService, TourNotice } from '@/services/location';

export type LocationStatus = { access: LocationAccess; startedAtMs: number };

export type LocationSubscriber = {
  notice: TourNotice;
  onFixes: (fixes: Fix[]) => void;
  onStatus: (status: LocationStatus) => void;
};

export type TourLocation = {
  /** Runs location updates for `subscriber` whenever access allows. Null stops them. */
  setSubscriber: (subscriber: LocationSubscriber | null) => void;
  /** Re-reads the permission, and starts or stops updates to match it. */
  refresh: () => Promise<void>;
};

/** Starts and stops run one at a time, so a tour that ends during a slow start leaves nothing on. */
export function createTourLocation(
  location: LocationService,
  onError: (error: unknown) => void,
): TourLocation {
  const runInOrder = pLimit(1);
  let subscriber: LocationSubscriber | null = null;
  let runningSubscriber: LocationSubscriber | null = null;
  let startedAtMs = 0;

  async function reconcileUpdates(): Promise<void> {
    const access = await location.getAccess();
    const expected = access === 'granted' || access === 'approximate' ? subscriber : null;
    if (expected !== runningSubscriber) startedAtMs = Date.now();
    subscriber?.onStatus({ access, startedAtMs });
    if (expected === runningSubscriber) return;

    if (runningSubscriber) await location.stopTourUpdates();
    runningSubscriber = null;
    if (expected) await location.startTourUpdates(expected.notice, expected.onFixes);
    runningSubscriber = expected;
  }

  function refreshUpdates(): Promise<void> {
    return runInOrder(reconcileUpdates).catch(onError);
  }

  return {
    setSubscriber(nextSubscriber) {
      subscriber = nextSubscriber;
      void refreshUpdates();
    },
    refresh: refreshUpdates,
  };
}
