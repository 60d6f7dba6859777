import type { MapCamera, MapFrame, MapPose } from './map';
import {
  computeWorldOffset,
  computeWorldSize,
  fromWorldPoint,
  TILE_SIZE,
  toWorldPoint,
} from './mapProjection';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;

const DEFAULT_MAX_FIT_ZOOM = 17;
const WORLD_POSE: MapPose = { centre: { lat: 30, lng: 0 }, zoom: MIN_ZOOM };

/** Room around fitted points for their markers. A small map gives up a fraction of its size instead. */
const FIT_MARGIN = 80;
const MAX_FIT_MARGIN_FRACTION = 0.2;

const MOVE_DURATION_MS = 350;
/** A walker shifts the map by a point or two each second, which is not worth any frames. */
const MIN_ANIMATED_SHIFT = 4;
const MIN_ANIMATED_ZOOM_CHANGE = 0.04;

type Range = { middle: number; span: number };

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

function computeRange(values: number[]): Range {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

function computeFitZoom(worldSpan: number, screenLength: number): number {
  const margin = Math.min(FIT_MARGIN, screenLength * MAX_FIT_MARGIN_FRACTION);
  return Math.log2(Math.max(1, screenLength - 2 * margin) / (worldSpan * TILE_SIZE));
}

/** A `fit` camera with no points shows the world. */
export function resolveCamera(camera: MapCamera, { width, height, padding }: MapFrame): MapPose {
  if (camera.kind === 'centre') return { centre: camera.centre, zoom: clampZoom(camera.zoom) };

  const [origin] = camera.points;
  if (!origin) return WORLD_POSE;
  const offsets = camera.points.map((point) => computeWorldOffset(origin, point));
  const xRange = computeRange(offsets.map(({ x }) => x));
  const yRange = computeRange(offsets.map(({ y }) => y));
  const worldOrigin = toWorldPoint(origin);
  const zoom = Math.min(
    computeFitZoom(xRange.span, width - padding.left - padding.right),
    computeFitZoom(yRange.span, height - padding.top - padding.bottom),
    camera.maxZoom ?? DEFAULT_MAX_FIT_ZOOM,
  );
  return {
    centre: fromWorldPoint({ x: worldOrigin.x + xRange.middle, y: worldOrigin.y + yRange.middle }),
    zoom: clampZoom(zoom),
  };
}

/** Zero means that the map jumps. */
export function computeMoveDurationMs(
  from: MapPose,
  to: MapPose,
  isMotionReduced: boolean,
): number {
  const offset = computeWorldOffset(from.centre, to.centre);
  const shift = Math.hypot(offset.x, offset.y) * computeWorldSize(to.zoom);
  const isNoticeable =
    shift >= MIN_ANIMATED_SHIFT || Math.abs(to.zoom - from.zoom) >= MIN_ANIMATED_ZOOM_CHANGE;
  return isNoticeable && !isMotionReduced ? MOVE_DURATION_MS : 0;
}
