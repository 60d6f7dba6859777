import { endpoints } from '@cobbletale/domain';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { createListener, injectRenderFault, signInModerator } from './community/steps';
import { getButton, getText, openApp } from './support/app';
import { createAccount } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const PATH_BY_SCREEN = {
  unverified: '/account',
  profile: '/settings/profile',
  notifications: '/settings/notifications',
  permissions: '/settings/permissions',
  institution: '/settings/institution',
  deletion: '/settings/delete-account',
  privacy: '/legal/privacy',
  terms: '/legal/terms',
  credits: '/legal/credits',
};

for (const language of ['en', 'es', 'fr'] as const) {
  test(`Account and its screens in ${language}`, async ({ page }) => {
    const account = await createListener('Nadia Contarini');
    for (const [name, path] of Object.entries(PATH_BY_SCREEN)) {
      await openApp(page, path, {
        account,
        settings: { language },
        devSettings: { locationSource: 'walker', locationAccess: 'approximate' },
      });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await captureScreen(page, `account-${name}-${language}`);
    }
  });
}

test('a guest', async ({ page }) => {
  await openApp(page, '/account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'account-guest');
  await getButton(page, /^Language/).click();
  await captureScreen(page, 'account-language');
  await openApp(page, '/settings/profile');
  await expect(getText(page, 'Sign in to continue')).toBeVisible();
  await captureScreen(page, 'account-sign-in-required');
});

test('the end of Account and signing out', async ({ page }) => {
  await openApp(page, '/account', { account: await createListener() });
  await getText(page, /^Cobbletale/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-end');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
});

test('each state of an institution request', async ({ page }) => {
  const [account, moderator] = await Promise.all([createAccount(), signInModerator()]);
  const body = { name: 'Museo Lucerna', kind: 'museum', city: 'Rome' } as const;
  const declined = await account.api.call(endpoints.requestInstitution, { body });
  await moderator.api.call(endpoints.declineInstitution, {
    params: { id: declined.id },
    body: { note: 'We found no website for it. Please add one.' },
  });
  await openApp(page, '/settings/institution', { account });
  await expect(getText(page, 'Request declined')).toBeVisible();
  await captureScreen(page, 'account-institution-declined');

  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Waiting for a moderator')).toBeVisible();
  await captureScreen(page, 'account-institution-waiting');

  const { items } = await account.api.call(endpoints.listInstitutions, { query: {} });
  await moderator.api.call(endpoints.verifyInstitution, { params: { id: items[0]!.id } });
  await page.reload();
  await expect(getText(page, 'Verified')).toBeVisible();
  await captureScreen(page, 'account-institution-verified');
});

test('correcting an address', async ({ page }) => {
  await openApp(page, '/settings/email', { account: await createAccount({ isVerified: false }) });
  await expect(getButton(page, 'Save and send link')).toBeVisible();
  await captureScreen(page, 'account-email');
});

test('a crash', async ({ context }) => {
  // The `page` fixture would fail this test for the error that it causes.
  const page = await context.newPage();
  await injectRenderFault(page, 'Injected fault');
  await openApp(page, `/experience/${alamoToHaight.id}/reviews`);
  await expect(getButton(page, 'Go to Explore')).toBeVisible();
  await captureScreen(page, 'account-crash');
});
