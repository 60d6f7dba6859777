import { expect, it } from 'vitest';

import { createFormatters, formatClock } from './formatters';
import { initialiseI18n } from './setup';

initialiseI18n();

it.each([
  ['en', 'metric', 143, '140 m'],
  ['en', 'metric', 997, '1 km'],
  ['fr', 'metric', 1140, '1,1 km'],
  ['en', 'metric', 8_212_400, '8,212 km'],
  ['en', 'imperial', 140, '460 ft'],
  ['en', 'imperial', 1140, '0.7 mi'],
] as const)('in %s and %s units, %d m reads %s', (language, units, distanceM, expected) => {
  expect(createFormatters(language, units).formatDistance(distanceM)).toBe(
    expected.replace(' ', '\u00a0'),
  );
});

it.each([
  [90.9, '1:30'],
  [5, '0:05'],
  [-1, '0:00'],
])('%d s reads %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected);
});
