import { endpoints } from '@cobbletale/domain';

import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { createListener, getEntry, signInModerator } from './community/steps';
import { getButton, getField, getText, openApp } from './support/app';
import { createAccount, fetchExperience, publishCopy, waitForMailLink } from './support/backend';
import { expect, test } from './support/fixtures';

test('a request is verified, and an earlier guide becomes official', async ({ page, browser }) => {
  const [account, moderator] = await Promise.all([createAccount(), signInModerator()]);
  const guide = await publishCopy(account, navigationMuseum);
  const institutionName = `Lantern Museum ${guide.id.slice(0, 8)}`;
  await openApp(page, '/account', { account });
  await getButton(page, /^Request an institution profile/).click();
  await getField(page, 'Institution name').fill(institutionName);
  await getField(page, 'City').fill('Lyon');
  await getButton(page, 'Send request').click();
  await expect(getText(page, /^The decision will appear here/)).toBeVisible();

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, '/moderation?queue=institutions', { account: moderator });
  await getButton(getEntry(moderatorPage, institutionName), 'Verify').click();
  await getButton(moderatorPage.getByRole('dialog'), 'Verify').click();
  await expect(getText(moderatorPage, 'Institution verified')).toBeVisible();
  await moderatorPage.close();

  await getButton(page, 'Back').click();
  await expect(getButton(page, `${institutionName} Verified`)).toBeVisible();
  await openApp(page, `/create/${guide.id}`);
  await page.getByRole('switch', { name: institutionName }).click();
  await getButton(page, 'Next: stops').click();
  await getButton(page, 'Next: preview').click();
  await getButton(page, 'Publish changes').click();

  await expect
    .poll(() => fetchExperience(guide.id))
    .toMatchObject({ official: true, creatorName: institutionName });
});

test('a declined request can be corrected and sent again', async ({ page, browser }) => {
  const [account, moderator] = await Promise.all([createAccount(), signInModerator()]);
  const { id } = await account.api.call(endpoints.requestInstitution, {
    body: { name: 'Paper Boats', kind: 'exhibition', city: 'Lyn' },
  });
  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, `/institution/${id}/decline`, { account: moderator });
  await getField(moderatorPage, 'Reason').fill('No such city.');
  await getButton(moderatorPage, 'Decline request').click();
  await expect(getField(moderatorPage, 'Reason')).toBeHidden();
  await moderatorPage.close();

  await openApp(page, '/account', { account });
  await getButton(page, 'Paper Boats Request declined').click();
  await expect(getText(page, 'Moderator: “No such city.”')).toBeVisible();
  await getField(page, 'City').fill('Lyon');
  await getButton(page, 'Send request').click();
  await expect(getText(page, 'Exhibition · Lyon')).toBeVisible();
});

test('a request is refused until the user has verified', async ({ page }) => {
  const account = await createListener();
  await openApp(page, '/settings/institution', { account });
  await getField(page, 'Institution name').fill('Paper Boats');
  await getField(page, 'City').fill('Lyon');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toHaveText('Verify your e-mail address first.');

  const link = await waitForMailLink(account.email, '/verify');
  await account.api.call(endpoints.verifyEmail, { body: { code: link.searchParams.get('code')! } });
  await expect(page.getByRole('alert')).toBeHidden();
});
