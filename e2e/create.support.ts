import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { endpoints, type DraftContent, type DraftStopContent } from '@cobbletale/domain';
import { expect, type Page } from '@playwright/test';

import { getDemoMediaPath } from '../dev/seed/seedExperience';
import { getButton, getText } from './support/app';
import type { Account } from './support/backend';

export const AUDIO_PATH = getDemoMediaPath('navigation-museum/chip-log.mp3');
export const PHOTO_PATH = getDemoMediaPath('navigation-museum/astrolabe.webp');
export const WAV_PATH = 'server/test/fixtures/silence.wav';

/** Far from the demo cities, so that publishing here changes nothing that other tests see. */
export const QUAY = { lat: -42.883, lng: 147.333 };

export function createFile(name: string, sourcePath: string) {
  const mimeType = sourcePath.endsWith('.webp') ? 'image/webp' : 'audio/mpeg';
  return { name, mimeType, buffer: readFileSync(sourcePath) };
}

export function getOpenDraftId(page: Page) {
  return /create\/([\w-]+)/.exec(page.url())![1]!;
}

export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Refuses the page's next request for the microphone. The test browser grants every other. */
export async function refuseMicrophoneOnce(page: Page) {
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    mediaDevices.getUserMedia = () => {
      mediaDevices.getUserMedia = MediaDevices.prototype.getUserMedia;
      return Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    };
  });
}

/** Records at least six seconds, and leaves the take waiting for review. */
export async function recordTake(page: Page, buttonName = 'Record') {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[6-9]|[1-5]\d)/, { timeout: 30_000 });
  await getButton(page, 'Stop').click();
  await expect(getText(page, 'New take')).toBeVisible();
}

/** Saves a draft on the server. Unless `stops` says otherwise, each has audio and a pin, 220 m apart. */
export async function saveDraft(
  { api }: Account,
  stops: Partial<DraftStopContent>[] = [{ title: 'The Crane' }, { title: 'The Jam Factory' }],
  fields: Partial<Omit<DraftContent, 'stops'>> = {},
) {
  const [audio, cover] = await Promise.all([api.upload(AUDIO_PATH), api.upload(PHOTO_PATH)]);
  const id = randomUUID();
  return api.call(endpoints.saveDraft, {
    params: { id },
    body: {
      type: 'route',
      title: `Harbour ${id.slice(0, 8)}`,
      coverUrl: cover.url,
      ...fields,
      stops: stops.map((stop, index) => ({
        id: randomUUID(),
        audioUrl: audio.url,
        lat: QUAY.lat + index * 0.002,
        lng: QUAY.lng,
        ...stop,
      })),
      revision: 0,
      writeId: randomUUID(),
    },
  });
}

export function publishDraft({ api }: Account, { id, revision }: { id: string; revision: number }) {
  return api.call(endpoints.publishExperience, { params: { id }, body: { revision } });
}

export function fetchDraft({ api }: Account, id: string) {
  return api.call(endpoints.getDraft, { params: { id } });
}

export async function retitleOnOtherDevice(account: Account, id: string, title: string) {
  const draft = await fetchDraft(account, id);
  await account.api.call(endpoints.saveDraft, {
    params: { id },
    body: { ...draft, title, writeId: randomUUID() },
  });
}
