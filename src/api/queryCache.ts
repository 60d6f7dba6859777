import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
/** An unused query must stay in memory to stay in the persisted cache. */
const GC_TIME_MS = 7 * 24 * 60 * 60_000;

/** Queries fail at once instead of pausing or retrying, so a screen can fall back without a wait. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
