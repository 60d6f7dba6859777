import { getAccuracyM, MAX_ARRIVAL_ACCURACY_M, type Fix, type LocationAccess } from './fix';

const SIGNAL_TIMEOUT_MS = 20_000;

/** Whether arrivals can be detected now, and if not, why. */
export type Signal =
  Exclude<LocationAccess, 'granted'> | 'suspended' | 'searching' | 'lost' | 'weak' | 'good';

type SignalInputs = {
  access: LocationAccess;
  isSuspended: boolean;
  lastFix: Fix | null;
  /** When location updates last started. */
  startedAtMs: number;
  nowMs: number;
};

export function classifySignal({
  access,
  isSuspended,
  lastFix,
  startedAtMs,
  nowMs,
}: SignalInputs): Signal {
  if (access !== 'granted') return access;
  if (isSuspended) return 'suspended';
  if (lastFix && nowMs - lastFix.timestampMs <= SIGNAL_TIMEOUT_MS) {
    return getAccuracyM(lastFix) <= MAX_ARRIVAL_ACCURACY_M ? 'good' : 'weak';
  }
  return nowMs - startedAtMs <= SIGNAL_TIMEOUT_MS ? 'searching' : 'lost';
}
