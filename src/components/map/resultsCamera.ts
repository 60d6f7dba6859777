import type { LatLng } from '@cobbletale/domain';

import type { MapCamera } from '@/services/map';

import { getStart, isNearby, type SearchResults } from '../explore/searchResults';

export const CITY_ZOOM = 12;
export const STREET_ZOOM = 15;
const MAX_FITTED_STARTS = 8;

const WORLD_CAMERA: MapCamera = { kind: 'fit', points: [] };

/** Frames the results nearest the origin, or else the city of the first result. */
export function chooseResultsCamera({
  search: { origin, filters },
  items,
  isOffline,
}: SearchResults): MapCamera {
  const listStartsNear = (point: LatLng): LatLng[] =>
    items
      .filter((experience) => isNearby(experience, point))
      .slice(0, MAX_FITTED_STARTS)
      .flatMap((experience) => getStart(experience) ?? []);

  const nearbyStarts = origin ? listStartsNear(origin) : [];
  if (origin && nearbyStarts.length > 0) {
    const points = origin.cityName === null ? [origin, ...nearbyStarts] : nearbyStarts;
    return { kind: 'fit', points, maxZoom: STREET_ZOOM };
  }

  // Someone who only browses stays where they are; a text search goes to what it found.
  const firstStart = items[0] && getStart(items[0]);
  if (firstStart && (!origin || filters.query || isOffline)) {
    return { kind: 'fit', points: listStartsNear(firstStart), maxZoom: STREET_ZOOM };
  }
  return origin ? { kind: 'centre', centre: origin, zoom: CITY_ZOOM } : WORLD_CAMERA;
}
