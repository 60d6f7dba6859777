import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import { downloadOpenExperience, publishEdit } from './library.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance, skipToStoryEnd } from './support/audio';
import { createAccount, fetchExperience, getApiUrl, publishCopy } from './support/backend';
import { expect, test } from './support/fixtures';

const FRESH_INSTALL = { settings: { hasSeenOnboarding: false, autoPlay: null } };
const GUIDE_PATH = `/e/${navigationMuseum.id}`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function expectGuideLinkToBeShared(page: Page) {
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(getApiUrl() + GUIDE_PATH);
}

test("an experience's link opens Detail, which shares the same link", async ({ page }) => {
  await openApp(page, GUIDE_PATH, FRESH_INSTALL);
  await expect(getButton(page, 'Start guide')).toBeVisible();
  await expectGuideLinkToBeShared(page);
});

test('the finish screen shares the link', async ({ page }) => {
  await openApp(page, `${GUIDE_PATH}/12`);
  await expectAudioToAdvance(page);
  await skipToStoryEnd(page);
  await expect(page.getByRole('textbox', { name: 'Enter the number on the label' })).toBeVisible();
  await getButton(page, 'Stops').click();
  await getButton(page, 'End visit').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await expectGuideLinkToBeShared(page);
});

test("a label's link plays its stop on a fresh install, above Detail", async ({ page }) => {
  const { stops } = await fetchExperience(navigationMuseum.id);
  await openApp(page, `${GUIDE_PATH}/12`, FRESH_INSTALL);
  await expectAudioToAdvance(
    page,
    stops.find(({ number }) => number === 12),
  );
  await expect(page.getByRole('heading', { name: 'Sextant' })).toBeVisible();

  await getButton(page, 'Minimise player').click();
  await expect(page).toHaveURL(new RegExp(`/experience/${navigationMuseum.id}$`));
});

test("a route's stop link plays that stop on a fresh install", async ({ page }) => {
  const stop = (await fetchExperience(alamoToHaight.id)).stops[1]!;
  await openApp(page, `/e/${alamoToHaight.id}/${stop.id}`, FRESH_INSTALL);
  await expectAudioToAdvance(page, stop);
  await expect(page.getByRole('heading', { name: stop.title })).toBeVisible();
});

test("a renumbered label's link plays the right stop of an outdated download", async ({ page }) => {
  const owner = await createAccount();
  const guide = await publishCopy(owner, navigationMuseum);
  await openApp(page, `/experience/${guide.id}`);
  await downloadOpenExperience(page);
  await publishEdit(owner, guide.id, ({ stops: [first, second] }) => {
    [first!.number, second!.number] = [second!.number, first!.number];
  });
  await openApp(page, `/e/${guide.id}/${guide.stops[0]!.number}`);
  await expect(page.getByRole('heading', { name: guide.stops[1]!.title })).toBeVisible();
});

test('a link to a missing stop says so on Detail', async ({ page }) => {
  await openApp(page, `${GUIDE_PATH}/99`);
  await expect(getText(page, 'No stop 99')).toBeVisible();
  await expect(getButton(page, 'Start guide')).toBeVisible();
});

test('a link to an unknown experience leads to Explore', async ({ page }) => {
  await openApp(page, `/e/${randomUUID()}/12`);
  await getButton(page, /Explore/).click();
  await expect(page.getByRole('heading', { name: 'Explore', exact: true })).toBeVisible();
});

test('a link opened offline plays once the server is back', async ({ page }) => {
  const reconnect = await disconnectApi(page);
  await openApp(page, `${GUIDE_PATH}/12`);
  await expect(page.getByRole('heading', { name: /offline/ })).toBeVisible();
  await reconnect();
  await expectAudioToAdvance(page);
});
