import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeDestination } from './geo';
import { computeDurationMin, computeRouteDistanceM } from './routeMetrics';

describe('computeRouteDistanceM', () => {
  it('measures a degree of the equator across the antimeridian', () => {
    expect(
      computeRouteDistanceM([
        { lat: 0, lng: 179.5 },
        { lat: 0, lng: -179.5 },
      ]),
    ).toBe(111_195);
  });

  it('sums the legs of any route', () => {
    const legArbitrary = fc.record({ bearingDeg: fc.nat(359), distanceM: fc.nat(2000) });
    fc.assert(
      fc.property(fc.array(legArbitrary), (legs) => {
        const points = [{ lat: 48.85, lng: 2.35 }];
        for (const { bearingDeg, distanceM } of legs)
          points.push(computeDestination(points.at(-1)!, bearingDeg, distanceM));
        expect(computeRouteDistanceM(points)).toBe(
          legs.reduce((total, leg) => total + leg.distanceM, 0),
        );
      }),
    );
  });
});

describe('computeDurationMin', () => {
  it.each([
    [750, 120, 12],
    [750, 121, 13],
    [25, 40, 1],
    [0, 0, 0],
  ])('rounds %d m and %d s up to %d min', (distanceM, audioSec, expected) => {
    expect(computeDurationMin(distanceM, audioSec)).toBe(expected);
  });
});
