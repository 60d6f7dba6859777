import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const setupFiles = ['test/seedProperties.ts'];

// Vitest runs `*.test.ts` on Node. Jest runs `*.test.tsx`, which need the React Native presets.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          setupFiles,
          testTimeout: 60_000,
          include: ['{domain,src,dev,test}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          setupFiles,
          include: ['server/**/*.test.ts'],
          globalSetup: ['server/test/globalSetup.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
