import type { MediaFile } from '@cobbletale/domain';
import pLimit from 'p-limit';

import { sumBytes, type MediaFiles } from './mediaFiles';

/** Android's HTTP client starts at most five requests per host. */
const MAX_PARALLEL_FILE_COUNT = 5;
const PROGRESS_INTERVAL_MS = 150;

export type TransferProgress = { receivedBytes: number; totalBytes: number };

/**
 * Fetches the missing ones of `files`. After a failure it starts no more, and lets those under way
 * finish before it rejects. Files already on the phone count as received.
 */
export async function fetchMissingFiles(
  media: MediaFiles,
  files: readonly MediaFile[],
  signal: AbortSignal,
  onProgress: (progress: TransferProgress) => void,
): Promise<void> {
  const missingFiles = media.listMissing(files);
  const totalBytes = sumBytes(files);
  const errors: unknown[] = [];
  let receivedBytes = totalBytes - sumBytes(missingFiles);
  let reportedAtMs = -Infinity;

  function reportProgress(): void {
    if (signal.aborted || Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = Date.now();
    onProgress({ receivedBytes, totalBytes });
  }

  async function fetchFile(file: MediaFile): Promise<void> {
    if (errors.length > 0) return;
    let countedBytes = 0;
    function countBytes(fileBytes: number): void {
      receivedBytes += fileBytes - countedBytes;
      countedBytes = fileBytes;
      reportProgress();
    }
    try {
      await media.fetchFile(file, { signal, onProgress: countBytes });
    } catch (error) {
      errors.push(error);
    }
  }

  reportProgress();
  const limit = pLimit(MAX_PARALLEL_FILE_COUNT);
  await Promise.all(missingFiles.map((file) => limit(fetchFile, file)));
  if (errors.length > 0) throw errors[0];
}
