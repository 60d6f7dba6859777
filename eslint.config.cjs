const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/providers'],
  ['src/runtime'],
  ['src/account'],
  ['src/authoring', 'src/listening'],
  ['src/offline'],
  ['src/design-system', 'src/i18n'],
  ['src/api', 'src/store'],
  ['src/services'],
  ['domain', 'brand'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'android',
    'ios',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { eqeqeq: 'error', 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: {
      // TypeScript checks these.
      'no-undef': 'off',
      'no-unused-vars': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['index.ts', 'app', 'src', 'domain', 'brand', 'server'],
              from: ['dev', 'e2e', 'bench', 'test'],
            },
            { target: ['index.ts', 'app', 'src', 'domain', 'brand'], from: 'server' },
            { target: 'server', from: ['app', 'src'] },
            {
              target: LAYERS.flat().filter((layer) => layer !== 'src/services'),
              from: 'src/services/phone',
            },
          ],
        },
      ],
    },
  },
]);
