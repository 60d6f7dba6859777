import {
  endpoints,
  type EndpointOutput,
  type Endpoints,
  type Institution,
} from '@cobbletale/domain';
import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { CURSOR_PAGING, type CursorQueryOptions } from './cursorPaging';

export const institutionKeys = {
  all: ['institutions'],
  own: ['institutions', 'own'],
  waiting: ['institutions', 'waiting'],
};

/** The caller's requests, newest first. */
export function getOwnInstitutionsOptions(api: ApiClient): UseQueryOptions<Institution[]> {
  return {
    queryKey: institutionKeys.own,
    queryFn: async ({ signal }) =>
      (await api.call(endpoints.listInstitutions, { query: { scope: 'own' }, signal })).items,
    staleTime: 0,
  };
}

/** The moderators' queue, which the server sends as one page. */
export function getWaitingInstitutionsOptions(
  api: ApiClient,
): CursorQueryOptions<EndpointOutput<Endpoints['listInstitutions']>> {
  return {
    ...CURSOR_PAGING,
    queryKey: institutionKeys.waiting,
    queryFn: ({ signal }) =>
      api.call(endpoints.listInstitutions, { query: { scope: 'waiting' }, signal }),
    staleTime: 0,
    meta: { isPersisted: false },
  };
}
