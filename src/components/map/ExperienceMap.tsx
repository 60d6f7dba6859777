import {
  computeDistanceM,
  isWithinBounds,
  type ExperienceSummary,
  type LatLng,
  type Place,
} from '@cobbletale/domain';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { RoundButton } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { MapViewport } from '@/services/map';

import { describeDistance } from '../explore/describeDistance';
import type { SearchState } from '../explore/useExperienceSearch';
import { useTabBarClearance } from '../navigation/useTabBarClearance';
import { EmptyAreaNotice } from './EmptyAreaNotice';
import { MapCanvas } from './MapCanvas';
import { createUserMarker } from './mapMarkers';
import { MapNotice } from './MapNotice';
import { PinCard } from './PinCard';
import type { PinGroup } from './pinGroups';
import { createPinMarker } from './pinMarkers';
import { CITY_ZOOM, STREET_ZOOM } from './resultsCamera';
import { SameSpotSheet } from './SameSpotSheet';
import { useLocateUser } from './useLocateUser';
import { usePinGroups } from './usePinGroups';
import { useResultsCamera } from './useResultsCamera';

const BUILDING_ZOOM = 17;
const PLACE_ZOOMS = { city: CITY_ZOOM, venue: BUILDING_ZOOM };
const CREDIT_HEIGHT = 24;
const NOTICE_MARGIN = 8;
/** A fresh fix can take seconds, and must not undo a pan merely to correct GPS noise. */
const RECENTRE_DISTANCE_M = 50;

export type ExperienceMapHandle = {
  getCentre: () => LatLng | null;
  showPlace: (place: Place) => void;
  showExperience: (experience: ExperienceSummary, start: LatLng) => void;
};

/** `filtersKey` names the filters under which the pin was pressed. Other filters hide its card. */
type Selection = { experience: ExperienceSummary; filtersKey: string };

type ExperienceMapProps = {
  searchState: SearchState;
  /** The height of the controls that the screen lays over the top of the map. */
  topInset?: number;
  ref?: Ref<ExperienceMapHandle>;
};

/** The start points that match a search, with their clusters and cards. */
export function ExperienceMap({
  searchState,
  topInset = 0,
  ref,
}: ExperienceMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { search, results } = searchState;
  const userPosition = useStore(useRuntime().position, (state) => state.position);
  const { formatSpokenDistance } = useFormatters();
  const locateUser = useLocateUser();
  const tabBarClearance = useTabBarClearance();

  const [camera, setCamera] = useResultsCamera(searchState);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sameSpotMembers, setSameSpotMembers] = useState<ExperienceSummary[] | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const { groups, status, retry } = usePinGroups(search.filters, viewport);

  const filtersKey = JSON.stringify([search.filters, search.origin?.cityName]);
  const selected = selection?.filtersKey === filtersKey ? selection.experience : null;
  const bottomInset = tabBarClearance + (selected ? cardHeight : 0);

  function centreOn(centre: LatLng, zoom: number): void {
    setCamera({ kind: 'centre', centre, zoom });
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelection(null);
  }

  function openGroup(group: PinGroup): void {
    clearSelection();
    if (group.kind === 'cluster') centreOn(group.position, group.expansionZoom);
    else if (group.kind === 'sameSpot') setSameSpotMembers(group.members);
    else {
      setSelection({ experience: group.experience, filtersKey });
      centreOn(group.position, viewport?.zoom ?? STREET_ZOOM);
    }
  }

  async function centreOnUser(): Promise<void> {
    if (userPosition) centreOn(userPosition, STREET_ZOOM);
    const position = await locateUser();
    if (
      position &&
      (!userPosition || computeDistanceM(userPosition, position) > RECENTRE_DISTANCE_M)
    ) {
      centreOn(position, STREET_ZOOM);
    }
  }

  useImperativeHandle(ref, () => ({
    getCentre: () => viewport?.centre ?? null,
    showPlace(place) {
      clearSelection();
      centreOn(place, PLACE_ZOOMS[place.kind]);
    },
    showExperience(experience, start) {
      Keyboard.dismiss();
      setSelection({ experience, filtersKey });
      centreOn(start, BUILDING_ZOOM);
    },
  }));

  function renderNotice(): ReactElement | null {
    const top = topInset + NOTICE_MARGIN;
    if (status === 'failed') {
      return (
        <MapNotice
          top={top}
          message={t('common:loadFailed')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      );
    }
    if (status === 'loading' || !viewport || !results) return null;
    if (groups.some(({ position }) => isWithinBounds(position, viewport.bounds))) return null;
    return (
      <EmptyAreaNotice
        top={top}
        results={results}
        centre={viewport.centre}
        onShowStart={(start) => centreOn(start, STREET_ZOOM)}
      />
    );
  }

  return (
    <View className="flex-1">
      <MapCanvas
        isInteractive
        camera={camera}
        padding={{ top: topInset, right: 0, bottom: bottomInset, left: 0 }}
        markers={[
          ...groups.map((group) =>
            createPinMarker(group, {
              isSelected: group.id === selected?.id,
              spokenDistance: describeDistance(search.origin, group.position, formatSpokenDistance),
              onPress: () => openGroup(group),
            }),
          ),
          ...(userPosition ? [createUserMarker(userPosition)] : []),
        ]}
        onViewportChange={setViewport}
        onUserPan={() => setCamera(camera)}
        onPress={clearSelection}
      />
      {renderNotice()}
      <View className="absolute right-gutter" style={{ bottom: bottomInset + CREDIT_HEIGHT }}>
        <RoundButton
          icon="crosshair"
          variant="overlay"
          label={t('locateMe')}
          onPress={centreOnUser}
        />
      </View>
      {selected && (
        <PinCard
          experience={selected}
          origin={search.origin}
          bottomInset={tabBarClearance}
          onHeightChange={setCardHeight}
          onClose={clearSelection}
        />
      )}
      {sameSpotMembers && (
        <SameSpotSheet members={sameSpotMembers} onClose={() => setSameSpotMembers(null)} />
      )}
    </View>
  );
}
