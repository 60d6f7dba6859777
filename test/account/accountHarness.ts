import { RefusalError, type ErrorCode, type User } from '@cobbletale/domain';
import { vi } from 'vitest';

import { createApiClient } from '@/api/client';
import type { Transport } from '@/services/transport';
import { createConnectivityStore } from '@/store/connectivityStore';
import { createRecordStorage } from '@/store/recordStorage';
import { createSessionStore } from '@/store/sessionStore';
import { createSettingsStore } from '@/store/settingsStore';

import { createMemoryBackend, createMemorySecrets } from '../memoryStorage';

export const EXPERIENCE_ID = '5b0c3f0e-7c1a-4d6e-9a55-0d7a1c2b3e41';
export const TOKEN = 'session-token';
export const USER: User = {
  id: '0e9d6c52-3b1f-4a78-8c20-6f4e5d3c2b1a',
  email: 'robin@example.com',
  displayName: 'Robin Marsh',
  avatarUrl: null,
  emailVerified: false,
  role: 'listener',
  institutionId: null,
  language: 'en',
  createdAt: '2026-05-01T10:00:00.000Z',
};

export function createRefusal(code: ErrorCode) {
  const refusal = new RefusalError(code, 'Refused by the test');
  return { status: refusal.status, body: JSON.stringify(refusal.toBody()) };
}

/** The real stores and client, signed in as `USER`, on a mocked transport that answers 204. */
export async function createAccountHarness(backend = createMemoryBackend()) {
  const storage = createRecordStorage(backend, () => undefined);
  const session = createSessionStore(storage, createMemorySecrets());
  const settings = createSettingsStore(storage);
  const connectivity = createConnectivityStore();
  const send = vi.fn<Transport['send']>().mockResolvedValue({ status: 204, body: '' });
  const api = createApiClient({
    baseUrl: '',
    transport: { send, upload: vi.fn() },
    getToken: () => session.getState().token,
    onUnauthenticated: session.expire,
    onReachability: connectivity.setOnline,
  });
  await settings.load();
  await session.start({ token: TOKEN, user: USER });
  return { backend, storage, session, settings, connectivity, api, send };
}
