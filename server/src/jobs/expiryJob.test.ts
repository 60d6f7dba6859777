import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import { issueCode } from '../accounts/mailedCodes';
import { mailedCodes, sessions } from '../accounts/tables';
import { crashCounts } from '../diagnostics/tables';
import { rateLimits } from '../rateLimits/tables';
import { createExpiryJob } from './expiryJob';

const server = await startTestServer();
afterAll(server.close);

describe('the expiry job', () => {
  it('deletes the expired row of each table and keeps the current one', async () => {
    const { db } = server;
    const [currentUser, lapsedUser] = await Promise.all([server.createUser(), server.createUser()]);
    for (const { id } of [currentUser, lapsedUser]) await issueCode(db, 'reset', id);
    for (const table of [sessions, mailedCodes]) {
      await db
        .update(table)
        .set({ expiresAt: new Date(0) })
        .where(eq(table.userId, lapsedUser.id));
    }
    await db.insert(rateLimits).values([
      { key: 'current', expire: Date.now() + 3_600_000 },
      { key: 'expired', expire: 1 },
    ]);
    const crash = { platform: 'ios', errorName: 'Error', frames: [] };
    await db.insert(crashCounts).values([
      { ...crash, appVersion: '2' },
      { ...crash, appVersion: '1', day: '2020-01-01' },
    ]);

    await createExpiryJob(server.context).run();

    expect(await db.select().from(sessions)).toMatchObject([{ userId: currentUser.id }]);
    expect(await db.select().from(mailedCodes)).toMatchObject([{ userId: currentUser.id }]);
    expect(await db.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
    expect(await db.select().from(crashCounts)).toMatchObject([{ appVersion: '2' }]);
  });
});
