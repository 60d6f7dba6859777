export type LatLng = { lat: number; lng: number };

export const EARTH_RADIUS_M = 6371008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any longitude into the range [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng >= -180 && lng < 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Haversine distance in metres. */
export function computeDistanceM(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing in degrees clockwise from north, in the range [0, 360). */
export function computeBearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLng = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point `distanceM` from `origin` along the great circle with initial bearing `bearingDeg`. */
export function computeDestination(origin: LatLng, bearingDeg: number, distanceM: number): LatLng {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: wrapLongitude(origin.lng + toDegrees(deltaLng)) };
}

/** Narrows nullable coordinates, as on a stop, to a point; null when either is missing. */
export function toLatLng({ lat, lng }: { lat: number | null; lng: number | null }): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}
