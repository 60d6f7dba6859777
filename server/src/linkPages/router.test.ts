import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import type { TestUserOptions } from '../../test/testUsers';
import { issueCode } from '../accounts/mailedCodes';
import type { CodePurpose } from '../accounts/tables';

const server = await startTestServer();
afterAll(server.close);

async function createUserWithLink(purpose: CodePurpose, options: TestUserOptions = {}) {
  const user = await server.createUser({ emailVerified: false, ...options });
  const code = await issueCode(server.db, purpose, user.id);
  return { ...user, code, link: `${server.url}/${purpose}?code=${code}` };
}

function submitForm(purpose: CodePurpose, fields: Record<string, string>) {
  return fetch(`${server.url}/${purpose}`, { method: 'POST', body: new URLSearchParams(fields) });
}

describe.each(['verify', 'reset'] as const)('the %s page', (purpose) => {
  it('spends no code on GET', async () => {
    const { code, link } = await createUserWithLink(purpose);
    await fetch(link);
    expect((await submitForm(purpose, { code, password: 'a new password' })).status).toBe(200);
  });

  it('offers to open the app with the code', async () => {
    const { code, link } = await createUserWithLink(purpose);
    expect(await (await fetch(link)).text()).toContain(
      `href="cobbletale://${purpose}?code=${code}"`,
    );
  });

  it("uses the account's language", async () => {
    const { link } = await createUserWithLink(purpose, { language: 'fr' });
    expect(await (await fetch(link)).text()).toContain('<html lang="fr">');
  });

  it('allows no script, cookie, cache or referrer', async () => {
    const { headers } = await fetch((await createUserWithLink(purpose)).link);
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
    expect(headers.get('Content-Security-Policy')).not.toContain('script-src');
    expect(headers.get('Set-Cookie')).toBeNull();
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  });

  it.each(['', '?code=%00', '?code=a&code=b', '?code="><script>'])(
    "explains the invalid link %j in the browser's language",
    async (query) => {
      const response = await fetch(`${server.url}/${purpose}${query}`, {
        headers: { 'Accept-Language': 'es-MX' },
      });
      expect(response.status).toBe(422);
      expect(await response.text()).toContain('<h1>Este enlace ya no funciona</h1>');
    },
  );
});

describe('the forms', () => {
  it('verifies the address', async () => {
    const user = await createUserWithLink('verify');
    const response = await submitForm('verify', { code: user.code });
    expect(await response.text()).toContain('Your e-mail is verified');
    expect((await server.call('getAccount', {}, user)).emailVerified).toBe(true);
  });

  it('sets the password exactly as typed', async () => {
    const { code, email } = await createUserWithLink('reset');
    const password = ' clé + secret & 100% ';
    await submitForm('reset', { code, password });
    expect((await server.send('signIn', { body: { email, password } })).status).toBe(200);
  });

  it('marks a short password and keeps the code in the form', async () => {
    const { code } = await createUserWithLink('reset');
    const html = await (await submitForm('reset', { code, password: 'short' })).text();
    expect(html).toContain('aria-invalid="true"');
    expect(html).toContain(`name="code" value="${code}"`);
  });
});

describe('the layout', () => {
  it.each([
    ['site.css', 'text/css'],
    ['logo.png', 'image/png'],
    ['files/figtree-latin-wght-normal.woff2', 'font/woff2'],
  ])('is served %s by this server', async (name, contentType) => {
    const response = await fetch(`${server.url}/static/${name}`);
    expect(response.headers.get('Content-Type')).toContain(contentType);
  });
});
