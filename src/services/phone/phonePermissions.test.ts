import { describe, expect, it, vi } from 'vitest';

import { phonePermissions } from './phonePermissions';

const { audio, notifications, phoneAlerts } = vi.hoisted(() => ({
  audio: { getRecordingPermissionsAsync: vi.fn(), requestRecordingPermissionsAsync: vi.fn() },
  notifications: { getPermissionsAsync: vi.fn() },
  phoneAlerts: { requestPermission: vi.fn() },
}));
vi.mock('expo-audio', () => audio);
vi.mock('expo-notifications', () => notifications);
vi.mock('./phoneAlerts', () => ({ phoneAlerts }));

describe('phonePermissions', () => {
  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'reads granted=$granted, canAskAgain=$canAskAgain as $expected',
    async ({ expected, ...response }) => {
      notifications.getPermissionsAsync.mockResolvedValue(response);
      expect(await phonePermissions.getAccess('notifications')).toBe(expected);
    },
  );

  it.each([
    {
      name: 'microphone',
      prompt: audio.requestRecordingPermissionsAsync,
      read: audio.getRecordingPermissionsAsync,
    },
    {
      name: 'notifications',
      prompt: phoneAlerts.requestPermission,
      read: notifications.getPermissionsAsync,
    },
  ] as const)("returns the user's answer to the $name prompt", async ({ name, prompt, read }) => {
    read.mockResolvedValue({ granted: false, canAskAgain: true });
    prompt.mockImplementation(async () => void read.mockResolvedValue({ granted: true }));
    expect(await phonePermissions.requestAccess(name)).toBe('granted');
  });
});
