import { computeBearingDeg, computeDestination, computeDistanceM, type LatLng } from '../geo';
import { getAccuracyM, type Fix } from './fix';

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
const RELATIVE_DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;
const DISTANCE_MILESTONES_M = [50, 100, 200, 400, 800];
const HERE = { maxDistanceM: 8, maxAccuracyM: 20 };
/** However coarse the fix, a stop beyond this is not called nearby. */
const MAX_NEARBY_DISTANCE_M = 100;
const LEG_MARGIN = { sideM: 100, overshootM: 40 };

export type Guidance = {
  distanceM: number;
  /** The error of `distanceM`. Infinity when it is unknown. */
  accuracyM: number;
  bearingDeg: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  /** Unless it is `distant`, GPS error decides the bearing. */
  proximity: 'here' | 'nearby' | 'distant';
};

/** The one of `sectors`, equal and listed clockwise from 0°, that holds `angleDeg` in [0, 360). */
function selectSector<Name>(sectors: readonly [Name, ...Name[]], angleDeg: number): Name {
  return sectors[Math.round((angleDeg / 360) * sectors.length)] ?? sectors[0];
}

function classifyProximity(distanceM: number, accuracyM: number): Guidance['proximity'] {
  if (distanceM < HERE.maxDistanceM && accuracyM <= HERE.maxAccuracyM) return 'here';
  return distanceM < Math.min(accuracyM, MAX_NEARBY_DISTANCE_M) ? 'nearby' : 'distant';
}

export function computeGuidance(from: Fix, to: LatLng): Guidance {
  const distanceM = computeDistanceM(from, to);
  const accuracyM = getAccuracyM(from);
  const bearingDeg = computeBearingDeg(from, to);
  return {
    distanceM,
    accuracyM,
    bearingDeg,
    compassPoint: selectSector(COMPASS_POINTS, bearingDeg),
    proximity: classifyProximity(distanceM, accuracyM),
  };
}

/** Where `bearingDeg` lies for someone who travels along `courseDeg`. */
export function getRelativeDirection(
  bearingDeg: number,
  courseDeg: number,
): (typeof RELATIVE_DIRECTIONS)[number] {
  return selectSector(RELATIVE_DIRECTIONS, (bearingDeg - courseDeg + 360) % 360);
}

/**
 * True when `position` is plausibly on the way from `start` to `end`. The streets are unknown, so
 * this uses the circle with the leg as its diameter, which holds every path with one right angle.
 */
export function isOnLeg(position: LatLng, start: LatLng, end: LatLng): boolean {
  const lengthM = computeDistanceM(start, end);
  const midpoint = computeDestination(start, computeBearingDeg(start, end), lengthM / 2);
  return (
    computeDistanceM(midpoint, position) <= lengthM / 2 + LEG_MARGIN.sideM &&
    computeDistanceM(start, position) <= lengthM + LEG_MARGIN.overshootM
  );
}

/** The smallest milestone that `distanceM` is within, or Infinity beyond them all. */
export function getDistanceMilestoneM(distanceM: number): number {
  return DISTANCE_MILESTONES_M.find((milestoneM) => distanceM <= milestoneM) ?? Infinity;
}
