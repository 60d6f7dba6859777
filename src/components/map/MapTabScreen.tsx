import type { Place } from '@cobbletale/domain';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page, PageBody, Scrim, SearchField, useBackButton } from '@/design-system';
import { usePlaceMatches } from '@/hooks/usePlaceMatches';

import { FilterBar } from '../explore/FilterBar';
import { useExperienceSearch } from '../explore/useExperienceSearch';
import { OfflineBanner } from '../library/OfflineBanner';
import { useTabBarClearance } from '../navigation/useTabBarClearance';
import { ExperienceMap, type ExperienceMapHandle } from './ExperienceMap';
import { PlaceResults } from './PlaceResults';

export function MapTabScreen(): ReactElement {
  const { t } = useTranslation(['map', 'explore']);
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const searchState = useExperienceSearch('');
  const mapRef = useRef<ExperienceMapHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [placeText, setPlaceText] = useState('');
  const [isListingPlaces, setIsListingPlaces] = useState(false);
  const matches = usePlaceMatches(placeText);

  function changePlaceText(text: string): void {
    setPlaceText(text);
    setIsListingPlaces(text.trim() !== '');
  }

  function showPlace(place: Place): void {
    setPlaceText(place.name);
    setIsListingPlaces(false);
    mapRef.current?.showPlace(place);
  }

  async function showBestMatch(): Promise<void> {
    const place = await matches.findBestMatch();
    if (place) showPlace(place);
  }

  useBackButton(() => changePlaceText(''), useIsFocused() && isListingPlaces);

  return (
    <Page isEdgeToEdge>
      <View
        className="z-10"
        style={{ paddingTop: insets.top }}
        onLayout={({ nativeEvent }) => {
          if (!isListingPlaces) setHeaderHeight(nativeEvent.layout.height);
        }}
      >
        <Scrim edge="top" height="100%" />
        <View className="px-gutter pt-3">
          <SearchField
            isOnMap
            label={t('places.search')}
            value={placeText}
            onChangeText={changePlaceText}
            onSubmitEditing={showBestMatch}
          />
        </View>
        {!isListingPlaces && (
          <>
            <FilterBar isOnMap results={searchState.results} />
            <OfflineBanner
              title={t('explore:offline')}
              className="mx-gutter rounded-field bg-ground"
            />
          </>
        )}
      </View>
      <View aria-hidden={isListingPlaces} className="absolute inset-0">
        <ExperienceMap ref={mapRef} searchState={searchState} topInset={headerHeight} />
      </View>
      {isListingPlaces && (
        <>
          <View className="absolute inset-0 bg-ground" />
          <PageBody className="pt-2" bottomClearance={tabBarClearance}>
            <PlaceResults matches={matches} onSelect={showPlace} />
          </PageBody>
        </>
      )}
    </Page>
  );
}
