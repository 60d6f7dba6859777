import { getThumbnailUrl } from '@cobbletale/domain';
import { eq, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { ConvertedMedia } from './convertUpload';
import { storeFile } from './mediaFiles';
import { createMediaKey } from './mediaKeys';
import { media } from './tables';
import { createUploadRefusal } from './uploadRefusals';

/** Over twice what a 999-stop guide with five photos at each stop takes. */
export const QUOTA_BYTES = 10_000_000_000;

/** Throws `quota_exceeded` once the owner's stored files have reached the quota. */
export async function assertWithinQuota(db: Queryable, ownerId: string): Promise<void> {
  const { storedBytes } = getOnlyRow(
    await db
      .select({
        storedBytes: sql`coalesce(sum(${media.bytes} + ${media.thumbnailBytes}), 0)`.mapWith(
          Number,
        ),
      })
      .from(media)
      .where(eq(media.ownerId, ownerId)),
  );
  if (storedBytes >= QUOTA_BYTES) {
    throw createUploadRefusal(
      'quota_exceeded',
      `An account can store ${QUOTA_BYTES} bytes. Deleting an experience frees its share after a week.`,
      { limit: QUOTA_BYTES },
    );
  }
}

/** Records `converted` as an upload of `ownerId`, moves its files into place and returns its key. */
export async function storeMedia(
  { db, settings }: ServerContext,
  ownerId: string,
  converted: ConvertedMedia,
): Promise<string> {
  const { kind, bytes, path } = converted;
  const key = createMediaKey(converted.extension);
  const kindColumns =
    converted.kind === 'audio'
      ? { audioSec: converted.audioSec }
      : { thumbnailBytes: converted.thumbnailBytes };
  // The row comes first: after a crash the sweep finds a row with no file, but not the reverse.
  await db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
    await assertWithinQuota(tx, ownerId);
    await tx.insert(media).values({ key, ownerId, kind, bytes, ...kindColumns });
  });
  await storeFile(settings.mediaDir, path, key);
  if (kind === 'photo')
    await storeFile(settings.mediaDir, getThumbnailUrl(path), getThumbnailUrl(key));
  return key;
}
