import { endpoints, experienceSummarySchema, type Experience } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import type { Download } from '@/store/downloadStore';
import type { ReadonlyStore } from '@/store/readonlyStore';

import type { OfflineDependencies } from './dependencies';
import { fetchMissingFiles, type TransferProgress } from './fileTransfer';
import type { LocalContent } from './localContent';
import { sumBytes } from './mediaFiles';
import type { NoticeListener } from './notices';

export type DownloadWorker = {
  /** The progress of the one download whose state is `downloading`. */
  transferStore: ReadonlyStore<{ progress: TransferProgress | null }>;
  /** Starts the oldest queued download, unless one is running or the phone is offline. */
  runNext: () => void;
  /** Stops the transfer of `experienceId`. The caller sets the download's next state. */
  abort: (experienceId: string) => void;
};

type WorkerListeners = { onNotice: NoticeListener; onSettled: (experienceId: string) => void };

export function describeVersion(
  experience: Experience,
): Pick<Download, 'version' | 'bytes' | 'summary'> {
  return {
    version: experience.version,
    bytes: sumBytes(experience.files),
    summary: experienceSummarySchema.parse(experience),
  };
}

export function createDownloadWorker(
  { api, connectivity }: Pick<OfflineDependencies, 'api' | 'connectivity'>,
  { downloadStore, manifests, media }: LocalContent,
  { onNotice, onSettled }: WorkerListeners,
): DownloadWorker {
  const transferStore = createStore<{ progress: TransferProgress | null }>(() => ({
    progress: null,
  }));
  let activeTransfer: { experienceId: string; controller: AbortController } | null = null;

  /** Fetches the published version, which may be newer than `download.targetVersion`. */
  async function fetchManifest(download: Download, signal: AbortSignal): Promise<Experience> {
    const { experienceId: id, isPlayable } = download;
    const manifest = await api.call(endpoints.getExperience, { params: { id }, signal });
    downloadStore.update(id, {
      ...(!isPlayable && describeVersion(manifest)),
      targetVersion: manifest.version,
    });
    return manifest;
  }

  async function describeFailure(
    { experienceId }: Download,
    manifest: Experience | undefined,
  ): Promise<Partial<Download>> {
    if (!manifest) return { state: 'failed', failure: 'interrupted' };
    const { files, title, version } = manifest;
    const shortfallBytes = await media.computeShortfallBytes(files);
    if (shortfallBytes > 0) onNotice({ kind: 'disk_full', title, shortfallBytes });
    const isUpdate = version !== downloadStore.getState()[experienceId]?.version;
    return {
      state: 'failed',
      failure: shortfallBytes > 0 ? 'disk_full' : 'interrupted',
      ...(!isUpdate && { storedBytes: sumBytes(files) - sumBytes(media.listMissing(files)) }),
    };
  }

  /** Resolves to the changes that record the outcome. */
  async function transferDownload(
    download: Download,
    signal: AbortSignal,
  ): Promise<Partial<Download>> {
    const { experienceId: id, targetVersion } = download;
    let manifest: Experience | undefined;
    try {
      manifest = await manifests.read({ id, version: targetVersion });
      if (!manifest) {
        manifest = await fetchManifest(download, signal);
        await manifests.write(manifest);
      }
      if ((await media.computeShortfallBytes(manifest.files)) > 0) {
        throw new Error(`The files of experience ${id} do not fit on the disk`);
      }
      await fetchMissingFiles(media, manifest.files, signal, (progress) =>
        transferStore.setState({ progress }),
      );
    } catch {
      return describeFailure(download, manifest);
    }
    const isOutdated = (downloadStore.getState()[id]?.targetVersion ?? 0) > manifest.version;
    return {
      ...describeVersion(manifest),
      storedBytes: sumBytes(manifest.files),
      isPlayable: true,
      state: isOutdated ? 'outdated' : 'ready',
    };
  }

  async function runDownload(download: Download): Promise<void> {
    const { experienceId } = download;
    const controller = new AbortController();
    activeTransfer = { experienceId, controller };
    downloadStore.update(experienceId, { state: 'downloading' });
    const outcome = await transferDownload(download, controller.signal);
    if (!controller.signal.aborted) downloadStore.update(experienceId, outcome);
    transferStore.setState({ progress: null });
    activeTransfer = null;
    onSettled(experienceId);
    runNext();
  }

  function runNext(): void {
    if (activeTransfer || !connectivity.getState().isOnline) return;
    const [oldest] = Object.values(downloadStore.getState())
      .filter(({ state }) => state === 'queued')
      .sort((first, second) => first.requestedAtMs - second.requestedAtMs);
    if (oldest) void runDownload(oldest);
  }

  return {
    transferStore,
    runNext,
    abort(experienceId) {
      if (activeTransfer?.experienceId === experienceId) activeTransfer.controller.abort();
    },
  };
}
