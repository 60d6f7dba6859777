import { classifyPinFix, type Fix, type LocationAccess } from '@cobbletale/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

const PRECISE_FIX_TIMEOUT_MS = 6000;

type StandingFixState =
  | { kind: 'unavailable'; access: Exclude<LocationAccess, 'granted' | 'undetermined'> }
  | { kind: 'waiting'; latestFix: Fix | null; hasTimedOut: boolean };

/** Asks for location, and calls `onPreciseFix` once, with the first fresh fix that is precise enough for a pin. */
export function useStandingFix(onPreciseFix: (fix: Fix) => void): StandingFixState {
  const { position, services } = useRuntime();
  const access = useStore(position, (state) => state.access);
  const [hasPrompted, setHasPrompted] = useState(false);
  const [latestFix, setLatestFix] = useState<Fix | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const reportPreciseFix = useEffectEvent(onPreciseFix);

  useEffect(() => {
    void position.requestAccess().then(() => setHasPrompted(true));
  }, [position]);

  useEffect(() => {
    if (access !== 'granted') return;
    const requestedAtMs = Date.now();
    let hasReported = false;
    const timer = setTimeout(() => setHasTimedOut(true), PRECISE_FIX_TIMEOUT_MS);
    const stopWatching = services.location.watchFixes((fix) => {
      const quality = classifyPinFix(fix, requestedAtMs);
      if (quality === 'imprecise') setLatestFix(fix);
      if (quality !== 'precise' || hasReported) return;
      hasReported = true;
      reportPreciseFix(fix);
    });
    return (): void => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [access, services.location]);

  if (!hasPrompted || access === 'granted') return { kind: 'waiting', latestFix, hasTimedOut };
  return { kind: 'unavailable', access: access === 'undetermined' ? 'denied' : access };
}
