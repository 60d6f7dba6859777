import { endpoints } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import { getMediaPath } from '@/offline/mediaFiles';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import {
  downloadOpenExperience,
  pauseMidStory,
  playStop,
  relaunchApp,
  selectTab,
  toggleFavourite,
} from './library.support';
import { disconnectApi, getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { createAccount, fetchExperience, getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';

const DETAIL_PATH = `/experience/${alamoToHaight.id}`;

/** Asserts that at least `minCount` pictures are on screen, and that every one has pixels. */
async function expectPicturesToLoad(page: Page, minCount: number) {
  await expect(async () => {
    const widths = await page.evaluate(() =>
      [...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.naturalWidth),
    );
    expect(widths.length).toBeGreaterThanOrEqual(minCount);
    expect(widths).not.toContain(0);
  }).toPass({ timeout: 15_000 });
}

/** Prefetching shows nothing on screen, so this reads the browser's file store. */
async function waitUntilStored(page: Page, urls: string[]) {
  async function listStoredPaths() {
    const connection = indexedDB.open('cobbletale-files');
    await new Promise((resolve) => connection.addEventListener('success', resolve));
    const keys = connection.result.transaction('files').objectStore('files').getAllKeys();
    await new Promise((resolve) => keys.addEventListener('success', resolve));
    return keys.result;
  }
  await expect
    .poll(() => page.evaluate(listStoredPaths))
    .toEqual(expect.arrayContaining(urls.map(getMediaPath)));
}

test('acceptance 8: a download plays every stop, with its pictures, offline and after a restart', async ({
  page,
}) => {
  const { stops, title } = await fetchExperience(alamoToHaight.id);
  await openApp(page, DETAIL_PATH);
  await downloadOpenExperience(page);
  await disconnectApi(page);
  await relaunchApp(page, '/library');

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await getText(page, title).click();
  await expectPicturesToLoad(page, 1 + stops.length);
  for (const stop of stops) {
    await playStop(page, stop);
    await expect(getButton(page, /^Enlarge picture/).locator('img')).toHaveCount(
      stop.photoUrls.length,
    );
    await expectPicturesToLoad(page, stop.photoUrls.length);
    await getButton(page, 'Minimise player').click();
  }
});

test('a download resumes at its saved second while the server hangs', async ({ page }) => {
  const stop = (await fetchExperience(alamoToHaight.id)).stops[1]!;
  await openApp(page, DETAIL_PATH);
  await downloadOpenExperience(page);
  await pauseMidStory(page, stop);
  await page.route(`${getApiUrl()}/**`, () => undefined);
  await relaunchApp(page, '/library?tab=progress');

  await getButton(page, /^Continue/).click();
  expect((await expectAudioToAdvance(page, stop)).currentTime).toBeGreaterThanOrEqual(30);
});

test('a streamed tour can be continued offline after a restart, and its next stop plays', async ({
  page,
}) => {
  const { stops } = await fetchExperience(alamoToHaight.id);
  const nextStop = stops[1]!;
  await openApp(page, DETAIL_PATH);
  await pauseMidStory(page, stops[0]!);
  await waitUntilStored(page, [stops[0]!.audioUrl, nextStop.audioUrl]);
  await disconnectApi(page);
  await relaunchApp(page, '/library');

  await selectTab(page, 'In progress');
  await expect(getText(page, `Stop 1 · ${stops[0]!.title}`)).toBeVisible();
  await getButton(page, /^Continue/).click();
  expect((await expectAudioToAdvance(page, stops[0])).currentTime).toBeGreaterThanOrEqual(30);
  await getButton(page, 'Stops').click();
  await playStop(page, nextStop);
});

test("a hotel's login page is not kept as audio, and the download goes on after a restart", async ({
  page,
}) => {
  const stop = (await fetchExperience(alamoToHaight.id)).stops[0]!;
  await page.route(stop.audioUrl, (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Hotel Wi-Fi</h1>',
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await openApp(page, DETAIL_PATH);
  await getButton(page, /^Download\s/).click();
  await expect(getButton(page, /^Retry\s/)).toBeVisible();

  await page.unroute(stop.audioUrl);
  await page.reload();
  await expect(getButton(page, /^Downloaded\s/)).toBeVisible();
  await disconnectApi(page);
  await playStop(page, stop);
});

test('a favourite and progress made offline reach the account after a restart and reconnection', async ({
  page,
}) => {
  const account = await createAccount({ isVerified: false });
  const stop = (await fetchExperience(alamoToHaight.id)).stops[2]!;
  await openApp(page, DETAIL_PATH, { account });
  await downloadOpenExperience(page);
  const reconnectApi = await disconnectApi(page);
  await toggleFavourite(page);
  await pauseMidStory(page, stop);
  await relaunchApp(page, '/library');
  await expect(getText(page, "You're offline")).toBeVisible();

  await reconnectApi();
  await expect(getText(page, "You're offline")).toBeHidden();
  await expect
    .poll(() => account.api.call(endpoints.listFavourites, {}))
    .toMatchObject({ items: [{ experienceId: alamoToHaight.id }] });
  await expect
    .poll(() => account.api.call(endpoints.listProgress, {}))
    .toMatchObject({ items: [{ lastStopId: stop.id }] });
});
