import { getThumbnailUrl } from '@cobbletale/domain';

import type { FakeMediaStore, UploadMetadata } from '../fakeContext';

/** `dev/public/fakeMediaWorker.js` answers this path from Cache Storage. */
const UPLOAD_PATH = '/fake-media/';
const UPLOAD_CACHE_NAME = 'fake-media';

const AUDIO_EXTENSION_BY_TYPE: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/aac': 'aac',
};

const bytesByUrl = new Map<string, number>();

/** Object URLs end with the page, so a service worker gives uploads URLs that survive a reload. */
export async function startMediaWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/fakeMediaWorker.js');
  if (!serviceWorker.controller) {
    registration.active?.postMessage('claim');
    await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
  }
  // The worker keeps controlling this page, and a later page on the real server starts without it.
  await registration.unregister();
}

export async function deleteUploads(): Promise<void> {
  await caches.delete(UPLOAD_CACHE_NAME);
}

function readAudioSec(fileUri: string): Promise<number | null> {
  const audio = document.createElement('audio');
  return new Promise((resolve) => {
    audio.addEventListener('loadedmetadata', () => resolve(Math.round(audio.duration)));
    audio.addEventListener('error', () => resolve(null));
    audio.src = fileUri;
  });
}

async function readMetadata(fileUri: string): Promise<UploadMetadata | null> {
  const blob = await (await fetch(fileUri)).blob();
  const audioExtension = AUDIO_EXTENSION_BY_TYPE[blob.type];
  if (audioExtension) {
    const audioSec = await readAudioSec(fileUri);
    if (audioSec === null) return null;
    return { kind: 'audio', extension: audioExtension, bytes: blob.size, audioSec };
  }

  const photoExtension = /^image\/(\w+)$/.exec(blob.type)?.[1];
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (!photoExtension || !bitmap) return null;
  const { width, height } = bitmap;
  return { kind: 'photo', extension: photoExtension, bytes: blob.size, width, height };
}

async function storeFile(fileUri: string, fileName: string): Promise<string> {
  const url = location.origin + UPLOAD_PATH + fileName;
  const cache = await caches.open(UPLOAD_CACHE_NAME);
  for (const cacheKey of new Set([url, getThumbnailUrl(url)])) {
    await cache.put(cacheKey, await fetch(fileUri));
  }
  return url;
}

async function fetchBytes(url: string): Promise<number> {
  const response = await fetch(url, { method: 'HEAD' });
  if (!response.ok) throw new Error(`HEAD ${url} got status ${response.status}`);
  return Number(response.headers.get('Content-Length'));
}

export const browserMediaStore: FakeMediaStore = {
  readMetadata,
  storeFile,
  async getBytes(url) {
    const bytes = bytesByUrl.get(url) ?? (await fetchBytes(url));
    bytesByUrl.set(url, bytes);
    return bytes;
  },
};
