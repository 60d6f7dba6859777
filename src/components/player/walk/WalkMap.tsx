import { computeDistanceM, isNearStop, type Stop } from '@cobbletale/domain';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRouteMarker, listRoutePoints } from '@/components/experience/routeOverlays';
import { MapCanvas } from '@/components/map/MapCanvas';
import { createUserMarker } from '@/components/map/mapMarkers';
import { Icon, RoundButton, useIsCompact } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getListenerPosition } from '@/listening/guidanceText';
import type { MapCamera } from '@/services/map';

import { useTour } from '../useTour';
import { MapPill } from './MapPill';
import { SignalPill } from './SignalPill';
import { createRouteCamera, createWalkCamera } from './walkCamera';
import { createWalkLines } from './walkLines';

/** From further away, the map leaves the listener out of its frame. */
const MAX_FOLLOW_DISTANCE_M = 3000;
/** Keeps the controls above the map's credit. */
const CONTROL_OFFSET = 28;
/** The route drawing has no credit, and a lower pill covers no stop. */
const OFFLINE_PILL_OFFSET = 4;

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
  const hasOffer = useTour(({ state }) => state.offer !== null);
  // On a short map, the controls would cover a stop that is off centre.
  const isStopCentred = isCompact || hasOffer;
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
  const camera = useMemo(
    () => frozenCamera ?? createWalkCamera(points, nearbyPosition, isStopCentred),
    [frozenCamera, points, nearbyPosition, isStopCentred],
  );

  // The listener's marker can cover the title within two radii, and a small map's edge can cut it.
  const isTitleHidden =
    (focus && isNearStop(focus.stop, position, focus.stop.triggerRadiusM)) ||
    (isCompact && nearbyPosition !== null);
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
            isLabelHidden={isCompact}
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
