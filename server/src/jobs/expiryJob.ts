import { lt, sql } from 'drizzle-orm';

import { mailedCodes, sessions } from '../accounts/tables';
import type { ServerContext } from '../context';
import { crashCounts } from '../diagnostics/tables';
import type { PeriodicJob } from './jobQueue';

const CRASH_RETENTION_DAYS = 90;

export function createExpiryJob({ db, rateLimiter }: ServerContext): PeriodicJob {
  return {
    name: 'delete-expired-rows',
    intervalSec: 10 * 60,
    async run() {
      await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
      await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, sql`now()`));
      await db
        .delete(crashCounts)
        .where(lt(crashCounts.day, sql`current_date - ${CRASH_RETENTION_DAYS}::integer`));
      await rateLimiter.deleteExpired();
    },
  };
}
