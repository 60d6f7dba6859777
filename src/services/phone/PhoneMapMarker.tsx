import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';

import type { MapMarker } from '../map';
import { getAnchorY, RedrawMarkerContext } from '../mapMarkerLayout';
import { MarkerContent } from '../MarkerContent';
import { toNativeCoordinate } from './mapCoordinates';

/** Covers layout and a picture's fade-in. */
const TRACKING_DURATION_MS = 600;

type PhoneMapMarkerProps = {
  marker: MapMarker;
  /**
   * react-native-maps passes `title` to Google's marker, but not `accessibilityLabel`. A title also
   * opens an info window on a press, so it is set only for a screen reader.
   */
  hasTitle: boolean;
};

/** The map reports presses by `id`, so `onPress` is left out of the comparison. */
function arePropsEqual(
  { marker: previous, hasTitle: hadTitle }: PhoneMapMarkerProps,
  { marker: next, hasTitle }: PhoneMapMarkerProps,
): boolean {
  return (
    hadTitle === hasTitle &&
    previous.contentKey === next.contentKey &&
    previous.position.lat === next.position.lat &&
    previous.position.lng === next.position.lng &&
    previous.zIndex === next.zIndex &&
    previous.accessibilityLabel === next.accessibilityLabel
  );
}

/** A tracked marker is rasterised on every frame, so tracking runs only briefly after a change. */
export const PhoneMapMarker = memo(function PhoneMapMarker({
  marker,
  hasTitle,
}: PhoneMapMarkerProps): ReactElement {
  const markerRef = useRef<NativeMarker>(null);
  const [redrawCount, setRedrawCount] = useState(0);
  const [drawnVersion, setDrawnVersion] = useState<string | null>(null);
  const requestRedraw = useCallback(() => setRedrawCount((count) => count + 1), []);
  const version = `${marker.contentKey}/${redrawCount}`;

  useEffect(() => {
    // Android's tracking notices only a new size, so other changes need an explicit redraw.
    const frameRequestId = requestAnimationFrame(() => markerRef.current?.redraw());
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnVersion(version);
    }, TRACKING_DURATION_MS);
    return (): void => {
      cancelAnimationFrame(frameRequestId);
      clearTimeout(timer);
    };
  }, [version]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toNativeCoordinate(marker.position)}
      anchor={{ x: 0.5, y: getAnchorY(marker) / marker.height }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      tracksViewChanges={drawnVersion !== version}
    >
      <RedrawMarkerContext value={requestRedraw}>
        <MarkerContent marker={marker} />
      </RedrawMarkerContext>
    </Marker>
  );
}, arePropsEqual);
