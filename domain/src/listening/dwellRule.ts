import { computeDistanceM } from '../geo';
import { isAccurateFix, type Fix } from './fix';
import type { Geofence } from './geofence';

const MIN_DWELL_MS = 15_000;
/** Weak fixes scatter, so one this far outside the radius does not end a dwell. */
const SCATTER_MARGIN_M = 30;

/** When the dwell that includes `fix` began, or null when `fix` is not part of one. */
export function updateDwellStartMs(
  { centre, radiusM }: Geofence,
  dwellStartMs: number | null,
  fix: Fix,
): number | null {
  const distanceM = computeDistanceM(centre, fix);
  if (distanceM <= radiusM) return dwellStartMs ?? fix.timestampMs;
  return !isAccurateFix(fix) && distanceM <= radiusM + SCATTER_MARGIN_M ? dwellStartMs : null;
}

/** An accurate `fix` does not qualify, because the next one may complete an arrival. */
export function hasDwelled(dwellStartMs: number | null, fix: Fix): boolean {
  return (
    dwellStartMs !== null && fix.timestampMs - dwellStartMs >= MIN_DWELL_MS && !isAccurateFix(fix)
  );
}
