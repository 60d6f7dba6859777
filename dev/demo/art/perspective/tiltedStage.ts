import { toRadians } from '@cobbletale/domain';

import {
  createStage,
  HEIGHT,
  type Lighting,
  type Point,
  rotateAboutY,
  type Stage,
  subtractVectors,
  type Vector,
  WIDTH,
} from '../kit';

export type TiltedCameraOptions = {
  position: Vector;
  yawDeg: number;
  /** Positive values look up. */
  pitchDeg: number;
  focalLength: number;
  /** 0 is rectilinear; 1 is stereographic, which holds a whole interior. */
  fisheye: number;
};

const MIN_DEPTH_M = 0.3;

/** `createStage` in three-point perspective, with the view's axis at the canvas centre. */
export function createTiltedStage(
  { position, yawDeg, pitchDeg, focalLength, fisheye }: TiltedCameraOptions,
  lighting: Lighting,
): Stage {
  const [sine, cosine] = [Math.sin(toRadians(pitchDeg)), Math.cos(toRadians(pitchDeg))];
  function toCameraSpace(point: Vector): Vector {
    const [x, y, z] = rotateAboutY(subtractVectors(point, position), yawDeg);
    return [x, y * cosine - z * sine, y * sine + z * cosine];
  }
  function getScale(point: Vector): number {
    const [x, y, z] = toCameraSpace(point);
    return (focalLength * (1 + fisheye)) / Math.max(MIN_DEPTH_M, z + fisheye * Math.hypot(x, y, z));
  }
  function projectPoint(point: Vector): Point {
    const [x, y] = toCameraSpace(point);
    const scale = getScale(point);
    return [WIDTH / 2 + x * scale, HEIGHT / 2 - y * scale];
  }
  return {
    ...createStage({ position, focalLength, horizonY: 0 }, lighting),
    project: projectPoint,
    getScale,
  };
}
