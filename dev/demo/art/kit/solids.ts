import { toDegrees } from '@cobbletale/domain';

import { type Camera, drawFace, rotateAboutY, type Vector } from './camera';
import { createLinearGradient, type GradientStop } from './paint';
import {
  addVectors,
  computeDotProduct,
  sortFarToNear,
  type Stage,
  subtractVectors,
  transformStage,
} from './stage';
import { drawGroup, drawLine, interpolateValue, mapRange, type Point, type Svg } from './svg';

/** Metres in a facade's plane, with y up. */
export type Rectangle = readonly [left: number, bottom: number, width: number, height: number];
/** A stage whose z = 0 plane is one wall, spanning x from 0 to `width`. */
export type Wall = Stage & { width: number };

const ORIGIN: Vector = [0, 0, 0];
const GRADIENT_MIN_HEIGHT_M = 2.5;

export function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}

export function getCorners([left, bottom, width, height]: Rectangle): Point[] {
  return [
    [left, bottom],
    [left + width, bottom],
    [left + width, bottom + height],
    [left, bottom + height],
  ];
}

/** The upper half of an ellipse, anticlockwise. */
export function createArc([x, y]: Point, radiusX: number, radiusY: number, count = 17): Point[] {
  return mapRange(count, (_, fraction) => [
    x + radiusX * Math.cos(fraction * Math.PI),
    y + radiusY * Math.sin(fraction * Math.PI),
  ]);
}

/** A round-headed outline that fills the rectangle. */
export function createArch([left, bottom, width, height]: Rectangle): Point[] {
  const radius = width / 2;
  return [
    [left, bottom],
    [left + width, bottom],
    ...createArc([left + radius, bottom + height - radius], radius, radius),
  ];
}

export function toVectors(outline: readonly Point[], z = 0): Vector[] {
  return outline.map(([x, y]) => [x, y, z]);
}

export function computeCentre(corners: readonly Vector[]): Vector {
  const [x, y, z] = corners.reduce(addVectors);
  return [x / corners.length, y / corners.length, z / corners.length];
}

