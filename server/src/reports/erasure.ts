import { and, eq, inArray } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { moderationLog, reports } from './tables';

/**
 * Removes a user's text: the snapshots of their reviews, the notes of the reports and appeals that
 * they filed, and the moderators' notes that they wrote or received. Their open appeals lapse.
 */
export async function eraseUserFromReports(tx: Transaction, userId: string): Promise<void> {
  const isAboutUser = eq(reports.authorId, userId);
  const isFromUser = eq(reports.reporterId, userId);
  await tx.delete(reports).where(and(isAboutUser, eq(reports.targetType, 'review')));
  await tx.update(reports).set({ note: '' }).where(isFromUser);
  await tx.update(reports).set({ state: 'dismissed' }).where(and(isFromUser, reports.isAppeal));

  const reportIds = tx.select({ id: reports.id }).from(reports).where(isAboutUser);
  await tx
    .update(moderationLog)
    .set({ note: '' })
    .where(inArray(moderationLog.reportId, reportIds));
  await tx.update(moderationLog).set({ note: '' }).where(eq(moderationLog.actorId, userId));
}
