import type { Review, ReviewContent } from '@cobbletale/domain';
import { useStore } from 'zustand';

import { usePendingReview, type PendingReview } from '@/hooks/usePendingReview';
import { useRuntime } from '@/hooks/useRuntime';

import { useReviewPages } from './useReviewPages';

export type OwnReview = {
  /** What the user last submitted, sent or not. Null when they have no review, or have deleted it. */
  content: ReviewContent | null;
  /** The server's copy. */
  accepted: Review | null;
  /** The write that is waiting in the queue, or was refused. */
  pending: PendingReview | null;
};

/** The user's review of an experience, read from the phone and refreshed from the server. */
export function useOwnReview(experienceId: string): OwnReview {
  const { ownReviews } = useRuntime().account;
  // Each page of reviews updates `ownReviews.accepted`.
  useReviewPages(experienceId);
  const accepted = useStore(ownReviews.accepted, (reviews) => reviews[experienceId] ?? null);
  const pending = usePendingReview(experienceId);
  const isWaiting = pending?.refusalCode === null;
  return {
    content: isWaiting ? pending.content : (pending?.content ?? accepted),
    accepted,
    pending,
  };
}
