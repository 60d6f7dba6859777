import type { Logger } from 'pino';

import type { Database } from './database/connection';
import type { PageOpeningCounter } from './diagnostics/pageOpenings';
import type { JobQueue } from './jobs/jobQueue';
import type { RateLimiter } from './rateLimits/rateLimiter';
import type { Settings } from './settings';

/** What handlers, pages and jobs depend on. */
export type ServerContext = {
  db: Database;
  settings: Settings;
  /** The origin that clients reach, with no trailing slash. */
  publicUrl: string;
  logger: Logger;
  jobs: JobQueue;
  rateLimiter: RateLimiter;
  pageOpenings: PageOpeningCounter;
};
