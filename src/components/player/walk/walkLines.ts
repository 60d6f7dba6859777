import type { LatLng } from '@cobbletale/domain';

import type { RoutePoint } from '@/components/experience/routeOverlays';
import { palette } from '@/design-system';
import type { MapLine } from '@/services/map';

const STYLE_BY_STATE = {
  heard: { color: palette.success, style: 'solid' },
  next: { color: palette.accent, style: 'dotted' },
  later: { color: palette.secondary, style: 'dotted' },
} as const;

/** One line a leg. With a `listenerPosition`, the amber line leads from the listener to the next stop. */
export function createWalkLines(points: RoutePoint[], listenerPosition: LatLng | null): MapLine[] {
  return points.flatMap(({ stop, position, state }, index): MapLine[] => {
    const previous = points[index - 1];
    const from = state === 'next' && listenerPosition ? listenerPosition : previous?.position;
    const legState = state === 'heard' && previous?.state !== 'heard' ? 'later' : state;
    return from ? [{ id: stop.id, points: [from, position], ...STYLE_BY_STATE[legState] }] : [];
  });
}