/** The unit normal on the side from which the corners run anticlockwise. */
function computeNormal([
  first = ORIGIN,
  second = ORIGIN,
  third = ORIGIN,
]: readonly Vector[]): Vector {
  const [ax, ay, az] = subtractVectors(third, first);
  const [bx, by, bz] = subtractVectors(second, first);
  const [x, y, z] = [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
  const length = Math.hypot(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

function isFrontFacing(stage: Stage, corners: readonly Vector[]): boolean {
  return (
    computeDotProduct(computeNormal(corners), subtractVectors(stage.eye, computeCentre(corners))) >
    0
  );
}

/** A lit, two-sided polygon. */
export function drawSurface(stage: Stage, corners: readonly Vector[], colour: string): string {
  const frontNormal = computeNormal(corners);
  const normal = isFrontFacing(stage, corners) ? frontNormal : subtractVectors(ORIGIN, frontNormal);
  const [x, y, z] = computeCentre(corners);
  const heights = corners.map((corner) => corner[1]);
  const [bottom, top] = [Math.min(...heights), Math.max(...heights)];
  if (top - bottom < GRADIENT_MIN_HEIGHT_M)
    return drawFace(stage, corners, stage.shadeColour(colour, [x, y, z], normal));
  const stops = mapRange(5, (_, fraction): GradientStop => [
    fraction,
    stage.shadeColour(colour, [x, interpolateValue(top, bottom, fraction), z], normal),
  ]);
  return drawFace(stage, corners, createLinearGradient(stops));
}

export function drawPanel(stage: Stage, rectangle: Rectangle, colour: string, z = 0): string {
  return drawSurface(stage, toVectors(getCorners(rectangle), z), colour);
}

/** A panel that ignores the lighting, for light sources and shadows. */
export function drawUnlitPanel(camera: Camera, rectangle: Rectangle, fill: string, z = 0): string {
  return drawFace(camera, toVectors(getCorners(rectangle), z), fill);
}

/** An anticlockwise `outline` that stands `relief` metres out of the plane z = 0. */
export function drawExtrusion(
  stage: Stage,
  outline: readonly Point[],
  relief: number,
  colour: string,
): Svg {
  const sides = listPairs([...outline, ...outline.slice(0, 1)])
    .map(([from, to]) => [...toVectors([from, to]), ...toVectors([to, from], -relief)])
    .filter((side) => isFrontFacing(stage, side));
  return [...sortFarToNear(stage, sides, computeCentre), toVectors(outline, -relief)].map((face) =>
    drawSurface(stage, face, colour),
  );
}

export function drawBox(stage: Stage, rectangle: Rectangle, relief: number, colour: string): Svg {
  return drawExtrusion(stage, getCorners(rectangle), relief, colour);
}

export function drawUnlitRod(
  camera: Camera,
  points: readonly Vector[],
  thicknessM: number,
  colour: string,
): string {
  return drawLine(
    points.map(camera.project),
    colour,
    thicknessM * camera.getScale(computeCentre(points)),
  );
}

export function drawRod(
  stage: Stage,
  points: readonly Vector[],
  thicknessM: number,
  colour: string,
): string {
  return drawUnlitRod(
    stage,
    points,
    thicknessM,
    stage.shadeColour(colour, computeCentre(points), [0, 0, -1]),
  );
}

/** The visible walls of a convex plan of [x, z] corners, listed left to right along its front. */
export function listVisibleWalls(stage: Stage, plan: readonly Point[]): Wall[] {
  const walls = listPairs(plan).map(([[fromX, fromZ], [toX, toZ]]) => ({
    ...transformStage(stage, [fromX, 0, fromZ], toDegrees(Math.atan2(toZ - fromZ, toX - fromX))),
    width: Math.hypot(toX - fromX, toZ - fromZ),
  }));
  // The most oblique wall comes first, so that its neighbour's mouldings overlap it.
  return walls
    .filter((wall) => wall.eye[2] < 0)
    .sort((first, second) => second.eye[2] - first.eye[2]);
}

/** The visible quads, far to near, of a [radius, y] profile revolved about the y axis. */
export function listRevolvedFaces(
  stage: Stage,
  profile: readonly Point[],
  sideCount: number,
): Vector[][] {
  const getPoint = ([radius, y]: Point, side: number): Vector =>
    rotateAboutY([0, y, -radius], ((side + 0.5) * 360) / sideCount);
  const faces = listPairs(profile).flatMap(([lower, upper]) =>
    mapRange(sideCount, (side) => [
      getPoint(lower, side),
      getPoint(lower, side + 1),
      getPoint(upper, side + 1),
      getPoint(upper, side),
    ]),
  );
  return sortFarToNear(
    stage,
    faces.filter((face) => isFrontFacing(stage, face)),
    computeCentre,
  );
}

/** Maps flat artwork, in centimetres with y down, onto the facade plane through `anchor`. */
export function drawDecal(camera: Camera, anchor: Vector, artwork: Svg): string {
  const [x, y] = camera.project(anchor);
  const [rightX, rightY] = camera.project(addVectors(anchor, [0.01, 0, 0]));
  const [, downY] = camera.project(addVectors(anchor, [0, -0.01, 0]));
  return drawGroup(artwork, {
    transform: `matrix(${rightX - x} ${rightY - y} 0 ${downY - y} ${x} ${y})`,
  });
}

/** Stands flat artwork, in centimetres with y down, at `anchor`, facing the camera. */
export function drawSprite(camera: Camera, anchor: Vector, artwork: Svg): string {
  const [x, y] = camera.project(anchor);
  const scaleY = camera.project(addVectors(anchor, [0, -0.01, 0]))[1] - y;
  return drawGroup(artwork, {
    transform: `translate(${x} ${y}) scale(${Math.abs(scaleY)} ${scaleY})`,
  });
}
