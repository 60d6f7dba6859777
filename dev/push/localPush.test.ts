import { beforeEach, describe, expect, it, vi } from 'vitest';

import { localPush } from './localPush';

const notifications = vi.hoisted(() => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: vi.fn(),
  cancelScheduledNotificationAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
}));
vi.mock('expo-notifications', () => notifications);

const SUBJECT = {
  topic: 'download_update',
  experienceId: '5b0c3f0e-7c1a-4d6e-9a55-0d7a1c2b3e41',
} as const;
const CONTENT = { title: 'Title', body: 'Body', delaySec: 0 };

function subscribeAfterLaunchBy(data: unknown) {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = vi.fn();
  localPush.onMessage(listener);
  return listener;
}

beforeEach(() => void vi.clearAllMocks());

describe('localPush', () => {
  it('cancels by the identifier that it scheduled with', async () => {
    await localPush.schedule(SUBJECT, CONTENT);
    await localPush.schedule(SUBJECT, null);
    const { identifier } = notifications.scheduleNotificationAsync.mock.lastCall![0];
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  it('schedules an immediate notification with a positive interval', async () => {
    await localPush.schedule(SUBJECT, CONTENT);
    expect(notifications.scheduleNotificationAsync.mock.lastCall![0].trigger.seconds).toBe(1);
  });

  it('reports the notification that launched the app', () => {
    expect(subscribeAfterLaunchBy(SUBJECT)).toHaveBeenCalledWith(SUBJECT);
  });

  it('leaves an arrival alert to its own handler', () => {
    expect(subscribeAfterLaunchBy({ stopId: 'stop' })).not.toHaveBeenCalled();
    expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });
});
