import type { Fix } from '@cobbletale/domain';

import type { LocationService } from '@/services/location';

import { consumeWalkerJump } from '../walker/walkerSource';
import { devSettings } from './devSettings';
import { createGeolocationSource, type PositionSource } from './geolocationSource';

const FIX_INTERVAL_MS = 1000;

/** A jump delivers both fixes of its arrival at once, ahead of any prompt for a stop that it crossed. */
function createFixBatch(fix: Fix): Fix[] {
  return consumeWalkerJump() ? [{ ...fix, timestampMs: fix.timestampMs - 1 }, fix] : [fix];
}

/** Reports the selected source's position once a second, as a phone does even when it is still. */
export function createBrowserLocation(walkerSource: PositionSource): LocationService {
  const sources = { walker: walkerSource, browser: createGeolocationSource() };
  let stopTourWatch: (() => void) | null = null;

  function getSource(): PositionSource {
    return sources[devSettings.getState().locationSource];
  }

  async function getCurrentFix(): Promise<Fix | null> {
    const reading = await getSource().readPosition();
    return reading && { ...reading, timestampMs: Date.now() };
  }

  function watchFixes(listener: (fix: Fix) => void): () => void {
    let isWatching = true;
    async function reportFix(): Promise<void> {
      const fix = await getCurrentFix();
      if (fix && isWatching) listener(fix);
    }
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    void reportFix();
    return () => {
      isWatching = false;
      clearInterval(timer);
    };
  }

  return {
    getAccess: () => getSource().getAccess(),
    requestAccess: () => getSource().requestAccess(),
    getCurrentFix,
    watchFixes,
    async startTourUpdates(_notice, listener) {
      stopTourWatch?.();
      stopTourWatch = watchFixes((fix) => listener(createFixBatch(fix)));
    },
    async stopTourUpdates() {
      stopTourWatch?.();
    },
  };
}
