import { afterAll, describe, expect, it, vi } from 'vitest';

import { getMailedCode, getMailedLink } from '../../test/mailServer';
import { startTestServer } from '../../test/testServer';
import { generateEmail, TEST_PASSWORD } from '../../test/testUsers';
import { RATE_LIMITS } from '../rateLimits/limits';

const server = await startTestServer({ publicUrl: 'https://walks.example.com' });
afterAll(server.close);

async function signUp(fields = {}) {
  const body = { email: generateEmail(), password: TEST_PASSWORD, displayName: 'Ana', ...fields };
  return { email: body.email, ...(await server.call('signUp', { body })) };
}

describe.concurrent('mail', () => {
  it('carries a verification link on PUBLIC_URL, in text and HTML', async () => {
    const mail = await server.mail.waitForMail((await signUp()).email);
    const link = getMailedLink(mail).href;
    expect(link).toMatch(/^https:\/\/walks\.example\.com\/verify\?code=[\da-f]{64}$/);
    expect(mail.html).toContain(`href="${link}"`);
  });

  it.each([
    ['en', 'Verify your e-mail for Cobbletale'],
    ['es', 'Verifica tu correo en Cobbletale'],
    ['fr', 'Vérifiez votre e-mail pour Cobbletale'],
  ])("is written in the account's language: %s", async (language, subject) => {
    const mail = await server.mail.waitForMail((await signUp({ language })).email);
    expect(mail.subject).toBe(subject);
  });

  it('does not relay the display name', async () => {
    const { email } = await signUp({ displayName: '<b>Claim your prize</b>' });
    const { subject, text, html } = await server.mail.waitForMail(email);
    expect([subject, text, html].join()).not.toContain('prize');
  });

  it('is resent with a working code', async () => {
    const user = await server.createUser({ emailVerified: false });
    await server.call('resendVerification', {}, user);
    const code = getMailedCode(await server.mail.waitForMail(user.email));
    await server.call('verifyEmail', { body: { code } });
    expect((await server.call('getAccount', {}, user)).emailVerified).toBe(true);
  });

  it('carries a working reset link', async () => {
    const { id, email } = await server.createUser();
    await server.call('requestPasswordReset', { body: { email } });
    const mail = await server.mail.waitForMail(email);
    const body = { code: getMailedCode(mail), password: 'a brand new password' };
    expect(getMailedLink(mail).pathname).toBe('/reset');
    expect((await server.call('resetPassword', { body })).user.id).toBe(id);
  });

  it('cannot be resent without limit', async () => {
    const user = await server.createUser({ emailVerified: false });
    for (let attempt = 0; attempt < RATE_LIMITS.verificationMailsPerUser.points; attempt++) {
      await server.call('resendVerification', {}, user);
    }
    expect(await server.getRefusal('resendVerification', {}, user)).toMatchObject({ status: 429 });
  });
});

describe('while SMTP is down', () => {
  it('accepts a sign-up and delivers its mail once SMTP returns', async () => {
    await server.mail.stop();
    const { email } = await signUp();
    await vi.waitUntil(() => server.logLines.some((line) => line.includes('Job failed')), 30_000);
    await server.mail.restart();
    expect(getMailedLink(await server.mail.waitForMail(email)).pathname).toBe('/verify');
  });
});
