const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@backpackapp-io',
  '@gorhom',
  '@shopify/flash-list',
  'kdbush',
  'supercluster',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Libraries need neither NativeWind's plugin nor, with Reanimated mocked, the slow worklets one. */
const LIBRARY_BABEL_OPTIONS = {
  configFile: false,
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
};

function createProject({ watchPlugins, ...preset }) {
  const { [SCRIPT_PATTERN]: scriptTransform, ...assetTransforms } = preset.transform;
  const caller = { ...scriptTransform[1].caller, engine: 'hermes' };
  return {
    ...preset,
    // Vitest runs `*.test.ts`.
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: {
      ...assetTransforms,
      [`/node_modules/.+${SCRIPT_PATTERN}`]: ['babel-jest', { ...LIBRARY_BABEL_OPTIONS, caller }],
      [SCRIPT_PATTERN]: ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(createProject),
  // One worker per platform, also on two cores, where Jest would use one.
  maxWorkers: 2,
  // With a cold cache, a test that first renders a component also compiles it.
  testTimeout: 180_000,
};
