import { expect, it } from 'vitest';

import { measurePeakLevel } from './audioLevel';

const SILENCE_DB = -160;

it('reports an empty meter before the first sample', () => {
  expect(measurePeakLevel([])).toEqual({ fraction: 0, verdict: 'quiet' });
});

it('holds a peak through a short silence', () => {
  expect(measurePeakLevel([0, SILENCE_DB])).toEqual({ fraction: 1, verdict: 'loud' });
});

it('releases a peak after 15 samples', () => {
  const speechDb = Array.from({ length: 15 }, () => -11);
  expect(measurePeakLevel([0, ...speechDb])).toEqual({ fraction: 0.8, verdict: 'good' });
});
