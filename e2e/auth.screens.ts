import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { createListener, revokeSession, submitSignIn } from './community/steps';
import { getButton, getField, getText, openApp } from './support/app';
import { createLogin, waitForMailLink } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

for (const language of ['en', 'es', 'fr'] as const) {
  test(`sign-in and sign-up in ${language}`, async ({ page }) => {
    await openApp(page, '/sign-in', { settings: { language } });
    await expect(page.getByRole('tablist')).toBeVisible();
    await captureScreen(page, `auth-sign-in-${language}`);
    await page.getByRole('tab').last().click();
    await captureScreen(page, `auth-sign-up-${language}`);
  });
}

test('an expired session and a refusal', async ({ page }) => {
  const account = await createListener();
  await revokeSession(account);
  await openApp(page, '/account', { account });
  await submitSignIn(page, { ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-expired-refused');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'account-expired');
});

test('a forgotten password', async ({ page }) => {
  await openApp(page, '/forgot-password');
  await getField(page, 'E-mail').fill(createLogin().email);
  await captureScreen(page, 'auth-forgot');
  await getButton(page, 'Send the link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  await captureScreen(page, 'auth-forgot-sent');

  await openApp(page, '/reset?code=expired');
  await getField(page, 'New password').fill('a brand new password');
  await captureScreen(page, 'auth-reset');
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'This link no longer works')).toBeVisible();
  await captureScreen(page, 'auth-invalid-link');
});

test('a verification link', async ({ page }) => {
  const link = await waitForMailLink((await createListener()).email, '/verify');
  await openApp(page, link.pathname + link.search);
  await expect(getText(page, 'Your e-mail is verified')).toBeVisible();
  await captureScreen(page, 'auth-verified');
});

const GUEST_PATH_BY_SCREEN = {
  'auth-forgot': '/forgot-password',
  'auth-reset': '/reset?code=expired',
  'auth-invalid-link': '/verify?code=expired',
  'account-guest': '/account',
  'reviews-form-guest': `/experience/${alamoToHaight.id}/review`,
};

for (const language of ['es', 'fr'] as const) {
  test(`a guest's screens in ${language}`, async ({ page }) => {
    for (const [name, path] of Object.entries(GUEST_PATH_BY_SCREEN)) {
      await openApp(page, path, { settings: { language } });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await captureScreen(page, `${name}-${language}`);
    }
  });
}
