import { computeDistanceM, type ExperienceSummary, type LatLng } from '@cobbletale/domain';

import type { MapCamera } from '@/services/map';

import { getStart, isNearby, type SearchResults } from '../explore/searchResults';

export const CITY_ZOOM = 12;
export const STREET_ZOOM = 15;
const MAX_FITTED_STARTS = 8;
const WALKING_DISTANCE_M = 2000;

function listNearbyStarts(experiences: ExperienceSummary[], point: LatLng): LatLng[] {
  return experiences
    .filter((experience) => isNearby(experience, point))
    .slice(0, MAX_FITTED_STARTS)
    .flatMap((experience) => getStart(experience) ?? []);
}

function createFitCamera(points: LatLng[]): MapCamera {
  return { kind: 'fit', points, maxZoom: STREET_ZOOM };
}

/** Frames the results nearest the origin, or else the city of the first result, or else the world. */
export function chooseResultsCamera({
  search: { origin, filters },
  items,
  isOffline,
}: SearchResults): MapCamera {
  const nearbyStarts = origin ? listNearbyStarts(items, origin) : [];
  if (origin && nearbyStarts.length > 0) {
    if (origin.cityName !== null || filters.query) return createFitCamera(nearbyStarts);
    const walkableStarts = nearbyStarts.filter(
      (start) => computeDistanceM(origin, start) <= WALKING_DISTANCE_M,
    );
    return createFitCamera([
      origin,
      ...(walkableStarts.length > 0 ? walkableStarts : nearbyStarts),
    ]);
  }

  // Someone who only browses stays where they are; a text search goes to what it found.
  const firstStart = items[0] && getStart(items[0]);
  if (firstStart && (!origin || filters.query || isOffline)) {
    return createFitCamera(listNearbyStarts(items, firstStart));
  }
  return origin ? { kind: 'centre', centre: origin, zoom: CITY_ZOOM } : createFitCamera([]);
}
