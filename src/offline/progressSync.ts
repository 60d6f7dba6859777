import { endpoints, includesProgress, mergeProgress, type Progress } from '@cobbletale/domain';

import type { QueuedWriteStore, WriteOfKind } from '@/store/queuedWriteStore';

import type { OfflineDependencies } from './dependencies';
import { enqueueWrite, type WriteSender } from './writeQueue';

type ProgressSync = {
  /** Queues a write for each later change that the player makes to `progress`. */
  start: () => void;
  /** Merges the account's progress from the server, and queues whatever the server lacks. */
  pullChanges: () => Promise<void>;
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

  function mergeServerProgress(remote: Progress): void {
    const local = progress.getState()[remote.experienceId];
    if (local && includesProgress(local, remote)) return;
    const merged = local ? mergeProgress(local, remote) : remote;
    mergedRecords.add(merged);
    void progress.set(remote.experienceId, merged);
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
      if (getUserId() !== userId) return;

      const remoteById = new Map<string, Progress>(
        items.map(({ experience: _summary, ...remote }) => [remote.experienceId, remote]),
      );
      remoteById.forEach(mergeServerProgress);
      for (const local of Object.values(progress.getState())) {
        const remote = remoteById.get(local.experienceId);
        if (!remote || !includesProgress(remote, local)) enqueueProgress(local);
      }
    },
    async sendWrite(write) {
      const local = progress.getState()[write.experienceId];
      if (!local) return;
      const { experienceId, ...body } = local;
      const remote = await api.call(endpoints.saveProgress, { params: { experienceId }, body });
      return () => mergeServerProgress(remote);
    },
  };
}
