import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  AUDIO_PATH,
  chooseFiles,
  createFile,
  fetchDraft,
  getOpenDraftId,
  PHOTO_PATH,
  publishDraft,
  QUAY,
  recordTake,
  saveDraft,
} from './create.support';
import { downloadOpenExperience } from './library.support';
import { getButton, getField, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { createAccount, fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';

/** Chromium's own decoder, which shares no code with the server's measurement. */
function measureAudioSec(page: Page, url: string) {
  return page.evaluate(async (audioUrl) => {
    const bytes = await (await fetch(audioUrl)).arrayBuffer();
    return (await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes)).duration;
  }, url);
}

test('acceptance 2: an unverified creator cannot publish, and is offered a resend', async ({
  page,
}) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account);
  await openApp(page, `/create/${id}/preview`, { account });

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Verify your e-mail address first.')).toBeVisible();
  await expect(fetchExperience(id)).rejects.toMatchObject({ status: 404 });
  const resend = page.waitForResponse(
    (response) =>
      response.url().endsWith('/verify/resend') && response.request().method() === 'POST',
  );
  await getButton(page, 'Resend').click();
  expect((await resend).status()).toBe(204);
});

test('acceptance 3: a route with a recorded and an imported stop appears in Explore', async ({
  page,
}) => {
  const title = `Wharf ${randomUUID().slice(0, 8)}`;
  const start = { lat: QUAY.lat, lng: 147.1 };
  await openApp(page, '/', { account: await createAccount(), position: start });
  await getButton(page, 'Create').click();
  await getButton(page, /^Route A walk/).click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Add a cover').click();
  await chooseFiles(page, 'Choose from your photos', [createFile('cover.webp', PHOTO_PATH)]);
  await getButton(page, 'Next: stops').click();
  const id = getOpenDraftId(page);

  await getButton(page, 'Add a stop').click();
  await getButton(page, /^Where I’m standing/).click();
  await getField(page, 'Title').fill('The Crane');
  await recordTake(page);
  await getButton(page, 'Listen').click();
  await expectAudioToAdvance(page);
  await getButton(page, 'Keep').click();

  await getButton(page, 'Next stop').click();
  await getButton(page, /^On the map/).click();
  await getField(page, 'Coordinates').fill('42.878° S, 147.1° E');
  await getButton(page, 'Done').click();
  await getField(page, 'Title').fill('The Jam Factory');
  await chooseFiles(page, 'Import a file', [createFile('jam.mp3', AUDIO_PATH)]);
  await getButton(page, 'Done').click();
  await getButton(page, 'Next: preview').click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Your walk is live')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, new RegExp(`^${title}.*Published`))).toBeVisible();

  // 0.005° along a meridian of a sphere with a radius of 6,371 km is 556 m.
  const experience = await fetchExperience(id);
  const lengthsSec = await Promise.all(
    experience.stops.map((stop) => measureAudioSec(page, stop.audioUrl)),
  );
  const durationMin = Math.ceil(556 / 75 + (lengthsSec[0]! + lengthsSec[1]!) / 60);
  expect(experience).toMatchObject({ distanceM: 556, durationMin, version: 1 });
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(getButton(page, new RegExp(title))).toContainText(`${durationMin} min`);
  await getButton(page, new RegExp(title)).click();
  await expect(getText(page, '560 m')).toBeVisible();
});

test('acceptance 4: the error names the stop that has no audio', async ({ page }) => {
  const account = await createAccount();
  const { id } = await saveDraft(account, [
    { title: 'The Crane' },
    { title: 'The Jam Factory', audioUrl: null },
  ]);
  await openApp(page, `/create/${id}/preview`, { account });

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Can’t publish yet. “The Jam Factory” has no audio.')).toBeVisible();
  await getButton(page, 'Fix: “The Jam Factory” has no audio').click();
  await expect(getField(page, 'Title')).toHaveValue('The Jam Factory');
});

test('the hint above Publish counts the failed checks', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account, [{ title: 'The Crane' }]);

  await openApp(page, `/create/${id}/preview`, { account });

  await expect(getText(page, 'Fix 2 things above to publish.')).toBeVisible();
});

test('acceptance 10: publishing an edit makes a listener’s download outdated', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  const { id, title } = await publishDraft(account, await saveDraft(account));
  const listenerPage = await browser.newPage();
  await openApp(listenerPage, `/experience/${id}`);
  await downloadOpenExperience(listenerPage);

  await openApp(page, `/create/${id}`, { account });
  await getField(page, 'Title').fill(`${title} by night`);
  await expect.poll(async () => (await fetchDraft(account, id)).title).toBe(`${title} by night`);
  expect(await fetchExperience(id)).toMatchObject({ title, version: 1 });
  await page.getByRole('tab', { name: '3. Preview' }).click();
  await getButton(page, 'Publish changes').click();
  await expect(getText(page, 'Published')).toBeVisible();

  expect(await fetchExperience(id)).toMatchObject({ title: `${title} by night`, version: 2 });
  await openApp(listenerPage, '/library?tab=downloaded');
  await expect(getButton(listenerPage, /^Update/)).toBeVisible();
  await listenerPage.close();
});

test('renumbering a published stop first says which printed label will be wrong', async ({
  page,
}) => {
  const account = await createAccount();
  const draft = await saveDraft(
    account,
    [
      { title: 'Anchor', number: 1 },
      { title: 'Bell', number: 2 },
    ],
    { type: 'museum_guide' },
  );
  const { id } = await publishDraft(account, draft);
  await openApp(page, `/create/${id}/stops`, { account });
  await getButton(page, /^2\. Bell/).click();
  await getField(page, 'Stop number').fill('14');
  await getButton(page, 'Done').click();
  await getButton(page, 'Next: preview').click();

  await getButton(page, 'Publish changes').click();

  await expect(page.getByRole('dialog')).toContainText(/2.*Bell.*14/);
  expect((await fetchExperience(id)).version).toBe(1);
  await getButton(page, 'Publish anyway').click();
  await expect.poll(async () => (await fetchExperience(id)).version).toBe(2);
});

test('an owner unpublishes, publishes again and deletes', async ({ page }) => {
  const account = await createAccount();
  const { id, title } = await publishDraft(account, await saveDraft(account));
  await openApp(page, '/library?tab=creations', { account });
  async function chooseAndConfirm(action: string) {
    await getButton(page, `Options for ${title}`).click();
    await getButton(page, action).click();
    await getButton(page, action).click();
  }

  await chooseAndConfirm('Unpublish');
  await expect(getText(page, 'Unpublished')).toBeVisible();
  await expect(fetchExperience(id)).rejects.toMatchObject({ status: 404 });

  await chooseAndConfirm('Publish');
  await expect(getText(page, 'Your walk is live')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getText(page, 'Published')).toBeVisible();
  expect((await fetchExperience(id)).version).toBe(1);

  await chooseAndConfirm('Delete');
  await expect(getButton(page, 'Create an experience')).toBeVisible();
  await expect(fetchDraft(account, id)).rejects.toMatchObject({ status: 404 });
});
