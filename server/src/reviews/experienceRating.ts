import { applyRatingChange, summariseRatings } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { experiences, type ExperienceRow } from '../experiences/tables';
import type { ReviewRow } from './tables';

function getCountedStars(review: ReviewRow | undefined): number | null {
  return review && !review.isDeleted && review.hiddenReason === null ? review.stars : null;
}

/**
 * Updates the stored rating for one review's change, at a cost independent of the review count.
 * `experience` must come from a `lockExperience` call that preceded the change.
 */
export async function updateRating(
  tx: Transaction,
  experience: ExperienceRow,
  change: { previous?: ReviewRow; next?: ReviewRow },
): Promise<void> {
  const previousStars = getCountedStars(change.previous);
  const nextStars = getCountedStars(change.next);
  if (previousStars === nextStars) return;
  const ratingHistogram = applyRatingChange(experience.ratingHistogram, {
    previousStars,
    nextStars,
  });
  const { ratingAvg, ratingCount } = summariseRatings(ratingHistogram);
  await tx
    .update(experiences)
    .set({ ratingHistogram, ratingAvg, ratingCount })
    .where(eq(experiences.id, experience.id));
}
