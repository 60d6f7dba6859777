import { describe, expect, it, vi } from 'vitest';

import { phonePermissions } from './phonePermissions';

const { audio, notifications } = vi.hoisted(() => ({
  audio: { getRecordingPermissionsAsync: vi.fn(), requestRecordingPermissionsAsync: vi.fn() },
  notifications: { getPermissionsAsync: vi.fn(), requestPermissionsAsync: vi.fn() },
}));
vi.mock('expo-audio', () => audio);
vi.mock('expo-notifications', () => notifications);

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

  it('prompts only for the requested permission', async () => {
    audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await phonePermissions.requestAccess('microphone')).toBe('granted');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
