import { isOwner, RefusalError, type Creation, type Draft } from '@cobbletale/domain';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/connection';
import { experiences, type ExperienceRow } from '../experiences/tables';
import type { Caller } from '../http/handlers';
import { toMediaUrl } from '../media/mediaKeys';
import { getHiddenState, type HiddenState } from '../reports/hiddenState';
import { drafts, type DraftRow } from './tables';

const NOT_HIDDEN: HiddenState = { hiddenNote: '', hasOpenAppeal: false };

/** The same for an unknown id and for another user's, so that it does not reveal which ids exist. */
function createNotOwnedRefusal(): RefusalError {
  return new RefusalError('not_found', 'The caller has no experience with this id');
}

export function assertOwner(
  caller: Caller,
  row: ExperienceRow | null,
): asserts row is ExperienceRow {
  if (!row || !isOwner(caller, row)) throw createNotOwnedRefusal();
}

export function assertRevision(draft: DraftRow, revision: number): void {
  if (draft.revision !== revision) {
    throw new RefusalError(
      'revision_conflict',
      `The draft is at revision ${draft.revision}, not ${revision}`,
    );
  }
}

export async function getOwnDraft(db: Queryable, caller: Caller, id: string): Promise<DraftRow> {
  const [row] = await db
    .select(getTableColumns(drafts))
    .from(drafts)
    .innerJoin(experiences, eq(experiences.id, drafts.experienceId))
    .where(and(eq(experiences.id, id), eq(experiences.ownerId, caller.id)));
  if (!row) throw createNotOwnedRefusal();
  return row;
}

export function toDraft(publicUrl: string, row: DraftRow): Draft {
  const toUrl = (key: string): string => toMediaUrl(publicUrl, key);
  return {
    id: row.experienceId,
    ...row.fields,
    coverUrl: row.fields.coverUrl && toUrl(row.fields.coverUrl),
    stops: row.stops.map((stop) => ({
      ...stop,
      audioUrl: stop.audioUrl && toUrl(stop.audioUrl),
      photoUrls: stop.photoUrls.map(toUrl),
    })),
    revision: row.revision,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function listCreations(
  { db, publicUrl }: ServerContext,
  caller: Caller,
): Promise<Creation[]> {
  const rows = await db
    .select({
      id: experiences.id,
      fields: drafts.fields,
      stopCount: drafts.stopCount,
      status: experiences.status,
      hiddenReason: experiences.hiddenReason,
      official: experiences.official,
      ratingAvg: experiences.ratingAvg,
      ratingCount: experiences.ratingCount,
      version: experiences.version,
      revision: drafts.revision,
      hasUnpublishedChanges: sql<boolean>`${drafts.contentHash} is distinct from ${experiences.contentHash}`,
      labelChanges: experiences.labelChanges,
      updatedAt: drafts.updatedAt,
    })
    .from(experiences)
    .innerJoin(drafts, eq(drafts.experienceId, experiences.id))
    .where(eq(experiences.ownerId, caller.id))
    .orderBy(desc(drafts.updatedAt), experiences.id);
  const creations = rows.map(async ({ fields, updatedAt, ...row }) => ({
    ...row,
    ...(row.status === 'hidden' ? await getHiddenState(db, row.id) : NOT_HIDDEN),
    type: fields.type,
    title: fields.title,
    coverUrl: fields.coverUrl && toMediaUrl(publicUrl, fields.coverUrl),
    updatedAt: updatedAt.toISOString(),
  }));
  return Promise.all(creations);
}
