import {
  computeDistanceM,
  EARTH_RADIUS_M,
  toLatLng,
  toRadians,
  wrapLongitude,
  type LatLng,
} from '../geo';

/** The circle in which a stop triggers. */
export type Geofence = { stopId: string; centre: LatLng; radiusM: number };

export type LocatedStop = {
  id: string;
  lat: number | null;
  lng: number | null;
  triggerRadiusM: number;
};

/** The geofences of the `stops` that have coordinates, in route order. */
export function createGeofences(stops: readonly LocatedStop[]): Geofence[] {
  return stops.flatMap((stop) => {
    const centre = toLatLng(stop);
    return centre ? [{ stopId: stop.id, centre, radiusM: stop.triggerRadiusM }] : [];
  });
}

/** True when `position` is at most `marginM` outside the trigger radius of `stop`. */
export function isNearStop(
  stop: LocatedStop | undefined,
  position: LatLng | null,
  marginM: number,
): boolean {
  const centre = stop && toLatLng(stop);
  if (!stop || !centre || !position) return false;
  return computeDistanceM(centre, position) <= stop.triggerRadiusM + marginM;
}

/** Metres east and north of `origin`, on a plane that is accurate at walking distances. */
function projectToPlane(point: LatLng, origin: LatLng): { x: number; y: number } {
  return {
    x:
      toRadians(wrapLongitude(point.lng - origin.lng)) *
      Math.cos(toRadians(origin.lat)) *
      EARTH_RADIUS_M,
    y: toRadians(point.lat - origin.lat) * EARTH_RADIUS_M,
  };
}

/** The shortest distance from `target` to the straight segment between `from` and `to`. */
export function computeSegmentDistanceM(target: LatLng, from: LatLng, to: LatLng): number {
  const start = projectToPlane(from, target);
  const end = projectToPlane(to, target);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX ** 2 + deltaY ** 2;
  const unclamped =
    lengthSquared === 0 ? 0 : -(start.x * deltaX + start.y * deltaY) / lengthSquared;
  const fraction = Math.min(1, Math.max(0, unclamped));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}
