import { getLabelNumber, toLatLng, type LatLng, type Stop } from '@cobbletale/domain';
import { t } from 'i18next';

import { createStopMarker } from '@/components/map/mapMarkers';
import type { MapMarker } from '@/services/map';

export type RoutePoint = { stop: Stop; position: LatLng; state: 'heard' | 'next' | 'later' };

export function listRoutePoints(
  stops: Stop[],
  heardStopIds: readonly string[],
  nextStopId: string | undefined,
): RoutePoint[] {
  const heardIds = new Set(heardStopIds);

  function getState({ id }: Stop): RoutePoint['state'] {
    if (id === nextStopId) return 'next';
    return heardIds.has(id) ? 'heard' : 'later';
  }

  return stops.flatMap((stop) => {
    const position = toLatLng(stop);
    return position ? [{ stop, position, state: getState(stop) }] : [];
  });
}

export function createRouteMarker(
  { stop, position, state }: RoutePoint,
  options: { title?: string; onPress?: () => void } = {},
): MapMarker {
  const number = getLabelNumber(stop);
  const stateLabel = state === 'later' ? '' : t(`player:stopState.${state}`);
  return createStopMarker({
    id: stop.id,
    position,
    state,
    label: String(number),
    accessibilityLabel: [t('player:stopNumber', { number }), stop.title, stateLabel]
      .filter(Boolean)
      .join(', '),
    ...options,
  });
}
