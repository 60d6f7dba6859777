import { jest } from '@jest/globals';

export const AndroidImportance = { HIGH: 6 };

export const getPermissionsAsync = async () => ({ granted: true });
export const requestPermissionsAsync = getPermissionsAsync;
export const setNotificationChannelAsync = async () => {};
export const setNotificationCategoryAsync = async () => {};
export const scheduleNotificationAsync = async () => {};
export const dismissNotificationAsync = async () => {};
export const getLastNotificationResponse = () => null;
export const addNotificationResponseReceivedListener = () => ({ remove: jest.fn() });
