import { ApiError } from '@/api/apiError';
import {
  getWriteKey,
  type QueuedWrite,
  type QueuedWriteStore,
  type Write,
} from '@/store/queuedWriteStore';

import { computeBackoffMs } from './backoff';
import type { OfflineDependencies } from './dependencies';

/** The player saves every 5 s. The server hears of it less often. */
export const PROGRESS_SEND_INTERVAL_MS = 15_000;
const RETRIED_STATUSES = [401, 408, 429];

/** Sends a write, and resolves to the function that applies the server's reply on the phone. */
export type WriteSender<SentWrite extends Write> = (
  write: SentWrite,
) => Promise<(() => void) | void>;

type WriteHandlers = {
  sendWrite: WriteSender<Write>;
  onRefused: (write: Write, code: string) => void;
};

type WriteQueue = {
  /** Call once the store has loaded. From then on, each stored write is sent when it is due. */
  start: () => void;
  /** Sends every waiting write now, whatever its backoff. */
  flush: () => void;
};

/** Resolves once `write` is stored. It replaces any earlier write to the same thing. */
export function enqueueWrite(store: QueuedWriteStore, write: Write): Promise<void> {
  const entry = { write, queuedAt: new Date().toISOString(), refusalCode: null };
  return store.set(getWriteKey(write.kind, write.experienceId), entry);
}

function isLastingRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRIED_STATUSES.includes(error.status)
  );
}

export function createWriteQueue(
  { session, connectivity }: Pick<OfflineDependencies, 'session' | 'connectivity'>,
  store: QueuedWriteStore,
  { sendWrite, onRefused }: WriteHandlers,
): WriteQueue {
  const dueTimesMs = new Map<string, number>();
  const failureCounts = new Map<string, number>();
  let isSending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const getUserId = (): string | undefined => session.getState().user?.id;
  const getDueMs = (key: string): number => dueTimesMs.get(key) ?? 0;

  /** False once a newer write has replaced `entry`, or its account has signed out. */
  const isCurrent = (key: string, entry: QueuedWrite): boolean => store.getState()[key] === entry;

  function handleFailure(key: string, entry: QueuedWrite, error: unknown): void {
    if (!isLastingRefusal(error)) {
      const failureCount = (failureCounts.get(key) ?? 0) + 1;
      failureCounts.set(key, failureCount);
      dueTimesMs.set(key, Date.now() + computeBackoffMs(failureCount));
      return;
    }
    if (!isCurrent(key, entry)) return;
    // A review keeps the user's text. Other writes hold nothing that is not stored elsewhere.
    if (entry.write.kind === 'review') void store.set(key, { ...entry, refusalCode: error.code });
    else void store.remove(key);
    onRefused(entry.write, error.code);
  }

  async function sendEntry(key: string, entry: QueuedWrite): Promise<void> {
    const userId = getUserId();
    if (entry.write.kind === 'progress')
      dueTimesMs.set(key, Date.now() + PROGRESS_SEND_INTERVAL_MS);
    try {
      const applyReply = await sendWrite(entry.write);
      failureCounts.delete(key);
      if (getUserId() === userId) applyReply?.();
      if (isCurrent(key, entry)) void store.remove(key);
    } catch (error) {
      handleFailure(key, entry, error);
    }
  }

  function findNextEntry(): [string, QueuedWrite] | undefined {
    if (session.getState().status !== 'signed_in' || !connectivity.getState().isOnline) return;
    return Object.entries(store.getState())
      .filter(([, entry]) => entry.refusalCode === null)
      .sort(([firstKey], [secondKey]) => getDueMs(firstKey) - getDueMs(secondKey))[0];
  }

  async function sendDueEntries(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(timer);
    let next = findNextEntry();
    while (next && getDueMs(next[0]) <= Date.now()) {
      await sendEntry(...next);
      next = findNextEntry();
    }
    if (next) timer = setTimeout(sendDueEntries, getDueMs(next[0]) - Date.now());
    isSending = false;
  }

  return {
    start() {
      store.subscribe(() => void sendDueEntries());
    },
    flush() {
      dueTimesMs.clear();
      void sendDueEntries();
    },
  };
}
