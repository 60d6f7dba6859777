import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeGuidance, getRelativeDirection, isOnLeg } from './guidance';
import { createPoint, createTourDriver } from './test/tourDriver';

const createFix = (accuracyM: number | null) => ({ ...createPoint(0), accuracyM, timestampMs: 0 });

it.each([
  [100, 100, 'northEast'],
  [-5, 100, 'north'],
  [0, -100, 'south'],
  [-100, 0, 'west'],
])('names the direction %d m east and %d m north as %s', (eastM, northM, expected) => {
  expect(computeGuidance(createFix(5), createPoint(eastM, northM)).compassPoint).toBe(expected);
});

it.each([
  [3, 5, 'here'],
  [3, 70, 'nearby'],
  [60, 70, 'nearby'],
  [12, 8, 'distant'],
  [150, null, 'distant'],
])('calls a stop %d m from a fix with accuracy %s %s', (eastM, accuracyM, expected) => {
  expect(computeGuidance(createFix(accuracyM), createPoint(eastM)).proximity).toBe(expected);
});

it.each([
  [10, 350, 'ahead'],
  [90, 0, 'right'],
  [270, 90, 'behind'],
  [0, 90, 'left'],
])('places the bearing %d on the course %d as %s', (bearingDeg, courseDeg, expected) => {
  expect(getRelativeDirection(bearingDeg, courseDeg)).toBe(expected);
});

describe('the course', () => {
  it('is unknown after a displacement that GPS error explains', () => {
    const tour = createTourDriver();
    tour.sendFix(80, 20);
    tour.sendFix(110, 20);
    expect(tour.state.course?.bearingDeg).toBeNull();
  });

  it('is forgotten when the listener stands still', () => {
    const tour = createTourDriver();
    tour.sendFix(80);
    tour.sendFix(110);
    tour.nowMs += 30_000;
    tour.sendFix(110);
    expect(tour.state.course?.bearingDeg).toBeNull();
  });
});

describe('a leg', () => {
  it('includes every corner of a street grid between its ends', () => {
    const offsetM = fc.integer({ min: -1000, max: 1000 });
    const fraction = fc.nat(100).map((percent) => percent / 100);
    fc.assert(
      fc.property(offsetM, offsetM, fraction, fraction, (eastM, northM, eastPart, northPart) => {
        const corner = createPoint(eastM * eastPart, northM * northPart);
        expect(isOnLeg(corner, createPoint(0), createPoint(eastM, northM))).toBe(true);
      }),
    );
  });

  it.each([
    [-150, 0],
    [150, 300],
    [360, 0],
  ])('of 300 m eastwards excludes the point %d m east and %d m north', (eastM, northM) => {
    expect(isOnLeg(createPoint(eastM, northM), createPoint(0), createPoint(300))).toBe(false);
  });
});
