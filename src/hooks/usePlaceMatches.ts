import type { Place } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';

import { getPlacesOptions } from '@/api/searchQueries';

import { useDebouncedValue } from './useDebouncedValue';
import { useRuntime } from './useRuntime';

export type PlaceMatches = {
  /** The text that was last searched for. */
  query: string;
  /** Undefined while there is nothing to show yet. Earlier matches stay while newer ones load. */
  places: Place[] | undefined;
  error: Error | null;
  retry: () => void;
  /** The best match for the text as it is now, for the keyboard's Search key. */
  findBestMatch: () => Promise<Place | undefined>;
};

/** The cities and venues that match `text` as it is typed, or only those of `kind`. */
export function usePlaceMatches(text: string, kind?: Place['kind']): PlaceMatches {
  const { api, queryClient } = useRuntime();
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...getPlacesOptions(api, query),
    enabled: query !== '',
  });
  const hasKind = (place: Place): boolean => kind === undefined || place.kind === kind;
  const places = data?.filter(hasKind);
  const isLoading = query === '' || (isPlaceholderData && places?.length === 0);

  return {
    query,
    places: isLoading ? undefined : places,
    error,
    retry: () => void refetch(),
    async findBestMatch() {
      if (trimmedText === '') return undefined;
      const options = getPlacesOptions(api, trimmedText);
      await queryClient.prefetchQuery(options);
      return queryClient.getQueryData<Place[]>(options.queryKey)?.find(hasKind);
    },
  };
}
