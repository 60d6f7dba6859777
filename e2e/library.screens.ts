import { createEmptyProgress, endpoints } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import { navigationMuseum } from '../dev/demo/experiences/navigationMuseum';
import {
  downloadOpenExperience,
  publishEdit,
  relaunchApp,
  selectTab,
  toggleFavourite,
} from './library.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { createAccount, fetchExperience, publishCopy } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const LONGEST_TITLE =
  'Lamplighters, Ferrymen and Forgotten Stairways: An Evening Walk by the Old Docks';

async function switchLanguage(page: Page, language: string) {
  await page.evaluate((code) => {
    const settings = JSON.parse(localStorage.settings);
    settings.value.language = code;
    localStorage.settings = JSON.stringify(settings);
  }, language);
  await page.reload();
}

test('empty tabs', async ({ page }) => {
  await openApp(page, '/library');
  await expect(getText(page, 'Nothing downloaded yet')).toBeVisible();
  await captureScreen(page, 'library-downloaded-empty');
  await selectTab(page, 'Favourites');
  await captureScreen(page, 'library-favourites-empty');
  await selectTab(page, 'In progress');
  await captureScreen(page, 'library-progress-empty');
});

test('downloads in every state', async ({ page }) => {
  const owner = await createAccount();
  const outdated = await publishCopy(owner, alamoToHaight, { title: 'Gables and Gold' });
  const withdrawn = await publishCopy(owner, navigationMuseum, { title: LONGEST_TITLE });
  const stalled = await fetchExperience(navigationMuseum.id);
  await openApp(page, `/experience/${withdrawn.id}`);
  await downloadOpenExperience(page);
  for (const { id } of [outdated, alamoToHaight]) {
    await relaunchApp(page, `/experience/${id}`);
    await downloadOpenExperience(page);
  }
  await toggleFavourite(page);
  await captureScreen(page, 'library-detail-downloaded');
  await publishEdit(owner, outdated.id, (draft) => (draft.description = 'Revised.'));
  await owner.api.call(endpoints.unpublishExperience, { params: { id: withdrawn.id } });

  await page.route(stalled.stops.at(-1)!.audioUrl, () => undefined);
  await relaunchApp(page, `/experience/${stalled.id}`);
  await getButton(page, /^Download\s/).click();
  await captureScreen(page, 'library-detail-downloading');
  await relaunchApp(page, '/library');
  await expect(getButton(page, 'Update')).toBeVisible();
  await captureScreen(page, 'library-downloaded');
  await getText(page, outdated.title).click({ delay: 800 });
  await captureScreen(page, 'library-download-menu');

  // Removing the route releases the stalled request, so the app is closed first.
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await disconnectApi(page);
  await relaunchApp(page, '/library');
  await expect(getText(page, 'Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'library-downloaded-offline');
  for (const language of ['es', 'fr']) {
    await switchLanguage(page, language);
    await expect(getText(page, outdated.title)).toBeVisible();
    await captureScreen(page, `library-downloaded-${language}`);
  }
});

test('a full disk', async ({ page }) => {
  await page.addInitScript('navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });');
  await openApp(page, `/experience/${alamoToHaight.id}`);
  await getButton(page, /^Download\s/).click();
  await expect(getButton(page, /^Retry\s/)).toBeVisible();
  await relaunchApp(page, '/library');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'library-disk-full');
});

test('favourites and tours in progress', async ({ page }) => {
  const account = await createAccount();
  const copy = await publishCopy(account, alamoToHaight, { title: LONGEST_TITLE });
  for (const [index, { id, stops }] of [copy, navigationMuseum, alamoToHaight].entries()) {
    const { experienceId, ...emptyProgress } = createEmptyProgress(id);
    const params = { experienceId };
    await account.api.call(endpoints.addFavourite, { params });
    await account.api.call(endpoints.saveProgress, {
      params,
      body: {
        ...emptyProgress,
        completedStopIds: stops.slice(0, index + 1).map((stop) => stop.id),
        lastStopId: stops[index + 1]!.id,
        positionSec: 42,
        stamp: index,
      },
    });
  }
  await openApp(page, '/library?tab=progress', { account });
  await expect(getButton(page, /^Continue/)).toHaveCount(3);
  await captureScreen(page, 'library-progress');

  await account.api.call(endpoints.unpublishExperience, { params: { id: copy.id } });
  await relaunchApp(page, '/library?tab=favourites');
  await expect(getText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'library-favourites');
});
