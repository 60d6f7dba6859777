import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonlyStore';

/** `isOnline` means that the API answers, which Wi-Fi alone does not guarantee. */
export type ConnectivityStore = ReadonlyStore<{ isOnline: boolean }> & {
  setOnline: (isOnline: boolean) => void;
};

export function createConnectivityStore(): ConnectivityStore {
  const store = createStore(() => ({ isOnline: true }));
  return {
    ...store,
    setOnline(isOnline) {
      if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    },
  };
}
