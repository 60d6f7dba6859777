import { randomUUID } from 'node:crypto';

import type { Experience, Session } from '@cobbletale/domain';
import { afterEach, beforeEach, vi } from 'vitest';

import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryCache';
import { createOffline } from '@/offline/createOffline';
import type { OfflineNotice } from '@/offline/notices';
import { createConnectivityStore } from '@/store/connectivityStore';
import { createProgressStore } from '@/store/progressStore';
import { createRecordStorage } from '@/store/recordStorage';
import { createSessionStore } from '@/store/sessionStore';

import { createMemoryFiles } from '../memoryFiles';
import { createMemoryBackend, createMemorySecrets } from '../memoryStorage';
import { API_URL } from './experiences';
import type { ScriptedServer } from './scriptedServer';

/** Longer than any run of timeouts and backoffs that a test waits for. */
export const ONE_HOUR_MS = 3_600_000;

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** Runs pending promises, and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export function createSession(userId: string = randomUUID()): Session {
  return {
    token: randomUUID(),
    user: {
      id: userId,
      email: 'robin@example.com',
      displayName: 'Robin',
      avatarUrl: null,
      emailVerified: true,
      role: 'listener',
      institutionId: null,
      language: 'en',
      createdAt: '2027-01-01T00:00:00.000Z',
    },
  };
}

function createEmptyStorage() {
  return {
    records: new Map<string, string>(),
    contents: new Map<string, string>(),
    secrets: createMemorySecrets(),
  };
}

/** Launches the real client, stores and offline engine on in-memory storage. */
export async function launchPhone(
  server: ScriptedServer,
  { records, contents, secrets } = createEmptyStorage(),
) {
  const files = createMemoryFiles({ contents, fetchBody: server.media.fetchBody });
  const storage = createRecordStorage(createMemoryBackend(records), vi.fn());
  const session = createSessionStore(storage, secrets);
  const progress = createProgressStore(storage, session);
  const connectivity = createConnectivityStore();
  const queryClient = createQueryClient();
  const api = createApiClient({
    baseUrl: API_URL,
    transport: { send: server.sendRequest, upload: vi.fn() },
    getToken: () => session.getState().token,
    onUnauthenticated: session.expire,
    onReachability: connectivity.setOnline,
  });
  const core = { services: { files }, storage, api, queryClient, session, progress, connectivity };
  const offline = createOffline(core);
  const notices: OfflineNotice[] = [];
  offline.onNotice((notice) => notices.push(notice));

  await session.load();
  await progress.load();
  await offline.load();
  await advanceTime();

  const hasMedia = (url: string) => offline.resolveMediaUri(url) !== url;
  return {
    ...core,
    offline,
    files,
    notices,
    hasMedia,
    hasAllMedia: (experience: Experience) => experience.files.every(({ url }) => hasMedia(url)),
    getDownload: ({ id }: Experience) => offline.downloads.store.getState()[id],
    listQueuedWrites: () => Object.values(offline.queueStore.getState()),
    async startDownload(experience: Experience) {
      offline.downloads.start(experience);
      await advanceTime();
    },
    async signIn(newSession = createSession()) {
      await session.start(newSession);
      await advanceTime();
      return newSession.user.id;
    },
    disconnectNetwork() {
      server.getFault = () => 'disconnected';
      server.media.getFault = () => 'refused';
      offline.handleNetworkChange(false);
    },
    async reconnectNetwork() {
      server.clearFaults();
      offline.handleNetworkChange(true);
      await advanceTime();
    },
    /** Stops every timer, and returns a copy of the storage for `launchPhone`. */
    killApp() {
      vi.clearAllTimers();
      return { records: new Map(records), contents: new Map(contents), secrets };
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;
