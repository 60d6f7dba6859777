import {
  applyStatusMove,
  getExperienceStatus,
  type ReportReason,
  type StatusMove,
} from '@cobbletale/domain';
import { eq, inArray } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import type { Transaction } from '../database/connection';
import { drafts } from '../drafts/tables';
import { releaseMedia, setMediaUses } from '../media/mediaUses';
import { withSearchCounts } from '../search/searchCounts';
import { deletedExperiences, experiences, type ExperienceRow } from './tables';

/** Serialises all writes to one experience and its draft until `tx` ends. */
export async function lockExperience(tx: Transaction, id: string): Promise<ExperienceRow | null> {
  const [row] = await tx
    .select()
    .from(experiences)
    .where(eq(experiences.id, id))
    .for('no key update');
  return row ?? null;
}

export async function isExperienceDeleted(tx: Transaction, id: string): Promise<boolean> {
  return (await tx.$count(deletedExperiences, eq(deletedExperiences.id, id))) > 0;
}

/** Applies `move`, and sets `columns` with it, on a row that `tx` has locked. */
export async function moveExperience(
  tx: Transaction,
  row: ExperienceRow,
  move: StatusMove,
  columns: PgUpdateSetSource<typeof experiences> = {},
): Promise<void> {
  const visibility = applyStatusMove(row, move);
  const scope = eq(experiences.id, row.id);
  await withSearchCounts(tx, scope, () =>
    tx
      .update(experiences)
      .set({ ...columns, ...visibility, status: getExperienceStatus(visibility) })
      .where(scope),
  );
}

export async function hideExperience(
  tx: Transaction,
  id: string,
  reason: ReportReason,
): Promise<void> {
  const row = await lockExperience(tx, id);
  if (row) await moveExperience(tx, row, { kind: 'hide', reason });
}

export async function restoreExperience(tx: Transaction, id: string): Promise<void> {
  const row = await lockExperience(tx, id);
  if (row) await moveExperience(tx, row, { kind: 'restore' });
}

export async function deleteExperiences(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const scope = inArray(experiences.id, ids);
  await tx.insert(deletedExperiences).values(ids.map((id) => ({ id })));
  await releaseMedia(tx, ids);
  await withSearchCounts(tx, scope, () => tx.delete(experiences).where(scope));
}

/**
 * Prepares for the deletion of a user's row in `tx`. With `unpublish`, each last published version
 * remains, withdrawn. Drafts are deleted in both modes, since nobody could read them again.
 */
export async function removeOwnerContent(
  tx: Transaction,
  userId: string,
  mode: 'delete' | 'unpublish',
): Promise<void> {
  // Blocks a first save from another device, which would otherwise outlive its owner.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  const rows = await tx
    .select()
    .from(experiences)
    .where(eq(experiences.ownerId, userId))
    .orderBy(experiences.id)
    .for('update');
  const isKept = (row: ExperienceRow): boolean => mode === 'unpublish' && row.version > 0;

  for (const row of rows.filter(isKept)) {
    await moveExperience(tx, row, { kind: 'unpublish' });
    await tx.delete(drafts).where(eq(drafts.experienceId, row.id));
    await setMediaUses(tx, { holderId: row.id, holderKind: 'draft' }, []);
  }
  const deletedIds = rows.filter((row) => !isKept(row)).map(({ id }) => id);
  await deleteExperiences(tx, deletedIds);
  await releaseMedia(tx, [userId]);
}
