import { createContext } from 'react';

import type { MapFrame, MapMarker, MapPose } from './map';
import { toScreenPoint, type Point } from './mapProjection';

/** Lets a marker's content ask a native map for a new bitmap, as when its picture has loaded. */
export const RedrawMarkerContext = createContext<(() => void) | undefined>(undefined);

/** The distance from the top of the marker's box to the point that lies on its position. */
export function getAnchorY({ anchor, height }: MapMarker): number {
  if (anchor === 'centre') return height / 2;
  return anchor === 'bottom' ? height : anchor;
}

/** The top left corner of the marker's box, or null when the box is outside the frame. */
export function locateMarker(marker: MapMarker, pose: MapPose, frame: MapFrame): Point | null {
  const anchorPoint = toScreenPoint(marker.position, pose, frame);
  const x = Math.round(anchorPoint.x - marker.width / 2);
  const y = Math.round(anchorPoint.y - getAnchorY(marker));
  const isVisible = x > -marker.width && x < frame.width && y > -marker.height && y < frame.height;
  return isVisible ? { x, y } : null;
}
