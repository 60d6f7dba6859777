import { and, eq, inArray, lt, notExists, sql, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { reports } from '../reports/tables';
import { deleteStoredFiles, deleteWorkDirectoriesBefore } from './mediaFiles';
import { media, mediaUses } from './tables';

const RETENTION = sql`interval '168 hours'`;
const BATCH_SIZE = 200;
/** Longer than any request lasts. */
const WORK_DIRECTORY_MAX_AGE_MS = 24 * 60 * 60_000;

async function deleteUnusedRows(tx: Transaction, scope: SQL): Promise<string[]> {
  const isUnused = and(
    scope,
    notExists(tx.select().from(mediaUses).where(eq(mediaUses.mediaKey, media.key))),
    notExists(tx.select().from(reports).where(eq(reports.snapshotCoverKey, media.key))),
  );
  // A file that is being attached is locked, and so is skipped.
  const candidates = await tx
    .select({ key: media.key })
    .from(media)
    .where(isUnused)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const candidateKeys = candidates.map(({ key }) => key);
  // Checked again in a new snapshot, which sees a use that committed just before the lock was taken.
  const deleted = await tx
    .delete(media)
    .where(and(inArray(media.key, candidateKeys), isUnused))
    .returning({ key: media.key });
  return deleted.map(({ key }) => key);
}

async function deleteUnusedMedia({ db, settings }: ServerContext, scope: SQL): Promise<void> {
  let deletedKeys: string[];
  do {
    deletedKeys = await db.transaction((tx) => deleteUnusedRows(tx, scope));
    // After the commit: a crash here wastes disk, whereas a row with no file could be attached.
    for (const key of deletedKeys) await deleteStoredFiles(settings.mediaDir, key);
  } while (deletedKeys.length > 0);
}

/** Deletes those of `keys` that nothing uses, without the week's wait. For a deleted account's avatar. */
export function deleteOrphanedMedia(context: ServerContext, keys: string[]): Promise<void> {
  return deleteUnusedMedia(context, inArray(media.key, keys));
}

/** Deletes media whose last use ended over a week ago, and what a crash left of any upload. */
export async function sweepMedia(context: ServerContext): Promise<void> {
  await deleteUnusedMedia(context, lt(media.releasedAt, sql`now() - ${RETENTION}`));
  await deleteWorkDirectoriesBefore(
    context.settings.mediaDir,
    new Date(Date.now() - WORK_DIRECTORY_MAX_AGE_MS),
  );
}
