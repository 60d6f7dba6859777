import { computeDistanceM } from '../geo';
import { getAccuracyM, type Fix } from './fix';
import { computeSegmentDistanceM, type Geofence } from './geofence';

/** A coarser fix says too little about the street that the listener is on. */
const MAX_TRACK_ACCURACY_M = 200;
/** Both margins lie outside the trigger radius and grow with the fix's accuracy radius. */
const APPROACH_MARGIN = { baseM: 10, perAccuracyM: 1, maxM: 45 };
const DEPARTURE_MARGIN = { baseM: 30, perAccuracyM: 1, maxM: 80 };
const MIN_RETREAT_M = 30;

/** Two consecutive fixes that pass `isTrackFix`. The first segment of a tour has zero length. */
export type TrackSegment = { from: Fix; to: Fix };

type Margin = typeof APPROACH_MARGIN;

function computeMarginM({ baseM, perAccuracyM, maxM }: Margin, accuracyM: number): number {
  return Math.min(maxM, baseM + perAccuracyM * accuracyM);
}

export function isTrackFix(fix: Fix): boolean {
  return getAccuracyM(fix) <= MAX_TRACK_ACCURACY_M;
}

/** How close `segment` came to the stop, or null when GPS error cannot explain the gap. */
export function measureApproachM(
  { centre, radiusM }: Geofence,
  { from, to }: TrackSegment,
): number | null {
  const distanceM = computeSegmentDistanceM(centre, from, to);
  const accuracyM = Math.max(getAccuracyM(from), getAccuracyM(to));
  return distanceM <= radiusM + computeMarginM(APPROACH_MARGIN, accuracyM) ? distanceM : null;
}

/** True when `fix` is clearly outside the geofence and clearly beyond the closest approach. */
export function hasDeparted(
  { centre, radiusM }: Geofence,
  closestApproachM: number,
  fix: Fix,
): boolean {
  const distanceM = computeDistanceM(centre, fix);
  return (
    distanceM > radiusM + computeMarginM(DEPARTURE_MARGIN, getAccuracyM(fix)) &&
    distanceM > closestApproachM + MIN_RETREAT_M
  );
}
