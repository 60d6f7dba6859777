import { createEmptyProgress } from '@cobbletale/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { NetworkError } from '@/api/apiError';

import { createExperience, createNextVersion } from '../../test/offline/experiences';
import { advanceTime, installFakeTimers, launchPhone, type Phone } from '../../test/offline/phone';
import { createScriptedServer, type ScriptedServer } from '../../test/offline/scriptedServer';
import { FILE_CHECK_DELAY_MS } from './createOffline';
import { getManifestQueryKey } from './manifests';
import { PREFETCHED_MANIFEST_COUNT } from './streaming';

installFakeTimers();

const experience = createExperience();
const nextStop = experience.stops[1]!;
const progress = {
  ...createEmptyProgress(experience.id),
  lastStopId: nextStop.id,
  positionSec: 30,
  stamp: 1,
};
let server: ScriptedServer;
let phone: Phone;

beforeEach(async () => {
  server = createScriptedServer();
  server.publishExperience(experience);
  phone = await launchPhone(server);
});

async function relaunchOffline() {
  await advanceTime();
  phone.disconnectNetwork();
  phone = await launchPhone(server, phone.killApp());
  await advanceTime(FILE_CHECK_DELAY_MS);
}

describe('loadExperience', () => {
  it('asks the server once for an experience that the phone lacks', async () => {
    await phone.offline.loadExperience(experience.id);
    expect(await phone.offline.loadExperience(experience.id)).toEqual(experience);
    expect(server.countRequests('GET /experiences/:id')).toBe(1);
  });

  it('rejects offline when the phone has no copy', async () => {
    phone.disconnectNetwork();
    await expect(phone.offline.loadExperience(experience.id)).rejects.toThrow(NetworkError);
  });
});

describe('resolveMediaUri', () => {
  it.each([nextStop.audioUrl, 'file:///documents/drafts/take.m4a'])(
    'passes through a file that is not stored: %#',
    (uri) => {
      expect(phone.offline.resolveMediaUri(uri)).toBe(uri);
    },
  );
});

describe('an experience that was only streamed', () => {
  beforeEach(async () => {
    const releaseExperience = phone.offline.retainExperience(experience);
    await phone.progress.set(experience.id, progress);
    releaseExperience();
  });

  it('loads offline after a restart', async () => {
    await relaunchOffline();
    expect(await phone.offline.loadExperience(experience.id)).toEqual(experience);
  });

  it('has the audio of its unfinished story offline after a restart', async () => {
    await relaunchOffline();
    expect(phone.hasMedia(nextStop.audioUrl)).toBe(true);
  });

  it('follows a newer version', async () => {
    const edited = server.publishExperience(createNextVersion(experience));
    await phone.offline.synchronise();
    await relaunchOffline();
    expect(await phone.offline.loadExperience(experience.id)).toEqual(edited);
  });

  it('is forgotten once withdrawn, while its progress stays', async () => {
    server.experiences.delete(experience.id);
    await phone.offline.synchronise();
    expect(phone.offline.streamingStore.getState().summaries).toEqual([]);
    expect(phone.progress.getState()[experience.id]).toEqual(progress);
  });

  it('is stored again for a guest once it is published again', async () => {
    server.experiences.delete(experience.id);
    await phone.offline.synchronise();
    server.publishExperience(experience);
    await phone.offline.synchronise();
    expect(phone.offline.streamingStore.getState().summaries).toMatchObject([
      { id: experience.id },
    ]);
  });
});

describe('an experience begun on another device', () => {
  it('is stored at sign-in, so that it loads offline', async () => {
    server.progress.set(experience.id, progress);
    await phone.signIn();
    await relaunchOffline();
    expect(await phone.offline.loadExperience(experience.id)).toEqual(experience);
  });

  it('reaches a screen that found no manifest beside its summary', async () => {
    const queryKey = getManifestQueryKey(experience.id, experience.version);
    await phone.signIn();
    server.progress.set(experience.id, progress);
    phone.queryClient.setQueryData(queryKey, null);
    await phone.offline.synchronise();
    expect(phone.queryClient.getQueryData(queryKey)).toEqual(experience);
  });
});

describe('signing in with many tours in progress', () => {
  /** The least recently played comes first. */
  const experiences = Array.from({ length: 30 }, () => createExperience());

  beforeEach(() => {
    for (const [index, { id }] of experiences.map(server.publishExperience).entries()) {
      server.progress.set(id, { ...progress, experienceId: id, stamp: index + 1 });
    }
  });

  it('stores every summary', async () => {
    await phone.signIn();
    expect(phone.offline.streamingStore.getState().summaries).toHaveLength(experiences.length);
  });

  it('fetches a fixed number of manifests, once', async () => {
    await phone.signIn();
    await phone.offline.synchronise();
    expect(server.countRequests('GET /experiences/:id')).toBe(PREFETCHED_MANIFEST_COUNT);
  });

  it('stores the most recently played for offline use', async () => {
    await phone.signIn();
    await relaunchOffline();
    expect(await phone.offline.loadExperience(experiences.at(-1)!.id)).toEqual(experiences.at(-1));
  });

  it('loads the least recently played from the server', async () => {
    await phone.signIn();
    expect(await phone.offline.loadExperience(experiences[0]!.id)).toEqual(experiences[0]);
  });

  it('publishes the merged progress in one change', async () => {
    const onRecords = vi.fn();
    phone.progress.subscribe((records) => Object.keys(records).length > 0 && onRecords());
    await phone.signIn();
    expect(onRecords).toHaveBeenCalledOnce();
  });
});

describe('prefetchStop', () => {
  beforeEach(() => void phone.offline.retainExperience(experience));

  it("stores that stop's audio and no other's", async () => {
    phone.offline.prefetchStop(experience, nextStop);
    await advanceTime();
    expect(experience.stops.filter(({ audioUrl }) => phone.hasMedia(audioUrl))).toEqual([nextStop]);
  });

  it("keeps the stop's audio and pictures through a restart", async () => {
    phone.offline.prefetchStop(experience, nextStop);
    await relaunchOffline();
    expect([nextStop.audioUrl, ...nextStop.photoUrls].every(phone.hasMedia)).toBe(true);
  });

  it('fetches a file once when it is called twice', async () => {
    phone.offline.prefetchStop(experience, nextStop);
    phone.offline.prefetchStop(experience, nextStop);
    await advanceTime();
    expect(server.media.requestedUrls.filter((url) => url === nextStop.audioUrl)).toHaveLength(1);
  });

  it('does not keep a login page as audio', async () => {
    server.media.getFault = () => 'login_page';
    phone.offline.prefetchStop(experience, nextStop);
    await advanceTime();
    expect(phone.hasMedia(nextStop.audioUrl)).toBe(false);
  });

  it('tries again after a dead spot', async () => {
    phone.disconnectNetwork();
    phone.offline.prefetchStop(experience, nextStop);
    await advanceTime();
    await phone.reconnectNetwork();
    expect(phone.hasMedia(nextStop.audioUrl)).toBe(true);
  });

  it('notices a dead spot that the system did not report', async () => {
    server.getFault = () => 'disconnected';
    server.media.getFault = () => 'refused';
    phone.offline.prefetchStop(experience, nextStop);
    await advanceTime();
    expect(phone.connectivity.getState().isOnline).toBe(false);
  });
});
