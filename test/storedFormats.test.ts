import { describe, expect, it, vi } from 'vitest';

import { createDiagnostics } from '@/account/diagnostics';
import { createOwnReviews } from '@/account/ownReviews';
import { createAuthoring } from '@/authoring/createAuthoring';
import { createTourRecords } from '@/listening/tourRecords';
import { createOffline } from '@/offline/createOffline';
import { createCore } from '@/runtime/createCore';
import type { Services } from '@/services/services';
import { createRecordStorage } from '@/store/recordStorage';

import { createMemoryFiles, MEMORY_URI_PREFIX } from './memoryFiles';
import { createMemoryBackend, createMemorySecrets } from './memoryStorage';
import sample from './samples/phone-1.0.json';
import additions from './samples/phone-1.1-additions.json';

vi.mock('@/services/ids', () => ({ createId: () => crypto.randomUUID() }));
vi.useFakeTimers();

function serialiseRecords(records: object) {
  return Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)] as const);
}

/** Loads every module that stores something, on the sample and with a server that never answers. */
async function openSample(laterRecords = {}) {
  const entries = new Map(serialiseRecords({ ...sample.keyValueRecords, ...laterRecords }));
  const mediaFiles = Object.entries(sample.mediaFileSizes).map(
    ([path, bytes]) => [path, 'x'.repeat(bytes)] as const,
  );
  const files = createMemoryFiles({
    contents: new Map([...serialiseRecords(sample.recordFiles), ...mediaFiles]),
  });
  const backend = createMemoryBackend(entries);
  const getItem = vi.spyOn(backend, 'getItem');
  const neverSettle = () => new Promise<never>(() => {});
  const services: Partial<Services> = {
    files,
    secrets: createMemorySecrets(),
    transport: { send: neverSettle, upload: neverSettle },
  };

  const core = createCore(
    services as Services,
    'https://api.example.com',
    createRecordStorage(backend, () => {}),
  );
  const modules = {
    offline: createOffline(core),
    authoring: createAuthoring(core),
    tourRecords: createTourRecords(core),
    ownReviews: createOwnReviews(core.storage, core.session),
    diagnostics: createDiagnostics({ ...core, build: { platform: 'ios', appVersion: '1.0.0' } }),
  };
  const coreStores = [core.session, core.settings, core.progress, core.lastCity];
  for (const { load } of [...coreStores, ...Object.values(modules)]) await load();
  return {
    ...core,
    ...modules,
    storedKeys: [...entries.keys(), ...files.contents.keys()],
    readKeys: getItem.mock.calls.flat(),
  };
}

describe('what release 1.0 stored on a phone', async () => {
  const app = await openSample();
  const [experienceId = ''] = Object.keys(app.progress.getState());

  it('is read whole', () => {
    expect(app.readKeys).toEqual(expect.arrayContaining(Object.keys(sample.keyValueRecords)));
  });

  it('has no record set aside', () => {
    expect(app.storedKeys.filter((key) => key.includes('unreadable'))).toEqual([]);
  });

  it('keeps the settings', () => {
    expect(app.settings.getState().playbackRate).toBe(1.5);
  });

  it("keeps the account's progress", () => {
    expect(app.progress.getState()[experienceId]).toMatchObject({
      positionSec: 90,
      completedStopIds: [expect.any(String)],
    });
  });

  it('keeps the offered stops', () => {
    expect(app.tourRecords.getOfferHistory(experienceId)?.arrivedStopIds).toHaveLength(2);
  });

  it('keeps the download playable', async () => {
    const { files } = await app.offline.loadExperience(experienceId);
    expect(
      files.filter(({ url }) => app.offline.resolveMediaUri(url).startsWith(MEMORY_URI_PREFIX)),
    ).toHaveLength(6);
  });

  it('keeps the favourite', () => {
    expect(app.offline.favourites.store.getState()).toHaveProperty(experienceId);
  });

  it('keeps the queued writes', () => {
    expect(Object.keys(app.offline.queueStore.getState()).sort()).toEqual(
      ['favourite', 'progress', 'review'].map((kind) => `${kind}/${experienceId}`),
    );
  });

  it('keeps the text of an unsent review', () => {
    expect(app.ownReviews.drafts.getState()[experienceId]?.text).toBe('Unsent text.');
  });

  it("keeps the draft's latest edit", () => {
    expect(Object.values(app.authoring.drafts.getState())).toMatchObject([
      { content: { title: 'Edited offline' } },
    ]);
  });
});

describe('what release 1.1 added', async () => {
  const app = await openSample(additions);

  it('keeps the picked city', () => {
    expect(app.lastCity.getState().city?.name).toBe('Lisbon');
  });

  it('keeps the preference for reading', () => {
    expect(app.settings.getState().prefersReading).toBe(true);
  });

  it('keeps the mark of a sampled walk', () => {
    expect(Object.values(app.progress.getState()).map(app.tourRecords.isSampleOnly)).toEqual([
      true,
    ]);
  });
});
