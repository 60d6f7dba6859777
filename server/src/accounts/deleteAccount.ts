import type { Endpoints, ParsedEndpointInput } from '@cobbletale/domain';
import { eq, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { removeOwnerContent } from '../experiences/lifecycle';
import { experiences } from '../experiences/tables';
import { deleteOrphanedMedia } from '../media/sweepMedia';
import { eraseUserFromReports } from '../reports/erasure';
import { eraseUserReviews } from '../reviews/reviewWrites';
import { reviews } from '../reviews/tables';
import { assertPassword } from './passwordCheck';
import { institutions, users } from './tables';
import { lockUser } from './userLocks';

type DeletionRequest = ParsedEndpointInput<Endpoints['deleteAccount']>['body'];

/** Locks in id order, so that two users who reviewed each other's work can leave concurrently. */
async function lockAffectedExperiences(tx: Transaction, userId: string): Promise<void> {
  const ownedIds = tx
    .select({ id: experiences.id })
    .from(experiences)
    .where(eq(experiences.ownerId, userId));
  const reviewedIds = tx
    .select({ id: reviews.experienceId })
    .from(reviews)
    .where(eq(reviews.userId, userId));
  await tx
    .select({ id: experiences.id })
    .from(experiences)
    .where(inArray(experiences.id, ownedIds.union(reviewedIds)))
    .orderBy(experiences.id)
    .for('no key update');
}

/** A failure must not report the committed deletion as failed. The media sweep removes the file later. */
async function deleteAvatar(context: ServerContext, avatarKey: string): Promise<void> {
  try {
    await deleteOrphanedMedia(context, [avatarKey]);
  } catch (error) {
    context.logger.warn({ error }, 'Avatar deletion failed');
  }
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
  request: DeletionRequest,
): Promise<void> {
  await assertPassword(context, userId, request.password);
  const { avatarKey } = await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId, 'update');
    await lockAffectedExperiences(tx, userId);
    await eraseUserFromReports(tx, userId);
    await tx
      .update(institutions)
      .set({ declineNote: '' })
      .where(eq(institutions.decidedBy, userId));
    await eraseUserReviews(tx, userId);
    await removeOwnerContent(tx, userId, request.experiences);
    await context.jobs.deleteUserJobs(tx, userId);
    // Cascades to sessions, mailed codes, favourites, progress and institution requests.
    await tx.delete(users).where(eq(users.id, userId));
    return user;
  });
  if (avatarKey !== null) await deleteAvatar(context, avatarKey);
}
