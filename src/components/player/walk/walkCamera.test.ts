import { computeDestination, computeDistanceM, type Stop } from '@cobbletale/domain';
import { describe, expect, it } from 'vitest';

import type { RoutePoint } from '@/components/experience/routeOverlays';
import { resolveCamera } from '@/services/mapCamera';

import { createWalkCamera } from './walkCamera';

const FRAME = { width: 320, height: 200, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

const createPosition = (eastM: number) => computeDestination({ lat: 10, lng: 10 }, 90, eastM);

/** Stops 300 m apart. */
const createPoints = (...states: RoutePoint['state'][]) =>
  states.map((state, index) => ({
    stop: { triggerRadiusM: 30 } as Stop,
    position: createPosition(index * 300),
    state,
  }));

it('frames a listener whose position is known', () => {
  expect(createWalkCamera(createPoints('next', 'later'), createPosition(-90), true)).toMatchObject({
    points: expect.arrayContaining([createPosition(-90)]),
  });
});

describe('without a position', () => {
  it('frames the whole route until a stop is heard', () => {
    expect(createWalkCamera(createPoints('next', 'later', 'later'), null, false)).toMatchObject({
      points: [0, 300, 600].map(createPosition),
    });
  });

  it('frames the leg to the next stop once one is heard', () => {
    const points = createPoints('heard', 'heard', 'next', 'later');
    expect(createWalkCamera(points, null, false)).toMatchObject({
      points: [300, 600].map(createPosition),
    });
  });

  it('centres the next stop when asked to', () => {
    const camera = createWalkCamera(createPoints('heard', 'next', 'later', 'later'), null, true);
    const { centre } = resolveCamera(camera, FRAME);
    expect(computeDistanceM(centre, createPosition(300))).toBeLessThan(1);
  });
});
