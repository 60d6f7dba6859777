import { endpoints, type Institution } from '@cobbletale/domain';
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';

/** `own` is the caller's requests, newest first. `waiting` is the moderators' queue. */
type Scope = 'own' | 'waiting';

export const institutionKeys = {
  all: ['institutions'],
  getList: (scope: Scope): QueryKey => ['institutions', scope],
};

export function getInstitutionsOptions(
  api: ApiClient,
  scope: Scope,
): UseQueryOptions<Institution[]> {
  return {
    queryKey: institutionKeys.getList(scope),
    async queryFn({ signal }) {
      const { items } = await api.call(endpoints.listInstitutions, { query: { scope }, signal });
      return items;
    },
    staleTime: 0,
    meta: { isPersisted: scope === 'own' },
  };
}
