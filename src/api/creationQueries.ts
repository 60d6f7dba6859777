import { endpoints, type Creation, type ListeningCounts } from '@cobbletale/domain';
import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';

export const creationKeys = { list: ['creations', 'list'] };

export function getCreationsOptions(api: ApiClient): UseQueryOptions<Creation[]> {
  return {
    queryKey: creationKeys.list,
    queryFn: async ({ signal }) => (await api.call(endpoints.listCreations, { signal })).items,
    staleTime: 0,
  };
}

export function getListeningCountsOptions(
  api: ApiClient,
  id: string,
): UseQueryOptions<ListeningCounts> {
  return {
    queryKey: ['creations', 'listeningCounts', id],
    queryFn: ({ signal }) => api.call(endpoints.getListeningCounts, { params: { id }, signal }),
    staleTime: 0,
  };
}
