import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../assets';
import type { Database } from './connection';

const MIGRATION_LOCK_KEY = 0xc0bb1e;

/**
 * Applies pending migrations and then runs `prepare`, under an advisory lock. Drizzle takes none,
 * so two servers that start together would both apply the same migration.
 */
export async function migrateDatabase(db: Database, prepare: () => Promise<void>): Promise<void> {
  const lockHolder = await db.$client.connect();
  try {
    await lockHolder.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await prepare();
  } finally {
    // Destroying the connection releases the lock.
    lockHolder.release(true);
  }
}
