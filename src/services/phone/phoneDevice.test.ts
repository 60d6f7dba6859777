import { AccessibilityInfo, AppState, type HostInstance } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import { createPhoneDevice } from './phoneDevice';

const listenersByEvent = vi.hoisted(() => new Map<string, (event: unknown) => void>());

vi.mock('expo-linking', () => ({ openSettings: vi.fn() }));
vi.mock('react-native', () => {
  function addEventListener(name: string, listener: (event: unknown) => void) {
    listenersByEvent.set(name, listener);
    return { remove: () => listenersByEvent.delete(name) };
  }
  return {
    AppState: { addEventListener },
    AccessibilityInfo: {
      addEventListener,
      isScreenReaderEnabled: async () => true,
      announceForAccessibilityWithOptions: vi.fn(),
      sendAccessibilityEvent: vi.fn(),
    },
  };
});

const device = createPhoneDevice();

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  AppState.currentState = 'active';
});

it('resolves an announcement when the screen reader has finished it', async () => {
  const announcement = device.announce('Arrived');
  listenersByEvent.get('announcementFinished')!({ announcement: 'Arrived' });
  await announcement;
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Arrived', {
    queue: true,
  });
});

it('waits for the announcements queued before it', async () => {
  const onSpoken = vi.fn();
  void device.announce('x'.repeat(100));
  void device.announce('Arrived').then(onSpoken);
  await vi.advanceTimersByTimeAsync(7000);
  expect(onSpoken).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(onSpoken).toHaveBeenCalled();
});

it('does not wait for a timer in the background', async () => {
  AppState.currentState = 'background';
  await expect(device.announce('Arrived')).resolves.toBeUndefined();
});

it('focuses a mounted view', () => {
  const view = { isConnected: true } as HostInstance;
  device.focusView(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

it('does not focus an unmounted view', () => {
  device.focusView({ isConnected: false } as HostInstance);
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
