import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import { generateEmail, TEST_PASSWORD } from '../../test/testUsers';
import { RATE_LIMITS } from '../rateLimits/limits';
import { issueCode } from './mailedCodes';
import { mailedCodes, type CodePurpose } from './tables';

const NEW_PASSWORD = 'a brand new password';

const server = await startTestServer();
afterAll(server.close);

async function createUserWithCode(purpose: CodePurpose) {
  const user = await server.createUser({ emailVerified: false });
  return { ...user, code: await issueCode(server.db, purpose, user.id) };
}

async function getSignInStatus(email: string, password: string) {
  return (await server.send('signIn', { body: { email, password } })).status;
}

describe.each([
  { purpose: 'verify', otherPurpose: 'reset', endpoint: 'verifyEmail' },
  { purpose: 'reset', otherPurpose: 'verify', endpoint: 'resetPassword' },
] as const)('a $purpose code', ({ purpose, otherPurpose, endpoint }) => {
  const toInput = (code: string) => ({ body: { code, password: NEW_PASSWORD } });

  it('verifies the address', async () => {
    const { code, email } = await createUserWithCode(purpose);
    await server.call(endpoint, toInput(code));
    const password = purpose === 'reset' ? NEW_PASSWORD : TEST_PASSWORD;
    const { user } = await server.call('signIn', { body: { email, password } });
    expect(user.emailVerified).toBe(true);
  });

  it('works once, also when sent in parallel', async () => {
    const { code } = await createUserWithCode(purpose);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => server.send(endpoint, toInput(code))),
    );
    expect(responses.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual(
      Array(4).fill(422),
    );
  });

  it('expires', async () => {
    const { id, code } = await createUserWithCode(purpose);
    await server.db
      .update(mailedCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(mailedCodes.userId, id));
    expect(await server.getRefusal(endpoint, toInput(code))).toMatchObject({
      code: 'invalid_code',
    });
  });

  it('survives a resend, and spends the resent code with it', async () => {
    const { id, code } = await createUserWithCode(purpose);
    const resentCode = await issueCode(server.db, purpose, id);
    await server.call(endpoint, toInput(code));
    expect(await server.getRefusal(endpoint, toInput(resentCode))).toMatchObject({
      code: 'invalid_code',
    });
  });

  it(`cannot be replaced by a ${otherPurpose} code`, async () => {
    const { code } = await createUserWithCode(otherPurpose);
    expect(await server.getRefusal(endpoint, toInput(code))).toMatchObject({
      code: 'invalid_code',
    });
  });
});

describe('resetPassword', () => {
  it('invalidates the old password', async () => {
    const { code, email } = await createUserWithCode('reset');
    await server.call('resetPassword', { body: { code, password: NEW_PASSWORD } });
    expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(401);
  });

  it('ends other sessions and starts a new one', async () => {
    const user = await createUserWithCode('reset');
    const session = await server.call('resetPassword', {
      body: { code: user.code, password: NEW_PASSWORD },
    });
    expect((await server.send('getAccount', {}, user)).status).toBe(401);
    expect((await server.send('getAccount', {}, session)).status).toBe(200);
  });

  it('lifts the limit that the forgotten password ran into', async () => {
    const { code, email } = await createUserWithCode('reset');
    await Promise.all(
      Array.from({ length: RATE_LIMITS.failedSignIns.points }, () =>
        getSignInStatus(email, 'wrong'),
      ),
    );
    await server.call('resetPassword', { body: { code, password: NEW_PASSWORD } });
    expect(await getSignInStatus(email, NEW_PASSWORD)).toBe(200);
  });
});

describe('requestPasswordReset', () => {
  it('replies alike for known and unknown addresses, up to and past its limit', async () => {
    const { points } = RATE_LIMITS.resetMailsPerEmail;
    for (const email of [(await server.createUser()).email, generateEmail()]) {
      const statuses = [];
      for (let attempt = 0; attempt <= points; attempt++) {
        statuses.push((await server.send('requestPasswordReset', { body: { email } })).status);
      }
      expect(statuses).toEqual([...Array(points).fill(204), 429]);
    }
  });
});
