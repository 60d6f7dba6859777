import { expect, it } from 'vitest';

import { formatClock } from './clock';

it.each([
  [90.9, '1:30'],
  [5, '0:05'],
  [-1, '0:00'],
])('%d s reads %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected);
});
