import type { SecretStore } from '@/services/secrets';
import type { KeyValueStorage } from '@/store/recordStorage';

/** A key-value backend in memory. Pass the same one to a second store to simulate a restart. */
export function createMemoryBackend(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

export function createMemorySecrets(): SecretStore {
  const { getItem, setItem, removeItem } = createMemoryBackend();
  return { read: getItem, write: setItem, remove: removeItem };
}
