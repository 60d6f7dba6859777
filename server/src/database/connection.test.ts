import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { setConnectionsAllowed, terminateConnections } from '../../test/databaseFaults';
import { startTestServer } from '../../test/testServer';
import { isTransientDatabaseError } from './errors';

const POLL_OPTIONS = { timeout: 30_000 };

const server = await startTestServer();
afterAll(server.close);

async function getHealthStatus() {
  return (await server.send('getHealth')).status;
}

describe('the connection pool', () => {
  it('releases a client whose BEGIN fails', async () => {
    const pool = server.db.$client;
    await server.context.jobs.stop();
    pool.once('acquire', (client) => void client.end());
    await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
    expect(pool.idleCount).toBe(pool.totalCount);
  });

  it('reports a connection cut within a transaction as transient', async () => {
    const transaction = server.db.transaction(async (tx) => {
      await terminateConnections(server.database);
      await tx.execute(sql`SELECT pg_sleep(30)`);
    });
    await expect(transaction).rejects.toSatisfy(isTransientDatabaseError);
  });

  it('answers 503 while the database is down, and recovers unaided', async () => {
    await setConnectionsAllowed(server.database, false);
    await terminateConnections(server.database);
    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(503);
    await setConnectionsAllowed(server.database, true);
    await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
  });
});
