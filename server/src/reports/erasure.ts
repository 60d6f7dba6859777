import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { reports } from './tables';

/** Removes a user's text: the snapshots of their reviews, and the notes of the reports they filed. */
export async function eraseUserFromReports(tx: Transaction, userId: string): Promise<void> {
  await tx
    .delete(reports)
    .where(and(eq(reports.authorId, userId), eq(reports.targetType, 'review')));
  await tx.update(reports).set({ note: '' }).where(eq(reports.reporterId, userId));
}
