import { endpoints, type ExperienceSummary, type Place } from '@cobbletale/domain';
import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';

import { getStart, isNearby } from './searchResults';

const MAX_SUGGESTION_COUNT = 6;

/** The first of `experiences` in each area, however their creators spell its city. */
export function selectOnePerArea(experiences: ExperienceSummary[]): ExperienceSummary[] {
  const selected: ExperienceSummary[] = [];
  for (const experience of experiences) {
    const start = getStart(experience);
    if (start && !selected.some((other) => isNearby(other, start))) selected.push(experience);
  }
  return selected;
}

/** The cities of the best rated experiences, each with its centre from the place index. */
export function getSuggestedCitiesOptions(api: ApiClient): UseQueryOptions<Place[]> {
  async function findCity(
    experience: ExperienceSummary,
    signal: AbortSignal,
  ): Promise<Place | undefined> {
    const query = { q: experience.city };
    const { items } = await api.call(endpoints.searchPlaces, { query, signal });
    return items.find((place) => place.kind === 'city' && isNearby(experience, place));
  }

  return {
    queryKey: ['suggestedCities'],
    async queryFn({ signal }) {
      const { items } = await api.call(endpoints.searchExperiences, { query: {}, signal });
      const cities = await Promise.all(
        selectOnePerArea(items)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((experience) => findCity(experience, signal)),
      );
      return cities.filter((city) => city !== undefined);
    },
  };
}
