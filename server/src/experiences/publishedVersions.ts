import { canViewExperience, RefusalError, type Experience, type Stop } from '@cobbletale/domain';
import { eq, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/connection';
import type { Caller } from '../http/handlers';
import { toMediaUrl } from '../media/mediaKeys';
import { prepareOnce } from './preparedStatements';
import { summaryColumns, toSummary } from './summaries';
import { experiences, publishedVersions } from './tables';

/** The last published version in any status, or null if there is none. One statement reads it whole. */
async function findExperience(
  { db, publicUrl }: ServerContext,
  id: string,
): Promise<Experience | null> {
  const [row] = await prepareOnce(db, 'experience', () =>
    db
      .select({
        summary: summaryColumns,
        ownerId: experiences.ownerId,
        institutionId: experiences.institutionId,
        description: experiences.description,
        avatarKey: users.avatarKey,
        stops: publishedVersions.stops,
        files: publishedVersions.files,
      })
      .from(experiences)
      .innerJoin(publishedVersions, eq(publishedVersions.experienceId, experiences.id))
      .leftJoin(users, eq(users.id, experiences.ownerId))
      .where(eq(experiences.id, sql.placeholder('id'))),
  ).execute({ id });
  if (!row) return null;

  const { summary, avatarKey, stops, files, ...fields } = row;
  const toUrl = (key: string): string => toMediaUrl(publicUrl, key);
  return {
    ...toSummary(publicUrl, summary),
    ...fields,
    creatorAvatarUrl: avatarKey && toUrl(avatarKey),
    stops: stops.map((stop) => ({
      ...stop,
      audioUrl: toUrl(stop.audioUrl),
      photoUrls: stop.photoUrls.map(toUrl),
    })),
    files: files.map(({ url, bytes }) => ({ url: toUrl(url), bytes })),
  };
}

/** Throws a `not_found` refusal unless `viewer`, who is null for a guest, may see the experience. */
export async function getViewableExperience(
  context: ServerContext,
  viewer: Caller | null,
  id: string,
): Promise<Experience> {
  const experience = await findExperience(context, id);
  if (experience && canViewExperience(viewer, experience)) return experience;
  throw new RefusalError('not_found', 'No published experience has this id');
}

/** The stops as stored: their URL fields hold media keys. */
export async function listPublishedStops(db: Queryable, id: string): Promise<Stop[]> {
  const [row] = await db
    .select({ stops: publishedVersions.stops })
    .from(publishedVersions)
    .where(eq(publishedVersions.experienceId, id));
  return row?.stops ?? [];
}
