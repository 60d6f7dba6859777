import { createListener } from './community/steps';
import { getButton, getField, openApp } from './support/app';
import { createLogin, waitForMailLink } from './support/backend';
import { expect, test } from './support/fixtures';

test('an unverified user corrects a mistyped address and gets a link there', async ({ page }) => {
  const account = await createListener();
  const { email } = createLogin();
  await openApp(page, '/settings/profile', { account });
  await getButton(page, /Tap to correct a mistake/).click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Save and send link').click();

  await expect(getButton(page, /Tap to correct a mistake/)).toContainText(email);
  await waitForMailLink(email, '/verify');
});
