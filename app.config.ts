import tokens from '@cobbletale/brand/tokens.json' with { type: 'json' };
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins.js';

import englishPrompts from './src/i18n/native/en.json' with { type: 'json' };

const APP_ID = 'app.cobbletale';
const { ground, accent } = tokens.colors;
const prompts = englishPrompts.ios;

/** The server's host when it has HTTPS, so that its share links can open the app. */
function getLinkHost(apiUrl = ''): string | null {
  if (/^https:\/\//i.test(apiUrl)) return new URL(apiUrl).hostname;
  if (process.env.NODE_ENV === 'production') {
    throw new Error(
      `A release needs EXPO_PUBLIC_API_URL to be an https:// URL, but it is "${apiUrl}"`,
    );
  }
  return null;
}

/** Removes what libraries add and the app never uses: background fetch and remote push. */
function withoutUnusedCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithoutFetch = withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['audio', 'location'];
    return mod;
  });
  return withEntitlementsPlist(configWithoutFetch, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

export default function createAppConfig(): ExpoConfig {
  const linkHost = getLinkHost(process.env.EXPO_PUBLIC_API_URL?.trim());
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

  return withoutUnusedCapabilities({
    name: 'Cobbletale',
    slug: 'cobbletale',
    version: '1.1.0',
    scheme: 'cobbletale',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: ground,
    icon: './assets/icon.png',
    locales: {
      en: './src/i18n/native/en.json',
      es: './src/i18n/native/es.json',
      fr: './src/i18n/native/fr.json',
    },
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ground },
      // expo-task-manager schedules persistent jobs, which crash without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // WRITE_EXTERNAL_STORAGE stays, because the camera picker requires it below Android 10.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
      ],
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost, pathPrefix: '/e/' }],
            },
          ]
        : [],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: ground },
      ],
      [
        'expo-audio',
        {
          enableBackgroundPlayback: true,
          microphonePermission: prompts.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-location',
        {
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: prompts.NSPhotoLibraryUsageDescription,
          cameraPermission: prompts.NSCameraUsageDescription,
          microphonePermission: prompts.NSMicrophoneUsageDescription,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: accent }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'es', 'fr'] }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    experiments: { typedRoutes: true },
    extra: {
      hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
  });
}
