import { endpoints } from '@cobbletale/domain';
import { addHours } from 'date-fns/addHours';

import { createListener, postReview, publishWalk, signInModerator } from './community/steps';
import { getButton, getField, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { createAccount, fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';
import { fetchWalk, playFromStopList, startTour } from './support/tours';

const DELETION_CHOICES = [
  { choice: 'Delete them', expectedForModerator: { code: 'not_found' } },
  { choice: 'Unpublish them', expectedForModerator: { status: 'unpublished', ownerId: null } },
];

for (const { choice, expectedForModerator } of DELETION_CHOICES) {
  test(`deleting an account with "${choice}" erases the user and withdraws their walk`, async ({
    page,
  }) => {
    const [{ owner, walk }, { walk: reviewedWalk }, moderator] = await Promise.all([
      publishWalk(createAccount()),
      publishWalk(),
      signInModerator(),
    ]);
    await postReview(owner, reviewedWalk, { stars: 2, text: 'Soon gone.' });
    await openApp(page, '/account', { account: owner });
    await getButton(page, 'Delete account').click();
    await page.getByRole('radio', { name: choice }).click();
    await getField(page, 'Password').fill(owner.password);
    await getButton(page, 'Delete my account').click();

    await expect(getText(page, 'You’re listening as a guest')).toBeVisible();
    expect(await fetchExperience(reviewedWalk.id)).toMatchObject({ ratingCount: 0 });
    const outcome = await moderator.api
      .call(endpoints.getExperience, { params: { id: walk.id } })
      .catch((error: unknown) => error);
    expect(outcome).toMatchObject(expectedForModerator);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.user.id);
  });
}

test('deleting an account needs a choice and the right password', async ({ page }) => {
  await openApp(page, '/settings/delete-account', { account: await createListener() });
  await getField(page, 'Password').fill('not the password');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Choose what happens to your experiences.');

  await page.getByRole('radio', { name: 'Delete them' }).click();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('That password isn’t right.');
});

test('deletion shows the password field without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/settings/delete-account', { account: await createListener() });
  await expect(getField(page, 'Password')).toBeInViewport({ ratio: 1 });
});

test('the profile saves a new name and photo', async ({ page }) => {
  const account = await createListener();
  await openApp(page, '/account', { account });
  await getButton(page, 'Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getField(page, 'Display name').fill('  Zoë Marsh ');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Zoë Marsh')).toBeVisible();
  expect(await account.api.call(endpoints.getAccount, {})).toMatchObject({
    displayName: 'Zoë Marsh',
    avatarUrl: expect.stringContaining('.webp'),
  });
});

test('Back asks before discarding typed text', async ({ page }) => {
  await openApp(page, '/account', { account: await createListener('Robin Marsh') });
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Display name').fill('Half typed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Display name')).toHaveValue('Half typed');

  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();
  await expect(getText(page, 'Robin Marsh')).toBeVisible();
});

test('Permissions shows the state of each permission', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openApp(page, '/settings/permissions', {
    devSettings: { locationSource: 'walker', locationAccess: 'approximate' },
  });
  await expect(page.getByRole('listitem')).toHaveText([
    /Location.*Approximate only/,
    /Notifications.*Not allowed/,
    /Microphone.*Allowed/,
  ]);
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES' });

  test('the language follows the device, can be changed, and is sent for mails', async ({
    page,
  }) => {
    const account = await createListener();
    await openApp(page, '/account', { account });
    await getButton(page, /^Idioma/).click();
    await page.getByRole('radio', { name: 'Français' }).click();

    await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
    await expect
      .poll(() => account.api.call(endpoints.getAccount, {}))
      .toMatchObject({ language: 'fr' });
  });
});

test('an unfinished walk is recalled a day later, and the reminder opens it', async ({ page }) => {
  const walk = await fetchWalk();
  await startTour(page, walk);
  await playFromStopList(page, walk.stops[0]!);
  await expectAudioToAdvance(page);

  await page.clock.setSystemTime(addHours(Date.now(), 25));
  await expect(getText(page, /^Finish your walk/)).toContainText(walk.title);
  await getButton(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(`/experience/${walk.id}`));
});
