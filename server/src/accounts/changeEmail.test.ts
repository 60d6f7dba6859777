import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import { generateEmail, TEST_PASSWORD, type TestUser } from '../../test/testUsers';
import { issueCode } from './mailedCodes';

const server = await startTestServer();
afterAll(server.close);

function changeEmail(user: TestUser) {
  return server.send(
    'changeEmail',
    { body: { email: generateEmail(), password: TEST_PASSWORD } },
    user,
  );
}

describe('changeEmail', () => {
  it('voids a reset code that was mailed to the old address', async () => {
    const user = await server.createUser({ emailVerified: false });
    const code = await issueCode(server.db, 'reset', user.id);
    await changeEmail(user);
    const response = await server.send('resetPassword', {
      body: { code, password: TEST_PASSWORD },
    });
    expect(response.status).toBe(422);
  });

  it('refuses the sixth change in an hour', async () => {
    const user = await server.createUser({ emailVerified: false });
    const statuses = [];
    for (let attempt = 0; attempt < 6; attempt++) statuses.push((await changeEmail(user)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });
});
