// Replaces the native modules that jest-expo leaves out. Import this file before any app code.
import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

// `nativeStyles.ts` registers the compiled styles instead.
jest.mock('../../global.css', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// Completed at this path, because expo-router's testing library mocks Reanimated with it again.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

// FlashList 2.0.2's own `jestSetup` mocks the same module, but also makes `FlashList` undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/expoNotifications'));
jest.mock('react-native-maps', () => jest.requireActual('./mocks/reactNativeMaps'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomBytes,
}));
