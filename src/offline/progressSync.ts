import {
  endpoints,
  includesProgress,
  mergeProgress,
  type ExperienceSummary,
  type Progress,
} from '@cobbletale/domain';

import type { QueuedWriteStore, WriteOfKind } from '@/store/queuedWriteStore';

import type { OfflineDependencies } from './dependencies';
import { enqueueWrite, type WriteSender } from './writeQueue';

type ProgressSync = {
  /** Queues a write for each later change that the player makes to `progress`. */
  start: () => void;
  /**
   * Merges the account's progress from the server, and queues whatever the server lacks. Resolves
   * to the summaries of the published experiences that the account has started.
   */
  pullChanges: () => Promise<ExperienceSummary[]>;
  sendWrite: WriteSender<WriteOfKind<'progress'>>;
};

export function createProgressSync(
  { api, progress, session }: Pick<OfflineDependencies, 'api' | 'progress' | 'session'>,
  queueStore: QueuedWriteStore,
): ProgressSync {
  /** Records that a merge with the server produced. Storing one queues no write. */
  const mergedRecords = new WeakSet<Progress>();
  const getUserId = (): string | undefined => session.getState().user?.id;

  function enqueueProgress({ experienceId }: Progress): void {
    void enqueueWrite(queueStore, { kind: 'progress', experienceId });
  }

  function mergeServerProgress(remoteRecords: Progress[]): void {
    const changedRecords: Record<string, Progress> = {};
    for (const remote of remoteRecords) {
      const local = progress.getState()[remote.experienceId];
      if (local && includesProgress(local, remote)) continue;
      const merged = local ? mergeProgress(local, remote) : remote;
      mergedRecords.add(merged);
      changedRecords[remote.experienceId] = merged;
    }
    progress.setMany(changedRecords);
  }

  return {
    start() {
      let userId = getUserId();
      progress.subscribe((records, previousRecords) => {
        // A change of account replaces every record, and none of them is new.
        if (getUserId() !== userId) {
          userId = getUserId();
          return;
        }
        Object.values(records)
          .filter((record) => record !== previousRecords[record.experienceId])
          .filter((record) => !mergedRecords.has(record))
          .forEach(enqueueProgress);
      });
    },
    async pullChanges() {
      const userId = getUserId();
      const { items } = await api.call(endpoints.listProgress, {});
      if (getUserId() !== userId) return [];

      const remoteById = new Map<string, Progress>(
        items.map(({ experience: _summary, ...remote }) => [remote.experienceId, remote]),
      );
      mergeServerProgress([...remoteById.values()]);
      for (const local of Object.values(progress.getState())) {
        const remote = remoteById.get(local.experienceId);
        if (!remote || !includesProgress(remote, local)) enqueueProgress(local);
      }
      return items.flatMap(({ experience }) => experience ?? []);
    },
    async sendWrite(write) {
      const local = progress.getState()[write.experienceId];
      if (!local) return;
      const { experienceId, ...body } = local;
      const remote = await api.call(endpoints.saveProgress, { params: { experienceId }, body });
      return () => mergeServerProgress([remote]);
    },
  };
}
