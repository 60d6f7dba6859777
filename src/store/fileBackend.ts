import pLimit from 'p-limit';

import type { FileStore } from '@/services/files';

import type { KeyValueStorage } from './recordStorage';

/** Replaces `/` in file names, so a key must not contain it. */
const KEY_SEPARATOR = '~';
const EXTENSION = '.json';

/**
 * One file per key in `directoryPath`, for records too large for AsyncStorage, which Android limits
 * to about 2 MB each and 6 MB in all. Operations run in call order.
 */
export function createFileBackend(files: FileStore, directoryPath: string): KeyValueStorage {
  const runInOrder = pLimit(1);

  function getPath(key: string): string {
    return `${directoryPath}/${key.replaceAll('/', KEY_SEPARATOR)}${EXTENSION}`;
  }

  function listKeys(): string[] {
    return files
      .listFileNames(directoryPath)
      .filter((name) => name.endsWith(EXTENSION))
      .map((name) => name.slice(0, -EXTENSION.length).replaceAll(KEY_SEPARATOR, '/'));
  }

  return {
    getAllKeys: () => runInOrder(listKeys),
    getItem: (key) => runInOrder(() => files.readText(getPath(key))),
    setItem: (key, value) => runInOrder(() => files.writeText(getPath(key), value)),
    removeItem: (key) => runInOrder(() => files.remove(getPath(key))),
  };
}
