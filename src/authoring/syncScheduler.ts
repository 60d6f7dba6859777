import pLimit from 'p-limit';

import { ApiError } from '@/api/apiError';
import { computeBackoffMs } from '@/offline/backoff';
import type { ConnectivityStore } from '@/store/connectivityStore';
import type { SessionStore } from '@/store/sessionStore';

import type { DraftStore } from './draftStore';
import type { DraftSync } from './draftSync';
import { hasLocalChanges, type LocalDraft } from './localDraft';

export const SYNC_DEBOUNCE_MS = 1500;

export type SyncScheduler = {
  /** Pushes whatever is waiting, and from then on after each edit, reconnection and sign-in. */
  start: () => void;
  /** Pushes at once, even when the API seems unreachable. Failures show in the sync and upload states. */
  pushNow: (draftId: string) => Promise<void>;
  /** Runs `task` once every earlier task of the draft has ended. */
  enqueue: <Result>(
    draftId: string,
    task: (signal: AbortSignal) => Promise<Result>,
  ) => Promise<Result>;
  /** Aborts the uploads of the draft's running and waiting tasks. */
  abort: (draftId: string) => void;
};

type SyncSchedulerOptions = {
  drafts: DraftStore;
  sync: DraftSync;
  session: SessionStore;
  connectivity: ConnectivityStore;
};

type DraftQueue = {
  limit: ReturnType<typeof pLimit>;
  controller: AbortController;
  timer: ReturnType<typeof setTimeout> | undefined;
  failureCount: number;
};

function isRetryable(error: unknown): boolean {
  return (
    !(error instanceof ApiError) ||
    error.status >= 500 ||
    ['rate_limited', 'upload_interrupted'].includes(error.code)
  );
}

/** False for the updates that a failing push itself makes, which must not trigger another push. */
function hasNewChanges(draft: LocalDraft, previous: LocalDraft | undefined): boolean {
  if (!draft.isDirty) return false;
  return (
    !previous?.isDirty || draft.content !== previous.content || draft.revision !== previous.revision
  );
}

export function createSyncScheduler({
  drafts,
  sync,
  session,
  connectivity,
}: SyncSchedulerOptions): SyncScheduler {
  const queues = new Map<string, DraftQueue>();

  function getQueue(draftId: string): DraftQueue {
    const queue = queues.get(draftId) ?? {
      limit: pLimit(1),
      controller: new AbortController(),
      timer: undefined,
      failureCount: 0,
    };
    queues.set(draftId, queue);
    return queue;
  }

  const enqueue: SyncScheduler['enqueue'] = (draftId, task) => {
    const { limit, controller } = getQueue(draftId);
    return limit(() => task(controller.signal));
  };

  function abortTasks(draftId: string): void {
    const queue = getQueue(draftId);
    queue.controller.abort();
    queue.controller = new AbortController();
  }

  async function pushNow(draftId: string): Promise<void> {
    const queue = getQueue(draftId);
    try {
      await enqueue(draftId, (signal) => sync.push(draftId, signal));
      queue.failureCount = 0;
    } catch (error) {
      if (!isRetryable(error)) return;
      queue.failureCount += 1;
      schedulePush(draftId, computeBackoffMs(queue.failureCount));
    }
  }

  function shouldPush(draftId: string): boolean {
    const draft = drafts.find(draftId);
    const canReachServer =
      session.getState().status === 'signed_in' && connectivity.getState().isOnline;
    return canReachServer && draft !== undefined && hasLocalChanges(draft);
  }

  function schedulePush(draftId: string, delayMs: number): void {
    const queue = getQueue(draftId);
    clearTimeout(queue.timer);
    queue.timer = setTimeout(() => {
      queue.timer = undefined;
      if (queue.limit.activeCount > 0) schedulePush(draftId, SYNC_DEBOUNCE_MS);
      else if (shouldPush(draftId)) void pushNow(draftId);
    }, delayMs);
  }

  return {
    start() {
      const listDraftIds = (): string[] => Object.keys(drafts.getState());
      drafts.subscribe((state, previous) => {
        for (const draft of Object.values(state)) {
          if (hasNewChanges(draft, previous[draft.id])) schedulePush(draft.id, SYNC_DEBOUNCE_MS);
        }
      });
      connectivity.subscribe(({ isOnline }) => {
        // A failing upload itself toggles connectivity, so a reconnection does not cut a backoff short.
        const idleIds = listDraftIds().filter((id) => getQueue(id).timer === undefined);
        if (isOnline) idleIds.forEach((id) => schedulePush(id, 0));
      });
      session.subscribe((state, previous) => {
        if (state.user?.id !== previous.user?.id) [...queues.keys()].forEach(abortTasks);
        if (state.token !== previous.token) listDraftIds().forEach((id) => schedulePush(id, 0));
      });
      listDraftIds().forEach((id) => schedulePush(id, 0));
    },
    pushNow,
    enqueue,
    abort: abortTasks,
  };
}
