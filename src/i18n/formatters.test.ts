import { expect, it } from 'vitest';

import { createFormatters } from './formatters';
import { initialiseI18n } from './setup';

initialiseI18n();

it.each([
  ['en', 'metric', 143, '140 m'],
  ['en', 'metric', 997, '1 km'],
  ['fr', 'metric', 1140, '1,1 km'],
  ['en', 'metric', 8_212_400, '8,212 km'],
  ['en', 'imperial', 30, '100 ft'],
  ['en', 'imperial', 140, '460 ft'],
  ['en', 'imperial', 1140, '0.7 mi'],
] as const)('in %s and %s units, %d m reads %s', (language, units, distanceM, expected) => {
  expect(createFormatters(language, units).formatDistance(distanceM)).toBe(
    expected.replace(' ', '\u00a0'),
  );
});

it('spells out the unit of a spoken distance', () => {
  expect(createFormatters('en', 'imperial').formatSpokenDistance(1140)).toBe('0.7 miles');
});

it.each([
  [0, '0 seconds'],
  [72.9, '1 minute 12 seconds'],
  [120, '2 minutes'],
])('speaks %d s as %s', (durationSec, expected) => {
  expect(createFormatters('en', 'metric').formatSpokenClock(durationSec)).toBe(expected);
});
