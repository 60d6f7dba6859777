import type { MediaFile } from '@cobbletale/domain';

import { runWithIdleTimeout } from '@/api/idleTimeout';
import type { FileStore } from '@/services/files';

const MEDIA_DIRECTORY = 'media';
const PARTIAL_DIRECTORY = 'media-partial';
/** Left free, so that progress and drafts can still be saved. */
export const DISK_RESERVE_BYTES = 20_000_000;

type FetchOptions = { signal?: AbortSignal; onProgress?: (receivedBytes: number) => void };

/** Audio and pictures, stored once per URL. A media URL's content never changes. */
export type MediaFiles = {
  /** The stored file's URI, or null when the phone does not have it. */
  findUri: (url: string) => string | null;
  /** Those of `files` that are absent or have the wrong size. */
  listMissing: (files: readonly MediaFile[]) => MediaFile[];
  /** How many bytes must be freed before the missing ones of `files` fit. */
  computeShortfallBytes: (files: readonly MediaFile[]) => Promise<number>;
  /** Rejects, and stores nothing, unless exactly `file.bytes` arrive. */
  fetchFile: (file: MediaFile, options?: FetchOptions) => Promise<void>;
  removeAllExcept: (urls: readonly string[]) => Promise<void>;
  /** Call only while nothing is being fetched. */
  removePartialFiles: () => Promise<void>;
};

export function sumBytes(files: readonly { bytes: number }[]): number {
  return files.reduce((total, { bytes }) => total + bytes, 0);
}

/** Leaves out the host, which can change, and keeps the extension, which iOS needs for audio. */
export function getMediaPath(url: string): string {
  return `${MEDIA_DIRECTORY}/${url.replace(/^https?:\/\/[^/]+\//, '').replace(/[^\w.-]/g, '_')}`;
}

export function createMediaFiles(fileStore: FileStore): MediaFiles {
  let transferCount = 0;

  const isStored = ({ url, bytes }: MediaFile): boolean =>
    fileStore.getSize(getMediaPath(url)) === bytes;
  const listMissing = (files: readonly MediaFile[]): MediaFile[] =>
    files.filter((file) => !isStored(file));

  async function removeFiles(directory: string, keptPaths = new Set<string>()): Promise<void> {
    const paths = fileStore.listFileNames(directory).map((name) => `${directory}/${name}`);
    await Promise.all(
      paths.filter((path) => !keptPaths.has(path)).map((path) => fileStore.remove(path)),
    );
  }

  return {
    findUri(url) {
      const path = getMediaPath(url);
      return fileStore.getSize(path) === null ? null : fileStore.getUri(path);
    },
    listMissing,
    async computeShortfallBytes(files) {
      const missingBytes = sumBytes(listMissing(files));
      if (missingBytes === 0) return 0;
      return Math.max(0, missingBytes + DISK_RESERVE_BYTES - (await fileStore.getFreeBytes()));
    },
    async fetchFile(file, options = {}) {
      const partialPath = `${PARTIAL_DIRECTORY}/${++transferCount}.part`;
      try {
        await runWithIdleTimeout(options.signal, (signal, restartTimeout) =>
          fileStore.download({
            url: file.url,
            path: partialPath,
            signal,
            onProgress(writtenBytes) {
              restartTimeout();
              options.onProgress?.(Math.min(writtenBytes, file.bytes));
            },
          }),
        );
        const receivedBytes = fileStore.getSize(partialPath);
        if (receivedBytes !== file.bytes) {
          throw new Error(
            `Expected ${file.bytes} bytes from ${file.url}, received ${receivedBytes}`,
          );
        }
        // A prefetch may have stored the file meanwhile, and it may be playing.
        if (!isStored(file)) await fileStore.move(partialPath, getMediaPath(file.url));
      } finally {
        await fileStore.remove(partialPath);
      }
    },
    removeAllExcept: (urls) => removeFiles(MEDIA_DIRECTORY, new Set(urls.map(getMediaPath))),
    removePartialFiles: () => removeFiles(PARTIAL_DIRECTORY),
  };
}
