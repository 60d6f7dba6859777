import type { ReviewPage } from '@cobbletale/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getReviewPagesOptions } from '@/api/reviewQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

export function useReviewPages(
  experienceId: string,
): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  const { api, session, account } = useRuntime();
  const { token, user } = useSession();
  return useInfiniteQuery(
    getReviewPagesOptions(api, {
      experienceId,
      viewerId: token === null ? null : user.id,
      onOwnReview(review) {
        const isSameSession = token !== null && token === session.getState().token;
        if (isSameSession) account.ownReviews.setAccepted(experienceId, review);
      },
    }),
  );
}
