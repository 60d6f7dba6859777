import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

type Cursor = string | null;

export type CursorQueryOptions<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  Cursor
>;

/** Infinite query options for a list of `{ items, nextCursor }` pages. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }): Cursor => nextCursor,
};
