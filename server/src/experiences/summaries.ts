import type { ExperienceSummary } from '@cobbletale/domain';
import { and, inArray, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { toMediaUrl } from '../media/mediaKeys';
import { experiences, isPublished } from './tables';

export const summaryColumns = {
  id: experiences.id,
  type: experiences.type,
  title: experiences.title,
  language: experiences.language,
  coverKey: experiences.coverKey,
  city: experiences.city,
  venue: experiences.venue,
  startLat: experiences.startLat,
  startLng: experiences.startLng,
  distanceM: experiences.distanceM,
  durationMin: experiences.durationMin,
  stopCount: experiences.stopCount,
  official: experiences.official,
  exclusive: experiences.exclusive,
  status: experiences.status,
  ratingAvg: experiences.ratingAvg,
  ratingCount: experiences.ratingCount,
  creatorName: sql<string>`coalesce(
    (select name from institutions where institutions.id = experiences.institution_id),
    (select display_name from users where users.id = experiences.owner_id),
    '')`,
  updatedAt: experiences.updatedAt,
  version: experiences.version,
};

export type SummaryRow = Omit<ExperienceSummary, 'coverUrl' | 'updatedAt'> & {
  coverKey: string;
  updatedAt: Date;
};

/** Names each field, because object rest and spread took an eighth of a search's CPU time. */
export function toSummary(publicUrl: string, row: SummaryRow): ExperienceSummary {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    language: row.language,
    coverUrl: toMediaUrl(publicUrl, row.coverKey),
    city: row.city,
    venue: row.venue,
    startLat: row.startLat,
    startLng: row.startLng,
    distanceM: row.distanceM,
    durationMin: row.durationMin,
    stopCount: row.stopCount,
    official: row.official,
    exclusive: row.exclusive,
    status: row.status,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    creatorName: row.creatorName,
    updatedAt: row.updatedAt.toISOString(),
    version: row.version,
  };
}

/** The summaries of those of `ids` that are published, by id. */
export async function listPublishedSummaries(
  { db, publicUrl }: ServerContext,
  ids: string[],
): Promise<Map<string, ExperienceSummary>> {
  const rows = await db
    .select(summaryColumns)
    .from(experiences)
    .where(and(isPublished, inArray(experiences.id, ids)));
  return new Map(rows.map((row) => [row.id, toSummary(publicUrl, row)]));
}
