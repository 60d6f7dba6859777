import { experienceSchema, type Experience } from '@cobbletale/domain';
import type { QueryKey } from '@tanstack/react-query';

import type { RecordFormat, RecordStorage } from '@/store/recordStorage';

const FORMAT: RecordFormat<Experience> = { name: 'manifest', version: 1, schema: experienceSchema };

export type ManifestId = Pick<Experience, 'id' | 'version'>;

/** A manifest is one whole version of an experience: its text, its stops and its file list. */
export type Manifests = {
  read: (manifestId: ManifestId) => Promise<Experience | undefined>;
  write: (experience: Experience) => Promise<void>;
  /** Those of `manifestIds` that are not stored. It reads no manifest. */
  listMissing: (manifestIds: ManifestId[]) => Promise<ManifestId[]>;
  /** `listKept` is called last, so it sees a manifest that was added during this call. */
  removeAllExcept: (listKept: () => ManifestId[]) => Promise<void>;
};

/** The key under which screens cache a stored manifest, or null for a missing one. */
export function getManifestQueryKey(experienceId: string, version: number | undefined): QueryKey {
  return ['manifests', experienceId, version];
}

function getKey({ id, version }: ManifestId): string {
  return `${FORMAT.name}/${id}/${version}`;
}

export function createManifests(fileStorage: RecordStorage): Manifests {
  const listStoredKeys = (): Promise<string[]> => fileStorage.listKeys(`${FORMAT.name}/`);
  return {
    read: (manifestId) => fileStorage.read(getKey(manifestId), FORMAT),
    write: (experience) => fileStorage.write(getKey(experience), FORMAT, experience),
    async listMissing(manifestIds) {
      const storedKeys = new Set(await listStoredKeys());
      return manifestIds.filter((manifestId) => !storedKeys.has(getKey(manifestId)));
    },
    async removeAllExcept(listKept) {
      const keys = await listStoredKeys();
      const keptKeys = new Set(listKept().map(getKey));
      await Promise.all(keys.filter((key) => !keptKeys.has(key)).map(fileStorage.remove));
    },
  };
}
