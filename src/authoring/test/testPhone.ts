import { createFakeRecorder } from './fakeRecorder';
import { randomUUID } from 'node:crypto';

import { appendStop, type User } from '@cobbletale/domain';
import { vi } from 'vitest';

import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryCache';
import { createConnectivityStore } from '@/store/connectivityStore';
import { createRecordStorage } from '@/store/recordStorage';
import { createSessionStore } from '@/store/sessionStore';

import { createMemoryFiles, MEMORY_URI_PREFIX } from '../../../test/memoryFiles';
import { createMemoryBackend, createMemorySecrets } from '../../../test/memoryStorage';
import { createAuthoring } from '../createAuthoring';
import { SYNC_DEBOUNCE_MS } from '../syncScheduler';
import { createDraftServer } from './draftServer';

vi.mock('@/services/ids', () => ({ createId: () => crypto.randomUUID() }));

export const STOP_ID = randomUUID();
export const OWNER: User = {
  id: randomUUID(),
  email: 'owner@example.com',
  displayName: 'Owner',
  avatarUrl: null,
  emailVerified: true,
  role: 'creator',
  institutionId: null,
  language: 'en',
  createdAt: new Date().toISOString(),
};

export function pickFile(name: string, size = 1000) {
  return { uri: `picked/${name}`, name, size };
}

/** Needs fake timers. */
export async function waitForSync() {
  await vi.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);
}

export async function launchPhone(
  server = createDraftServer(),
  files = createMemoryFiles(),
  records = new Map<string, string>(),
) {
  const storage = createRecordStorage(createMemoryBackend(records), vi.fn());
  const session = createSessionStore(storage, createMemorySecrets());
  const connectivity = createConnectivityStore();
  await session.start({ token: randomUUID(), user: OWNER });
  const api = createApiClient({
    baseUrl: '',
    transport: server.createTransport((uri) =>
      files.contents.get(uri.slice(MEMORY_URI_PREFIX.length))!,
    ),
    getToken: () => session.getState().token,
    onUnauthenticated: session.expire,
    onReachability: connectivity.setOnline,
  });
  const services = { files, recorder: createFakeRecorder(files) };
  const authoring = createAuthoring({
    services,
    storage,
    api,
    queryClient: createQueryClient(),
    session,
    connectivity,
  });
  await authoring.load();

  return {
    ...authoring,
    server,
    ...services,
    records,
    session,
    connectivity,
    getDraft: (id: string) => authoring.drafts.find(id)!,
    listMediaFiles: () =>
      [...files.contents]
        .filter(([path]) => !path.startsWith('drafts/'))
        .map(([, content]) => content),
    setTitle: (id: string, title: string) =>
      authoring.editContent(id, (content) => ({ ...content, title })),
    importAudio: (id: string, name: string, size?: number) =>
      authoring.importer.importIntoSlot(id, { kind: 'audio', stopId: STOP_ID }, [
        pickFile(name, size),
      ]),
  };
}

type Phone = Awaited<ReturnType<typeof launchPhone>>;

/** A phone with a one-stop draft titled `First` that the server has too. */
export async function launchWithDraft() {
  const phone = await launchPhone();
  const id = phone.createDraft('museum_guide', 'en');
  phone.editContent(id, (content) => appendStop({ ...content, title: 'First' }, STOP_ID, null));
  await waitForSync();
  return { phone, server: phone.server, id };
}

/** Kills the app once its started writes have ended, and launches it on the same storage. */
export async function relaunchPhone({ server, files, records }: Phone) {
  vi.clearAllTimers();
  await vi.advanceTimersByTimeAsync(0);
  return launchPhone(server, files, records);
}
