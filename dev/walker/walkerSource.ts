import { computeDestination, type LatLng } from '@cobbletale/domain';
import { createStore } from 'zustand/vanilla';

import { devSettings } from '../browser/devSettings';
import type { PositionSource, Reading } from '../browser/geolocationSource';

/** Hayes Street at Fillmore, a block east of Alamo Square. */
const INITIAL_POSITION: LatLng = { lat: 37.77589, lng: -122.43111 };

const GPS_PROFILES = {
  good: { accuracyM: { min: 5, max: 9 }, maxErrorM: 1.5 },
  poor: { accuracyM: { min: 45, max: 90 }, maxErrorM: 25 },
};
const APPROXIMATE_ACCURACY_M = 2000;

type WalkerState = { position: LatLng; isPaused: boolean; restUntilMs: number; hasJumped: boolean };

export const walkerState = createStore<WalkerState>(() => ({
  position: INITIAL_POSITION,
  isPaused: false,
  restUntilMs: 0,
  hasJumped: false,
}));

/** Long enough for the two fixes of an arrival. */
const JUMP_REST_MS = 3000;

export function moveWalkerTo(position: LatLng): void {
  walkerState.setState({ position, restUntilMs: Date.now() + JUMP_REST_MS, hasJumped: true });
}

/** True on the first call after `moveWalkerTo`. */
export function consumeWalkerJump(): boolean {
  const { hasJumped } = walkerState.getState();
  walkerState.setState({ hasJumped: false });
  return hasJumped;
}

/** Rounds to a grid of about a kilometre, as a phone does without Precise Location. */
function createApproximateReading({ lat, lng }: LatLng): Reading {
  return {
    lat: Number(lat.toFixed(2)),
    lng: Number(lng.toFixed(2)),
    accuracyM: APPROXIMATE_ACCURACY_M,
  };
}

/** The simulated walker's position, with the dev panel's permission and GPS error applied. */
export const walkerSource: PositionSource = {
  getAccess: async () => devSettings.getState().locationAccess,
  async requestAccess() {
    if (devSettings.getState().locationAccess === 'undetermined')
      devSettings.setState({ locationAccess: 'granted' });
    return devSettings.getState().locationAccess;
  },
  async readPosition() {
    const { locationAccess, gpsQuality } = devSettings.getState();
    if (gpsQuality === 'none') return null;
    if (locationAccess === 'approximate')
      return createApproximateReading(walkerState.getState().position);
    if (locationAccess !== 'granted') return null;
    const { accuracyM, maxErrorM } = GPS_PROFILES[gpsQuality];
    return {
      ...computeDestination(
        walkerState.getState().position,
        Math.random() * 360,
        Math.random() * maxErrorM,
      ),
      accuracyM: accuracyM.min + Math.random() * (accuracyM.max - accuracyM.min),
    };
  },
};
