import { jest } from '@jest/globals';

/** In San Francisco, outside every demo stop's radius. */
const coords = { latitude: 37.772, longitude: -122.437, accuracy: 8 };

export const Accuracy = { Highest: 5 };
export const ActivityType = { Fitness: 3 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

export const hasServicesEnabledAsync = async () => true;
export const getForegroundPermissionsAsync = async () => ({ status: 'granted', granted: true });
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getLastKnownPositionAsync = async () => ({ coords, timestamp: Date.now() });
export const watchPositionAsync = async () => ({ remove: jest.fn() });
export const hasStartedLocationUpdatesAsync = async () => false;
export const startLocationUpdatesAsync = async () => {};
