import { endpoints, type EndpointOutput, type Endpoints } from '@cobbletale/domain';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { CURSOR_PAGING, type CursorQueryOptions } from './cursorPaging';
import { institutionKeys } from './institutionQueries';
import { invalidatePublicContent } from './reviewQueries';

const moderationKeys = { all: ['moderation'] };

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

/** Refetches the queues, and everything that a moderator's decision can change. */
export async function invalidateModeratedContent(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
    queryClient.invalidateQueries({ queryKey: institutionKeys.all }),
    invalidatePublicContent(queryClient),
  ]);
}
