import { endpoints } from '@cobbletale/domain';
import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '../dev/demo/testLogins';
import { getDemoMediaPath } from '../dev/seed/seedExperience';
import {
  AUDIO_PATH,
  chooseFiles,
  createFile,
  fetchDraft,
  PHOTO_PATH,
  publishDraft,
  refuseMicrophoneOnce,
  retitleOnOtherDevice,
  saveDraft,
  WAV_PATH,
} from './create.support';
import { disconnectApi, getButton, getField, getText, moveTo, openApp } from './support/app';
import { createAccount, getApiUrl, signInAccount, type Account } from './support/backend';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

const ALAMO_SQUARE = { lat: 37.7763, lng: -122.4346 };
const SCRIPT =
  'Stand with your back to the park and count the gables. Each house was painted to be seen from exactly where you are now. Look up at the second one: the small round window lit a room that no stair reached.';

async function saveStreetDraft(account: Account) {
  const photos = await Promise.all(
    ['alamo-to-haight/cover.webp', 'alamo-to-haight/westerfeld-tower.webp'].map((file) =>
      account.api.upload(getDemoMediaPath(file)),
    ),
  );
  const photoUrls = photos.map(({ url }) => url);
  return saveDraft(
    account,
    [
      {
        title: 'The Painted Ladies',
        lat: 37.7763,
        lng: -122.4331,
        photoUrls,
        text: SCRIPT,
        callouts: [{ kind: 'look_for', text: 'The round window under the second gable.' }],
      },
      {
        title: 'The Tower on Fulton Street',
        lat: 37.7771,
        lng: -122.4364,
        photoUrls: photoUrls.slice(1),
        triggerRadiusM: 15,
      },
      { title: 'The Corner Shop', lat: 37.7749, lng: -122.4377, audioUrl: null, text: SCRIPT },
    ],
    { title: 'Gables and Gossip', coverUrl: photoUrls[0], city: 'San Francisco' },
  );
}

async function captureSubpage(page: Page, buttonName: RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, `create-${name}`);
  await getButton(page, 'Back').click();
}

test('starting', async ({ page }) => {
  await openApp(page, '/library?tab=creations', {
    account: await createAccount(),
    position: ALAMO_SQUARE,
  });
  await expect(getButton(page, 'Create an experience')).toBeVisible();
  await captureScreen(page, 'create-creations-empty');
  await getButton(page, 'Create an experience').click();
  await captureScreen(page, 'create-start');
  await getButton(page, /^Route/).click();
  await captureScreen(page, 'create-details-empty');
  await captureSubpage(page, /^Spoken language/, 'language');
  await getButton(page, 'Next: stops').click();
  await captureScreen(page, 'create-stops-empty');
  await moveTo(page, ALAMO_SQUARE, 45);
  await getButton(page, 'Add a stop').click();
  await captureScreen(page, 'create-add-stop');
  await getButton(page, /^Where I’m standing/).click();
  await expect(getButton(page, 'Use this position anyway')).toBeVisible();
  await captureScreen(page, 'create-imprecise-fix');
});

test('editing a route', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, `/create/${(await saveStreetDraft(account)).id}/stops`, { account });
  await expect(getText(page, '3 stops')).toBeVisible();
  await captureScreen(page, 'create-stops');
  await captureSubpage(page, /^Open the full map/, 'map');
  await captureSubpage(page, /^Next: preview/, 'preview-fault');
  await getButton(page, /^1\. The Painted/).click();
  await captureScreen(page, 'create-stop');
  await captureSubpage(page, /^Map pin/, 'pin');
  await captureSubpage(page, /^Directions/, 'directions');
  await captureSubpage(page, /^Edit photo 1/, 'photos');
  await captureSubpage(page, /^Call-outs/, 'callouts');
  await captureSubpage(page, /^Quiz/, 'quiz');
  await refuseMicrophoneOnce(page);
  await getButton(page, 'Record a new take').click();
  await captureScreen(page, 'create-microphone-refused');
  await getButton(page, 'Record a new take').click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[5-9]/);
  await captureScreen(page, 'create-recording');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'create-take');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'New take')).toBeVisible();
});

test('importing a museum guide', async ({ page }) => {
  const account = await createAccount();
  const { id: institutionId } = await account.api.call(endpoints.requestInstitution, {
    body: { name: 'Harbour Trust Museum', kind: 'museum', city: 'Hobart' },
  });
  const moderator = await signInAccount(TEST_LOGINS.moderator);
  await moderator.api.call(endpoints.verifyInstitution, { params: { id: institutionId } });
  const { id } = await saveDraft(account, [], { type: 'museum_guide', title: 'Finding the Way' });
  await openApp(page, `/create/${id}`, { account });
  await page.getByRole('switch', { name: /Publish as Harbour Trust Museum/ }).click();
  await captureScreen(page, 'create-details-official');
  await getButton(page, /^Venue on the map/).click();
  await getField(page, 'Coordinates').fill('37.7726, -122.4602');
  await captureScreen(page, 'create-venue');
  await getButton(page, 'Done').click();
  await expect
    .poll(() => fetchDraft(account, id))
    .toMatchObject({ official: true, startLat: 37.7726 });
  await getButton(page, 'Next: stops').click();

  const reconnectApi = await disconnectApi(page);
  await chooseFiles(page, 'Import many files', [
    createFile('12 - Astrolabe.mp3', AUDIO_PATH),
    createFile('12.webp', PHOTO_PATH),
    createFile('14 - Sextant.wav', WAV_PATH),
    createFile('IMG_0042.webp', PHOTO_PATH),
  ]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'create-upload-offline');
  await retitleOnOtherDevice(account, id, 'Finding the Way at Sea');
  await reconnectApi();
  await getButton(page, 'Choose').click();
  await captureScreen(page, 'create-conflict');
  await getButton(page, /^Keep this phone’s/).click();
  await getButton(page, 'See why').click();
  await captureScreen(page, 'create-refusals');
});

