import type { SecretStore } from '@/services/secrets';

const KEY_PREFIX = 'secret/';

export const browserSecrets: SecretStore = {
  read: async (key) => localStorage.getItem(KEY_PREFIX + key),
  write: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
