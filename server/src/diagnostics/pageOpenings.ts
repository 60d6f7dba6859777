import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import { experiences } from '../experiences/tables';
import { listeningCounts } from './tables';

const FLUSH_DELAY_MS = 5000;

type PendingCount = { experience_id: string; counter: string; count: number };

/** Counts the openings of stop pages in memory and writes them in batches, so no page waits. */
export type PageOpeningCounter = {
  addOpening: (experienceId: string, stopId: string) => void;
  /** Writes the pending counts. Never rejects: a batch that fails is logged and lost. */
  flush: () => Promise<void>;
};

export function getOpeningCounterName(stopId: string): string {
  return `opened:${stopId}`;
}

/** Skips deleted experiences. Rows are written in key order, so batches cannot deadlock. */
async function storeCounts(db: Database, counts: PendingCount[]): Promise<void> {
  await db.execute(sql`
    INSERT INTO ${listeningCounts} (experience_id, counter, count)
    SELECT pending.experience_id, pending.counter, pending.count
    FROM jsonb_populate_recordset(NULL::${listeningCounts}, ${JSON.stringify(counts)}) AS pending
    JOIN ${experiences} ON ${experiences.id} = pending.experience_id
    ORDER BY 1, 2
    ON CONFLICT (experience_id, counter)
      DO UPDATE SET count = ${listeningCounts.count} + excluded.count`);
}

export function createPageOpeningCounter(db: Database, logger: Logger): PageOpeningCounter {
  const pendingCounts = new Map<string, PendingCount>();
  let timer: NodeJS.Timeout | undefined;

  async function flushCounts(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const counts = [...pendingCounts.values()];
    pendingCounts.clear();
    if (counts.length === 0) return;
    try {
      await storeCounts(db, counts);
    } catch (error) {
      logger.warn({ error }, 'Storing page opening counts failed');
    }
  }

  return {
    addOpening(experienceId, stopId) {
      const key = `${experienceId}/${stopId}`;
      pendingCounts.set(key, {
        experience_id: experienceId,
        counter: getOpeningCounterName(stopId),
        count: (pendingCounts.get(key)?.count ?? 0) + 1,
      });
      timer ??= setTimeout(() => void flushCounts(), FLUSH_DELAY_MS);
    },
    flush: flushCounts,
  };
}
