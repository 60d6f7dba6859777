import type { LatLng } from '../geo';

const MAX_ARRIVAL_ACCURACY_M = 50;

/** One reported position. `accuracyM` is null, zero or negative when the phone does not know it. */
export type Fix = LatLng & { accuracyM: number | null; timestampMs: number };

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'services_off';

/** The fix's accuracy radius in metres, or Infinity when it is unknown. */
export function getAccuracyM({ accuracyM }: Fix): number {
  return accuracyM !== null && accuracyM > 0 ? accuracyM : Infinity;
}

/** True when `fix` is accurate enough to count towards an arrival. */
export function isAccurateFix(fix: Fix): boolean {
  return getAccuracyM(fix) <= MAX_ARRIVAL_ACCURACY_M;
}
