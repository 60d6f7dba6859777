import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { z } from 'zod';

import type { RecordFormat, RecordStorage } from '@/store/recordStorage';

import type { OfflineDependencies } from './dependencies';

export const MAX_CACHE_LENGTH = 1_000_000;
const SAVE_DELAY_MS = 1000;

type DehydratedQuery = DehydratedState['queries'][number];
type PersistedCache = { userId: string | null; queries: DehydratedQuery[] };

const queryShapeSchema = z.object({
  queryHash: z.string(),
  queryKey: z.array(z.unknown()),
  state: z.object({ dataUpdatedAt: z.number() }),
});

/** Cached replies are not validated again, so raise the version when a reply's schema changes. */
const FORMAT: RecordFormat<PersistedCache> = {
  name: 'queryCache',
  version: 1,
  schema: z.object({
    userId: z.string().nullable(),
    queries: z.array(
      z.custom<DehydratedQuery>((query) => queryShapeSchema.safeParse(query).success),
    ),
  }),
};

type QueryPersistence = { load: () => Promise<void>; save: () => void };

/** TanStack's default drops a query whose last refetch failed, which offline is every query. */
function isPersisted(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/** The most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters of JSON. */
function selectQueries(queryClient: QueryClient): DehydratedQuery[] {
  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: isPersisted });
  queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const selected: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of queries) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    selected.push({
      ...query,
      // A restored query shows its data at once, and is refetched on first use.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    });
  }
  return selected;
}

export function createQueryPersistence(
  { queryClient, session }: Pick<OfflineDependencies, 'queryClient' | 'session'>,
  fileStorage: RecordStorage,
): QueryPersistence {
  const getUserId = (): string | null => session.getState().user?.id ?? null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    clearTimeout(timer);
    timer = undefined;
    const cache = { userId: getUserId(), queries: selectQueries(queryClient) };
    void fileStorage.write(FORMAT.name, FORMAT, cache);
  }

  return {
    async load() {
      // The cache is disposable, so a disk error here must not stop the launch.
      const cache = await fileStorage.read(FORMAT.name, FORMAT).catch(() => undefined);
      if (cache?.userId === getUserId()) hydrate(queryClient, { queries: cache.queries });

      queryClient.getQueryCache().subscribe((event) => {
        const isDataChange =
          event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
        if (isDataChange && isPersisted(event.query))
          timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
      });
      session.subscribe((state, previous) => {
        if (state.user?.id === previous.user?.id) return;
        void queryClient.resetQueries();
        saveCache();
      });
    },
    save() {
      if (timer !== undefined) saveCache();
    },
  };
}
