import type { LatLng } from '@cobbletale/domain';

import type { MapFrame, MapPose } from '@/services/map';
import { clampZoom } from '@/services/mapCamera';
import {
  computeWorldOffset,
  computeWorldSize,
  fromScreenPoint,
  fromWorldPoint,
  getFrameCentre,
  toScreenPoint,
  toWorldPoint,
  type Point,
} from '@/services/mapProjection';

/** A grid cell is 2^-2 of a tile at each whole zoom level, so between 64 and 128 points wide. */
const GRID_LEVELS_ABOVE_ZOOM = 2;

/** The pose after dragging the map by `shift` screen points. */
export function panPose(pose: MapPose, frame: MapFrame, shift: Point): MapPose {
  const { x, y } = getFrameCentre(frame);
  return { ...pose, centre: fromScreenPoint({ x: x - shift.x, y: y - shift.y }, pose, frame) };
}

/** The pose after zooming by `zoomChange` levels, with the position under `focus` kept there. */
export function zoomPose(
  pose: MapPose,
  frame: MapFrame,
  zoomChange: number,
  focus: Point,
): MapPose {
  const { x, y } = getFrameCentre(frame);
  const focusedPose = {
    centre: fromScreenPoint(focus, pose, frame),
    zoom: clampZoom(pose.zoom + zoomChange),
  };
  return panPose(focusedPose, frame, { x: focus.x - x, y: focus.y - y });
}

export function interpolatePose(from: MapPose, to: MapPose, fraction: number): MapPose {
  const start = toWorldPoint(from.centre);
  const offset = computeWorldOffset(from.centre, to.centre);
  return {
    centre: fromWorldPoint({ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction }),
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
  };
}

/** The fractions of `delta` between which `start + fraction * delta` lies in [0, `length`]. */
function computeInsideFractions(start: number, delta: number, length: number): [number, number] {
  if (delta === 0) return start >= 0 && start <= length ? [0, 1] : [1, 0];
  const atZero = -start / delta;
  const atLength = (length - start) / delta;
  return [Math.min(atZero, atLength), Math.max(atZero, atLength)];
}

function buildSegmentPath(from: LatLng, to: LatLng, pose: MapPose, frame: MapFrame): string {
  const start = toScreenPoint(from, pose, frame);
  const offset = computeWorldOffset(from, to);
  const deltaX = offset.x * computeWorldSize(pose.zoom);
  const deltaY = offset.y * computeWorldSize(pose.zoom);
  const [xEntry, xExit] = computeInsideFractions(start.x, deltaX, frame.width);
  const [yEntry, yExit] = computeInsideFractions(start.y, deltaY, frame.height);
  const entry = Math.max(0, xEntry, yEntry);
  const exit = Math.min(1, xExit, yExit);
  const formatPoint = (fraction: number): string =>
    `${Math.round(start.x + deltaX * fraction)} ${Math.round(start.y + deltaY * fraction)}`;
  return entry < exit ? `M${formatPoint(entry)}L${formatPoint(exit)}` : '';
}

/** SVG path data, clipped to the frame: an unclipped line to a far stop has millions of dots. */
export function buildLinePath(points: LatLng[], pose: MapPose, frame: MapFrame): string {
  return points
    .map((point, index) => {
      const nextPoint = points[index + 1];
      return nextPoint ? buildSegmentPath(point, nextPoint, pose, frame) : '';
    })
    .join('');
}

/** SVG path data of a grid that is fixed to the ground, so that movement shows on an empty map. */
export function buildGridPath(pose: MapPose, frame: MapFrame): string {
  const worldSize = computeWorldSize(pose.zoom);
  const cellSize = worldSize / 2 ** (Math.floor(pose.zoom) + GRID_LEVELS_ABOVE_ZOOM);
  const origin = toScreenPoint({ lat: 0, lng: 0 }, pose, frame);
  let path = '';
  for (let x = origin.x % cellSize; x < frame.width; x += cellSize) {
    path += `M${x.toFixed(1)} 0V${frame.height}`;
  }
  for (let y = origin.y % cellSize; y < frame.height; y += cellSize) {
    path += `M0 ${y.toFixed(1)}H${frame.width}`;
  }
  return path;
}
