import {
  RefusalError,
  type Experience,
  type ExperienceSummary,
  type Stop,
} from '@cobbletale/domain';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/connection';
import { summaryColumns, toSummary } from '../experiences/summaries';
import { experiences, isPublished, publishedVersions } from '../experiences/tables';
import { toMediaUrl } from '../media/mediaKeys';

const MAX_CACHED_CHARACTER_COUNT = 32_000_000;
const SAME_ORIGIN = '';

/** Media URLs are paths on this server, which is all that the content security policy allows. */
export type PublicExperience = ExperienceSummary &
  Pick<Experience, 'ownerId' | 'description' | 'stops'> & {
    coverKey: string;
    serialNumber: number;
  };

/** Throws a `not_found` refusal unless the experience is published. */
export type PublicExperienceReader = (id: string) => Promise<PublicExperience>;

export function createNotPublishedRefusal(): RefusalError {
  return new RefusalError('not_found', 'No published experience has this id');
}

function resolveMediaPaths(stop: Stop): Stop {
  return {
    ...stop,
    audioUrl: toMediaUrl(SAME_ORIGIN, stop.audioUrl),
    photoUrls: stop.photoUrls.map((key) => toMediaUrl(SAME_ORIGIN, key)),
  };
}

/** Reads the status on every call, but a version's stops, which can be megabytes, only once. */
export function createPublicExperienceReader(db: Database): PublicExperienceReader {
  const selectExperience = db
    .select({
      ...summaryColumns,
      ownerId: experiences.ownerId,
      description: experiences.description,
      serialNumber: experiences.serialNumber,
    })
    .from(experiences)
    .where(and(isPublished, eq(experiences.id, sql.placeholder('id'))))
    .prepare('public_experience');

  const stopsByVersion = new LRUCache<string, Stop[], { id: string }>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (stops) => JSON.stringify(stops).length,
    // Otherwise, evicting an entry that is still loading would fail its request.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleStops, { context: { id } }) {
      const [row] = await db
        .select({ stops: publishedVersions.stops })
        .from(publishedVersions)
        .where(eq(publishedVersions.experienceId, id));
      return row?.stops.map(resolveMediaPaths);
    },
  });

  return async (id) => {
    const [row] = await selectExperience.execute({ id });
    const stops = row && (await stopsByVersion.fetch(`${id}/${row.version}`, { context: { id } }));
    if (!row || !stops) throw createNotPublishedRefusal();
    const { ownerId, description, coverKey, serialNumber } = row;
    return { ...toSummary(SAME_ORIGIN, row), ownerId, description, coverKey, serialNumber, stops };
  };
}
