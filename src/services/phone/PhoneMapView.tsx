import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapRendererProps } from '../map';
import { computeMoveDurationMs, MAX_ZOOM, MIN_ZOOM } from '../mapCamera';
import { CIRCLE_STYLE, DOT_SPACING, LINE_WIDTH, mapColors } from '../mapTheme';
import { fromNativeCoordinate, toNativeCoordinate, toNativeCamera } from './mapCoordinates';
import { NIGHT_MAP_STYLE } from './nightMapStyle';
import { PhoneMapMarker } from './PhoneMapMarker';

// Android measures a pattern in pixels. Google's iOS SDK measures it in metres, which makes
// millions of spans of a long line, so a thin line takes the place of dots there.
const LINE_STYLES = {
  solid: { strokeWidth: LINE_WIDTH },
  dotted:
    Platform.OS === 'android'
      ? {
          strokeWidth: LINE_WIDTH,
          lineDashPattern: [1, PixelRatio.getPixelSizeForLayoutSize(DOT_SPACING - LINE_WIDTH)],
        }
      : { strokeWidth: LINE_WIDTH / 2 },
};

/** Google's map. Mounting it without an API key crashes the app. */
export function PhoneMapView({
  frame,
  initialPose,
  targetPose,
  isMotionReduced,
  isScreenReaderEnabled,
  markers,
  lines,
  circles,
  isInteractive,
  onGestureStart,
  onMoveEnd,
  onPress,
  onLongPress,
}: MapRendererProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const poseRef = useRef(initialPose);
  const [initialCamera] = useState(() => toNativeCamera(initialPose));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !targetPose) return;
    const duration = computeMoveDurationMs(poseRef.current, targetPose, isMotionReduced);
    if (duration === 0) mapRef.current?.setCamera(toNativeCamera(targetPose));
    else mapRef.current?.animateCamera(toNativeCamera(targetPose), { duration });
  }, [isReady, targetPose, isMotionReduced]);

  async function reportPose(): Promise<void> {
    // `getCamera` rejects when the map unmounts first, and then there is nothing to report.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    poseRef.current = { centre: fromNativeCoordinate(camera.center), zoom: camera.zoom };
    onMoveEnd(poseRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={NIGHT_MAP_STYLE}
      userInterfaceStyle="dark"
      loadingBackgroundColor={mapColors.land}
      initialCamera={initialCamera}
      mapPadding={frame.padding}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onGestureStart();
      }}
      onRegionChangeComplete={() => void reportPose()}
      onMarkerPress={({ nativeEvent }) =>
        markers.find(({ id }) => id === nativeEvent.id)?.onPress?.()
      }
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(fromNativeCoordinate(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(fromNativeCoordinate(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromNativeCoordinate(nativeEvent.coordinate))}
    >
      {circles.map(({ id, centre, radiusM }) => (
        <Circle key={id} center={toNativeCoordinate(centre)} radius={radiusM} {...CIRCLE_STYLE} />
      ))}
      {lines.map(({ id, points, color, style }) => (
        <Polyline
          key={`${id}/${style}`}
          coordinates={points.map(toNativeCoordinate)}
          strokeColor={color}
          {...LINE_STYLES[style]}
        />
      ))}
      {markers.map((marker) => (
        <PhoneMapMarker key={marker.id} marker={marker} hasTitle={isScreenReaderEnabled} />
      ))}
    </MapView>
  );
}
