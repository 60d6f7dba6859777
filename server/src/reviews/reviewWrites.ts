import {
  assertCanReview,
  RefusalError,
  type ReportReason,
  type ReviewContent,
} from '@cobbletale/domain';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/userLocks';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { lockExperience } from '../experiences/lifecycle';
import type { ExperienceRow } from '../experiences/tables';
import { updateRating } from './experienceRating';
import { reviews, type ReviewRow } from './tables';

async function findReview(tx: Transaction, id: string): Promise<ReviewRow | undefined> {
  const [review] = await tx.select().from(reviews).where(eq(reviews.id, id));
  return review;
}

async function updateReview(
  tx: Transaction,
  experience: ExperienceRow,
  previous: ReviewRow,
  changes: Partial<ReviewRow>,
): Promise<ReviewRow> {
  await tx.update(reviews).set(changes).where(eq(reviews.id, previous.id));
  const next = { ...previous, ...changes };
  await updateRating(tx, experience, { previous, next });
  return next;
}

/** Creates or replaces the user's review. A hidden review stays hidden, and a repeat is no edit. */
export async function saveReview(
  tx: Transaction,
  userId: string,
  experienceId: string,
  content: ReviewContent,
): Promise<ReviewRow> {
  const user = await lockUser(tx, userId, 'key share');
  const experience = await lockExperience(tx, experienceId);
  if (!experience) throw new RefusalError('not_found', 'No published experience has this id');
  assertCanReview(user, experience);

  const [previous] = await tx
    .select()
    .from(reviews)
    .where(and(eq(reviews.experienceId, experienceId), eq(reviews.userId, userId)));
  const now = new Date();
  if (!previous) {
    const next = getOnlyRow(
      await tx
        .insert(reviews)
        .values({ ...content, experienceId, userId, createdAt: now })
        .returning(),
    );
    await updateRating(tx, experience, { next });
    return next;
  }
  if (previous.isDeleted) {
    return updateReview(tx, experience, previous, {
      ...content,
      isDeleted: false,
      createdAt: now,
      editedAt: null,
    });
  }
  if (previous.stars === content.stars && previous.text === content.text) return previous;
  return updateReview(tx, experience, previous, { ...content, editedAt: now });
}

/** Succeeds when the review is already gone, so that a retry is safe. */
export async function deleteReview(tx: Transaction, userId: string, id: string): Promise<void> {
  await lockUser(tx, userId, 'key share');
  const unlockedReview = await findReview(tx, id);
  if (!unlockedReview) return;
  if (unlockedReview.userId !== userId) {
    throw new RefusalError('forbidden', 'Only its author can delete a review');
  }
  const experience = await lockExperience(tx, unlockedReview.experienceId);
  const review = await findReview(tx, id);
  if (experience && review) {
    await updateReview(tx, experience, review, { isDeleted: true, stars: 0, text: '' });
  }
}

/** Hides a review, or restores it when `hiddenReason` is null. */
export async function setReviewHiddenReason(
  tx: Transaction,
  experience: ExperienceRow,
  id: string,
  hiddenReason: ReportReason | null,
): Promise<void> {
  const review = await findReview(tx, id);
  if (review) await updateReview(tx, experience, review, { hiddenReason });
}

/** Removes all of a user's reviews. The caller has locked their experiences. */
export async function eraseUserReviews(tx: Transaction, userId: string): Promise<void> {
  for (const previous of await tx.delete(reviews).where(eq(reviews.userId, userId)).returning()) {
    const experience = await lockExperience(tx, previous.experienceId);
    if (experience) await updateRating(tx, experience, { previous });
  }
}
