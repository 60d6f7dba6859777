import { beforeEach, describe, expect, it } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '@/api/idleTimeout';

import { createExperience, getFirstAudioUrl } from '../../test/offline/experiences';
import {
  advanceTime,
  installFakeTimers,
  launchPhone,
  ONE_HOUR_MS,
  type Phone,
} from '../../test/offline/phone';
import type { MediaFault } from '../../test/offline/scriptedMedia';
import { createScriptedServer, type ScriptedServer } from '../../test/offline/scriptedServer';
import { FILE_CHECK_DELAY_MS } from './createOffline';
import { MAX_AUTOMATIC_RETRY_COUNT } from './downloads';
import { DISK_RESERVE_BYTES, getMediaPath, sumBytes } from './mediaFiles';

installFakeTimers();

const experience = createExperience();
const audioUrl = getFirstAudioUrl(experience);
const sortedUrls = experience.files.map(({ url }) => url).sort();
let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
});

function failFirstAudio(fault: MediaFault) {
  server.media.getFault = (url) => (url === audioUrl ? fault : null);
}

describe('a download', () => {
  it('goes from queued through downloading to ready', async () => {
    const states: unknown[] = [];
    phone.offline.downloads.store.subscribe(() =>
      states.push(phone.getDownload(experience)?.state),
    );
    await phone.startDownload(experience);
    expect(states).toEqual(['queued', 'downloading', 'ready']);
  });

  it('has its text and every file after a restart with a silent server', async () => {
    await phone.startDownload(experience);
    server.getFault = () => 'hang';
    phone = await launchPhone(server, phone.killApp());
    expect(await phone.offline.loadExperience(experience.id)).toEqual(experience);
    expect(phone.hasAllMedia(experience)).toBe(true);
  });

  it('fetches each file once when it is started twice', async () => {
    phone.offline.downloads.start(experience);
    await phone.startDownload(experience);
    expect(server.media.requestedUrls.sort()).toEqual(sortedUrls);
  });

  it('waits offline, and starts on reconnecting', async () => {
    phone.disconnectNetwork();
    await phone.startDownload(experience);
    expect(phone.getDownload(experience)?.state).toBe('queued');
    await phone.reconnectNetwork();
    expect(phone.getDownload(experience)?.state).toBe('ready');
  });

  it('stays on the phone after signing out', async () => {
    await phone.signIn();
    await phone.startDownload(experience);
    await phone.session.end();
    expect(phone.getDownload(experience)?.state).toBe('ready');
  });

  it('leaves no file behind when it is cancelled', async () => {
    failFirstAudio('hang');
    await phone.startDownload(experience);
    phone.offline.downloads.cancel(experience.id);
    await advanceTime();
    expect(phone.getDownload(experience)).toBeUndefined();
    expect([...phone.files.contents.keys()]).toEqual([]);
  });

  it('leaves no file behind when it is removed', async () => {
    await phone.startDownload(experience);
    phone.offline.downloads.remove(experience.id);
    await advanceTime();
    expect([...phone.files.contents.keys()]).toEqual([]);
  });

  it('is whole when it is removed and started again at once', async () => {
    await phone.startDownload(experience);
    phone.offline.downloads.remove(experience.id);
    await phone.startDownload(experience);
    expect(phone.getDownload(experience)?.state).toBe('ready');
    expect(phone.hasAllMedia(experience)).toBe(true);
  });

  it('does not hold up the next one by failing', async () => {
    const next = server.publishExperience(createExperience());
    failFirstAudio('refused');
    phone.offline.downloads.start(experience);
    await phone.startDownload(next);
    expect(phone.getDownload(next)?.state).toBe('ready');
  });
});

describe.each([...experience.files.keys()])('a download cut after %i files', (finishedCount) => {
  async function startAndCut(fault: MediaFault) {
    server.getFault = () => 'disconnected';
    server.media.getFault = (_url, requestIndex) => (requestIndex < finishedCount ? null : fault);
    await phone.startDownload(experience);
  }

  it.each(['refused', 'cut_mid_file'] as const)(
    'keeps only the finished files: %s',
    async (fault) => {
      await startAndCut(fault);
      const finishedFiles = experience.files.slice(0, finishedCount);
      expect(experience.files.filter(({ url }) => phone.hasMedia(url))).toEqual(finishedFiles);
      expect(phone.getDownload(experience)).toMatchObject({
        state: 'failed',
        isPlayable: false,
        storedBytes: sumBytes(finishedFiles),
      });
    },
  );

  it.each(['refused', 'cut_mid_file'] as const)(
    'fetches only the rest on reconnecting: %s',
    async (fault) => {
      await startAndCut(fault);
      await phone.reconnectNetwork();
      expect(phone.getDownload(experience)?.state).toBe('ready');
      expect(server.media.deliveredUrls.sort()).toEqual(sortedUrls);
    },
  );

  it.each(['refused', 'hang'] as const)('fetches only the rest after a kill: %s', async (fault) => {
    await startAndCut(fault);
    server.clearFaults();
    phone = await launchPhone(server, phone.killApp());
    expect(phone.getDownload(experience)?.state).toBe('ready');
    expect(server.media.deliveredUrls.sort()).toEqual(sortedUrls);
    expect(phone.files.listFileNames('media-partial')).toEqual([]);
  });
});

