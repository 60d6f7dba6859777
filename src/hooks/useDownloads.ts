import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { TransferProgress } from '@/offline/fileTransfer';
import type { Download } from '@/store/downloadStore';

import { useRuntime } from './useRuntime';

/** Every download, most recently requested first. */
export function useDownloads(): Download[] {
  const downloads = useStore(useRuntime().offline.downloads.store);
  return useMemo(
    () =>
      Object.values(downloads).sort((first, second) => second.requestedAtMs - first.requestedAtMs),
    [downloads],
  );
}

export function useDownload(experienceId: string): Download | undefined {
  return useStore(useRuntime().offline.downloads.store, (downloads) => downloads[experienceId]);
}

/** How much of `download` has arrived. Only the download in transfer re-renders as bytes come in. */
export function useTransferProgress({ state, bytes, storedBytes }: Download): TransferProgress {
  const progress = useStore(useRuntime().offline.downloads.transferStore, (transfer) =>
    state === 'downloading' ? transfer.progress : null,
  );
  return progress ?? { receivedBytes: storedBytes, totalBytes: bytes };
}
