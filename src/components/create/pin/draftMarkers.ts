import {
  createGeofences,
  toLatLng,
  type DraftContent,
  type DraftStopContent,
  type LatLng,
} from '@cobbletale/domain';

import { createStopMarker, createUserMarker } from '@/components/map/mapMarkers';
import type { MapCircle, MapMarker } from '@/services/map';

import { formatStopOrdinal } from '../editor/stopLabels';

/** Beyond this many, large markers hide each other on the overview map. */
const MAX_LARGE_MARKER_COUNT = 5;

type MarkerOptions = { selectedStopId?: string; onPress?: (stopId: string) => void };

/** A marker for each pinned stop. With `selectedStopId`, the other stops are dimmed. */
export function createDraftMarkers(
  content: DraftContent,
  { selectedStopId, onPress }: MarkerOptions,
): MapMarker[] {
  const areAllLarge =
    selectedStopId === undefined && content.stops.length <= MAX_LARGE_MARKER_COUNT;
  return content.stops.flatMap((stop, index) => {
    const position = toLatLng(stop);
    if (!position) return [];
    return createStopMarker({
      id: stop.id,
      position,
      label: String(index + 1),
      accessibilityLabel: formatStopOrdinal(content, index),
      state: areAllLarge || selectedStopId === stop.id ? 'next' : 'later',
      onPress: onPress && (() => onPress(stop.id)),
    });
  });
}

export function createRadiusCircles(stops: readonly DraftStopContent[]): MapCircle[] {
  return createGeofences(stops).map(({ stopId, centre, radiusM }) => ({
    id: stopId,
    centre,
    radiusM,
  }));
}

/** The creator's dot goes below `markers`, because they often stand on a pin. */
export function addUserMarker(markers: MapMarker[], position: LatLng | undefined): MapMarker[] {
  return position ? [{ ...createUserMarker(position), zIndex: 0 }, ...markers] : markers;
}
