import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import { phoneAlerts } from './phoneAlerts';

vi.mock('react-native', () => ({ AppState: { currentState: 'background' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
}));

const ALERT = {
  title: 'Arrived',
  body: 'Walk',
  actionLabel: 'Play',
  target: { experienceId: 'walk', stopId: 'a' },
};

beforeEach(() => {
  vi.clearAllMocks();
  AppState.currentState = 'background';
});

it('creates the Android channel before it asks for permission', async () => {
  await phoneAlerts.requestPermission('Arrivals');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    vi.mocked(Notifications.requestPermissionsAsync),
  );
});

it('posts nothing while the app is on screen', async () => {
  AppState.currentState = 'active';
  await phoneAlerts.show(ALERT);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reports the Play action of the notification that launched the app', async () => {
  await phoneAlerts.show(ALERT);
  const [request] = vi.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]!;
  const [, [action]] = vi.mocked(Notifications.setNotificationCategoryAsync).mock.calls[0]!;
  vi.mocked(Notifications.getLastNotificationResponse).mockReturnValue({
    actionIdentifier: action!.identifier,
    notification: { request },
  } as Notifications.NotificationResponse);

  const listener = vi.fn();
  phoneAlerts.onResponse(listener);
  expect(listener).toHaveBeenCalledWith({ ...ALERT.target, isActionPressed: true });
});

it('posts guidance without replacing the alert', async () => {
  await phoneAlerts.show(ALERT);
  await phoneAlerts.showGuidance('90 metres east');
  const [alertCall, guidanceCall] = vi.mocked(Notifications.scheduleNotificationAsync).mock.calls;
  expect(guidanceCall![0].identifier).not.toBe(alertCall![0].identifier);
});
