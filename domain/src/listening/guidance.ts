import { computeBearingDeg, computeDistanceM, type LatLng } from '../geo';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;
const DISTANCE_MILESTONES_M = [50, 100, 200, 400, 800];

export type Guidance = {
  distanceM: number;
  bearingDeg: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
};

export function computeGuidance(from: LatLng, to: LatLng): Guidance {
  const bearingDeg = computeBearingDeg(from, to);
  return {
    distanceM: computeDistanceM(from, to),
    bearingDeg,
    compassPoint: COMPASS_POINTS[Math.round(bearingDeg / DEGREES_PER_POINT)] ?? 'north',
  };
}

/** The smallest milestone that `distanceM` is within, or Infinity beyond them all. */
export function getDistanceMilestoneM(distanceM: number): number {
  return DISTANCE_MILESTONES_M.find((milestoneM) => distanceM <= milestoneM) ?? Infinity;
}
