import { isAccurateFix, type Fix, type LocationAccess } from './fix';

const SIGNAL_TIMEOUT_MS = 20_000;
/** How long every fix must disagree with the quality before it changes. */
const WEAKENING_DELAY_MS = 2000;
const RECOVERY_DELAY_MS = 10_000;

/** Whether arrivals can be detected now, and if not, why. */
export type Signal =
  Exclude<LocationAccess, 'granted'> | 'suspended' | 'searching' | 'lost' | 'weak' | 'good';

/** `disagreementStartMs` is the time of the first in a run of fixes that contradict `isWeak`. */
export type SignalQuality = { isWeak: boolean; disagreementStartMs: number | null };

/** Applies hysteresis, so that accuracy which hovers at the limit gives one steady quality. */
export function updateSignalQuality(quality: SignalQuality | null, fix: Fix): SignalQuality {
  const fixQuality = { isWeak: !isAccurateFix(fix), disagreementStartMs: null };
  if (!quality || quality.isWeak === fixQuality.isWeak) return fixQuality;
  const disagreementStartMs = quality.disagreementStartMs ?? fix.timestampMs;
  const delayMs = quality.isWeak ? RECOVERY_DELAY_MS : WEAKENING_DELAY_MS;
  return fix.timestampMs - disagreementStartMs >= delayMs
    ? fixQuality
    : { ...quality, disagreementStartMs };
}

type SignalInputs = {
  access: LocationAccess;
  isSuspended: boolean;
  lastFix: Fix | null;
  quality: SignalQuality | null;
  /** When location updates last started. */
  startedAtMs: number;
  nowMs: number;
};

export function classifySignal({
  access,
  isSuspended,
  lastFix,
  quality,
  startedAtMs,
  nowMs,
}: SignalInputs): Signal {
  if (access !== 'granted') return access;
  if (isSuspended) return 'suspended';
  if (lastFix && nowMs - lastFix.timestampMs <= SIGNAL_TIMEOUT_MS) {
    return quality?.isWeak ? 'weak' : 'good';
  }
  return nowMs - startedAtMs <= SIGNAL_TIMEOUT_MS ? 'searching' : 'lost';
}

/** True when `signal` names something that keeps arrivals from being detected. */
export function isSignalFault(signal: Signal): boolean {
  return signal !== 'good' && signal !== 'searching';
}
