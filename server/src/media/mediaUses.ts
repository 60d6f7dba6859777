import { RefusalError, type ErrorDetail } from '@cobbletale/domain';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { parseMediaKey } from './mediaKeys';
import { media, mediaUses, type MediaRow } from './tables';

type MediaHolder = Pick<typeof mediaUses.$inferSelect, 'holderId' | 'holderKind'>;

/** A URL in a request, with the kind of file that its field takes. */
export type MediaReference = Pick<ErrorDetail, 'field' | 'stopId' | 'stopTitle'> & {
  url: string;
  kind: MediaRow['kind'];
};

/** Unlike `inArray`, sends thousands of `values` as one parameter. */
function isAnyOf(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

function createMissingRefusal(references: MediaReference[]): RefusalError {
  const details = references.map(({ url, kind, ...location }) => ({
    ...location,
    code: 'media_missing',
    message: `Must be the URL of a stored ${kind} file that the caller uploaded`,
    value: url,
  }));
  return new RefusalError(
    'media_missing',
    'The media URLs in details must be uploaded again',
    details,
  );
}

/**
 * The media of `references` by URL, locked against removal until `tx` ends. Throws a
 * `media_missing` refusal that lists each URL that is not an upload of `ownerId` of the right kind.
 */
export async function lockOwnMedia(
  tx: Transaction,
  ownerId: string,
  references: MediaReference[],
): Promise<Map<string, MediaRow>> {
  const keys = references.map(({ url }) => parseMediaKey(url)).filter((key) => key !== null);
  const rows = await tx
    .select()
    .from(media)
    .where(and(isAnyOf(media.key, keys), eq(media.ownerId, ownerId)))
    .for('key share');
  const rowByKey = new Map<string | null, MediaRow>(rows.map((row) => [row.key, row]));

  const rowByUrl = new Map<string, MediaRow>();
  const missing: MediaReference[] = [];
  for (const reference of references) {
    const row = rowByKey.get(parseMediaKey(reference.url));
    if (row?.kind === reference.kind) rowByUrl.set(reference.url, row);
    else missing.push(reference);
  }
  if (missing.length > 0) throw createMissingRefusal(missing);
  return rowByUrl;
}

async function endUses(tx: Transaction, condition: SQL | undefined): Promise<void> {
  const ended = await tx.delete(mediaUses).where(condition).returning({ key: mediaUses.mediaKey });
  if (ended.length === 0) return;
  const keys = ended.map(({ key }) => key);
  await tx
    .update(media)
    .set({ releasedAt: sql`now()` })
    .where(isAnyOf(media.key, keys));
}

/** Makes `keys` the only files that a holder uses. Each must be locked or in use already. */
export async function setMediaUses(
  tx: Transaction,
  { holderId, holderKind }: MediaHolder,
  keys: string[],
): Promise<void> {
  await endUses(
    tx,
    and(
      eq(mediaUses.holderId, holderId),
      eq(mediaUses.holderKind, holderKind),
      not(isAnyOf(mediaUses.mediaKey, keys)),
    ),
  );
  await tx
    .insert(mediaUses)
    .select(sql`select ${holderId}::uuid, ${holderKind}, unnest(${sql.param(keys)}::text[])`)
    .onConflictDoNothing();
}

export async function listUsedMedia(
  tx: Transaction,
  { holderId, holderKind }: MediaHolder,
): Promise<MediaRow[]> {
  const rows = await tx
    .select({ media })
    .from(mediaUses)
    .innerJoin(media, eq(media.key, mediaUses.mediaKey))
    .where(and(eq(mediaUses.holderId, holderId), eq(mediaUses.holderKind, holderKind)));
  return rows.map((row) => row.media);
}

/** Ends every use by the experiences or users in `holderIds`. */
export async function releaseMedia(tx: Transaction, holderIds: string[]): Promise<void> {
  await endUses(tx, isAnyOf(mediaUses.holderId, holderIds));
}

/** Makes the photo at `url` the user's avatar, or none for null, and returns its key. */
export async function attachAvatar(
  tx: Transaction,
  userId: string,
  url: string | null,
): Promise<string | null> {
  const references: MediaReference[] =
    url === null ? [] : [{ field: 'avatarUrl', url, kind: 'photo' }];
  const keys = [...(await lockOwnMedia(tx, userId, references)).values()].map(({ key }) => key);
  await setMediaUses(tx, { holderId: userId, holderKind: 'avatar' }, keys);
  return keys[0] ?? null;
}
