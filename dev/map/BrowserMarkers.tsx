import type OpenLayersMap from 'ol/Map';
import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MapFrame, MapMarker } from '@/services/map';
import { locateMarker } from '@/services/mapMarkerLayout';
import { MarkerContent } from '@/services/MarkerContent';

import { getViewPose } from './viewPose';

const MARKER_STYLE: CSSProperties = {
  position: 'absolute',
  top: 0,
  left: 0,
  padding: 0,
  border: 0,
  background: 'none',
};

type BrowserMarkersProps = {
  map: OpenLayersMap;
  frame: MapFrame;
  markers: MapMarker[];
  isInteractive: boolean;
};

/** Markers as elements above the canvas. They follow the map without a React render. */
export function BrowserMarkers({
  map,
  frame,
  markers,
  isInteractive,
}: BrowserMarkersProps): ReactElement | undefined {
  const containerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function positionMarkers(): void {
      const pose = getViewPose(map.getView());
      markers.forEach((marker, index) => {
        const element = containerRef.current?.children[index];
        if (!(element instanceof HTMLElement)) return;
        const topLeft = locateMarker(marker, pose, frame);
        element.style.display = topLeft ? 'block' : 'none';
        if (topLeft) element.style.transform = `translate(${topLeft.x}px, ${topLeft.y}px)`;
      });
    }
    positionMarkers();
    map.on('postrender', positionMarkers);
    return (): void => map.un('postrender', positionMarkers);
  }, [map, frame, markers]);

  function renderMarker(marker: MapMarker): ReactElement {
    const { id, zIndex, accessibilityLabel, onPress } = marker;
    if (!onPress || !isInteractive) {
      return (
        <div
          key={id}
          role="img"
          aria-label={accessibilityLabel}
          style={{ ...MARKER_STYLE, zIndex }}
        >
          <MarkerContent marker={marker} />
        </div>
      );
    }
    return (
      <button
        key={id}
        type="button"
        aria-label={accessibilityLabel}
        style={{ ...MARKER_STYLE, zIndex, pointerEvents: 'auto', cursor: 'pointer' }}
        onClick={() => onPress()}
      >
        <MarkerContent marker={marker} />
      </button>
    );
  }

  const overlayContainer = map.getOverlayContainer();
  return (
    overlayContainer &&
    createPortal(<div ref={containerRef}>{markers.map(renderMarker)}</div>, overlayContainer)
  );
}
