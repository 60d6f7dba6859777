import type { MapFrame, MapMarker, MapPose } from '@/services/map';
import { computeWorldOffset, computeWorldSize, toScreenPoint } from '@/services/mapProjection';

/** In points. A nearer marker would cover its neighbour's number. */
const MIN_MARKER_SPACING = 18;

type PlacedMarker = Pick<MapMarker, 'position' | 'zIndex'>;

/**
 * Leaves out each marker that would cover the previous one of its `zIndex`, as on a long route seen
 * whole. Zooming in brings it back.
 */
export function omitCoveredMarkers<Marker extends PlacedMarker>(
  markers: Marker[],
  zoom: number,
): Marker[] {
  const worldSize = computeWorldSize(zoom);
  const lastKeptByZIndex = new Map<Marker['zIndex'], Marker>();
  return markers.filter((marker) => {
    const previous = lastKeptByZIndex.get(marker.zIndex);
    const offset = previous && computeWorldOffset(previous.position, marker.position);
    if (offset && Math.hypot(offset.x, offset.y) * worldSize < MIN_MARKER_SPACING) return false;
    lastKeptByZIndex.set(marker.zIndex, marker);
    return true;
  });
}

/** Keeps the markers in the frame, and those that one drag could bring into it. */
export function omitDistantMarkers<Marker extends PlacedMarker>(
  markers: Marker[],
  pose: MapPose,
  frame: MapFrame,
): Marker[] {
  const { width, height } = frame;
  return markers.filter(({ position }) => {
    const { x, y } = toScreenPoint(position, pose, frame);
    return x > -width && x < 2 * width && y > -height && y < 2 * height;
  });
}
