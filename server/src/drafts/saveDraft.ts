import { hash } from 'node:crypto';

import { RefusalError, toPublishedContent, type DraftContent } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { isExperienceDeleted, lockExperience } from '../experiences/lifecycle';
import { experiences } from '../experiences/tables';
import type { Caller } from '../http/handlers';
import { attachDraftMedia } from './draftMedia';
import { assertOwner, assertRevision } from './ownDrafts';
import { drafts, type DraftRow, type StoredDraft } from './tables';

export const MAX_EXPERIENCES_PER_ACCOUNT = 1000;

type DraftWrite = DraftContent & { revision: number; writeId: string };

function hashPublishedContent(id: string, draft: StoredDraft): string {
  return hash(
    'sha256',
    JSON.stringify([toPublishedContent({ ...draft, id }), draft.official]),
    'base64url',
  );
}

async function assertExperienceQuota(tx: Transaction, ownerId: string): Promise<void> {
  const experienceCount = await tx.$count(experiences, eq(experiences.ownerId, ownerId));
  if (experienceCount > MAX_EXPERIENCES_PER_ACCOUNT) {
    throw new RefusalError(
      'quota_exceeded',
      `An account can hold at most ${MAX_EXPERIENCES_PER_ACCOUNT} experiences`,
    );
  }
}

/** Creates or replaces the caller's draft. A repeated `writeId` changes nothing. */
export async function saveDraft(
  tx: Transaction,
  caller: Caller,
  id: string,
  { revision, writeId, ...content }: DraftWrite,
): Promise<DraftRow> {
  await tx
    .insert(experiences)
    .values({ id, ownerId: caller.id, type: content.type })
    .onConflictDoNothing();
  const experience = await lockExperience(tx, id);
  // Checked after the insert and the lock, which both wait for a concurrent deletion to commit.
  if (await isExperienceDeleted(tx, id)) {
    throw new RefusalError('experience_deleted', 'The experience with this id was deleted');
  }
  assertOwner(caller, experience);

  const [previous] = await tx.select().from(drafts).where(eq(drafts.experienceId, id));
  if (previous?.writeId === writeId) return previous;
  if (previous) assertRevision(previous, revision);
  else await assertExperienceQuota(tx, caller.id);

  const stored = await attachDraftMedia(tx, caller.id, id, content);
  const { stops, ...fields } = stored;
  const row: DraftRow = {
    experienceId: id,
    fields,
    stops,
    stopCount: stops.length,
    contentHash: hashPublishedContent(id, stored),
    revision: (previous?.revision ?? 0) + 1,
    writeId,
    updatedAt: new Date(),
  };
  if (previous) await tx.update(drafts).set(row).where(eq(drafts.experienceId, id));
  else await tx.insert(drafts).values(row);
  return row;
}
