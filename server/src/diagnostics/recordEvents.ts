import type { DiagnosticEvent } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { publishedVersions } from '../experiences/tables';
import { crashCounts, listeningCounts } from './tables';

type CrashEvent = Extract<DiagnosticEvent, { kind: 'crash' }>;
type ListeningEvent = Exclude<DiagnosticEvent, CrashEvent>;

/** Skips unknown experiences and stops. Rows are written in key order, so batches cannot deadlock. */
async function countListeningEvents(db: Database, events: ListeningEvent[]): Promise<void> {
  const experienceIds = events.map((event) => event.experienceId);
  const counters = events.map((event) => (event.kind === 'stop_heard' ? event.stopId : event.kind));
  await db.execute(sql`
    INSERT INTO ${listeningCounts} (experience_id, counter, count)
    SELECT event.experience_id, event.counter, count(*)
    FROM unnest(${sql.param(experienceIds)}::uuid[], ${sql.param(counters)}::text[])
      AS event (experience_id, counter)
    JOIN ${publishedVersions} ON ${publishedVersions.experienceId} = event.experience_id
    WHERE event.counter IN ('started', 'finished')
      OR event.counter = ANY (${publishedVersions.stopIds})
    GROUP BY 1, 2
    ORDER BY 1, 2
    ON CONFLICT (experience_id, counter)
      DO UPDATE SET count = ${listeningCounts.count} + excluded.count`);
}

async function countCrash(db: Database, { kind: _kind, ...crash }: CrashEvent): Promise<void> {
  const { day, appVersion, platform, errorName, frames, count } = crashCounts;
  await db
    .insert(crashCounts)
    .values(crash)
    .onConflictDoUpdate({
      target: [day, appVersion, platform, errorName, frames],
      set: { count: sql`${count} + 1` },
    });
}

export async function recordEvents(db: Database, events: DiagnosticEvent[]): Promise<void> {
  await countListeningEvents(
    db,
    events.filter((event) => event.kind !== 'crash'),
  );
  for (const event of events) {
    if (event.kind === 'crash') await countCrash(db, event);
  }
}