describe('a bad file', () => {
  it.each(['short', 'login_page'] as const)('is never kept as audio: %s', async (fault) => {
    failFirstAudio(fault);
    await phone.startDownload(experience);
    expect(phone.getDownload(experience)?.state).toBe('failed');
    expect(phone.hasMedia(audioUrl)).toBe(false);
  });

  it('fails the download once it has stalled for the request timeout', async () => {
    failFirstAudio('hang');
    await phone.startDownload(experience);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(phone.getDownload(experience)).toMatchObject({
      state: 'failed',
      failure: 'interrupted',
    });
  });

  it('is retried a limited number of times', async () => {
    failFirstAudio('short');
    await phone.startDownload(experience);
    await advanceTime(ONE_HOUR_MS);
    const attempts = server.media.requestedUrls.filter((url) => url === audioUrl);
    expect(attempts).toHaveLength(1 + MAX_AUTOMATIC_RETRY_COUNT);
  });

  it('is retried with the finished files counted as received', async () => {
    failFirstAudio('short');
    await phone.startDownload(experience);
    const { storedBytes, bytes } = phone.getDownload(experience)!;
    server.media.getFault = () => 'hang';
    phone.offline.downloads.enqueue(experience.id);
    await advanceTime();
    expect(phone.offline.downloads.transferStore.getState().progress).toEqual({
      receivedBytes: storedBytes,
      totalBytes: bytes,
    });
  });
});

describe('a full disk', () => {
  it('is reported, with the space to free, before any file is fetched', async () => {
    phone.files.disk.capacityBytes = 0;
    await phone.startDownload(experience);
    const shortfallBytes = sumBytes(experience.files) + DISK_RESERVE_BYTES;
    expect(phone.notices).toEqual([{ kind: 'disk_full', title: experience.title, shortfallBytes }]);
    expect(server.media.requestedUrls).toEqual([]);
  });

  it('is recognised when the disk fills during the transfer', async () => {
    server.media.getFault = (url) => {
      if (url === audioUrl) phone.files.disk.capacityBytes = 0;
      return null;
    };
    await phone.startDownload(experience);
    expect(phone.getDownload(experience)?.failure).toBe('disk_full');
  });

  it('is overcome by Retry once there is space', async () => {
    phone.files.disk.capacityBytes = 0;
    await phone.startDownload(experience);
    phone.files.disk.capacityBytes = Infinity;
    phone.offline.downloads.enqueue(experience.id);
    await advanceTime();
    expect(phone.getDownload(experience)?.state).toBe('ready');
  });
});

describe('damaged storage', () => {
  const manifestPath = `offline/manifest~${experience.id}~1.json`;
  let storage: ReturnType<Phone['killApp']>;

  beforeEach(async () => {
    await phone.startDownload(experience);
    storage = phone.killApp();
    server.media.requestedUrls.length = 0;
  });

  async function relaunchAndCheckFiles() {
    phone = await launchPhone(server, storage);
    await advanceTime(FILE_CHECK_DELAY_MS);
  }

  it('has a missing file fetched again', async () => {
    storage.contents.delete(getMediaPath(audioUrl));
    await relaunchAndCheckFiles();
    expect(server.media.requestedUrls).toEqual([audioUrl]);
    expect(phone.hasAllMedia(experience)).toBe(true);
  });

  it('has a truncated file fetched again', async () => {
    storage.contents.set(getMediaPath(audioUrl), 'x');
    await relaunchAndCheckFiles();
    expect(phone.files.getSize(getMediaPath(audioUrl))).toBe(1000);
  });

  it('is not called ready while a missing file cannot be fetched', async () => {
    storage.contents.delete(getMediaPath(audioUrl));
    server.getFault = () => 'disconnected';
    await relaunchAndCheckFiles();
    expect(phone.getDownload(experience)).toMatchObject({ state: 'queued', isPlayable: true });
  });

  it('keeps the media of an unreadable manifest until the manifest is fetched again', async () => {
    storage.contents.set(manifestPath, '{');
    server.getFault = () => 'disconnected';
    await relaunchAndCheckFiles();
    await phone.reconnectNetwork();
    expect(await phone.offline.readManifest(experience)).toEqual(experience);
    expect(server.media.requestedUrls).toEqual([]);
  });

  it('has an unreadable record set aside, and the others loaded', async () => {
    storage.records.set('download/other', '{"version":99}');
    await relaunchAndCheckFiles();
    expect(Object.keys(phone.offline.downloads.store.getState())).toEqual([experience.id]);
    expect([...storage.records.keys()]).toContainEqual(
      expect.stringMatching(/^unreadable\/download\/other/),
    );
  });
});
