import { computeDestination, type LatLng } from '@cobbletale/domain';

import type { RoutePoint } from '@/components/experience/routeOverlays';
import type { MapCamera } from '@/services/map';

const MAX_ZOOM = 18;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
/** Shows the neighbouring streets of a stop that is framed by itself. */
const SURROUNDINGS_RADIUS_M = 100;

function createFitCamera(points: LatLng[]): MapCamera {
  return { kind: 'fit', points, maxZoom: MAX_ZOOM };
}

function listCircleEdges(centre: LatLng, radiusM: number): LatLng[] {
  return CARDINAL_BEARINGS_DEG.map((bearingDeg) => computeDestination(centre, bearingDeg, radiusM));
}

export function createRouteCamera(points: RoutePoint[]): MapCamera {
  return createFitCamera(points.map(({ position }) => position));
}

/**
 * Frames the next stop and `listenerPosition`. Without a position, it frames that stop alone if
 * `isStopCentred`, else the whole route until a stop is heard, and then the current leg.
 */
export function createWalkCamera(
  points: RoutePoint[],
  listenerPosition: LatLng | null,
  isStopCentred: boolean,
): MapCamera {
  const nextIndex = points.findIndex(({ state }) => state === 'next');
  const next = points[nextIndex];
  if (!next) return createRouteCamera(points);
  if (listenerPosition) {
    const circleEdges = listCircleEdges(next.position, next.stop.triggerRadiusM);
    return createFitCamera([listenerPosition, ...circleEdges]);
  }
  if (isStopCentred) return createFitCamera(listCircleEdges(next.position, SURROUNDINGS_RADIUS_M));
  if (!points.some(({ state }) => state === 'heard')) return createRouteCamera(points);
  const legStartIndex = Math.max(0, nextIndex - 1);
  return createRouteCamera(points.slice(legStartIndex, legStartIndex + 2));
}
