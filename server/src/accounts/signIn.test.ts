import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import { generateEmail, TEST_PASSWORD } from '../../test/testUsers';
import { RATE_LIMITS } from '../rateLimits/limits';
import { sessions, users } from './tables';

const DAY_MS = 86_400_000;

const server = await startTestServer({ trustProxy: 1 });
afterAll(server.close);

function signUp(fields = {}) {
  const body = { email: generateEmail(), password: TEST_PASSWORD, displayName: 'Ana', ...fields };
  return server.call('signUp', { body });
}

function signInFrom(clientAddress: string, email: string, password: string) {
  return fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': clientAddress },
    body: JSON.stringify({ email, password }),
  });
}

function guessPassword(email: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => signInFrom('192.0.2.1', email, 'wrong password')),
  );
}

describe('signUp', () => {
  it('starts a session for an unverified listener, whatever the body claims', async () => {
    const session = await signUp({ role: 'moderator', emailVerified: true });
    expect(await server.call('getAccount', {}, session)).toMatchObject({
      displayName: 'Ana',
      role: 'listener',
      emailVerified: false,
    });
  });

  it('refuses an address that differs only in case and spaces', async () => {
    const { user } = await signUp();
    const body = {
      email: ` ${user.email.toUpperCase()} `,
      password: TEST_PASSWORD,
      displayName: 'Bo',
    };
    expect(await server.getRefusal('signUp', { body })).toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = await signUp();
    const [row] = await server.db.select().from(users).where(eq(users.id, user.id));
    expect(row?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('admits a hundred visitors from one address at once', async () => {
    const newSessions = await Promise.all(Array.from({ length: 100 }, () => signUp()));
    expect(new Set(newSessions.map(({ token }) => token)).size).toBe(100);
  });
});

describe('signIn', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const { id, email } = await server.createUser();
    const body = { email: ` ${email.toUpperCase()} `, password: TEST_PASSWORD };
    expect((await server.call('signIn', { body })).user.id).toBe(id);
  });

  it('accepts an accented password in either Unicode form', async () => {
    const { user } = await signUp({ password: 'contraseña'.normalize('NFC') });
    const body = { email: user.email, password: 'contraseña'.normalize('NFD') };
    expect((await server.call('signIn', { body })).user.id).toBe(user.id);
  });

  it('replies without the password hash', async () => {
    const { email } = await server.createUser();
    const response = await server.send('signIn', { body: { email, password: TEST_PASSWORD } });
    expect(await response.text()).not.toMatch(/argon2|passwordHash/);
  });

  it('refuses a wrong password and an unknown address identically', async () => {
    const { email } = await server.createUser();
    const password = 'wrong password';
    const knownRefusal = await server.getRefusal('signIn', { body: { email, password } });
    const unknownRefusal = await server.getRefusal('signIn', {
      body: { email: generateEmail(), password },
    });
    expect(knownRefusal).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownRefusal).toEqual(knownRefusal);
  });
});

describe('the limit on failed sign-ins', () => {
  const { points } = RATE_LIMITS.failedSignIns;

  it('holds under parallel guesses', async () => {
    const { email } = await server.createUser();
    const statuses = (await guessPassword(email, points + 5)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(points).fill(401), ...Array(5).fill(429)]);
  });

  it('refuses even the correct password from that network, with Retry-After', async () => {
    const { email } = await server.createUser();
    await guessPassword(email, points);
    const response = await signInFrom('192.0.2.1', email, TEST_PASSWORD);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('does not lock the owner out on another network', async () => {
    const { email } = await server.createUser();
    await guessPassword(email, points + 1);
    expect((await signInFrom('192.0.2.2', email, TEST_PASSWORD)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { email } = await server.createUser();
    for (let attempt = 0; attempt <= points; attempt++) {
      expect((await signInFrom('192.0.2.1', email, TEST_PASSWORD)).status).toBe(200);
    }
  });
});

describe('a session', () => {
  async function createUserWithExpiry(remainingMs: number) {
    const user = await server.createUser();
    const expiresAt = new Date(Date.now() + remainingMs);
    await server.db.update(sessions).set({ expiresAt }).where(eq(sessions.userId, user.id));
    return user;
  }

  it('ends on sign-out, on that device only', async () => {
    const phone = await server.createUser();
    const tablet = await server.call('signIn', {
      body: { email: phone.email, password: TEST_PASSWORD },
    });
    await server.call('signOut', {}, phone);
    expect((await server.send('getAccount', {}, phone)).status).toBe(401);
    expect((await server.send('getAccount', {}, tablet)).status).toBe(200);
  });

  it('expires', async () => {
    const user = await createUserWithExpiry(-DAY_MS);
    expect(await server.getRefusal('getAccount', {}, user)).toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('is renewed by use', async () => {
    const user = await createUserWithExpiry(DAY_MS);
    await server.call('getAccount', {}, user);
    const [session] = await server.db.select().from(sessions).where(eq(sessions.userId, user.id));
    expect(session?.expiresAt.getTime()).toBeGreaterThan(Date.now() + 89 * DAY_MS);
  });
});
