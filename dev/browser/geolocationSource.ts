import type { LatLng, LocationAccess } from '@cobbletale/domain';

export type Reading = LatLng & { accuracyM: number };

/** Where the location stand-in gets its positions. */
export type PositionSource = {
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  readPosition: () => Promise<Reading | null>;
};

const FIRST_READING_TIMEOUT_MS = 3000;

const ACCESS_BY_PERMISSION: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

/** The browser's own position. */
export function createGeolocationSource(): PositionSource {
  /** A dismissed prompt leaves the permission at `prompt`, where a phone would report a denial. */
  let wasPromptDismissed = false;
  let latestReading: Reading | null = null;
  let firstReading: Promise<void> | null = null;

  async function getAccess(): Promise<LocationAccess> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && wasPromptDismissed ? 'denied' : ACCESS_BY_PERMISSION[state];
  }

  // An error keeps the last reading: Playwright raises one before each new position.
  function startWatching(): Promise<void> {
    return new Promise((resolve) => {
      navigator.geolocation.watchPosition(
        ({ coords }) => {
          latestReading = {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          };
          resolve();
        },
        () => resolve(),
        { enableHighAccuracy: true, timeout: FIRST_READING_TIMEOUT_MS },
      );
    });
  }

  return {
    getAccess,
    requestAccess: () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => {
            wasPromptDismissed = error.code === error.PERMISSION_DENIED;
            resolve(wasPromptDismissed ? 'denied' : 'granted');
          },
          { maximumAge: Infinity, timeout: FIRST_READING_TIMEOUT_MS },
        );
      }),
    async readPosition() {
      if ((await getAccess()) !== 'granted') return null;
      firstReading ??= startWatching();
      await firstReading;
      return latestReading;
    },
  };
}
