import { access, constants, mkdir } from 'node:fs/promises';

import type { DestinationStream } from 'pino';

import { createApp } from './app';
import { createCatalogueJobs } from './catalogue';
import type { ServerContext } from './context';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createPageOpeningCounter } from './diagnostics/pageOpenings';
import { openListener } from './http/listener';
import { createExpiryJob } from './jobs/expiryJob';
import { createJobQueue } from './jobs/jobQueue';
import { createLogger } from './logger';
import { createMailJobs } from './mail/mailJobs';
import { createRateLimiter } from './rateLimits/rateLimiter';
import type { Settings } from './settings';

export type RunningServer = {
  /** The bound address. */
  url: string;
  db: Database;
  context: ServerContext;
  /** Finishes requests and jobs in flight, then disconnects. */
  close: () => Promise<void>;
};

/** Migrates the database and serves. Logs go to `logDestination`, or to standard output. */
export async function startServer(
  settings: Settings,
  logDestination?: DestinationStream,
): Promise<RunningServer> {
  await mkdir(settings.mediaDir, { recursive: true });
  await access(settings.mediaDir, constants.W_OK);

  const logger = createLogger(settings, logDestination);
  const listener = await openListener(settings);
  const db = connectDatabase(settings.databaseUrl, (error) =>
    logger.warn({ error }, 'Database connection lost'),
  );
  const context: ServerContext = {
    db,
    settings,
    publicUrl: settings.publicUrl ?? listener.url,
    logger,
    jobs: createJobQueue(db, logger),
    rateLimiter: createRateLimiter(db),
    pageOpenings: createPageOpeningCounter(db, logger),
  };

  async function closeServer(): Promise<void> {
    await Promise.all([listener.close(), context.jobs.stop()]);
    await context.pageOpenings.flush();
    await db.$client.end();
  }

  try {
    const jobs = [
      ...createMailJobs(context),
      createExpiryJob(context),
      ...createCatalogueJobs(context),
    ];
    await migrateDatabase(db, () => context.jobs.install(jobs));
    listener.serve(createApp(context));
    context.jobs.startWorkers(jobs);
  } catch (error) {
    await closeServer();
    throw error;
  }
  logger.info({ port: Number(new URL(listener.url).port) }, 'Server ready');
  return { url: listener.url, db, context, close: closeServer };
}
