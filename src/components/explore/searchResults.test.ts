import { computeDestination, type ExperienceSummary } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import type { ExperienceSearch } from '@/api/searchQueries';

import { buildResultRows, mergePages } from './searchResults';

const origin = { lat: 38.72, lng: -9.14, cityName: null };

function createExperience(distanceKm: number) {
  const { lat, lng } = computeDestination(origin, 0, distanceKm * 1000);
  return { id: `${distanceKm} km`, startLat: lat, startLng: lng } as ExperienceSummary;
}

function listRows(
  distancesKm: number[],
  search: Partial<ExperienceSearch> = {},
  isOffline = false,
) {
  const rows = buildResultRows({
    search: { origin, filters: { query: '' }, ...search },
    items: distancesKm.map(createExperience),
    isOffline,
  });
  return rows.map((row) => (row.kind === 'experience' ? row.experience.id : row.kind));
}

describe('the result rows', () => {
  it('put "Further away" before the first start beyond 50 km', () => {
    expect(listRows([49, 51, 900])).toEqual(['49 km', 'furtherAway', '51 km', '900 km']);
  });

  it('start with the empty state when nothing is near', () => {
    expect(listRows([51])).toEqual(['nothingHere', 'furtherAway', '51 km']);
  });

  it('do not call a city empty when only the filters exclude it', () => {
    expect(listRows([51], { filters: { official: false } })).toEqual([
      'noMatchNearby',
      'furtherAway',
      '51 km',
    ]);
  });

  it('have no sections without a position', () => {
    expect(listRows([1, 900], { origin: null })).toEqual(['1 km', '900 km']);
  });

  it('show the empty state for an empty catalogue', () => {
    expect(listRows([])).toEqual(['nothingHere']);
  });

  it('say that a search has no match', () => {
    expect(listRows([], { filters: { query: 'zzyzx', type: 'route' } })).toEqual(['noMatch']);
  });

  it('count the search text as a filter', () => {
    expect(listRows([], { filters: { query: 'zzyzx' } })).toEqual(['noMatch']);
  });

  it('do not call a city empty from the downloads alone', () => {
    expect(listRows([900], {}, true)).toEqual(['900 km']);
  });
});

describe('mergePages', () => {
  it('lists an experience that is on two pages once', () => {
    const pages = [
      { items: [1, 2].map(createExperience) },
      { items: [2, 3].map(createExperience) },
    ];
    expect(mergePages(pages).map(({ id }) => id)).toEqual(['1 km', '2 km', '3 km']);
  });
});
