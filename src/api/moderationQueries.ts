import { endpoints, type EndpointOutput, type Endpoints } from '@cobbletale/domain';

import type { ApiClient } from './client';
import { CURSOR_PAGING, type CursorQueryOptions } from './cursorPaging';

export const moderationKeys = { all: ['moderation'] };

export function getModerationCasesOptions(
  api: ApiClient,
  state: 'open' | 'actioned',
): CursorQueryOptions<EndpointOutput<Endpoints['listModerationCases']>> {
  return {
    ...CURSOR_PAGING,
    queryKey: [...moderationKeys.all, state],
    queryFn: ({ pageParam, signal }) =>
      api.call(endpoints.listModerationCases, {
        query: { state, cursor: pageParam ?? undefined },
        signal,
      }),
    staleTime: 0,
    meta: { isPersisted: false },
  };
}
