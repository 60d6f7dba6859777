import { experienceSummarySchema } from '@cobbletale/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { RecordsById } from './accountCollection';
import type { ReadonlyStore } from './readonlyStore';
import type { RecordFormat, RecordStorage } from './recordStorage';

const downloadSchema = z.object({
  experienceId: z.string(),
  /** `version`, `bytes` and `summary` describe the old version until an update is whole. */
  version: z.int(),
  bytes: z.int(),
  summary: experienceSummarySchema,
  /** How much of `bytes` was on the phone when the last transfer ended. */
  storedBytes: z.int(),
  state: z.enum(['queued', 'downloading', 'ready', 'failed', 'outdated']),
  /** Set while `state` is `failed`. Only `interrupted` resumes by itself. */
  failure: z.enum(['interrupted', 'disk_full', 'cancelled']).nullable(),
  /** The newest known version, which the next transfer fetches. */
  targetVersion: z.int(),
  /** True once `version` has been whole on this phone. */
  isPlayable: z.boolean(),
  /** Unpublished, hidden or deleted on the server. */
  isWithdrawn: z.boolean(),
  requestedAtMs: z.number(),
});
export type Download = z.infer<typeof downloadSchema>;

const FORMAT: RecordFormat<Download> = { name: 'download', version: 1, schema: downloadSchema };

/** Downloads by experience id. They belong to the phone, not to an account. */
export type DownloadStore = ReadonlyStore<RecordsById<Download>> & {
  load: () => Promise<void>;
  add: (download: Download) => void;
  /** Does nothing when the download has been removed. */
  update: (experienceId: string, changes: Partial<Download>) => void;
  remove: (experienceId: string) => void;
};

export function isTransferring({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

export function isComplete({ state }: Download): boolean {
  return state === 'ready' || state === 'outdated';
}

/** A stored `downloading` state means that the app was killed during the transfer. */
function requeueIfKilled(download: Download): Download {
  return download.state === 'downloading' ? { ...download, state: 'queued' } : download;
}

export function createDownloadStore(storage: RecordStorage): DownloadStore {
  const store = createStore<RecordsById<Download>>(() => ({}));
  const getKey = (experienceId: string): string => `${FORMAT.name}/${experienceId}`;

  function saveDownload(download: Download): void {
    void storage.write(getKey(download.experienceId), FORMAT, download);
    store.setState({ [download.experienceId]: download });
  }

  return {
    ...store,
    async load() {
      const keys = await storage.listKeys(getKey(''));
      const records = await Promise.all(keys.map((key) => storage.read(key, FORMAT)));
      const downloads = records.filter((record) => record !== undefined).map(requeueIfKilled);
      store.setState(
        Object.fromEntries(downloads.map((download) => [download.experienceId, download])),
      );
    },
    add: saveDownload,
    update(experienceId, changes) {
      const download = store.getState()[experienceId];
      if (download) saveDownload({ ...download, ...changes });
    },
    remove(experienceId) {
      const { [experienceId]: _removed, ...remaining } = store.getState();
      void storage.remove(getKey(experienceId));
      store.setState(remaining, true);
    },
  };
}
