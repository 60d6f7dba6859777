import { computeDestination } from '@cobbletale/domain';
import { expect, it } from 'vitest';

import { initialiseI18n } from '@/i18n/setup';

import { describeDistance } from './describeDistance';

initialiseI18n();

it.each([
  [null, 0, 'Right here'],
  [null, 400, '400 m away'],
  [null, 90_000, '90000 m away'],
  ['Lisbon', 0, 'In the centre'],
  ['Lisbon', 400, '400 m from centre'],
  ['Lisbon', 90_000, null],
])('with the city %s, describes %d m as %s', (cityName, distanceM, expected) => {
  const origin = { lat: 38.72, lng: -9.14, cityName };
  const start = computeDestination(origin, 0, distanceM);
  expect(describeDistance(origin, start, (metres) => `${Math.round(metres)} m`)).toBe(expected);
});
