import { isComplete, isTransferring, type Download } from '@/store/downloadStore';

import type { Downloads } from './downloads';

export type DownloadEvent = 'started' | 'finished' | 'interrupted';

/** Calls `onEvent` as downloads change state. Retries repeat neither `started` nor `interrupted`. */
export function subscribeToDownloadEvents(
  store: Downloads['store'],
  onEvent: (event: DownloadEvent, download: Download) => void,
): void {
  const interruptedIds = new Set<string>();

  function reportChange(download: Download, previous: Download | undefined): void {
    const { experienceId } = download;
    const wasUnderWay = previous !== undefined && !isComplete(previous);
    if (isTransferring(download) && !wasUnderWay) {
      interruptedIds.delete(experienceId);
      onEvent('started', download);
    } else if (isComplete(download) && wasUnderWay) {
      // A cancelled update also returns to a complete state, but an outdated one.
      if (download.state === 'ready') onEvent('finished', download);
    } else if (download.failure === 'interrupted' && !interruptedIds.has(experienceId)) {
      interruptedIds.add(experienceId);
      onEvent('interrupted', download);
    }
  }

  store.subscribe((downloads, previousDownloads) => {
    for (const download of Object.values(downloads)) {
      const previous = previousDownloads[download.experienceId];
      if (download.state !== previous?.state) reportChange(download, previous);
    }
  });
}
