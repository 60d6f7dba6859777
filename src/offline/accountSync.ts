import type { ExperienceSummary } from '@cobbletale/domain';

import {
  createQueuedWriteStore,
  type QueuedWriteStore,
  type Write,
} from '@/store/queuedWriteStore';

import type { OfflineDependencies } from './dependencies';
import { createFavouriteSync, type FavouriteSync } from './favouriteSync';
import type { NoticeListener } from './notices';
import { createProgressSync } from './progressSync';
import { ignoreRequestFailure } from './requestFailures';
import { createReviewSync, type ReviewSync } from './reviewSync';
import { createWriteQueue, type WriteSender } from './writeQueue';

/** Reviews, favourites and progress, on their one queue. */
type AccountSync = {
  queueStore: QueuedWriteStore;
  reviews: ReviewSync;
  favourites: FavouriteSync;
  load: () => Promise<void>;
  flushQueue: () => void;
  /**
   * Merges what other devices have saved, and resolves to the summaries of the account's started
   * experiences. There are none for a guest, or when the server does not answer.
   */
  pullChanges: () => Promise<ExperienceSummary[]>;
};

export function createAccountSync(
  dependencies: OfflineDependencies,
  onNotice: NoticeListener,
): AccountSync {
  const { api, session, storage } = dependencies;
  const queueStore = createQueuedWriteStore(storage, session);
  const reviews = createReviewSync(api, queueStore);
  const favourites = createFavouriteSync(dependencies, queueStore);
  const progress = createProgressSync(dependencies, queueStore);
  /** Playing queues the same progress again and again, so its refusal is reported once. */
  const refusedProgressIds = new Set<string>();

  const sendWrite: WriteSender<Write> = (write) => {
    switch (write.kind) {
      case 'review':
        return reviews.sendWrite(write);
      case 'favourite':
        return favourites.sendWrite(write);
      case 'progress':
        return progress.sendWrite(write);
    }
  };

  function handleRefusal(write: Write, code: string): void {
    if (write.kind === 'favourite') void favourites.store.remove(write.experienceId);
    if (write.kind === 'progress') {
      if (refusedProgressIds.has(write.experienceId)) return;
      refusedProgressIds.add(write.experienceId);
    }
    onNotice({ kind: 'write_refused', write, code });
  }

  const queue = createWriteQueue(dependencies, queueStore, { sendWrite, onRefused: handleRefusal });

  return {
    queueStore,
    reviews,
    favourites,
    async load() {
      await Promise.all([queueStore.load(), favourites.store.load()]);
      progress.start();
      queue.start();
    },
    flushQueue: queue.flush,
    async pullChanges() {
      if (session.getState().status !== 'signed_in') return [];
      const [startedSummaries] = await Promise.all([
        progress.pullChanges().catch(ignoreRequestFailure),
        favourites.pullChanges().catch(ignoreRequestFailure),
      ]);
      return startedSummaries ?? [];
    },
  };
}
