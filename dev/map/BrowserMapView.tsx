import tokens from '@cobbletale/brand/tokens.json';
import type { LatLng } from '@cobbletale/domain';
import { defaults as createInteractions } from 'ol/interaction/defaults';
import VectorLayer from 'ol/layer/Vector';
import OpenLayersMap from 'ol/Map';
import VectorSource from 'ol/source/Vector';
import View from 'ol/View';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type { MapFrame, MapPose, MapRendererProps } from '@/services/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/mapCamera';
import { mapColors } from '@/services/mapTheme';

import { BrowserMarkers } from './BrowserMarkers';
import { listenForGestures } from './mapGestures';
import { createCircleFeature, createLineFeature } from './shapeFeatures';
import { createStreetLayers } from './streetLayers';
import { getViewPose, moveView, toMercator } from './viewPose';
import { createWorldLayers } from './worldLayers';

const DRAG_THRESHOLD = 6;

const TARGET_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  touchAction: 'none',
  userSelect: 'none',
};
const CREDIT_STYLE: CSSProperties = {
  position: 'absolute',
  margin: '0 12px 2px 0',
  padding: '0 4px',
  borderRadius: 6,
  background: mapColors.land,
  color: mapColors.label,
  font: `10px/14px ${tokens.fonts.medium}`,
  pointerEvents: 'none',
};

function toPaddingArray({ padding }: MapFrame): number[] {
  return [padding.top, padding.right, padding.bottom, padding.left];
}

function createMap(
  { centre, zoom }: MapPose,
  frame: MapFrame,
  shapeSource: VectorSource,
): OpenLayersMap {
  const shapeLayer = new VectorLayer({
    // Its own class gives it its own canvas, above the street names.
    className: 'map-shapes',
    source: shapeSource,
    updateWhileAnimating: true,
    updateWhileInteracting: true,
  });
  return new OpenLayersMap({
    view: new View({
      center: toMercator(centre),
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      enableRotation: false,
      padding: toPaddingArray(frame),
    }),
    layers: [...createWorldLayers(), ...createStreetLayers(), shapeLayer],
    controls: [],
    interactions: createInteractions({ keyboard: false, shiftDragZoom: false }),
    moveTolerance: DRAG_THRESHOLD,
  });
}

/** Stands in for Google's map: real streets in two cities, and countries or a grid elsewhere. */
export function BrowserMapView({
  frame,
  initialPose,
  targetPose,
  isMotionReduced,
  markers,
  lines,
  circles,
  isInteractive,
  ...listeners
}: MapRendererProps): ReactElement {
  const targetRef = useRef<HTMLDivElement>(null);
  const [shapeSource] = useState(() => new VectorSource());
  const [map] = useState(() => createMap(initialPose, frame, shapeSource));

  const onGestureStart = useEffectEvent(() => listeners.onGestureStart());
  const onMoveEnd = useEffectEvent(() => listeners.onMoveEnd(getViewPose(map.getView())));
  const onPress = useEffectEvent((position: LatLng) => listeners.onPress?.(position));
  const onLongPress = useEffectEvent((position: LatLng) => listeners.onLongPress?.(position));

  useLayoutEffect(() => {
    const target = targetRef.current;
    if (!target) return;
    map.setTarget(target);
    map.on('moveend', onMoveEnd);
    const stopListening = listenForGestures(map, target, { onGestureStart, onPress, onLongPress });
    return (): void => {
      stopListening();
      map.un('moveend', onMoveEnd);
      map.setTarget(undefined);
    };
  }, [map]);

  useLayoutEffect(() => {
    map.getView().padding = toPaddingArray(frame);
  }, [map, frame]);

  useEffect(() => {
    if (targetPose) moveView(map.getView(), targetPose, isMotionReduced);
  }, [map, targetPose, isMotionReduced]);

  useEffect(() => {
    shapeSource.clear(true);
    shapeSource.addFeatures([...circles.map(createCircleFeature), ...lines.map(createLineFeature)]);
  }, [shapeSource, lines, circles]);

  return (
    <>
      <div ref={targetRef} style={TARGET_STYLE} />
      <BrowserMarkers map={map} frame={frame} markers={markers} isInteractive={isInteractive} />
      <div style={{ ...CREDIT_STYLE, right: frame.padding.right, bottom: frame.padding.bottom }}>
        © OpenStreetMap
      </div>
    </>
  );
}
