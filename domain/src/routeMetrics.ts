import { computeDistanceM, type LatLng } from './geo';

export const WALKING_M_PER_MIN = 75;

/** The sum of haversine distances between consecutive points, rounded to a whole metre. */
export function computeRouteDistanceM(points: readonly LatLng[]): number {
  let totalM = 0;
  let previous: LatLng | null = null;
  for (const point of points) {
    if (previous) totalM += computeDistanceM(previous, point);
    previous = point;
  }
  return Math.round(totalM);
}

/** Walking time plus listening time, rounded up. One division keeps whole minutes exact. */
export function computeDurationMin(distanceM: number, audioSec: number): number {
  return Math.ceil((distanceM * 60 + audioSec * WALKING_M_PER_MIN) / (WALKING_M_PER_MIN * 60));
}
