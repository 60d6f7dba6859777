import {
  filterExperiences,
  foldPlaceName,
  isWithinBounds,
  matchesQuery,
  sortSearchResults,
  toLatLng,
  type Place,
  type searchEndpoints,
  type SearchFilters,
} from '@cobbletale/domain';

import { CITIES } from '../cities';
import { listPublishedExperiences, type ExperienceView } from '../experienceViews';
import type { FakeHandlers } from '../fakeContext';
import type { FakeState } from '../fakeState';
import { toList, toPage } from '../lists';

const MAX_PLACE_COUNT = 10;

function listMatches(state: FakeState, filters: SearchFilters): ExperienceView[] {
  return filterExperiences(listPublishedExperiences(state), filters);
}

function listVenues(state: FakeState): Place[] {
  const venuesByKey = new Map<string, Place>();
  for (const { venue, city, startLat, startLng } of listPublishedExperiences(state)) {
    const position = toLatLng({ lat: startLat, lng: startLng });
    if (venue === '' || !position) continue;
    const key = foldPlaceName(`${venue} ${city}`);
    venuesByKey.set(key, { kind: 'venue', name: venue, area: city, ...position });
  }
  return [...venuesByKey.values()];
}

export const searchHandlers: FakeHandlers<typeof searchEndpoints> = {
  searchExperiences: ({ state, query }) =>
    toPage(sortSearchResults(listMatches(state, query), query.near), query),

  listPins: ({ state, query }) =>
    toList(
      listMatches(state, query).flatMap((experience) => {
        const start = toLatLng({ lat: experience.startLat, lng: experience.startLng });
        return start && isWithinBounds(start, query.bbox)
          ? [{ ...start, count: 1, experience }]
          : [];
      }),
    ),

  searchPlaces({ state, query }) {
    if (foldPlaceName(query.q) === '') return toList([]);
    const places = [...CITIES, ...listVenues(state)];
    return toList(
      places.filter(({ name }) => matchesQuery(name, query.q)).slice(0, MAX_PLACE_COUNT),
    );
  },
};
