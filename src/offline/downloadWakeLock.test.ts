import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { keepAwakeDuringTransfers } from './downloadWakeLock';
import type { TransferProgress } from './fileTransfer';

const calls = vi.hoisted((): string[] => []);

vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void calls.push('activate'),
  deactivateKeepAwake: async () => void calls.push('deactivate'),
}));

it('holds one wake lock from the start of a transfer to its end', () => {
  const store = createStore<{ progress: TransferProgress | null }>(() => ({ progress: null }));
  keepAwakeDuringTransfers(store);
  store.setState({ progress: { receivedBytes: 0, totalBytes: 10 } });
  store.setState({ progress: { receivedBytes: 5, totalBytes: 10 } });
  store.setState({ progress: null });
  expect(calls).toEqual(['activate', 'deactivate']);
});
