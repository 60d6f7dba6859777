import {
  computeDestination,
  computeDistanceM,
  isNearStop,
  type LatLng,
  type Stop,
} from '@cobbletale/domain';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createRouteMarker,
  listRoutePoints,
  type RoutePoint,
} from '@/components/experience/routeOverlays';
import { MapCanvas } from '@/components/map/MapCanvas';
import { createUserMarker } from '@/components/map/mapMarkers';
import { Icon, RoundButton, useIsCompact } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getListenerPosition } from '@/listening/guidanceText';
import type { MapCamera } from '@/services/map';

import { useTour } from '../useTour';
import { MapPill } from './MapPill';
import { SignalPill } from './SignalPill';
import { createWalkLines } from './walkLines';

const MAX_ZOOM = 18;
/** From further away, the map leaves the listener out of its frame. */
const MAX_FOLLOW_DISTANCE_M = 3000;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
/** Keeps the controls above the map's credit. */
const CONTROL_OFFSET = 28;
/** The route drawing has no credit, and a lower pill covers no stop. */
const OFFLINE_PILL_OFFSET = 4;

function createFollowCamera({ stop, position }: RoutePoint, listenerPosition: LatLng): MapCamera {
  const circleEdges = CARDINAL_BEARINGS_DEG.map((bearingDeg) =>
    computeDestination(position, bearingDeg, stop.triggerRadiusM),
  );
  return { kind: 'fit', points: [listenerPosition, ...circleEdges], maxZoom: MAX_ZOOM };
}

function createRouteCamera(points: RoutePoint[]): MapCamera {
  return { kind: 'fit', points: points.map(({ position }) => position), maxZoom: MAX_ZOOM };
}

/** The leg that ends at the next stop, or starts there when it is the first. */
function listCurrentLeg(points: RoutePoint[]): RoutePoint[] {
  const nextIndex = points.findIndex(({ state }) => state === 'next');
  const startIndex = Math.max(0, nextIndex - 1);
  return nextIndex < 0 ? points : points.slice(startIndex, startIndex + 2);
}

type WalkMapProps = {
  /** The offered stop, else the next one. */
  focusedStop: Stop | undefined;
  /** A covered map ignores fixes, so that it does not redraw. */
  isCovered: boolean;
  topInset: number;
  bottomInset: number;
  onSelectStop: (stop: Stop) => void;
};

/** Memoised, so that opening a sheet or a panel does not redraw the route. */
export const WalkMap = memo(function WalkMap({
  focusedStop,
  isCovered,
  topInset,
  bottomInset,
  onSelectStop,
}: WalkMapProps): ReactElement {
  const { t } = useTranslation('player');
  const stops = useTour(({ experience }) => experience.stops);
  const heardStopIds = useTour(({ state }) => state.progress.completedStopIds);
  const position = useTour((tour) => (isCovered ? null : getListenerPosition(tour)));
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const hasStarted = heardStopIds.length > 0;
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);

  const points = useMemo(
    () => listRoutePoints(stops, heardStopIds, focusedStop?.id),
    [stops, heardStopIds, focusedStop],
  );
  const focus = points.find(({ state }) => state === 'next');
  const nearbyPosition =
    position && focus && computeDistanceM(position, focus.position) <= MAX_FOLLOW_DISTANCE_M
      ? position
      : null;

  // Clearing `frozenCamera` yields a new object, which is what makes the map move back.
  const camera = useMemo((): MapCamera => {
    if (frozenCamera) return frozenCamera;
    if (focus && nearbyPosition) return createFollowCamera(focus, nearbyPosition);
    return createRouteCamera(isCompact || hasStarted ? listCurrentLeg(points) : points);
  }, [frozenCamera, focus, nearbyPosition, points, isCompact, hasStarted]);

  // Within two radii, the listener's marker can cover the title, which the panel also shows.
  const isTitleHidden = focus && isNearStop(focus.stop, position, focus.stop.triggerRadiusM);
  const stopMarkers = useMemo(
    () =>
      points.map((point) =>
        createRouteMarker(point, {
          title: point.state === 'next' && !isTitleHidden ? point.stop.title : undefined,
          onPress: () => onSelectStop(point.stop),
        }),
      ),
    [points, isTitleHidden, onSelectStop],
  );

  return (
    <>
      <MapCanvas
        isInteractive
        camera={camera}
        padding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
        markers={position ? [...stopMarkers, createUserMarker(position)] : stopMarkers}
        lines={createWalkLines(points, nearbyPosition)}
        circles={
          focus
            ? [{ id: focus.stop.id, centre: focus.position, radiusM: focus.stop.triggerRadiusM }]
            : []
        }
        onUserPan={() => setFrozenCamera(camera)}
      />
      <View
        className="pointer-events-none absolute left-gutter items-start gap-1.5"
        style={{ bottom: bottomInset + (isOnline ? CONTROL_OFFSET : OFFLINE_PILL_OFFSET) }}
      >
        {!isOnline && (
          <MapPill
            leading={<Icon name="wifi-off" size={14} tone="info" />}
            label={t('offlineMap')}
          />
        )}
        <SignalPill />
      </View>
      <View className="absolute right-gutter" style={{ bottom: bottomInset + CONTROL_OFFSET }}>
        {frozenCamera ? (
          <RoundButton
            icon="crosshair"
            variant="overlay"
            label={t('recentre')}
            onPress={() => setFrozenCamera(null)}
          />
        ) : (
          <RoundButton
            icon="maximize"
            variant="overlay"
            label={t('showRoute')}
            onPress={() => setFrozenCamera(createRouteCamera(points))}
          />
        )}
      </View>
    </>
  );
});
