import { useMemo, type ReactElement } from 'react';

import { MapCanvas } from '@/components/map/MapCanvas';
import { palette } from '@/design-system';
import type { MapCamera } from '@/services/map';

import type { DraftScreenProps } from '../editor/DraftGate';
import { addUserMarker, createDraftMarkers, createRadiusCircles } from '../pin/draftMarkers';
import { useInitialCamera } from '../pin/useInitialCamera';
import { useLivePosition } from '../pin/useLivePosition';
import { useStopActions } from './useStopActions';

/** The draft's pins with their radii. Holding the map adds a stop there. */
export function DraftRouteMap({ draft }: DraftScreenProps): ReactElement {
  const { addStop, openStop } = useStopActions(draft);
  const livePosition = useLivePosition();
  const { stops, city } = draft.content;
  const initialCamera = useInitialCamera(city, livePosition?.first);
  const circles = useMemo(() => createRadiusCircles(stops), [stops]);
  const points = useMemo(() => circles.map(({ centre }) => centre), [circles]);
  const fitCamera = useMemo((): MapCamera => ({ kind: 'fit', points }), [points]);
  const markers = createDraftMarkers(draft.content, { onPress: openStop });

  return (
    <MapCanvas
      isInteractive
      camera={points.length > 0 ? fitCamera : initialCamera}
      markers={addUserMarker(markers, livePosition?.latest)}
      lines={[{ id: 'route', points, color: palette.accent, style: 'dotted' }]}
      circles={circles}
      onLongPress={addStop}
    />
  );
}
