import { toRadians } from '@cobbletale/domain';

import { type Attributes, drawPolygon, type Point, WIDTH } from './svg';

/** Metres: x to the right, y up, z away from an unrotated camera. */
export type Vector = readonly [x: number, y: number, z: number];

export type Camera = {
  project: (point: Vector) => Point;
  /** Canvas pixels per metre at `point`. */
  getScale: (point: Vector) => number;
};

export type CameraOptions = {
  position: Vector;
  /** Positive values turn the camera to the right. */
  yawDeg?: number;
  /** In canvas pixels. */
  focalLength: number;
  horizonY: number;
};

const NEAR_PLANE_M = 0.3;

export function rotateAboutY([x, y, z]: Vector, angleDeg: number): Vector {
  const angle = toRadians(angleDeg);
  return [x * Math.cos(angle) - z * Math.sin(angle), y, x * Math.sin(angle) + z * Math.cos(angle)];
}

/** Two-point perspective, so verticals stay vertical. */
export function createCamera({
  position,
  yawDeg = 0,
  focalLength,
  horizonY,
}: CameraOptions): Camera {
  const toCameraSpace = ([x, y, z]: Vector): Vector =>
    rotateAboutY([x - position[0], y - position[1], z - position[2]], yawDeg);
  const getScale = (point: Vector): number =>
    focalLength / Math.max(NEAR_PLANE_M, toCameraSpace(point)[2]);
  function projectPoint(point: Vector): Point {
    const [x, y] = toCameraSpace(point);
    const scale = getScale(point);
    return [WIDTH / 2 + x * scale, horizonY - y * scale];
  }
  return { project: projectPoint, getScale };
}

/** A camera for a model at `origin`, turned anticlockwise (seen from above) by `yawDeg`. */
export function transformCamera(camera: Camera, origin: Vector, yawDeg = 0): Camera {
  function toParentSpace(point: Vector): Vector {
    const [x, y, z] = rotateAboutY(point, yawDeg);
    return [x + origin[0], y + origin[1], z + origin[2]];
  }
  return {
    project: (point) => camera.project(toParentSpace(point)),
    getScale: (point) => camera.getScale(toParentSpace(point)),
  };
}

export function drawFace(
  camera: Camera,
  corners: readonly Vector[],
  fill: string,
  attributes: Attributes = {},
): string {
  return drawPolygon(corners.map(camera.project), fill, attributes);
}
