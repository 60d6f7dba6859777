import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { MapCanvas } from '@/components/map/MapCanvas';
import { createUserMarker } from '@/components/map/mapMarkers';
import { palette } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapCamera } from '@/services/map';

import type { DraftScreenProps } from '../editor/DraftGate';
import { createDraftMarkers, createRadiusCircles } from '../pin/draftMarkers';
import { useInitialCamera } from '../pin/useInitialCamera';
import { useStopActions } from './useStopActions';

/** The draft's pins with their radii. Holding the map adds a stop there. */
export function DraftRouteMap({ draft }: DraftScreenProps): ReactElement {
  const { addStop, openStop } = useStopActions(draft);
  const userPosition = useStore(useRuntime().position, (state) => state.position);
  const { stops, city } = draft.content;
  const initialCamera = useInitialCamera(city);
  const circles = useMemo(() => createRadiusCircles(stops), [stops]);
  const points = useMemo(() => circles.map(({ centre }) => centre), [circles]);
  const fitCamera = useMemo((): MapCamera => ({ kind: 'fit', points }), [points]);
  const hasPins = points.length > 0;

  return (
    <MapCanvas
      isInteractive
      camera={hasPins ? fitCamera : initialCamera}
      markers={
        userPosition && !hasPins
          ? [createUserMarker(userPosition)]
          : createDraftMarkers(draft.content, { onPress: openStop })
      }
      lines={[{ id: 'route', points, color: palette.accent, style: 'dotted' }]}
      circles={circles}
      onLongPress={addStop}
    />
  );
}
