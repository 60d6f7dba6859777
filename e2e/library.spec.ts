import { createEmptyProgress, endpoints } from '@cobbletale/domain';

import { alamoToHaight } from '../dev/demo/experiences/alamoToHaight';
import {
  downloadOpenExperience,
  pauseMidStory,
  playStop,
  publishEdit,
  relaunchApp,
  selectTab,
  toggleFavourite,
  uploadDemoFile,
} from './library.support';
import { getButton, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { createAccount, fetchExperience, publishCopy } from './support/backend';
import { expect, test } from './support/fixtures';

const DETAIL_PATH = `/experience/${alamoToHaight.id}`;

test('each empty tab says what to do, and links to Explore', async ({ page }) => {
  await openApp(page, '/library');
  await expect(getText(page, 'Nothing downloaded yet')).toBeVisible();
  await selectTab(page, 'Favourites');
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await selectTab(page, 'In progress');
  await expect(getText(page, 'Nothing in progress')).toBeVisible();
  await getButton(page, 'Go to Explore').click();
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
});

test('the last tab is in view at 320 px without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/library');
  await expect(page.getByRole('tab', { name: 'My creations' })).toBeInViewport({ ratio: 0.99 });
});

test('Update fetches only the changed file, and progress carries over', async ({ page }) => {
  const owner = await createAccount();
  const original = await publishCopy(owner, alamoToHaight);
  await openApp(page, `/experience/${original.id}`);
  await downloadOpenExperience(page);
  await pauseMidStory(page, original.stops[1]!);
  const audioUrl = await uploadDemoFile(owner, alamoToHaight.stops[2]!.audioFile);
  await publishEdit(owner, original.id, (draft) => {
    draft.title = `${original.title} revised`;
    draft.stops[0]!.audioUrl = audioUrl;
    draft.stops.reverse();
  });
  await relaunchApp(page, '/library');
  await expect(getText(page, 'Outdated · still plays')).toBeVisible();
  await expect(getText(page, original.title)).toBeVisible();

  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await getButton(page, 'Update').click();
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await expect(getText(page, `${original.title} revised`)).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/media/'))).toEqual([audioUrl]);
  await selectTab(page, 'In progress');
  await expect(getText(page, `Stop 1 · ${original.stops[1]!.title}`)).toBeVisible();
});

test('a deleted experience still plays from its download', async ({ page }) => {
  const owner = await createAccount();
  const { id, stops, title } = await publishCopy(owner, alamoToHaight);
  await openApp(page, `/experience/${id}`);
  await downloadOpenExperience(page);
  await owner.api.call(endpoints.deleteExperience, { params: { id } });
  await relaunchApp(page, '/library');

  await expect(getText(page, 'No longer listed · still plays')).toBeVisible();
  await getText(page, title).click();
  await playStop(page, stops[0]!);
});

test('Start offers a download, which the Library can remove', async ({ page }) => {
  await openApp(page, DETAIL_PATH);
  await getButton(page, 'Start tour').click();
  await getButton(page, /^Download for offline.*MB/).click();
  await relaunchApp(page, '/library');

  await expect(getText(page, 'Ready offline')).toBeVisible();
  await getButton(page, `Options for ${alamoToHaight.title}`).click();
  await getButton(page, /^Remove download/).click();
  await expect(getText(page, 'Nothing downloaded yet')).toBeVisible();
});

test("a guest's favourite survives a restart, and its removal can be undone", async ({ page }) => {
  await openApp(page, DETAIL_PATH);
  await toggleFavourite(page);
  await relaunchApp(page, '/library?tab=favourites');

  await getButton(page, `Remove ${alamoToHaight.title} from favourites`).click();
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getText(page, alamoToHaight.title)).toBeVisible();
});

test('Explore continues a tour that was begun on another device', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const stop = (await fetchExperience(alamoToHaight.id)).stops[1]!;
  const { experienceId, ...emptyProgress } = createEmptyProgress(alamoToHaight.id);
  await account.api.call(endpoints.saveProgress, {
    params: { experienceId },
    body: {
      ...emptyProgress,
      lastStopId: stop.id,
      positionSec: 45,
      positions: { [stop.id]: 45 },
      stamp: 1,
    },
  });
  await openApp(page, '/', { account });

  await getButton(page, /^Continue .*45\sseconds/).click();
  expect((await expectAudioToAdvance(page, stop)).currentTime).toBeGreaterThanOrEqual(45);
});
