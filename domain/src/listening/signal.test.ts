import { expect, it } from 'vitest';

import { classifySignal } from './signal';

const createFix = (accuracyM: number | null, timestampMs = 59_000) => ({
  lat: 0,
  lng: 0,
  accuracyM,
  timestampMs,
});

it.each([
  { expected: 'good', lastFix: createFix(50) },
  { expected: 'weak', lastFix: createFix(51) },
  { expected: 'weak', lastFix: createFix(null) },
  { expected: 'lost', lastFix: createFix(5, 30_000) },
  { expected: 'lost' },
  { expected: 'searching', startedAtMs: 55_000 },
  { expected: 'suspended', isSuspended: true },
  { expected: 'denied', access: 'denied' },
  { expected: 'services_off', access: 'services_off' },
  { expected: 'approximate', access: 'approximate', lastFix: createFix(3000) },
] as const)('classifies the signal as $expected', ({ expected, ...inputs }) => {
  expect(
    classifySignal({
      access: 'granted',
      isSuspended: false,
      lastFix: null,
      startedAtMs: 0,
      nowMs: 60_000,
      ...inputs,
    }),
  ).toBe(expected);
});
