import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../secrets';

/** A tour syncs progress while the phone is locked, when the default keychain class is unreadable. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const phoneSecrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
