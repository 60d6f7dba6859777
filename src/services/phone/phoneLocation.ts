import type { Fix, LocationAccess } from '@cobbletale/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationService } from '../location';

const TOUR_TASK_NAME = 'tour-location';
const MAX_LAST_KNOWN_AGE_MS = 2 * 60 * 1000;

/** With any distance filter, a listener who stands still never gets the second fix of an arrival. */
const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
};

let tourListener: ((fixes: Fix[]) => void) | null = null;

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // Checked first: iOS reports a denial while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function getAccess(): Promise<LocationAccess> {
  return toAccess(await Location.getForegroundPermissionsAsync());
}

/** Even a redundant request can pause the Android activity, when location updates cannot start. */
async function requestAccess(): Promise<LocationAccess> {
  if ((await getAccess()) === 'granted') return 'granted';
  return toAccess(await Location.requestForegroundPermissionsAsync());
}

async function stopUnusedTask(): Promise<void> {
  if ((await Location.hasStartedLocationUpdatesAsync(TOUR_TASK_NAME)) && !tourListener) {
    await Location.stopLocationUpdatesAsync(TOUR_TASK_NAME);
  }
}

// Defined at module scope: the registration survives a kill, and can start JavaScript with no tour.
defineTask<{ locations: Location.LocationObject[] }>(TOUR_TASK_NAME, async ({ data, error }) => {
  if (!tourListener) await stopUnusedTask();
  else if (!error) tourListener(data.locations.map(toFix));
});

export function createPhoneLocation(): LocationService {
  void stopUnusedTask();

  return {
    getAccess,
    requestAccess,
    async getCurrentFix() {
      try {
        const lastKnown = await Location.getLastKnownPositionAsync({
          maxAge: MAX_LAST_KNOWN_AGE_MS,
        });
        return toFix(
          lastKnown ??
            (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })),
        );
      } catch {
        return null;
      }
    },
    watchFixes(listener) {
      // Without permission the watch is refused, and the listener simply gets no fix.
      const pendingSubscription = Location.watchPositionAsync(TRACKING_OPTIONS, (location) =>
        listener(toFix(location)),
      ).catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    async startTourUpdates({ title, body }, listener) {
      tourListener = listener;
      await Location.startLocationUpdatesAsync(TOUR_TASK_NAME, {
        ...TRACKING_OPTIONS,
        activityType: Location.ActivityType.Fitness,
        // The native default is true, which ends updates when the listener stands at a stop.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          killServiceOnDestroy: true,
        },
      });
    },
    async stopTourUpdates() {
      tourListener = null;
      await stopUnusedTask();
    },
  };
}
