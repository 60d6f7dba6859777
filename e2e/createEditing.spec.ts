import { endpoints } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import {
  AUDIO_PATH,
  chooseFiles,
  createFile,
  fetchDraft,
  getOpenDraftId,
  PHOTO_PATH,
  QUAY,
  recordTake,
  refuseMicrophoneOnce,
  retitleOnOtherDevice,
  saveDraft,
  WAV_PATH,
} from './create.support';
import { disconnectApi, getButton, getField, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { createAccount, fetchExperience } from './support/backend';
import { expect, test } from './support/fixtures';
import { pauseAt } from './support/tours';

const THREE_STOPS = [{ title: 'Anchor' }, { title: 'Bollard' }, { title: 'Crane' }];

async function fillAndReload(page: Page, textByField: Record<string, string>) {
  for (const [name, text] of Object.entries(textByField)) await getField(page, name).fill(text);
  await page.reload();
  for (const [name, text] of Object.entries(textByField))
    await expect(getField(page, name)).toHaveValue(text);
}

async function expectStopOrder(page: Page, titles: string[]) {
  for (const [index, title] of titles.entries())
    await expect(getButton(page, new RegExp(`^${index + 1}\\. ${title},`))).toBeVisible();
}

test('a tour made offline survives a reload at every step, and publishes on reconnecting', async ({
  page,
}) => {
  test.slow();
  const account = await createAccount();
  const reconnectApi = await disconnectApi(page);
  await openApp(page, '/create', { account, position: QUAY });
  await getButton(page, /^Guided tour/).click();
  await getButton(page, 'Add a cover').click();
  await chooseFiles(page, 'Choose from your photos', [createFile('cover.webp', PHOTO_PATH)]);
  await expect(getText(page, 'Not checked yet')).toBeVisible();
  await fillAndReload(page, { Title: 'Made with no signal', City: 'Hobart' });
  const id = getOpenDraftId(page);

  await getButton(page, 'Next: stops').click();
  await chooseFiles(page, 'Import many files', [
    createFile('1 Anchor.mp3', AUDIO_PATH),
    createFile('2 Bollard.mp3', AUDIO_PATH),
    createFile('1.webp', PHOTO_PATH),
  ]);
  await getButton(page, /^2\. Bollard/).click();
  await getButton(page, /^Map pin/).click();
  await getButton(page, 'Larger radius').click();
  await fillAndReload(page, { Coordinates: '-42.880000, 147.333000' });

  await getButton(page, 'Done').click();
  await expect(getField(page, 'Title')).toHaveValue('Bollard');
  await getButton(page, 'Done').click();
  await getButton(page, /^1\. Anchor/).click();
  await getButton(page, /^Map pin/).click();
  await getButton(page, 'Where I’m standing').click();
  await getButton(page, 'Done').click();
  await recordTake(page, 'Record a new take');
  await fillAndReload(page, { Script: 'It weighs two tonnes.' });
  await getButton(page, 'Keep').click();
  await getButton(page, 'Edit photo 1').click();
  await getField(page, 'Caption 1').fill('Rust');
  await getButton(page, 'Done').click();
  await getButton(page, /^Directions/).click();
  await getField(page, 'Directions to this stop').fill('Follow the quay.');
  await getButton(page, 'Done').click();
  await getButton(page, /^Call-outs/).click();
  await page.getByRole('radio', { name: 'Anecdote' }).click();
  await getField(page, 'Text').fill('It was lost twice.');
  await getButton(page, 'Done').click();
  await getButton(page, /^Quiz/).click();
  await page.getByRole('radio', { name: 'Answer 2 is right' }).click();
  await fillAndReload(page, { Question: 'How heavy?', 'Answer 1': 'One tonne', 'Answer 2': 'Two' });

  await openApp(page, `/create/${id}/preview`);
  await getButton(page, 'Publish').click();
  await expect(getText(page, /^Publishing needs a connection/)).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await reconnectApi();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Your tour is live')).toBeVisible();

  const { stops } = await fetchExperience(id);
  expect(stops).toMatchObject([
    {
      ...QUAY,
      title: 'Anchor',
      text: 'It weighs two tonnes.',
      photoCaptions: ['Rust'],
      directions: 'Follow the quay.',
      callouts: [{ kind: 'anecdote', text: 'It was lost twice.' }],
      quiz: { options: ['One tonne', 'Two'], answerIndex: 1 },
    },
    { title: 'Bollard', lat: -42.88, triggerRadiusM: 35 },
  ]);
  expect(stops[0]!.audioSec).toBeLessThan(stops[1]!.audioSec);
});

test('“Try it” plays and seeks an unchecked file offline, and saves no progress', async ({
  page,
}) => {
  const account = await createAccount({ isVerified: false });
  await disconnectApi(page);
  await openApp(page, '/create', { account });
  await getButton(page, /^Museum guide/).click();
  await getButton(page, 'Next: stops').click();
  await chooseFiles(page, 'Import many files', [createFile('7 - Chip log.mp3', AUDIO_PATH)]);
  await expect(getText(page, 'Not checked yet')).toBeVisible();
  await getButton(page, 'Next: preview').click();

  await getButton(page, 'Try it').click();
  await getButton(page, '7').click();
  await getButton(page, /^Play/).first().click();

  await expectAudioToAdvance(page);
  await pauseAt(page, 15);
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key.startsWith('progress/'))).toEqual([]);
});

