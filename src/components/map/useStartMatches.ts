import {
  matchesQuery,
  sortSearchResults,
  type ExperienceSummary,
  type LatLng,
} from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getNearestMatchesOptions } from '@/api/searchQueries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRuntime } from '@/hooks/useRuntime';
import { useBrowseStore } from '@/store/browseStore';

import { getStart, isNearby } from '../explore/searchResults';
import { useMatchingDownloads } from '../explore/useMatchingDownloads';

/** Few enough to leave the first places on screen. */
const MAX_MATCH_COUNT = 3;

export type StartMatch = {
  experience: ExperienceSummary;
  start: LatLng;
  isInArea: boolean;
  isTitleMatch: boolean;
};

export type StartMatches = {
  matches: StartMatch[];
  isLoading: boolean;
  /** The matches for the text as it is now, for the keyboard's Search key. */
  findMatches: () => Promise<StartMatch[]>;
};

/** The experiences that match `text` and the shared filters, nearest to the map's `centre` first. */
export function useStartMatches(text: string, centre: LatLng | null): StartMatches {
  const { api, queryClient } = useRuntime();
  const sharedFilters = useBrowseStore((state) => state.filters);
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText);
  const filters = useMemo(() => ({ ...sharedFilters, query }), [sharedFilters, query]);
  const { data, isFetching } = useQuery({
    ...getNearestMatchesOptions(api, filters, centre),
    enabled: query !== '',
  });
  const downloads = useMatchingDownloads(filters, isFetching);

  function toMatches(reply: ExperienceSummary[] = []): StartMatch[] {
    return sortSearchResults(downloads ?? reply, centre)
      .slice(0, MAX_MATCH_COUNT)
      .flatMap((experience) => {
        const start = getStart(experience);
        const isInArea = centre !== null && isNearby(experience, centre);
        const isTitleMatch = matchesQuery(experience.title, trimmedText);
        return start ? { experience, start, isInArea, isTitleMatch } : [];
      });
  }

  return {
    matches: query === '' ? [] : toMatches(data),
    isLoading: isFetching,
    async findMatches() {
      const areDownloadsStale = downloads !== null && query !== trimmedText;
      if (trimmedText === '' || areDownloadsStale) return [];
      const options = getNearestMatchesOptions(api, { ...filters, query: trimmedText }, centre);
      await queryClient.prefetchQuery(options);
      return toMatches(queryClient.getQueryData(options.queryKey));
    },
  };
}
