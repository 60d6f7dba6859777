import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import type {
  MapCamera,
  MapCircle,
  MapFrame,
  MapLine,
  MapPadding,
  MapPose,
  MapViewProps,
} from '@/services/map';
import { resolveCamera } from '@/services/mapCamera';
import { computeBounds } from '@/services/mapProjection';
import { mapColors } from '@/services/mapTheme';

import { RouteDrawing } from './drawing/RouteDrawing';
import { omitCoveredMarkers, omitDistantMarkers } from './markerCulling';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const NO_LINES: MapLine[] = [];
const NO_CIRCLES: MapCircle[] = [];

type MeasuredMapProps = Omit<MapViewProps, 'padding'> & { frame: MapFrame };

function MeasuredMap({
  camera,
  frame,
  markers,
  lines = NO_LINES,
  circles = NO_CIRCLES,
  onViewportChange,
  onUserPan,
  ...rendererProps
}: MeasuredMapProps): ReactElement {
  const { MapView, device } = useRuntime().services;
  const Renderer = useIsOnline() && MapView ? MapView : RouteDrawing;
  const isMotionReduced = useReducedMotion();

  const cameraPose = useMemo(() => resolveCamera(camera, frame), [camera, frame]);
  const [settledPose, setSettledPose] = useState(cameraPose);
  // After a gesture, neither a new frame nor a change of renderer may restore the same camera.
  const [overriddenCamera, setOverriddenCamera] = useState<MapCamera | null>(null);
  const targetPose = camera === overriddenCamera ? null : cameraPose;
  const shownPose = targetPose ?? settledPose;

  const reportViewport = useEffectEvent((pose: MapPose, poseFrame: MapFrame) =>
    onViewportChange?.({ ...pose, bounds: computeBounds(pose, poseFrame) }),
  );
  useEffect(() => {
    reportViewport(settledPose, frame);
  }, [settledPose, frame]);

  return (
    <Renderer
      {...rendererProps}
      frame={frame}
      initialPose={shownPose}
      targetPose={targetPose}
      isMotionReduced={isMotionReduced}
      isScreenReaderEnabled={device.isScreenReaderEnabled()}
      markers={omitDistantMarkers(omitCoveredMarkers(markers, shownPose.zoom), shownPose, frame)}
      lines={lines}
      circles={circles}
      onGestureStart={() => {
        setOverriddenCamera(camera);
        onUserPan?.();
      }}
      onMoveEnd={setSettledPose}
    />
  );
}

/** Fills its parent with the service's map, or with the route drawing when offline or without one. */
export function MapCanvas({ padding = NO_PADDING, ...props }: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top, right, bottom, left } = padding;
  const frame = useMemo(
    () => ({ width, height, padding: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can measure zero, and its map must keep its state.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map"
      className={`absolute inset-0 overflow-hidden ${props.isInteractive ? '' : 'pointer-events-none'}`}
      style={{ backgroundColor: mapColors.land }}
      onLayout={updateSize}
    >
      {width > 0 && <MeasuredMap {...props} frame={frame} />}
    </View>
  );
}
