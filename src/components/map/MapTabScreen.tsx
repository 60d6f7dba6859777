import type { LatLng, Place } from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page, PageBody, Scrim, SearchField, useBackButton } from '@/design-system';
import { usePlaceMatches } from '@/hooks/usePlaceMatches';

import { FilterBar } from '../explore/FilterBar';
import { useExperienceSearch } from '../explore/useExperienceSearch';
import { useResultsAnnouncement } from '../explore/useResultsAnnouncement';
import { OfflineBanner } from '../library/OfflineBanner';
import { useTabBarClearance } from '../navigation/useTabBarClearance';
import { ExperienceMap, type ExperienceMapHandle } from './ExperienceMap';
import { MapSearchResults } from './MapSearchResults';
import { useStartMatches, type StartMatch } from './useStartMatches';

export function MapTabScreen(): ReactElement {
  const { t } = useTranslation(['map', 'explore', 'common']);
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const searchState = useExperienceSearch('');
  const mapRef = useRef<ExperienceMapHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [searchText, setSearchText] = useState('');
  const [isListingMatches, setIsListingMatches] = useState(false);
  const [searchCentre, setSearchCentre] = useState<LatLng | null>(null);
  const placeMatches = usePlaceMatches(searchText);
  const startMatches = useStartMatches(searchText, searchCentre);
  useResultsAnnouncement(searchState);

  function changeSearchText(text: string): void {
    if (!isListingMatches) setSearchCentre(mapRef.current?.getCentre() ?? null);
    setSearchText(text);
    setIsListingMatches(text.trim() !== '');
  }

  function showPlace(place: Place): void {
    setSearchText(place.name);
    setIsListingMatches(false);
    mapRef.current?.showPlace(place);
  }

  function showStart({ experience, start }: StartMatch): void {
    changeSearchText('');
    mapRef.current?.showExperience(experience, start);
  }

  async function showBestMatch(): Promise<void> {
    const [place, starts] = await Promise.all([
      placeMatches.findBestMatch(),
      startMatches.findMatches(),
    ]);
    // A place outranks a walk whose description merely mentions it.
    const namedStart = starts.find(({ isInArea, isTitleMatch }) => isInArea && isTitleMatch);
    if (namedStart) showStart(namedStart);
    else if (place) showPlace(place);
    else if (starts[0]) showStart(starts[0]);
  }

  useBackButton(() => changeSearchText(''), useIsFocused() && isListingMatches);

  return (
    <Page isEdgeToEdge>
      <View
        className="z-10"
        style={{ paddingTop: insets.top }}
        onLayout={({ nativeEvent }) => {
          if (!isListingMatches) setHeaderHeight(nativeEvent.layout.height);
        }}
      >
        <Scrim edge="top" height="100%" />
        <View accessible role="heading" aria-label={t('common:tabs.map')} className="h-3" />
        <View className="px-gutter">
          <SearchField
            isOnMap
            label={t('places.search')}
            value={searchText}
            onChangeText={changeSearchText}
            onSubmitEditing={showBestMatch}
          />
        </View>
        {!isListingMatches && (
          <>
            <FilterBar isOnMap results={searchState.results} />
            <OfflineBanner
              title={t('explore:offline')}
              className="mx-gutter rounded-field bg-ground"
            />
          </>
        )}
      </View>
      <View aria-hidden={isListingMatches} className="absolute inset-0">
        <ExperienceMap ref={mapRef} searchState={searchState} topInset={headerHeight} />
      </View>
      {isListingMatches && (
        <>
          <View className="absolute inset-0 bg-ground" />
          <PageBody className="pt-2" bottomClearance={tabBarClearance}>
            <MapSearchResults
              placeMatches={placeMatches}
              startMatches={startMatches}
              onSelectPlace={showPlace}
              onSelectStart={showStart}
            />
          </PageBody>
        </>
      )}
    </Page>
  );
}
