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

/** How much of `download` has arrived. Nothing has, unless its state is `downloading`. */
export function useTransferProgress({ state, bytes }: Download): TransferProgress {
  const progress = useStore(useRuntime().offline.downloads.transferStore, (transfer) =>
    state === 'downloading' ? transfer.progress : null,
  );
  return progress ?? { receivedBytes: 0, totalBytes: bytes };
}
