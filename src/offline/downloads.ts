import type { Experience } from '@cobbletale/domain';

import type { RecordsById } from '@/store/accountCollection';
import { isComplete, isTransferring, type Download } from '@/store/downloadStore';
import type { ReadonlyStore } from '@/store/readonlyStore';

import { computeBackoffMs } from './backoff';
import type { OfflineDependencies } from './dependencies';
import { createDownloadWorker, describeVersion, type DownloadWorker } from './downloadWorker';
import { collectGarbage } from './garbageCollection';
import type { LocalContent } from './localContent';
import type { NoticeListener } from './notices';
import { fetchPublishedVersions, type PublishedVersion } from './publishedVersions';
import { ignoreRequestFailure } from './requestFailures';

/** Limits the data spent on a file that keeps failing while the API answers. */
export const MAX_AUTOMATIC_RETRY_COUNT = 5;

export type Downloads = {
  store: ReadonlyStore<RecordsById<Download>>;
  transferStore: DownloadWorker['transferStore'];
  start: (experience: Experience) => void;
  /** Retries a failed download, or updates an outdated one. */
  enqueue: (experienceId: string) => void;
  /** Removes a first download. A cancelled update leaves the old version. */
  cancel: (experienceId: string) => void;
  remove: (experienceId: string) => void;
  /** Continues the queued and interrupted downloads. */
  resume: () => void;
  /** Queues a complete download again if its manifest or any file is missing. */
  verifyFiles: (experienceId: string) => Promise<void>;
  /** Marks downloads as outdated or withdrawn. Does nothing when the server does not answer. */
  checkVersions: (experienceIds?: string[]) => Promise<void>;
};

export function createDownloads(
  dependencies: Pick<OfflineDependencies, 'api' | 'connectivity'>,
  content: LocalContent,
  onNotice: NoticeListener,
): Downloads {
  const { downloadStore: store, manifests, media } = content;
  const worker = createDownloadWorker(dependencies, content, {
    onNotice,
    onSettled: handleSettled,
  });
  const retryCounts = new Map<string, number>();

  const findDownload = (experienceId: string): Download | undefined =>
    store.getState()[experienceId];

  function enqueueDownload(experienceId: string): void {
    const download = findDownload(experienceId);
    if (!download || isTransferring(download)) return;
    store.update(experienceId, { state: 'queued', failure: null });
    worker.runNext();
  }

  function resumeIfInterrupted(experienceId: string): void {
    if (findDownload(experienceId)?.failure === 'interrupted') enqueueDownload(experienceId);
  }

  function handleSettled(experienceId: string): void {
    if (findDownload(experienceId)?.failure !== 'interrupted') {
      retryCounts.delete(experienceId);
      void collectGarbage(content);
      return;
    }
    // The request also tells `connectivity` whether the phone has gone offline.
    void checkVersions([experienceId]);
    const retryCount = (retryCounts.get(experienceId) ?? 0) + 1;
    retryCounts.set(experienceId, retryCount);
    if (retryCount > MAX_AUTOMATIC_RETRY_COUNT) return;
    setTimeout(() => resumeIfInterrupted(experienceId), computeBackoffMs(retryCount));
  }

  function applyPublishedVersion({ id, version }: PublishedVersion): void {
    const download = findDownload(id);
    if (!download) return;
    const isWithdrawn = version === null;
    const targetVersion = Math.max(version ?? 0, download.version);
    if (targetVersion === download.targetVersion && isWithdrawn === download.isWithdrawn) return;
    const completeState = targetVersion > download.version ? 'outdated' : 'ready';
    const state = isComplete(download) ? completeState : download.state;
    store.update(id, { targetVersion, isWithdrawn, state });
  }

  async function checkVersions(experienceIds = Object.keys(store.getState())): Promise<void> {
    try {
      (await fetchPublishedVersions(dependencies.api, experienceIds)).forEach(
        applyPublishedVersion,
      );
    } catch (error) {
      ignoreRequestFailure(error);
    }
  }

  function removeDownload(experienceId: string): void {
    worker.abort(experienceId);
    store.remove(experienceId);
    void collectGarbage(content);
  }

  return {
    store,
    transferStore: worker.transferStore,
    start(experience) {
      if (findDownload(experience.id)) return enqueueDownload(experience.id);
      // If this write fails, the worker finds no manifest, fetches it and reports the failure.
      void manifests.write(experience);
      store.add({
        ...describeVersion(experience),
        experienceId: experience.id,
        storedBytes: 0,
        state: 'queued',
        failure: null,
        targetVersion: experience.version,
        isPlayable: false,
        isWithdrawn: false,
        requestedAtMs: Date.now(),
      });
      worker.runNext();
    },
    enqueue: enqueueDownload,
    cancel(experienceId) {
      const download = findDownload(experienceId);
      if (!download || !isTransferring(download)) return;
      if (!download.isPlayable) return removeDownload(experienceId);
      worker.abort(experienceId);
      const isUpdate = download.targetVersion > download.version;
      store.update(
        experienceId,
        isUpdate ? { state: 'outdated' } : { state: 'failed', failure: 'cancelled' },
      );
    },
    remove: removeDownload,
    resume() {
      retryCounts.clear();
      Object.keys(store.getState()).forEach(resumeIfInterrupted);
      worker.runNext();
    },
    async verifyFiles(experienceId) {
      const download = findDownload(experienceId);
      if (!download || !isComplete(download)) return;
      const manifest = await manifests.read({ id: experienceId, version: download.version });
      if (findDownload(experienceId)?.version !== download.version) return;
      if (!manifest || media.listMissing(manifest.files).length > 0) enqueueDownload(experienceId);
    },
    checkVersions,
  };
}
