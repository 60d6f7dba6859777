import { endpoints } from '@cobbletale/domain';

import { createListener, revokeSessionOnNextWrite, submitSignIn } from './community/steps';
import { disconnectApi, getButton, getField, getText, openApp } from './support/app';
import { createLogin, signInAccount, waitForMailLink } from './support/backend';
import { expect, test } from './support/fixtures';

test('signing up shows the verify banner, which clears once the link is used elsewhere', async ({
  page,
  request,
}) => {
  const login = createLogin();
  await openApp(page, '/account');
  await getButton(page, 'Create account').click();
  await getField(page, 'Display name').fill(login.displayName);
  await getField(page, 'E-mail').fill(` ${login.email.toUpperCase()} `);
  await getField(page, 'Password').fill(login.password);
  await getField(page, 'Password').press('Enter');
  await expect(getText(page, login.email)).toBeVisible();
  await expect(getText(page, 'Verify your e-mail')).toBeVisible();

  const link = await waitForMailLink(login.email, '/verify');
  await request.post(link.origin + link.pathname, { form: Object.fromEntries(link.searchParams) });
  await expect(getText(page, 'Verify your e-mail')).toBeHidden();
});

test('sign-up shows each fault beside its field', async ({ page }) => {
  const existing = await createListener();
  await openApp(page, '/sign-in?form=signUp');
  await getField(page, 'E-mail').fill('robin@');
  await getField(page, 'Password').fill('short');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 2 characters.',
    'Enter an e-mail address such as name@example.com.',
    'Use at least 8 characters.',
  ]);

  await getField(page, 'Display name').fill('Robin');
  await getField(page, 'E-mail').fill(existing.email);
  await getField(page, 'Password').fill('long enough');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([/already has an account/]);
});

test('the tabs keep their position when the form changes', async ({ page }) => {
  await page.setViewportSize({ width: 430, height: 932 });
  await openApp(page, '/sign-in');
  const initialBox = await page.getByRole('tablist').boundingBox();
  await page.getByRole('tab', { name: 'Create account' }).click();
  await expect(getField(page, 'Display name')).toBeVisible();
  expect(await page.getByRole('tablist').boundingBox()).toEqual(initialBox);
});

test('sign-up shows the consent notice without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/sign-in?form=signUp');
  await expect(getText(page, /you accept the terms of use/)).toBeInViewport({ ratio: 1 });
});

test('a wrong password is refused, and the next attempt signs in', async ({ page }) => {
  const account = await createListener();
  await openApp(page, '/sign-in?next=/account');
  await submitSignIn(page, { ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('That e-mail address and password don’t match.');

  await submitSignIn(page, account);
  await expect(getButton(page, 'Edit profile')).toBeVisible();
});

test('an invalid verification link offers a new one, which verifies in the app', async ({
  page,
}) => {
  const account = await createListener();
  await openApp(page, '/verify?code=expired', { account });
  await getButton(page, 'Send a new link').click();
  await expect(
    getText(page, `To verify your e-mail, open the link we sent to ${account.email}`),
  ).toBeVisible();

  const link = await waitForMailLink(account.email, '/verify');
  await openApp(page, link.pathname + link.search);
  await expect(getText(page, 'Your e-mail is verified')).toBeVisible();
  expect(await account.api.call(endpoints.getAccount, {})).toMatchObject({ emailVerified: true });
});

test('an invalid verification link tells a guest to sign in for a new one', async ({ page }) => {
  await openApp(page, '/verify?code=expired');
  await expect(getText(page, /Sign in to ask for a new one/)).toBeVisible();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, await createListener());
  await expect(getButton(page, 'Send a new link')).toBeVisible();
});

test('a forgotten password is reset through the mailed link, which works once', async ({
  page,
}) => {
  const account = await createListener();
  const password = 'a brand new password';
  await openApp(page, '/sign-in');
  await submitSignIn(page, { ...account, password: 'a wrong password' });
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await getButton(page, 'Forgot your password?').click();
  await expect(page.getByText(/don’t match/)).toHaveCount(0);
  await getButton(page, 'Send the link').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();

  const link = await waitForMailLink(account.email, '/reset');
  async function submitNewPassword() {
    await openApp(page, link.pathname + link.search);
    await getField(page, 'New password').fill(password);
    await getButton(page, 'Save and sign in').click();
  }
  await submitNewPassword();
  await expect(getText(page, 'Password changed. You’re signed in.')).toBeVisible();
  expect((await signInAccount({ ...account, password })).user.id).toBe(account.user.id);

  await submitNewPassword();
  await expect(getText(page, 'This link no longer works')).toBeVisible();
});

test('a 401 leads to sign-in and back, with the typed text kept', async ({ page }) => {
  const account = await createListener();
  await openApp(page, '/settings/profile', { account });
  await getField(page, 'Display name').fill('Robin of the Marsh');
  await revokeSessionOnNextWrite(page, account);
  await getButton(page, 'Save').click();

  await expect(getField(page, 'E-mail')).toHaveValue(account.email);
  await submitSignIn(page, account);

  await expect(getField(page, 'Display name')).toHaveValue('Robin of the Marsh');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Profile saved')).toBeVisible();
});

test('signing out works offline and outlasts a restart', async ({ page }) => {
  await openApp(page, '/account', { account: await createListener() });
  await disconnectApi(page);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getText(page, 'You’re listening as a guest')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'You’re listening as a guest')).toBeVisible();
});
