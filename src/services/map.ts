import type { Bounds, LatLng } from '@cobbletale/domain';
import type { ComponentType, ReactElement } from 'react';

export type MapMarker = {
  id: string;
  position: LatLng;
  /** Drawn in a `width` by `height` box. */
  content: ReactElement;
  /** Changes whenever `content` looks different, because a map redraws a marker only then. */
  contentKey: string;
  width: number;
  height: number;
  /** The point of the box that lies on `position`. A number is a distance from the box's top. */
  anchor: 'centre' | 'bottom' | number;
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

/** `centre` is the middle of the area inside the padding. */
export type MapPose = { centre: LatLng; zoom: number };

/** `bounds` covers the whole map, its padding included. */
export type MapViewport = MapPose & { bounds: Bounds };

/** The parts of the map that other views cover. The camera and the credit keep clear of them. */
export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type MapFrame = { width: number; height: number; padding: MapPadding };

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

/** `MapViewProps` after `MapCanvas` has measured the map and resolved its camera. */
export type MapRendererProps = Pick<
  MapViewProps,
  'markers' | 'isInteractive' | 'onPress' | 'onLongPress'
> & {
  frame: MapFrame;
  initialPose: MapPose;
  /** The map moves to each new value. Null while the user controls the camera. */
  targetPose: MapPose | null;
  isMotionReduced: boolean;
  isScreenReaderEnabled: boolean;
  lines: MapLine[];
  circles: MapCircle[];
  onGestureStart: () => void;
  onMoveEnd: (pose: MapPose) => void;
};

export type MapRenderer = ComponentType<MapRendererProps>;
