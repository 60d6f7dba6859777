import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database, Queryable } from '../database/connection';

const BATCH_SIZE = 5;
const QUEUE_POLL_INTERVAL_MS = 500;
const MAX_PERIODIC_POLL_INTERVAL_MS = 60_000;
/** Exponential backoff from 1 s; the last attempt is about a day after the first. */
const USER_JOB_OPTIONS = { retryLimit: 16, retryDelay: 1, retryBackoff: true, expireInSeconds: 90 };

/** Ids and fixed names only: the queue must store no secret and no text that a user wrote. */
type JobDetails = Record<string, string>;
type JobPayload = { userId: string; details?: JobDetails };

/** Runs once per `enqueue`, with retries. */
type UserJob = {
  name: string;
  runForUser: (userId: string, details?: JobDetails) => Promise<void>;
};
/** Runs once per `intervalSec`, which is at most 12 hours, on one of the server's copies. */
export type PeriodicJob = { name: string; intervalSec: number; run: () => Promise<void> };
export type Job = UserJob | PeriodicJob;

export type JobQueue = {
  /** Creates or migrates pg-boss's schema and the queues of `jobs`. */
  install: (jobs: Job[]) => Promise<void>;
  /** Queues a user job as part of `tx`. */
  enqueue: (tx: Queryable, name: string, userId: string, details?: JobDetails) => Promise<void>;
  /** Deletes a user's jobs in every state, archived ones included. */
  deleteUserJobs: (tx: Queryable, userId: string) => Promise<void>;
  startWorkers: (jobs: Job[]) => void;
  /** Waits for running jobs. */
  stop: () => Promise<void>;
};

function toBossDatabase({ $client }: Queryable): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}

export function createJobQueue(db: Database, logger: Logger): JobQueue {
  const boss = new PgBoss({
    db: toBossDatabase(db),
    schedule: false,
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', (error) => logger.warn({ error }, 'Job queue maintenance failed'));
  const stopController = new AbortController();
  let workers: Promise<void>[] = [];

  async function runAttempt(job: Job, { id, data }: PgBoss.Job<JobPayload>): Promise<void> {
    try {
      await ('run' in job ? job.run() : job.runForUser(data.userId, data.details));
    } catch (error) {
      logger.warn({ error, job: job.name }, 'Job failed');
      return boss.fail(job.name, id);
    }
    return boss.complete(job.name, id);
  }

  async function runBatch(job: Job): Promise<number> {
    if ('run' in job) await boss.sendThrottled(job.name, {}, {}, job.intervalSec);
    const attempts = await boss.fetch<JobPayload>(job.name, { batchSize: BATCH_SIZE });
    await Promise.all(attempts.map((attempt) => runAttempt(job, attempt)));
    return attempts.length;
  }

  // `boss.work` does not await its own `complete` call, so a lost connection would end the process.
  async function runWorker(job: Job): Promise<void> {
    const { signal } = stopController;
    const pollIntervalMs =
      'run' in job
        ? Math.min(job.intervalSec * 1000, MAX_PERIODIC_POLL_INTERVAL_MS)
        : QUEUE_POLL_INTERVAL_MS;
    while (!signal.aborted) {
      try {
        await delay(pollIntervalMs, undefined, { signal });
        let attemptCount = BATCH_SIZE;
        while (attemptCount === BATCH_SIZE && !signal.aborted) attemptCount = await runBatch(job);
      } catch (error) {
        if (!signal.aborted) logger.warn({ error, job: job.name }, 'Job polling failed');
      }
    }
  }

  return {
    async install(jobs) {
      await boss.start();
      for (const { name } of jobs) await boss.createQueue(name);
    },
    async enqueue(tx, name, userId, details) {
      await boss.send(name, { userId, details }, { ...USER_JOB_OPTIONS, db: toBossDatabase(tx) });
    },
    async deleteUserJobs(tx, userId) {
      await tx.execute(sql`DELETE FROM pgboss.job WHERE data->>'userId' = ${userId}`);
      await tx.execute(sql`DELETE FROM pgboss.archive WHERE data->>'userId' = ${userId}`);
    },
    startWorkers(jobs) {
      workers = jobs.map(runWorker);
    },
    async stop() {
      stopController.abort();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}
