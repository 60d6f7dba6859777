import { endpoints, type Review, type ReviewPage } from '@cobbletale/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { CURSOR_PAGING, type CursorQueryOptions } from './cursorPaging';
import { experienceKeys } from './experienceQueries';

const reviewKeys = {
  all: ['reviews'],
  getPages: (experienceId: string, viewerId: string | null): QueryKey => [
    'reviews',
    experienceId,
    viewerId,
  ],
};

type ReviewPagesRequest = {
  experienceId: string;
  /** Null without a valid session, when the reply cannot hold the caller's own review. */
  viewerId: string | null;
  onOwnReview: (review: Review | null) => void;
};

export function getReviewPagesOptions(
  api: ApiClient,
  { experienceId, viewerId, onOwnReview }: ReviewPagesRequest,
): CursorQueryOptions<ReviewPage> {
  return {
    ...CURSOR_PAGING,
    queryKey: reviewKeys.getPages(experienceId, viewerId),
    async queryFn({ pageParam, signal }) {
      const page = await api.call(endpoints.listReviews, {
        params: { id: experienceId },
        query: { cursor: pageParam ?? undefined },
        signal,
      });
      onOwnReview(page.ownReview);
      return page;
    },
  };
}

/** Refetches reviews and experiences, which show each other's ratings, names and visibility. */
export async function invalidatePublicContent(queryClient: QueryClient): Promise<void> {
  // Invalidating does not restart a first fetch, whose reply may predate the change.
  await queryClient.cancelQueries({ queryKey: reviewKeys.all });
  await Promise.all(
    [reviewKeys.all, experienceKeys.all].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
