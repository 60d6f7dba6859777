import { LIMITS } from '@cobbletale/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { experienceKeys } from '@/api/experienceQueries';

import {
  createExperience,
  createNextVersion,
  getFirstAudioUrl,
} from '../../test/offline/experiences';
import {
  advanceTime,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import { createScriptedServer, type ScriptedServer } from '../../test/offline/scriptedServer';
import { fetchPublishedVersions } from './publishedVersions';

installFakeTimers();

const original = createExperience();
const edited = createNextVersion(original);
let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  phone = await launchPhone(server);
  await phone.startDownload(server.publishExperience(original));
  server.media.requestedUrls.length = 0;
});

async function publishEdit() {
  server.publishExperience(edited);
  await phone.offline.synchronise();
}

async function startUpdate() {
  phone.offline.downloads.enqueue(original.id);
  await advanceTime();
}

async function expectOriginalToPlay() {
  expect(await phone.offline.loadExperience(original.id)).toEqual(original);
  expect(phone.hasAllMedia(original)).toBe(true);
}

describe('a newer version', () => {
  beforeEach(publishEdit);

  it('marks the download as outdated, and fetches nothing unasked', async () => {
    await advanceTime(ONE_HOUR_MS);
    expect(phone.getDownload(original)).toMatchObject({ state: 'outdated', version: 1 });
    expect(server.media.requestedUrls).toEqual([]);
  });

  it('lends the downloaded version its rating and nothing else', async () => {
    const rating = { ratingAvg: 4.5, ratingCount: 2 };
    phone.queryClient.setQueryData(experienceKeys.getDetail(edited.id), { ...edited, ...rating });
    expect(await phone.offline.loadExperience(original.id)).toEqual({ ...original, ...rating });
  });
});

describe('an update', () => {
  beforeEach(publishEdit);

  it('fetches only the changed file', async () => {
    await startUpdate();
    expect(server.media.requestedUrls).toEqual([getFirstAudioUrl(edited)]);
  });

  it('replaces the old version once it is whole', async () => {
    await startUpdate();
    expect(phone.getDownload(original)).toMatchObject({ state: 'ready', version: 2 });
    expect(await phone.offline.loadExperience(original.id)).toEqual(edited);
  });

  it('frees the replaced file only', async () => {
    await startUpdate();
    expect(phone.hasMedia(getFirstAudioUrl(original))).toBe(false);
    expect(phone.hasAllMedia(edited)).toBe(true);
  });

  it.each(['hang', 'short'] as const)(
    'leaves the old version playing until then: %s',
    async (fault) => {
      server.media.getFault = () => fault;
      await startUpdate();
      await advanceTime(ONE_HOUR_MS);
      await expectOriginalToPlay();
    },
  );

  it('returns to outdated when it is cancelled', async () => {
    server.media.getFault = () => 'hang';
    await startUpdate();
    phone.offline.downloads.cancel(original.id);
    await advanceTime(ONE_HOUR_MS);
    expect(phone.getDownload(original)?.state).toBe('outdated');
    await expectOriginalToPlay();
  });

  it('goes straight to a version that was published after the check', async () => {
    server.publishExperience(createNextVersion(edited));
    await startUpdate();
    expect(phone.getDownload(original)).toMatchObject({ state: 'ready', version: 3 });
  });

  it('falls back to the old version when the experience is withdrawn first', async () => {
    server.experiences.delete(original.id);
    await startUpdate();
    await advanceTime(ONE_HOUR_MS);
    expect(phone.getDownload(original)).toMatchObject({ state: 'ready', isWithdrawn: true });
    await expectOriginalToPlay();
  });
});

describe('a running tour', () => {
  it('keeps its version and files through an update', async () => {
    phone.offline.retainExperience(original);
    await publishEdit();
    await startUpdate();
    await expectOriginalToPlay();
  });

  it('gives way to the update when it ends', async () => {
    const releaseExperience = phone.offline.retainExperience(original);
    await publishEdit();
    await startUpdate();
    releaseExperience();
    await advanceTime();
    expect(await phone.offline.loadExperience(original.id)).toEqual(edited);
    expect(phone.hasMedia(getFirstAudioUrl(original))).toBe(false);
  });

  it('keeps its files when its download is removed', async () => {
    phone.offline.retainExperience(original);
    phone.offline.downloads.remove(original.id);
    await advanceTime();
    await expectOriginalToPlay();
  });
});

describe('a download', () => {
  it('stays playable after the experience is withdrawn', async () => {
    server.experiences.delete(original.id);
    phone = await launchPhone(server, phone.killApp());
    await advanceTime(ONE_HOUR_MS);
    expect(phone.getDownload(original)).toMatchObject({ state: 'ready', isWithdrawn: true });
    await expectOriginalToPlay();
  });

  it('keeps a file that it shares with a removed download', async () => {
    const sibling = server.publishExperience(createExperience({ coverUrl: original.coverUrl }));
    await phone.startDownload(sibling);
    phone.offline.downloads.remove(sibling.id);
    await advanceTime();
    await expectOriginalToPlay();
  });

  it("moves to the new version when the old one's files have left the server", async () => {
    const stale = server.publishExperience(createExperience());
    server.publishExperience(createNextVersion(stale));
    server.media.getFault = (url) => (url === getFirstAudioUrl(stale) ? 'refused' : null);
    await phone.startDownload(stale);
    await advanceTime(ONE_HOUR_MS);
    expect(phone.getDownload(stale)).toMatchObject({ state: 'ready', version: 2 });
  });
});

describe('fetchPublishedVersions', () => {
  it("splits ids beyond the server's limit into batches", async () => {
    const ids = Array.from({ length: LIMITS.versionLookupIds.max + 1 }, () => original.id);
    expect(await fetchPublishedVersions(phone.api, ids)).toHaveLength(ids.length);
    expect(server.countRequests('GET /experiences/versions')).toBe(2);
  });
});
