import type { Experience } from '@cobbletale/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStore } from '@/services/files';
import { createDownloadStore, type DownloadStore } from '@/store/downloadStore';
import { createFileBackend } from '@/store/fileBackend';
import { createRecordStorage, type RecordStorage } from '@/store/recordStorage';
import { createStreamingStore, type StreamingStore } from '@/store/streamingStore';

import type { OfflineDependencies } from './dependencies';
import { createManifests, type Manifests } from './manifests';
import { createMediaFiles, type MediaFiles } from './mediaFiles';

/** The files on the phone, and the three stores that say which of them are in use. */
export type LocalContent = {
  manifests: Manifests;
  media: MediaFiles;
  downloadStore: DownloadStore;
  streamingStore: StreamingStore;
  /** The experiences of running tours, as they were when each tour started. */
  retainedStore: StoreApi<{ experiences: Experience[] }>;
};

/**
 * Storage for copies of server data. A failed write is not reported here: only a download depends
 * on one, and it reports its own failure.
 */
export function createFileStorage(files: FileStore): RecordStorage {
  return createRecordStorage(createFileBackend(files, 'offline'), () => undefined);
}

export function createLocalContent(
  { services, storage }: Pick<OfflineDependencies, 'services' | 'storage'>,
  fileStorage: RecordStorage,
): LocalContent {
  return {
    manifests: createManifests(fileStorage),
    media: createMediaFiles(services.files),
    downloadStore: createDownloadStore(storage),
    streamingStore: createStreamingStore(storage),
    retainedStore: createStore<{ experiences: Experience[] }>(() => ({ experiences: [] })),
  };
}
