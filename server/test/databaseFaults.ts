import { Client, escapeIdentifier } from 'pg';

import { getDatabaseUrl, type ScratchDatabase } from '../../dev/postgres/databases';

async function runAdminStatement(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

/** Terminates the client connections of this scratch database only, and returns their count. */
export function terminateConnections({ name }: ScratchDatabase): Promise<number> {
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend'`,
    [name],
  );
}

export async function setConnectionsAllowed(
  { name }: ScratchDatabase,
  isAllowed: boolean,
): Promise<void> {
  await runAdminStatement(
    `ALTER DATABASE ${escapeIdentifier(name)} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}
