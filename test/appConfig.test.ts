import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

type ManifestEntry = { $: Record<string, string> };

async function introspectConfig(apiUrl: string) {
  const env = {
    ...process.env,
    NODE_ENV: 'production' as const,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { env },
  );
  return JSON.parse(stdout)._internal.modResults;
}

const { ios, android } = await introspectConfig('https://api.example.com');

it('declares only background audio and location on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

it('has exactly the iOS permission prompts that the app shows', () => {
  const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(promptKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-client adds this one, and strips it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it("has no iOS entitlement but the server's links", () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:api.example.com'],
  });
});

it('requests exactly the Android permissions that the app needs', () => {
  const permissions = (android.manifest.manifest['uses-permission'] as ManifestEntry[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('refuses a release whose API address is not HTTPS', async () => {
  await expect(introspectConfig('http://api.example.com')).rejects.toMatchObject({ code: 1 });
});
