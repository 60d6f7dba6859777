import type { Page } from '@playwright/test';

import { castro } from '../dev/demo/experiences/castro';
import { AUDIO_PATH, chooseFiles, createFile, getOpenDraftId, PHOTO_PATH } from './create.support';
import { downloadOpenExperience, relaunchApp } from './library.support';
import { getButton, getField, getText, openApp } from './support/app';
import { expectAudioToAdvance } from './support/audio';
import { getApiUrl } from './support/backend';
import { expect, test } from './support/fixtures';

const DETAIL_PATH = `/experience/${castro.id}`;

function openAppWithPanel(page: Page, path: string, apiUrl = 'fake') {
  return openApp(page, path, { devSettings: { apiUrl, isPanelHandleVisible: true } });
}

async function pressInPanel(page: Page, rowName: string, buttonName: string | RegExp) {
  await getButton(page, 'Dev panel').click();
  await getButton(page.getByRole('group', { name: rowName }), buttonName).click();
  await getButton(page, 'Dev panel').click();
}

async function expectFirstStopToSeek(page: Page) {
  await getButton(page, /^Play 1\. /).click();
  await expectAudioToAdvance(page);
  await getButton(page, 'Forward 15 seconds').click();
  expect((await expectAudioToAdvance(page)).currentTime).toBeGreaterThan(15);
}

test('a demo story plays and seeks on the fake, with no request to the server', async ({
  page,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openAppWithPanel(page, '/');

  await getText(page, castro.title).click();
  await expectFirstStopToSeek(page);

  expect(
    requestUrls.filter((url) => url.startsWith(getApiUrl()) || url.includes('/experiences')),
  ).toEqual([]);
});

test('a session and its review survive a reload on the fake', async ({ page }) => {
  await openAppWithPanel(page, `${DETAIL_PATH}/review?stars=4`);
  await pressInPanel(page, 'Sign in as', 'moderator');
  await getField(page, 'Your review').fill('Best at dusk.');
  await getButton(page, 'Post review').click();
  await expect(page).not.toHaveURL(/stars=4/);

  await relaunchApp(page, `${DETAIL_PATH}/reviews`);

  await expect(getText(page, `${castro.reviews.length + 1} reviews`)).toBeVisible();
  await expect(getText(page, 'Best at dusk.')).toBeVisible();
  await expect(getButton(page, /^Edit/).first()).toBeVisible();
});

test('a guide published on the fake keeps its uploads after a reload', async ({ page }) => {
  await openAppWithPanel(page, '/');
  await pressInPanel(page, 'Sign in as', 'listener');
  await getButton(page, 'Create').click();
  await getButton(page, /^Museum guide [A-Z]/).click();
  await getField(page, 'Title').fill('Attic finds');
  await getButton(page, 'Add a cover').click();
  await chooseFiles(page, 'Choose from your photos', [createFile('cover.webp', PHOTO_PATH)]);
  await getButton(page, 'Next: stops').click();
  const id = getOpenDraftId(page);
  await chooseFiles(page, 'Import many files', [
    createFile('1 Log.mp3', AUDIO_PATH),
    createFile('2 Line.mp3', AUDIO_PATH),
  ]);
  await getButton(page, 'Next: preview').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Your guide is live');

  await relaunchApp(page, `/experience/${id}`);

  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 1200);
  await expectFirstStopToSeek(page);
  await getButton(page, 'Minimise player').click();
  await downloadOpenExperience(page);
});

test("the fake's verification mail is a link in the panel", async ({ page }) => {
  await openAppWithPanel(page, '/account');
  await pressInPanel(page, 'Sign in as', 'unverified');
  await getButton(page, 'Resend').click();

  await pressInPanel(page, 'Mail links', /^Verify /);

  await expect(getText(page, 'Your e-mail is verified')).toBeVisible();
});

test('the offline switch holds a download until it is turned off', async ({ page }) => {
  await openAppWithPanel(page, DETAIL_PATH);
  await expect(getButton(page, /^Download\s/)).toBeVisible();
  await pressInPanel(page, 'Connection', 'Offline');
  await getButton(page, /^Download\s/).click();
  await expect(getButton(page, /^Waiting/)).toBeVisible();

  await pressInPanel(page, 'Connection', 'Online');

  await expect(getButton(page, /^Downloaded\s/)).toBeVisible();
});

test('the longest latency makes a request time out', async ({ page }) => {
  await page.clock.install();
  await openAppWithPanel(page, '/account');
  await pressInPanel(page, 'Latency', '20 s');
  await pressInPanel(page, 'Sign in as', 'listener');

  await page.clock.runFor(15_000);

  await expect(getText(page, /^Cobbletale can’t be reached/)).toBeVisible();
});

test('the 401 switch sends a signed-in user to sign in', async ({ page }) => {
  await openAppWithPanel(page, '/');
  await pressInPanel(page, 'Refusal', '401');

  await pressInPanel(page, 'Sign in as', 'listener');

  await expect(page).toHaveURL(/\/sign-in/);
});

for (const [status, message] of [
  ['403', /^Your account isn’t allowed/],
  ['422', /^Something you entered wasn’t accepted/],
] as const) {
  test(`the ${status} switch refuses a write to the real server`, async ({ page }) => {
    await openAppWithPanel(page, '/account', getApiUrl());
    await pressInPanel(page, 'Refusal', status);

    await pressInPanel(page, 'Sign in as', 'listener');

    await expect(getText(page, message)).toBeVisible();
  });
}
