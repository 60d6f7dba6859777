import { createStore, del, entries, set } from 'idb-keyval';

import type { FileDownloadRequest, FileStore } from '@/services/files';

async function fetchBlob({ url, signal, onProgress }: FileDownloadRequest): Promise<Blob> {
  // Without `no-store`, a retry could be answered with a cached copy of a bad response.
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`GET ${url} got status ${response.status}`);

  const reader = response.body.getReader();
  const chunks: BlobPart[] = [];
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    receivedBytes += chunk.value.length;
    onProgress(receivedBytes);
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') ?? '' });
}

/** Files as blobs in IndexedDB. Their object URLs serve ranges, so audio from them can seek. */
export async function createBrowserFiles(): Promise<FileStore> {
  const database = createStore('cobbletale-files', 'files');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    revokeObjectUrl(path);
    blobs.set(path, blob);
  }

  async function removeBlob(path: string): Promise<void> {
    revokeObjectUrl(path);
    if (blobs.delete(path)) await del(path, database);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      // As on a phone, a missing file has a URI that fails to load.
      if (!blob) return `blob:${location.origin}/${path}`;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    getSize: (path) => blobs.get(path)?.size ?? null,
    listFileNames(directoryPath) {
      return [...blobs.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/'));
    },
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    readText: async (path) => blobs.get(path)?.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async importFile(sourceUri, path) {
      await writeBlob(path, await (await fetch(sourceUri)).blob());
    },
    async download(request) {
      // IndexedDB cannot rename, so the blob is written once, by the `move` that follows.
      blobs.set(request.path, await fetchBlob(request));
    },
    async move(fromPath, toPath) {
      const blob = blobs.get(fromPath);
      if (!blob) throw new Error(`Cannot move ${fromPath}: the file does not exist`);
      await writeBlob(toPath, blob);
      void removeBlob(fromPath);
    },
    remove: removeBlob,
  };
}
