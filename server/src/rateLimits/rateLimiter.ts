import { hash } from 'node:crypto';

import { RefusalError } from '@cobbletale/domain';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/connection';
import { rateLimits } from './tables';

/** At most `points` uses per key in each window of `durationSec`. */
export type RateLimit = { name: string; points: number; durationSec: number };

export type RateLimiter = {
  /** Counts one use, or throws a `RateLimitError`. Never call it inside a transaction. */
  consume: (limit: RateLimit, ...keyParts: string[]) => Promise<void>;
  reset: (limit: RateLimit, ...keyParts: string[]) => Promise<void>;
  deleteExpired: () => Promise<void>;
};

export class RateLimitError extends RefusalError {
  readonly retryAfterSec: number;

  constructor(retryAfterSec: number) {
    super('rate_limited', `Too many requests; retry after ${retryAfterSec} s`);
    this.retryAfterSec = retryAfterSec;
  }
}

function hashKey(keyParts: string[]): string {
  return hash('sha256', JSON.stringify(keyParts), 'base64url');
}

export function createRateLimiter(db: Database): RateLimiter {
  function createStore({ name, points, durationSec }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: durationSec,
    });
  }

  return {
    async consume(limit, ...keyParts) {
      try {
        await createStore(limit).consume(hashKey(keyParts));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
    async reset(limit, ...keyParts) {
      await createStore(limit).delete(hashKey(keyParts));
    },
    async deleteExpired() {
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
  };
}
