import { LIMITS, mergeProgress, RefusalError, type Progress } from '@cobbletale/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { progressRecords } from './tables';

/** Merging only adds ids, and those of stops that a later version removed stay in the record. */
const MAX_COMPLETED_STOP_COUNT = 4 * LIMITS.stopCount.maxInMuseum;

function assertWithinLimit({ completedStopIds }: Progress): void {
  if (completedStopIds.length <= MAX_COMPLETED_STOP_COUNT) return;
  const message = `Must have at most ${MAX_COMPLETED_STOP_COUNT} ids after merging`;
  throw new RefusalError('invalid_input', `completedStopIds: ${message}`, [
    { field: 'completedStopIds', code: 'too_big', message, limit: MAX_COMPLETED_STOP_COUNT },
  ]);
}

/** Merges `incoming` into the user's stored record and returns the result. */
export function storeProgress(db: Database, userId: string, incoming: Progress): Promise<Progress> {
  const { experienceId } = incoming;
  return db.transaction(async (tx) => {
    // The upsert locks the row, also for the first write, and returns what was stored.
    const stored = getOnlyRow(
      await tx
        .insert(progressRecords)
        .values({ userId, experienceId, progress: incoming })
        .onConflictDoUpdate({
          target: [progressRecords.userId, progressRecords.experienceId],
          set: { updatedAt: sql`now()` },
        })
        .returning(),
    );
    const progress = mergeProgress(stored.progress, incoming);
    assertWithinLimit(progress);
    await tx
      .update(progressRecords)
      .set({ progress })
      .where(
        and(eq(progressRecords.userId, userId), eq(progressRecords.experienceId, experienceId)),
      );
    return progress;
  });
}
