import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { dirname, extname, relative, resolve } from 'node:path';

import { createFakeTransport } from '../dev/fake/createFakeTransport';
import type { FakeContext, FakeMediaStore } from '../dev/fake/fakeContext';
import { createEmptyState } from '../dev/fake/fakeState';
import { seedFake, type DemoMedia } from '../dev/fake/seedFake';

export const API_URL = 'https://walks.example.com';
const MEDIA_URL_PREFIX = `${API_URL}/media/`;

/** Both test runners start in the repository's root, and Jest has no `import.meta`. */
export const getDemoFilePath = (file: string) => resolve('dev/demo/media', file);

const demoMedia: DemoMedia = {
  getUrl: (file) => MEDIA_URL_PREFIX + file,
  readDurations: (slug) =>
    JSON.parse(readFileSync(getDemoFilePath(`${slug}/durations.json`), 'utf8')),
};

/** Accepts the paths of demo files as uploads. */
function createDemoMediaStore(): FakeMediaStore {
  const uploadPathsByUrl = new Map<string, string>();
  return {
    async readMetadata(path) {
      const file = relative(getDemoFilePath('.'), path);
      const metadata = { extension: extname(path).slice(1), bytes: statSync(path).size };
      if (file.endsWith('.webp')) return { ...metadata, kind: 'photo', width: 1200, height: 900 };
      const durationSec = demoMedia.readDurations(dirname(file))[file];
      return durationSec ? { ...metadata, kind: 'audio', audioSec: Math.round(durationSec) } : null;
    },
    async storeFile(path, fileName) {
      uploadPathsByUrl.set(MEDIA_URL_PREFIX + fileName, path);
      return MEDIA_URL_PREFIX + fileName;
    },
    async getBytes(url) {
      const path = uploadPathsByUrl.get(url) ?? getDemoFilePath(url.replace(MEDIA_URL_PREFIX, ''));
      return statSync(path).size;
    },
  };
}

export function createEmptyFake() {
  const context: FakeContext = {
    state: createEmptyState(),
    mediaStore: createDemoMediaStore(),
    createId: () => randomUUID(),
  };
  return { ...context, transport: createFakeTransport(context) };
}

export function createSeededFake() {
  const fake = createEmptyFake();
  seedFake(fake, demoMedia);
  return fake;
}
