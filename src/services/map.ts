import type { Bounds, LatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';

export type MapMarker = {
  id: string;
  position: LatLng;
  /** Drawn in a `width` by `height` box. */
  content: ReactElement;
  /** Changes whenever `content` looks different, so that a native map redraws its bitmap. */
  contentKey: string;
  width: number;
  height: number;
  anchor: 'centre' | 'bottom';
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type MapLine = { id: string; points: LatLng[]; color: string; style: 'solid' | 'dotted' };

/** A trigger radius, drawn in the accent colour. */
export type MapCircle = { id: string; centre: LatLng; radiusM: number };

export type MapCamera =
  | { kind: 'fit'; points: LatLng[]; maxZoom?: number }
  | { kind: 'centre'; centre: LatLng; zoom: number };

export type MapViewport = { centre: LatLng; zoom: number; bounds: Bounds };

/** The parts of the map that other views cover. The camera and the credit keep clear of them. */
export type MapPadding = { top: number; right: number; bottom: number; left: number };

/** A map fills its parent. Zoom levels are Web Mercator levels of 256-point tiles. */
export type MapViewProps = {
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  padding?: MapPadding;
  markers: MapMarker[];
  lines?: MapLine[];
  circles?: MapCircle[];
  /** False for a static preview inside a scrolling page. */
  isInteractive: boolean;
  /** Called after the first layout and after each movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  onUserPan?: () => void;
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
};
