import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeDistanceM } from '../geo';
import { createStopDetector, detectStops } from './stopDetector';
import { createPoint } from './test/tourDriver';

type Step = { east: number; north?: number; accuracyM?: number | null; second?: number };

function createGeofence(stopId: string, east: number, north = 0) {
  return { stopId, centre: createPoint(east, north), radiusM: 30 };
}

/** Returns each detection as `kind stopId at fixIndex`. */
function listDetections(
  steps: Step[],
  geofences = [createGeofence('a', 0)],
  disarmedStopIds: string[] = [],
) {
  let detector = createStopDetector(geofences, disarmedStopIds);
  return steps.flatMap(({ east, north = 0, accuracyM = 5, second }, index) => {
    const result = detectStops(detector, {
      ...createPoint(east, north),
      accuracyM,
      timestampMs: (second ?? index) * 1000,
    });
    detector = result.detector;
    return result.detections.map(({ kind, stopId }) => `${kind} ${stopId} at ${index}`);
  });
}

const createSteps = (...easts: number[]) => easts.map((east) => ({ east }));

describe('arrival', () => {
  it('fires on the second consecutive fix inside the radius', () => {
    expect(listDetections(createSteps(20, 20))).toEqual(['arrived a at 1']);
  });

  it('restarts the run after a fix outside the radius', () => {
    expect(listDetections(createSteps(20, 31, 20, 20))).toEqual(['arrived a at 3']);
  });

  it.each([51, 0, -1, null])('restarts the run after a fix with accuracy %s', (accuracyM) => {
    expect(listDetections([{ east: 0 }, { east: 0, accuracyM }, { east: 0 }])).toEqual([]);
  });

  it('accepts an accuracy of exactly 50 m', () => {
    expect(
      listDetections([
        { east: 0, accuracyM: 50 },
        { east: 0, accuracyM: 50 },
      ]),
    ).toEqual(['arrived a at 1']);
  });

  it('does not count a repeated timestamp twice', () => {
    expect(
      listDetections([
        { east: 0, second: 1 },
        { east: 0, second: 1 },
      ]),
    ).toEqual([]);
  });

  it('fires once when the position oscillates at the edge', () => {
    expect(listDetections(createSteps(28, 28, 33, 28, 28, 90, 28, 28))).toEqual(['arrived a at 1']);
  });

  it('skips a disarmed stop', () => {
    expect(listDetections(createSteps(0, 0), undefined, ['a'])).toEqual([]);
  });

  it('reports overlapping stops in route order', () => {
    expect(
      listDetections(createSteps(18, 18), [createGeofence('a', 0), createGeofence('b', 20)]),
    ).toEqual(['arrived a at 1', 'arrived b at 1']);
  });

  it('agrees with a direct reading of the rule on any track', () => {
    const stepArbitrary = fc.record({
      east: fc.integer({ min: -60, max: 60 }),
      accuracyM: fc.integer({ min: 1, max: 70 }),
    });
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 30 }), (steps) => {
        const isInside = steps.map(
          ({ east, accuracyM }) =>
            accuracyM <= 50 && computeDistanceM(createPoint(0), createPoint(east)) <= 30,
        );
        const expectedIndex = isInside.findIndex((inside, index) => inside && isInside[index - 1]);
        const arrivals = listDetections(steps).filter((detection) =>
          detection.startsWith('arrived'),
        );
        expect(arrivals).toEqual(expectedIndex < 0 ? [] : [`arrived a at ${expectedIndex}`]);
      }),
    );
  });
});

describe('a missed stop', () => {
  it('is reported when sparse fixes jump over it', () => {
    expect(listDetections(createSteps(-70, 70, 140))).toEqual(['passed a at 1']);
  });

  it('is reported when weak fixes go through it', () => {
    const steps = [-40, 0, 40, 80, 120].map((east) => ({ east, north: 50, accuracyM: 70 }));
    expect(listDetections(steps)).toEqual(['passed a at 4']);
  });

  it('is not reported for a track one street away', () => {
    expect(listDetections([-100, 0, 100, 200].map((east) => ({ east, north: 70 })))).toEqual([]);
  });

  it('is not reported because of one very coarse fix', () => {
    expect(
      listDetections([{ east: -200 }, { east: 200, accuracyM: 1500 }, { east: -200 }]),
    ).toEqual([]);
  });

  it('stays armed', () => {
    expect(listDetections(createSteps(-70, 70, 0, 0))).toEqual(['passed a at 1', 'arrived a at 3']);
  });
});

describe('a loop', () => {
  const loop = [
    createGeofence('first', 0),
    createGeofence('middle', 300),
    createGeofence('last', 10),
  ];

  it('offers only the first stop at its start', () => {
    expect(listDetections(createSteps(5, 5, 45, 5, 5), loop)).toEqual(['arrived first at 1']);
  });

  it('offers only the first stop to a listener who sampled another from home', () => {
    expect(listDetections(createSteps(-200, -150, 5, 5), loop, ['middle'])).toEqual([
      'arrived first at 3',
    ]);
  });

  it('arms the last stop once the listener has left it', () => {
    expect(listDetections(createSteps(5, 5, 80, 120, 5, 5), loop)).toEqual([
      'arrived first at 1',
      'arrived last at 5',
    ]);
  });

  it('does not arm the last stop on the way to the start', () => {
    expect(listDetections(createSteps(-200, -150, 5, 5), loop)).toEqual(['arrived first at 3']);
  });

  it('arms the last stop for a listener who joins in the middle', () => {
    expect(listDetections(createSteps(300, 300, 35, 35), loop)).toEqual([
      'arrived middle at 1',
      'arrived last at 3',
    ]);
  });

  it('arms the last stop after a restart at the end of the walk', () => {
    expect(listDetections(createSteps(5, 5), loop, ['first', 'middle'])).toEqual([
      'arrived last at 1',
    ]);
  });
});

describe('a dwell on weak fixes', () => {
  const createWeakSteps = (east: number, length: number): Step[] =>
    Array.from({ length }, () => ({ east, accuracyM: 70 }));

  it('is reported once, after 15 s inside the radius', () => {
    expect(listDetections(createWeakSteps(10, 90))).toEqual(['nearby a at 15']);
  });

  it('continues through fixes that scatter just outside', () => {
    expect(listDetections([...createWeakSteps(10, 8), ...createWeakSteps(45, 8)])).toEqual([
      'nearby a at 15',
    ]);
  });

  it('restarts after a fix well outside', () => {
    const steps = [
      ...createWeakSteps(10, 10),
      ...createWeakSteps(80, 1),
      ...createWeakSteps(10, 10),
    ];
    expect(listDetections(steps)).toEqual([]);
  });

  it('does not begin outside the radius', () => {
    expect(listDetections(createWeakSteps(45, 90))).toEqual([]);
  });
});
