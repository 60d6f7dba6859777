import { computeDistanceM, type LatLng } from '@cobbletale/domain';
import { t } from 'i18next';

import type { SearchOrigin } from '@/api/searchQueries';

import { NEARBY_RADIUS_M } from './searchResults';

/** A shorter distance is within the error of a GPS fix. */
const MIN_DISTANCE_M = 25;

/** Null when either point is unknown, or when `start` is outside the picked city. */
export function describeDistance(
  origin: SearchOrigin | null,
  start: LatLng | null,
  formatDistance: (distanceM: number) => string,
): string | null {
  if (!origin || !start) return null;
  const distanceM = computeDistanceM(origin, start);
  const isFromCentre = origin.cityName !== null;
  if (isFromCentre && distanceM > NEARBY_RADIUS_M) return null;
  if (distanceM < MIN_DISTANCE_M) {
    return t(isFromCentre ? 'explore:card.inCentre' : 'explore:card.rightHere');
  }
  return t(isFromCentre ? 'explore:card.fromCentre' : 'explore:card.away', {
    distance: formatDistance(distanceM),
  });
}
