import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

/**
 * expo-file-system overwrites by deleting and then moving. Complete new text waits under this
 * suffix during those two steps, so a kill between them loses nothing.
 */
const STAGED_SUFFIX = '.staged';
const OVERWRITE = { overwrite: true };

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The existing copies of `path`, newest first. */
function listCopies(path: string): File[] {
  return [getFile(path + STAGED_SUFFIX), getFile(path)].filter((file) => file.exists);
}

export const phoneFiles: FileStore = {
  getUri: (path) => getFile(path).uri,
  getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    const files = directory.list().filter((entry) => entry instanceof File);
    return [...new Set(files.map((file) => file.name.replace(STAGED_SUFFIX, '')))];
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  async readText(path) {
    const [newestCopy] = listCopies(path);
    return newestCopy ? newestCopy.text() : null;
  },
  async writeText(path, text) {
    // The steps are synchronous, so two writes never share the temporary file.
    const file = new File(Paths.document, 'text-write.tmp');
    file.create(OVERWRITE);
    file.write(text);
    file.moveSync(prepareDestination(path + STAGED_SUFFIX), OVERWRITE);
    file.moveSync(getFile(path), OVERWRITE);
  },
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), OVERWRITE);
  },
  async download({ url, path, onProgress, signal }) {
    await File.downloadFileAsync(url, prepareDestination(path), {
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      signal,
    });
  },
  async move(fromPath, toPath) {
    await getFile(fromPath).move(prepareDestination(toPath), OVERWRITE);
  },
  async remove(path) {
    for (const file of listCopies(path)) file.delete();
  },
};
