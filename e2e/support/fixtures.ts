import { test as base, expect } from '@playwright/test';

/** Chromium logs every refused or aborted request, which tests cause on purpose. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** Fails a test whose page throws, or logs an error or a warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !FAILED_REQUEST_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
