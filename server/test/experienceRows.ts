import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Database } from '../src/database/connection';
import { experiences, type ExperienceRow } from '../src/experiences/tables';
import { toTsvector } from '../src/search/lexemes';
import { withSearchCounts } from '../src/search/searchCounts';

const BATCH_SIZE = 5000;

const DEFAULTS = {
  type: 'route',
  title: 'A test walk',
  description: '',
  language: 'en',
  city: '',
  venue: '',
  startLat: null,
  startLng: null,
  durationMin: 30,
  ratingAvg: 0,
  ratingCount: 0,
  ownerId: null,
  institutionId: null,
};

export type GeneratedExperience = Partial<Pick<ExperienceRow, 'id' | keyof typeof DEFAULTS>>;

function toRecord(experience: GeneratedExperience): object {
  const record = { id: randomUUID(), ...DEFAULTS, ...experience };
  const { title, city, venue, description } = record;
  return {
    ...record,
    words: toTsvector(`${title} ${city} ${venue} ${description}`),
    venueWords: toTsvector(venue),
  };
}

/** Inserts published experiences in bulk. They can be searched but have no stops or media. */
export async function insertPublishedRows(
  db: Database,
  rows: GeneratedExperience[],
): Promise<void> {
  await db.transaction((tx) =>
    withSearchCounts(tx, sql`true`, async () => {
      for (let start = 0; start < rows.length; start += BATCH_SIZE) {
        await tx.execute(sql`
          insert into ${experiences} (id, type, title, description, language, city, start_lat, start_lng,
            duration_min, rating_avg, rating_count, owner_id, institution_id, words, venue, venue_words,
            cover_key, status, owner_status, version)
          select *, md5(id::text) || '.webp', 'published', 'published', 1
          from json_to_recordset(${JSON.stringify(rows.slice(start, start + BATCH_SIZE).map(toRecord))})
            as batch (id uuid, type text, title text, description text, language text, city text,
              "startLat" float8, "startLng" float8, "durationMin" int, "ratingAvg" float8,
              "ratingCount" int, "ownerId" uuid, "institutionId" uuid, words tsvector, venue text,
              "venueWords" tsvector)`);
      }
    }),
  );
}
