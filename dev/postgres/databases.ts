import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const MAINTENANCE_DATABASE = 'postgres';
const INVALID_CATALOG_NAME = '3D000';

export type ScratchDatabase = { name: string; url: string; drop: () => Promise<void> };

/** The local server as `psql` would reach it, honouring `PGHOST` and `PGUSER`. */
function getLocalServerUrl(): URL {
  const url = new URL('postgresql://localhost');
  url.username = process.env.PGUSER ?? userInfo().username;
  const defaultHost = existsSync(SOCKET_DIRECTORY) ? SOCKET_DIRECTORY : 'localhost';
  url.searchParams.set('host', process.env.PGHOST ?? defaultHost);
  return url;
}

/** The URL of database `name` on the `DATABASE_URL` server, or on the local one when unset. */
export function getDatabaseUrl(name: string): string {
  const url = process.env.DATABASE_URL ? new URL(process.env.DATABASE_URL) : getLocalServerUrl();
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

async function runStatement(databaseName: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: getDatabaseUrl(databaseName) });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await runStatement(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  try {
    await runStatement(name, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await createDatabase(name);
  }
  return getDatabaseUrl(name);
}

/** Creates a uniquely named database for one test or benchmark, empty or copied from `template`. */
export async function createScratchDatabase(template?: string): Promise<ScratchDatabase> {
  const name = `cobbletale_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () =>
      runStatement(MAINTENANCE_DATABASE, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`),
  };
}
