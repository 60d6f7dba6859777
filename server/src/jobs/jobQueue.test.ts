import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { findTablesContaining } from '../../test/databaseSearch';
import { startTestServer } from '../../test/testServer';
import { MAIL_JOB_NAMES } from '../mail/mailJobs';
import { createJobQueue } from './jobQueue';

const server = await startTestServer();
afterAll(server.close);

describe('the job queue', () => {
  it('discards a job whose transaction rolls back', async () => {
    const userId = randomUUID();
    const transaction = server.db.transaction(async (tx) => {
      await server.context.jobs.enqueue(tx, MAIL_JOB_NAMES.verify, userId);
      throw new Error('Rolled back');
    });
    await expect(transaction).rejects.toThrow('Rolled back');
    expect(await findTablesContaining(server.db, [userId])).toEqual([]);
  });

  it('runs a periodic job at most once per interval across two copies', async () => {
    const job = { name: 'tick', intervalSec: 1, run: vi.fn(async () => {}) };
    const queues = [1, 2].map(() => createJobQueue(server.db, server.context.logger));
    for (const queue of queues) {
      await queue.install([job]);
      queue.startWorkers([job]);
    }
    await vi.waitUntil(() => job.run.mock.calls.length >= 2, 30_000);
    await Promise.all(queues.map((queue) => queue.stop()));

    const { rows: intervals } = await server.db.execute(
      sql`SELECT DISTINCT date_trunc('second', created_on) FROM pgboss.job WHERE state = 'completed'`,
    );
    expect(job.run).toHaveBeenCalledTimes(intervals.length);
  });
});
