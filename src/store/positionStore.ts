import type { LatLng, LocationAccess } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import type { LocationService } from '@/services/location';

import type { ReadonlyStore } from './readonlyStore';

type PositionState = {
  access: LocationAccess;
  position: LatLng | null;
  /** True from launch or a refresh until a position is known or known to be unavailable. */
  isLocating: boolean;
};

/** The location permission and a one-shot position, for browsing. It is never persisted. */
export type PositionStore = ReadonlyStore<PositionState> & {
  /** Re-reads the permission without prompting, then the position. */
  refresh: () => Promise<void>;
  /** Prompts, and resolves without waiting for the position that follows. */
  requestAccess: () => Promise<LocationAccess>;
};

export function createPositionStore(location: LocationService): PositionStore {
  const store = createStore<PositionState>(() => ({
    access: 'undetermined',
    position: null,
    isLocating: true,
  }));

  async function applyAccess(access: LocationAccess): Promise<void> {
    if (access !== 'granted' && access !== 'approximate') {
      store.setState({ access, position: null, isLocating: false });
      return;
    }
    store.setState({ access, isLocating: true });
    const fix = await location.getCurrentFix();
    if (store.getState().access !== access) return;
    const position = fix ? { lat: fix.lat, lng: fix.lng } : store.getState().position;
    store.setState({ position, isLocating: false });
  }

  return {
    ...store,
    async refresh() {
      await applyAccess(await location.getAccess());
    },
    async requestAccess() {
      const access = await location.requestAccess();
      void applyAccess(access);
      return access;
    },
  };
}
