import type { LocationAccess } from '@cobbletale/domain';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { NetworkSwitches } from '../switches/networkSwitches';

export type DevSettings = NetworkSwitches & {
  /** Overrides `EXPO_PUBLIC_API_URL`, so that one web export can run on any server, or on `fake`. */
  apiUrl: string | null;
  locationSource: 'walker' | 'browser';
  /** The permission that the walker source reports. */
  locationAccess: LocationAccess;
  gpsQuality: 'good' | 'poor' | 'none';
  /** The walker's speed as a multiple of walking speed. */
  paceFactor: number;
  isScreenReaderEnabled: boolean;
  isPanelHandleVisible: boolean;
};

export const devSettings = createStore<DevSettings>()(
  persist(
    (): DevSettings => ({
      apiUrl: null,
      latencyMs: 0,
      isOffline: false,
      refusalStatus: null,
      locationSource: 'walker',
      locationAccess: 'undetermined',
      gpsQuality: 'good',
      paceFactor: 15,
      isScreenReaderEnabled: false,
      isPanelHandleVisible: true,
    }),
    { name: 'dev-settings' },
  ),
);
