import { expect, it } from 'vitest';

import { computeGuidance } from './guidance';
import { createPoint } from './test/tourDriver';

it.each([
  [100, 100, 'northEast'],
  [-5, 100, 'north'],
  [0, -100, 'south'],
  [-100, 0, 'west'],
])('names the direction %d m east and %d m north as %s', (eastM, northM, expected) => {
  expect(computeGuidance(createPoint(0), createPoint(eastM, northM)).compassPoint).toBe(expected);
});
