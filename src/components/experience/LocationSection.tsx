import { computeDistanceM, toLatLng, type Experience, type LatLng } from '@cobbletale/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MapCanvas } from '@/components/map/MapCanvas';
import { createStopMarker } from '@/components/map/mapMarkers';
import { palette, SectionHeading } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapViewProps } from '@/services/map';

import { createRouteMarker, listRoutePoints } from './routeOverlays';

const VENUE_ZOOM = 15;

type MapContent = Pick<MapViewProps, 'camera' | 'markers' | 'lines'>;

function getStartPosition({ startLat, startLng }: Experience): LatLng | null {
  return toLatLng({ lat: startLat, lng: startLng });
}

function createVenueContent(experience: Experience): MapContent | null {
  const position = getStartPosition(experience);
  if (!position) return null;
  return {
    camera: { kind: 'centre', centre: position, zoom: VENUE_ZOOM },
    markers: [
      createStopMarker({
        id: 'venue',
        position,
        label: '#',
        state: 'next',
        accessibilityLabel: experience.venue || experience.title,
      }),
    ],
  };
}

function createRouteContent({ stops }: Experience): MapContent {
  const routePoints = listRoutePoints(stops, [], stops[0]?.id);
  const points = routePoints.map(({ position }) => position);
  return {
    camera: { kind: 'fit', points },
    markers: routePoints.map((point) => createRouteMarker(point)),
    lines: [{ id: 'route', points, color: palette.accent, style: 'dotted' }],
  };
}

type LocationSectionProps = { experience: Experience };

/** The route line of a walk, or the venue of a museum guide. */
export function LocationSection({ experience }: LocationSectionProps): ReactElement {
  const { t } = useTranslation('experience');
  const { formatDistance } = useFormatters();
  const position = useStore(useRuntime().position, (state) => state.position);
  const isMuseum = experience.type === 'museum_guide';
  const mapContent = useMemo(
    () => (isMuseum ? createVenueContent(experience) : createRouteContent(experience)),
    [experience, isMuseum],
  );
  const start = getStartPosition(experience);
  const distance = position && start && formatDistance(computeDistanceM(position, start));

  return (
    <View className="gap-2.5">
      <SectionHeading
        title={isMuseum ? experience.venue || t('exhibits') : t('route')}
        detail={distance ? t(isMuseum ? 'venueAway' : 'startsAway', { distance }) : experience.city}
      />
      {mapContent && (
        <View
          aria-hidden
          className={`overflow-hidden rounded-card border border-line ${isMuseum ? 'h-32' : 'h-80'}`}
        >
          <MapCanvas isInteractive={false} {...mapContent} />
        </View>
      )}
    </View>
  );
}
