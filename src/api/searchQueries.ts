import {
  endpoints,
  type ExperienceSummary,
  type LatLng,
  type Pin,
  type Place,
  type SearchFilters,
} from '@cobbletale/domain';
import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { CURSOR_PAGING, type CursorQueryOptions } from './cursorPaging';
import { experienceKeys } from './experienceQueries';
import { toFilterParams, toNearParam, type PinArea } from './searchParams';

// A key holds its whole request, so a slow reply can only fill its own cache entry. Keys and pages
// also hold positions and typed text, which must stay out of storage.
const LIVE_SEARCH_OPTIONS = { placeholderData: keepPreviousData, meta: { isPersisted: false } };

/** Where distances are measured from. `cityName` is null for the listener's own position. */
export type SearchOrigin = LatLng & { cityName: string | null };

export type ExperienceSearch = { filters: SearchFilters; origin: SearchOrigin | null };

/** A page names its `search`, because it stays on screen while the next search loads. */
type SearchPage = {
  search: ExperienceSearch;
  items: ExperienceSummary[];
  nextCursor: string | null;
};

export function getSearchPagesOptions(
  api: ApiClient,
  search: ExperienceSearch,
): CursorQueryOptions<SearchPage> {
  const query = {
    ...toFilterParams(search.filters),
    near: search.origin ? toNearParam(search.origin) : undefined,
  };
  return {
    ...CURSOR_PAGING,
    ...LIVE_SEARCH_OPTIONS,
    queryKey: [...experienceKeys.all, 'search', query, search.origin?.cityName],
    async queryFn({ pageParam, signal }) {
      const page = await api.call(endpoints.searchExperiences, {
        query: { ...query, cursor: pageParam ?? undefined },
        signal,
      });
      return { ...page, search };
    },
  };
}

/** The first page of the experiences that match `filters`, nearest to `centre` first. */
export function getNearestMatchesOptions(
  api: ApiClient,
  filters: SearchFilters,
  centre: LatLng | null,
): UseQueryOptions<ExperienceSummary[]> {
  const query = { ...toFilterParams(filters), near: centre ? toNearParam(centre) : undefined };
  return {
    ...LIVE_SEARCH_OPTIONS,
    queryKey: [...experienceKeys.all, 'nearest', query],
    queryFn: async ({ signal }) =>
      (await api.call(endpoints.searchExperiences, { query, signal })).items,
  };
}

export function getPinsOptions(
  api: ApiClient,
  filters: SearchFilters,
  { bounds, zoom }: PinArea,
): UseQueryOptions<Pin[]> {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north].join();
  const query = { ...toFilterParams(filters), bbox, zoom };
  return {
    ...LIVE_SEARCH_OPTIONS,
    queryKey: [...experienceKeys.all, 'pins', query],
    queryFn: async ({ signal }) => (await api.call(endpoints.listPins, { query, signal })).items,
  };
}

export function getPlacesOptions(api: ApiClient, text: string): UseQueryOptions<Place[]> {
  return {
    ...LIVE_SEARCH_OPTIONS,
    queryKey: ['places', text],
    queryFn: async ({ signal }) =>
      (await api.call(endpoints.searchPlaces, { query: { q: text }, signal })).items,
  };
}
