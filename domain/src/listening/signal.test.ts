import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { classifySignal, updateSignalQuality, type SignalQuality } from './signal';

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
      quality: inputs.lastFix ? updateSignalQuality(null, inputs.lastFix) : null,
      startedAtMs: 0,
      nowMs: 60_000,
      ...inputs,
    }),
  ).toBe(expected);
});

describe('the quality', () => {
  /** Whether the quality is weak after each of `accuraciesM`, which come a second apart. */
  function listWeakStates(accuraciesM: number[]) {
    let quality: SignalQuality | null = null;
    return accuraciesM.map((accuracyM, second) => {
      quality = updateSignalQuality(quality, createFix(accuracyM, second * 1000));
      return quality.isWeak;
    });
  }

  it('turns weak on the third weak fix in a row', () => {
    expect(listWeakStates([5, 70, 5, 70, 70, 70]).indexOf(true)).toBe(5);
  });

  it('stays weak through any runs of good fixes shorter than 10 s', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(10)), (runLengths) => {
        const accuraciesM = runLengths.flatMap((length) => [70, ...Array(length).fill(45)]);
        expect(listWeakStates(accuraciesM)).not.toContain(false);
      }),
    );
  });

  it('recovers after 10 s of good fixes', () => {
    expect(listWeakStates([70, ...Array(11).fill(5)]).at(-1)).toBe(false);
  });
});
