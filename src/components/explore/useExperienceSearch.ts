import { sortSearchResults } from '@cobbletale/domain';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getSearchPagesOptions, type ExperienceSearch } from '@/api/searchQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useBrowseStore } from '@/store/browseStore';

import { mergePages, type SearchResults } from './searchResults';
import { useMatchingDownloads } from './useMatchingDownloads';
import { useSearchOrigin } from './useSearchOrigin';

export type SearchState = {
  search: ExperienceSearch;
  /** Null until the first reply. They may answer an earlier search while `search` loads. */
  results: SearchResults | null;
  error: Error | null;
  nextPage: 'none' | 'available' | 'failed';
  loadNextPage: () => void;
  /** Reads the position and the first page again. Resolves with the request's error, if any. */
  refresh: () => Promise<Error | null>;
};

/** Searches the server for `query` with the shared filters, or the downloads when it does not answer. */
export function useExperienceSearch(query: string): SearchState {
  const { api, queryClient, position } = useRuntime();
  const filters = useBrowseStore((state) => state.filters);
  const { origin, isPending: isOriginPending } = useSearchOrigin();
  const search = useMemo(
    () => ({ filters: { ...filters, query }, origin }),
    [filters, query, origin],
  );

  const options = getSearchPagesOptions(api, search);
  const {
    data,
    error,
    isPending,
    isPlaceholderData,
    hasNextPage,
    isFetchNextPageError,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({ ...options, enabled: !isOriginPending });
  const downloads = useMatchingDownloads(search.filters, isPending || isPlaceholderData);

  const results = useMemo(() => {
    if (downloads)
      return { search, items: sortSearchResults(downloads, search.origin), isOffline: true };
    const firstPage = data?.pages[0];
    return firstPage
      ? { search: firstPage.search, items: mergePages(data.pages), isOffline: false }
      : null;
  }, [downloads, search, data]);

  const nextPageStatus = isFetchNextPageError && !isFetchingNextPage ? 'failed' : 'available';
  return {
    search,
    results,
    error,
    nextPage: hasNextPage && !downloads ? nextPageStatus : 'none',
    loadNextPage() {
      if (!isFetchingNextPage) void fetchNextPage();
    },
    async refresh() {
      // A refetch requests every loaded page in turn, and a refresh shows only the first.
      queryClient.setQueryData<InfiniteData<unknown>>(
        options.queryKey,
        (loaded) =>
          loaded && { pages: loaded.pages.slice(0, 1), pageParams: loaded.pageParams.slice(0, 1) },
      );
      void position.refresh();
      return (await refetch()).error;
    },
  };
}