test('correcting a long guide', async ({ page }) => {
  const account = await createAccount();
  const stops = Array.from({ length: 14 }, (_, index) => ({
    title: index % 2 === 0 ? 'Chip log and sandglass' : 'Astrolabe',
    number: index === 1 ? 41 : index + 1,
    text: index < 2 ? SCRIPT : '',
  }));
  const { id } = await saveDraft(account, stops, {
    type: 'museum_guide',
    title: 'Finding the Way',
  });
  await openApp(page, `/create/${id}/stops`, { account });
  await expect(getText(page, 'Sort by number')).toBeVisible();
  await captureScreen(page, 'create-stops-long');
  await captureSubpage(page, /^1\. Chip log/, 'museum-stop');
  await getButton(page, 'Add or import stops').click();
  await chooseFiles(page, /^Import many files “/, [createFile('3 corrected.mp3', AUDIO_PATH)]);
  await expect(getButton(page, 'Replace')).toBeVisible();
  await captureScreen(page, 'create-replace-audio');
  await getButton(page, 'Replace').click();
  await getButton(page, 'Next: preview').click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Your guide is live')).toBeVisible();
  await captureScreen(page, 'create-published');
});

test('my creations', async ({ page }) => {
  const account = await createAccount();
  const moderator = await signInAccount(TEST_LOGINS.moderator);
  const hidden = await publishDraft(account, await saveDraft(account));
  const report = await moderator.api.call(endpoints.createReport, {
    body: { targetType: 'experience', targetId: hidden.id, reason: 'copyright' },
  });
  await moderator.api.call(endpoints.hideReported, { params: { id: report.id } });
  const title = 'Cranes, Jam and Apples: Two Hundred Years of Working Life on the Old Waterfront';
  const { id, stops } = await publishDraft(account, await saveDraft(account, undefined, { title }));
  await moderator.api.call(endpoints.saveReview, { params: { id }, body: { stars: 5, text: '' } });
  const started = { kind: 'started', experienceId: id } as const;
  await account.api.call(endpoints.sendDiagnostics, {
    body: { events: [started, started, { ...started, kind: 'stop_heard', stopId: stops[0]!.id }] },
  });
  await saveStreetDraft(account);

  await openApp(page, '/library?tab=creations', { account });
  await expect(getText(page, /using someone’s work without permission/)).toBeVisible();
  await captureScreen(page, 'create-creations');
  await getButton(page, `Options for ${title}`).click();
  await captureScreen(page, 'create-creation-menu');
  await captureSubpage(page, /^Listening counts/, 'counts');
  await openApp(page, `/create/${hidden.id}/preview`);
  await expect(getText(page, /not publish while it is hidden/)).toBeVisible();
  await captureScreen(page, 'create-preview-hidden');
});

test('as a guest', async ({ page }) => {
  await openApp(page, '/create');
  await expect(getButton(page, 'Sign in to create')).toBeVisible();
  await captureScreen(page, 'create-guest');
});

test('loading a draft', async ({ page }) => {
  const account = await createAccount({ isVerified: false });
  const { id } = await saveDraft(account, [
    { title: 'The Crane', triggerRadiusM: 15 },
    { title: 'The Jam Factory' },
  ]);
  const draftUrl = `${getApiUrl()}/experiences/${id}/draft`;
  await page.route(draftUrl, () => undefined);
  await openApp(page, `/create/${id}/preview`, { account });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'create-loading');
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 30_000 });
  await page.unroute(draftUrl);
  await page.reload();
  await expect(getButton(page, 'Resend')).toBeVisible();
  await captureScreen(page, 'create-preview-unverified');
  await getText(page, 'Advice').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'create-advice');
});

for (const language of ['es', 'fr'] as const) {
  test(`in ${language}`, async ({ page }) => {
    const account = await createAccount();
    const { id, stops } = await saveStreetDraft(account);
    const paths = {
      stops: 'stops',
      preview: 'preview',
      pin: `stop/${stops[1]!.id}/pin`,
      stop: `stop/${stops[2]!.id}`,
    };
    for (const [name, path] of Object.entries(paths)) {
      await openApp(page, `/create/${id}/${path}`, { account, settings: { language } });
      await expect(getText(page, /^(Guardado|Sauvegardé)$/)).toBeVisible();
      await captureScreen(page, `create-${name}-${language}`);
    }
    await getButton(page, /^(Grabar|Enregistrer)$/).click();
    await getButton(page, /^Paus[ae]$/).click();
    await captureScreen(page, `create-paused-${language}`);
  });
}
