import {
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
  wrapLongitude,
  type Bounds,
  type LatLng,
} from '@cobbletale/domain';

import type { MapFrame, MapPose } from './map';

export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.051129;

export type Point = { x: number; y: number };

/** Web Mercator: `x` runs east and `y` south, each from 0 to 1. */
export function toWorldPoint({ lat, lng }: LatLng): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(toRadians(clampedLat))) / (2 * Math.PI),
  };
}

export function fromWorldPoint({ x, y }: Point): LatLng {
  return {
    lat: toDegrees(Math.atan(Math.sinh(2 * Math.PI * (0.5 - y)))),
    lng: wrapLongitude((x - 0.5) * 360),
  };
}

/** The offset of `position` from `origin` in world units, the shorter way round the globe. */
export function computeWorldOffset(origin: LatLng, position: LatLng): Point {
  return {
    x: wrapLongitude(position.lng - origin.lng) / 360,
    y: toWorldPoint(position).y - toWorldPoint(origin).y,
  };
}

/** The width of the whole world in screen points. */
export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function computeMetresPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / computeWorldSize(zoom);
}

/** The screen point that shows a pose's `centre`. */
export function getFrameCentre({ width, height, padding }: MapFrame): Point {
  return {
    x: (padding.left + width - padding.right) / 2,
    y: (padding.top + height - padding.bottom) / 2,
  };
}

export function toScreenPoint(position: LatLng, pose: MapPose, frame: MapFrame): Point {
  const offset = computeWorldOffset(pose.centre, position);
  const worldSize = computeWorldSize(pose.zoom);
  const frameCentre = getFrameCentre(frame);
  return { x: frameCentre.x + offset.x * worldSize, y: frameCentre.y + offset.y * worldSize };
}

export function fromScreenPoint(point: Point, pose: MapPose, frame: MapFrame): LatLng {
  const worldCentre = toWorldPoint(pose.centre);
  const worldSize = computeWorldSize(pose.zoom);
  const frameCentre = getFrameCentre(frame);
  return fromWorldPoint({
    x: worldCentre.x + (point.x - frameCentre.x) / worldSize,
    y: worldCentre.y + (point.y - frameCentre.y) / worldSize,
  });
}

export function computeBounds(pose: MapPose, frame: MapFrame): Bounds {
  const northWest = fromScreenPoint({ x: 0, y: 0 }, pose, frame);
  const southEast = fromScreenPoint({ x: frame.width, y: frame.height }, pose, frame);
  const showsEveryLongitude = frame.width >= computeWorldSize(pose.zoom);
  return {
    west: showsEveryLongitude ? -180 : northWest.lng,
    south: southEast.lat,
    east: showsEveryLongitude ? 180 : southEast.lng,
    north: northWest.lat,
  };
}
