import { isOnLeg, type LatLng } from '@cobbletale/domain';

import type { RoutePoint } from '@/components/experience/routeOverlays';
import { palette } from '@/design-system';
import type { MapLine } from '@/services/map';

const STYLE_BY_STATE = {
  heard: { color: palette.success, style: 'solid' },
  next: { color: palette.accent, style: 'dotted' },
  later: { color: palette.secondary, style: 'dotted' },
} as const;

function createLine(
  id: string,
  from: LatLng | undefined,
  to: LatLng,
  state: RoutePoint['state'],
): MapLine[] {
  return from ? [{ id, points: [from, to], ...STYLE_BY_STATE[state] }] : [];
}

/**
 * One line a leg, and one from `listenerPosition` to the next stop. The leg from a heard stop ends at
 * the listener while they are on it.
 */
export function createWalkLines(points: RoutePoint[], listenerPosition: LatLng | null): MapLine[] {
  return points.flatMap(({ stop, position, state }, index) => {
    const previous = points[index - 1];
    const walkedState = previous?.state === 'heard' ? 'heard' : 'later';
    if (state !== 'next' || !listenerPosition)
      return createLine(
        stop.id,
        previous?.position,
        position,
        state === 'heard' ? walkedState : state,
      );
    const isWalkingLeg =
      previous?.state === 'heard' && isOnLeg(listenerPosition, previous.position, position);
    return [
      ...(isWalkingLeg
        ? createLine('walked', previous.position, listenerPosition, 'heard')
        : createLine('unwalked', previous?.position, position, 'later')),
      ...createLine(stop.id, listenerPosition, position, 'next'),
    ];
  });
}
