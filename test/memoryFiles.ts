import { basename, dirname } from 'node:path/posix';

import type { FileDownloadRequest, FileStore } from '@/services/files';

type MemoryFilesOptions = {
  /** File contents by path. Pass the same map to a second store to simulate a restart. */
  contents?: Map<string, string>;
  /** Supplies a download's body. It may call `writePartial` before it rejects. */
  fetchBody?: (
    request: FileDownloadRequest,
    writePartial: (text: string) => void,
  ) => Promise<string>;
};

export const MEMORY_URI_PREFIX = 'file:///documents/';

/**
 * A file store in memory, in which one character is one byte. An imported file's content is its
 * source URI. Lower `disk.capacityBytes` to simulate a full disk.
 */
export function createMemoryFiles({ contents = new Map(), fetchBody }: MemoryFilesOptions = {}) {
  const disk = { capacityBytes: Infinity };

  function getFreeBytes() {
    return [...contents.values()].reduce((free, text) => free - text.length, disk.capacityBytes);
  }

  function writeFile(path: string, text: string) {
    const addedBytes = text.length - (contents.get(path)?.length ?? 0);
    if (addedBytes > getFreeBytes()) throw new Error(`No space left to write ${path}`);
    contents.set(path, text);
  }

  const files: FileStore = {
    getUri: (path) => MEMORY_URI_PREFIX + path,
    getSize: (path) => contents.get(path)?.length ?? null,
    listFileNames: (directoryPath) =>
      [...contents.keys()]
        .filter((path) => dirname(path) === directoryPath)
        .map((path) => basename(path)),
    getFreeBytes: async () => getFreeBytes(),
    readText: async (path) => contents.get(path) ?? null,
    writeText: async (path, text) => writeFile(path, text),
    importFile: async (sourceUri, path) => writeFile(path, sourceUri),
    async download(request) {
      if (!fetchBody) throw new Error(`No fetchBody was given to answer ${request.url}`);
      function writeBody(text: string) {
        writeFile(request.path, text);
        request.onProgress(text.length);
      }
      writeBody(await fetchBody(request, writeBody));
    },
    async move(fromPath, toPath) {
      const text = contents.get(fromPath);
      if (text === undefined) throw new Error(`Cannot move ${fromPath}: the file does not exist`);
      contents.delete(fromPath);
      contents.set(toPath, text);
    },
    remove: async (path) => void contents.delete(path),
  };
  return { ...files, contents, disk };
}