test('a bulk import keeps the good files and lists the refused ones', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account, [], { type: 'museum_guide' });
  await openApp(page, `/create/${id}/stops`, { account });

  await chooseFiles(page, 'Import many files', [
    createFile('12 - Astrolabe.mp3', AUDIO_PATH),
    createFile('12b.JPG', PHOTO_PATH),
    createFile('003_chip_log.MP3', AUDIO_PATH),
    createFile('5 - Sextant.mp3', WAV_PATH),
    createFile('40.webp', PHOTO_PATH),
  ]);

  await expect
    .poll(async () => (await fetchDraft(account, id)).stops)
    .toMatchObject([
      { number: 3, title: 'Chip log', photoUrls: [] },
      { number: 12, title: 'Astrolabe', photoUrls: [expect.any(String)] },
    ]);
  await getButton(page, 'See why').click();
  await expect(page.getByRole('dialog')).toContainText(
    /40\.webp.*There is no stop 40.*Sextant\.mp3.*WAV.*Export it as MP3 or AAC/,
  );
});

test('on a short phone, the cause of a single refused file is in a sheet', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account, [], { type: 'museum_guide' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, `/create/${id}/stops`, { account });
  await chooseFiles(page, 'Import many files', [createFile('40.webp', PHOTO_PATH)]);

  await getButton(page, 'See why').click();

  await expect(page.getByRole('dialog')).toContainText(/40\.webp.*There is no stop 40/);
});

test('“Next stop” leads through a long guide, and the list returns to the last one opened', async ({
  page,
}) => {
  const account = await createAccount({ isVerified: false });
  const stops = Array.from({ length: 40 }, (_, index) => ({ title: 'Loom', number: index + 1 }));
  const { id } = await saveDraft(account, stops, { type: 'museum_guide' });
  await openApp(page, `/create/${id}/stops`, { account });
  await getButton(page, /^1\. Loom/).click();

  await getButton(page, 'Next stop').click();
  await expect(getField(page, 'Stop number')).toHaveValue('2');
  await getField(page, 'Stop number').fill('41');
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^41\. Loom/)).toBeInViewport();
  await expect(getButton(page, /^40\. Loom/)).toBeInViewport();
});

test('a pin pasted longitude first is swapped, and the move is undone', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id, stops } = await saveDraft(account, [
    { lat: 41.88, lng: -87.63 },
    { lat: 41.882, lng: -87.63 },
  ]);
  await openApp(page, `/create/${id}/stop/${stops[1]!.id}/pin`, { account });

  await getField(page, 'Coordinates').fill('-87.6277, 41.8854');
  await getButton(page, 'Swap').click();
  await expect(getField(page, 'Coordinates')).toHaveValue('41.885400, -87.627700');

  await getButton(page, 'Undo').click();
  await expect(getField(page, 'Coordinates')).toHaveValue('41.882000, -87.630000');
});

test('stops are reordered by dragging and by menu, and a deletion is undone', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account, THREE_STOPS);
  await openApp(page, `/create/${id}/stops`, { account });

  const handle = page.getByTestId('reorder-handle').first();
  await handle.hover();
  const { x, y, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height * 2.5, { steps: 8 });
  await page.mouse.up();
  await expectStopOrder(page, ['Bollard', 'Crane', 'Anchor']);

  await getButton(page, 'Move or delete “Anchor”').click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Delete stop').click();
  await expectStopOrder(page, ['Bollard', 'Crane']);
  await getButton(page, 'Undo').click();
  await expectStopOrder(page, ['Bollard', 'Anchor', 'Crane']);
});

test('when two devices edit one draft, the creator can keep both versions', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id, title } = await saveDraft(account);
  await openApp(page, `/create/${id}`, { account });
  await expect(getField(page, 'Title')).toHaveValue(title);
  const reconnectApi = await disconnectApi(page);
  await getField(page, 'Title').fill('From the phone');
  await retitleOnOtherDevice(account, id, 'From the tablet');
  await reconnectApi();

  await getButton(page, 'Choose').click();
  await expect(getText(page, 'They differ in: the details')).toBeVisible();
  await getButton(page, /^Keep both/).click();

  const listTitles = async () =>
    (await account.api.call(endpoints.listCreations, {})).items.map((item) => item.title).sort();
  await expect.poll(listTitles).toEqual(['From the phone', 'From the tablet']);
});

test('with the microphone refused, a file can still be imported', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id, stops } = await saveDraft(account, [{ title: 'Anchor', audioUrl: null }]);
  await openApp(page, `/create/${id}/stop/${stops[0]!.id}`, { account });

  await refuseMicrophoneOnce(page);
  await getButton(page, 'Record').click();
  await expect(getText(page, 'The microphone is off')).toBeVisible();
  await chooseFiles(page, 'Import a file', [createFile('anchor.mp3', AUDIO_PATH)]);

  await expect(getText(page, 'Audio ready')).toBeVisible();
});

test('a guest signs in and comes back to Create', async ({ page }) => {
  const { email, password } = await createAccount({ isVerified: false });
  await openApp(page, '/create');

  await getButton(page, 'Sign in to create').click();
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();

  await expect(getText(page, 'What will you make?')).toBeVisible();
});

test('a take that a kill cut short is recovered, and can be kept', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id, stops } = await saveDraft(account, [{ title: 'The Crane', audioUrl: null }]);
  await openApp(page, `/create/${id}/stop/${stops[0]!.id}`, { account });
  await getButton(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[89]|[1-5]\d)/, { timeout: 30_000 });
  await page.reload();

  await expect(getText(page, 'Recovered take')).toBeVisible();
  await getButton(page, 'Keep').click();
  await expect
    .poll(async () => (await fetchDraft(account, id)).stops[0]!.audioSec ?? 0)
    .toBeGreaterThanOrEqual(5);
});
