import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { beforeEach, expect, it, vi } from 'vitest';

import { createPhoneLocation } from './phoneLocation';

vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: vi.fn(async () => true),
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  hasStartedLocationUpdatesAsync: vi.fn(async () => true),
  startLocationUpdatesAsync: vi.fn(),
  stopLocationUpdatesAsync: vi.fn(),
}));

const NOTICE = { title: 'Walk', body: 'Following your position' };
const [taskName, runTask] = vi.mocked(defineTask).mock.calls[0]!;
const location = createPhoneLocation();

function deliverFix() {
  const locations = [{ coords: { latitude: 1, longitude: 2, accuracy: 3 }, timestamp: 4 }];
  return runTask({ data: { locations }, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(async () => {
  await location.stopTourUpdates();
  vi.clearAllMocks();
});

it.each([
  ['undetermined', { status: 'undetermined' }],
  ['denied', { status: 'denied' }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
])('reports access as %s for %j', async (expected, permission) => {
  vi.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(
    permission as Location.LocationPermissionResponse,
  );
  expect(await location.getAccess()).toBe(expected);
});

it('reports that location services are off', async () => {
  vi.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  expect(await location.getAccess()).toBe('services_off');
});

it('does not request a permission that is already granted', async () => {
  vi.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    granted: true,
  } as Location.LocationPermissionResponse);
  await location.requestAccess();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('starts unfiltered updates that continue while locked', async () => {
  await location.startTourUpdates(NOTICE, () => {});
  expect(vi.mocked(Location.startLocationUpdatesAsync).mock.calls[0]).toMatchObject([
    taskName,
    {
      accuracy: 5,
      distanceInterval: 0,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { killServiceOnDestroy: true },
    },
  ]);
});

it("passes the task's locations to the tour", async () => {
  const listener = vi.fn();
  await location.startTourUpdates(NOTICE, listener);
  await deliverFix();
  expect(listener).toHaveBeenCalledWith([{ lat: 1, lng: 2, accuracyM: 3, timestampMs: 4 }]);
});

it('stops updates that arrive with no tour', async () => {
  await deliverFix();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

it('stops updates left over from a killed process at launch', async () => {
  createPhoneLocation();
  await vi.waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName));
});
