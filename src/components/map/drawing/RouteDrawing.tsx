import type { LatLng } from '@cobbletale/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { RoundButton } from '@/design-system';
import type { MapRendererProps } from '@/services/map';
import { locateMarker } from '@/services/mapMarkerLayout';
import { fromScreenPoint, getFrameCentre, type Point } from '@/services/mapProjection';

import { panPose, zoomPose } from './drawingGeometry';
import { DrawnMarker } from './DrawnMarker';
import { DrawnShapes } from './DrawnShapes';
import { createPoseController } from './poseController';
import { ScaleBar } from './ScaleBar';

/** A shorter map has no room for the buttons between a screen's own corner controls. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 250;
const MAX_TAP_DISTANCE = 10;
const DOUBLE_TAP_INTERVAL_MS = 250;

const styles = StyleSheet.create({ controls: { position: 'absolute', pointerEvents: 'box-none' } });

/** The map without a basemap: lines, markers and a scale bar on a grid. It needs no network. */
export function RouteDrawing({
  frame,
  initialPose,
  targetPose,
  isMotionReduced,
  markers,
  lines,
  circles,
  isInteractive,
  onGestureStart,
  onMoveEnd,
  onPress,
  onLongPress,
}: MapRendererProps): ReactElement {
  const { t } = useTranslation('map');
  const [controller] = useState(() => createPoseController(initialPose));
  const { pose, isMoving } = useStore(controller);
  const visibleHeight = frame.height - frame.padding.top - frame.padding.bottom;

  useEffect(() => {
    if (targetPose) controller.animateTo(targetPose, isMotionReduced);
  }, [controller, targetPose, isMotionReduced]);

  useEffect(() => controller.stopMoving, [controller]);

  useEffect(() => {
    if (!isMoving) onMoveEnd(pose);
  }, [isMoving, pose, onMoveEnd]);

  function zoomAround(focus: Point, zoomChange: number): void {
    onGestureStart();
    controller.animateTo(zoomPose(pose, frame, zoomChange, focus), isMotionReduced);
  }

  function toPosition(point: Point): LatLng {
    return fromScreenPoint(point, pose, frame);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(onGestureStart)
    .onChange(({ changeX, changeY }) =>
      controller.updatePose((current) => panPose(current, frame, { x: changeX, y: changeY })),
    )
    .onEnd(controller.stopMoving);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(onGestureStart)
    .onChange(({ scaleChange, focalX, focalY }) =>
      controller.updatePose((current) =>
        zoomPose(current, frame, Math.log2(scaleChange), { x: focalX, y: focalY }),
      ),
    )
    .onEnd(controller.stopMoving);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((point) => onLongPress?.(toPosition(point)));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .onStart((point) => zoomAround(point, 1));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => onPress?.(toPosition(point)));

  // A drag may start on a marker. Taps are detected below the markers, which handle their own.
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View collapsable={false} className="flex-1">
          <GestureDetector gesture={Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap))}>
            <View collapsable={false} aria-hidden className="absolute inset-0">
              <DrawnShapes pose={pose} frame={frame} lines={lines} circles={circles} />
            </View>
          </GestureDetector>
          {markers.map((marker) => {
            const topLeft = locateMarker(marker, pose, frame);
            return topLeft && <DrawnMarker key={marker.id} marker={marker} topLeft={topLeft} />;
          })}
        </View>
      </GestureDetector>
      <View style={[styles.controls, frame.padding]}>
        <ScaleBar pose={pose} />
        {isInteractive && visibleHeight >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
          <View className="absolute right-gutter top-1/2 -mt-12 gap-2">
            <RoundButton
              icon="plus"
              variant="overlay"
              label={t('zoomIn')}
              onPress={() => zoomAround(getFrameCentre(frame), 1)}
            />
            <RoundButton
              icon="minus"
              variant="overlay"
              label={t('zoomOut')}
              onPress={() => zoomAround(getFrameCentre(frame), -1)}
            />
          </View>
        )}
      </View>
    </>
  );
}
