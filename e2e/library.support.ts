import { randomUUID } from 'node:crypto';

import { endpoints, type DraftContent, type Stop } from '@cobbletale/domain';
import { expect, type Page } from '@playwright/test';

import { getDemoMediaPath } from '../dev/seed/seedExperience';
import { getButton, getTab } from './support/app';
import { expectAudioToAdvance, expectSilence } from './support/audio';
import { getAppUrl, type Account } from './support/backend';

export async function uploadDemoFile(owner: Account, file: string) {
  return (await owner.api.upload(getDemoMediaPath(file))).url;
}

/** Publishes the next version of an experience, after `editDraft` has changed its draft in place. */
export async function publishEdit(
  owner: Account,
  experienceId: string,
  editDraft: (draft: DraftContent) => unknown,
) {
  const params = { id: experienceId };
  const draft = await owner.api.call(endpoints.getDraft, { params });
  await editDraft(draft);
  const body = { ...draft, writeId: randomUUID() };
  const { revision } = await owner.api.call(endpoints.saveDraft, { params, body });
  return owner.api.call(endpoints.publishExperience, { params, body: { revision } });
}

/** Downloads the experience whose Detail screen is open. */
export async function downloadOpenExperience(page: Page) {
  await getButton(page, /^Download\s/).click();
  await expect(getButton(page, /^Downloaded\s/)).toBeVisible({ timeout: 60_000 });
}

/** Restarts the app at `path`, with everything that it has stored. */
export async function relaunchApp(page: Page, path: string) {
  await page.goto(getAppUrl() + path);
}

export async function selectTab(page: Page, name: string) {
  await getTab(page, name).click();
}

/** Plays `stop` from the open Detail screen. */
export async function playStop(page: Page, stop: Stop) {
  await getButton(page, new RegExp(`^Play ${stop.number ?? stop.order + 1}\\. `)).click();
  await expectAudioToAdvance(page, stop);
}

/** Plays `stop` from the open Detail screen, and pauses it just after 0:30. */
export async function pauseMidStory(page: Page, stop: Stop) {
  await playStop(page, stop);
  await getButton(page, 'Forward 15 seconds').click();
  await getButton(page, 'Forward 15 seconds').click();
  await getButton(page, 'Pause').click();
  await expectSilence(page);
}

export async function toggleFavourite(page: Page) {
  await page.getByRole('switch', { name: 'Favourite' }).click();
}
