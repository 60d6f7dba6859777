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
function createLegLines(points: RoutePoint[], listenerPosition: LatLng | null): MapLine[] {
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

/** Joins each run of legs in one style, because every line is a view of its own on a native map. */
export function createWalkLines(points: RoutePoint[], listenerPosition: LatLng | null): MapLine[] {
  const lines: MapLine[] = [];
  for (const leg of createLegLines(points, listenerPosition)) {
    const lastLine = lines.at(-1);
    const hasSameStyle = lastLine?.color === leg.color && lastLine?.style === leg.style;
    if (hasSameStyle && lastLine.points.at(-1) === leg.points[0])
      lastLine.points.push(...leg.points.slice(1));
    else lines.push(leg);
  }
  return lines;
}
