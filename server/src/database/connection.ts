import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

const POOL_SIZE = 10;
/** Below the app's 15 s request timeout, so that the app receives a 503. */
const CONNECTION_TIMEOUT_MS = 12_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Transaction = NodePgDatabase & { $client: PoolClient };

type TransactionRunner = <Result>(
  work: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
) => Promise<Result>;

export type Database = { transaction: TransactionRunner; $client: Pool } & NodePgDatabase;

/** A `Database` or a `Transaction`. */
export type Queryable = NodePgDatabase & { $client: Pool | PoolClient };

export function connectDatabase(url: string, onConnectionError: (error: Error) => void): Database {
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool listens only to idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  // Drizzle's pooled transaction never releases a client whose BEGIN fails, which drains the pool.
  const transaction: TransactionRunner = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(
        (tx) => work(Object.assign(tx, { $client: client })),
        config,
      );
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction });
}
