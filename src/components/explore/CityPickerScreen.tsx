import type { Place } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Page, PageBody, SearchField, TitleBar } from '@/design-system';
import { usePlaceMatches } from '@/hooks/usePlaceMatches';
import { useRuntime } from '@/hooks/useRuntime';
import { useBrowseStore } from '@/store/browseStore';

import { PlaceResults } from '../map/PlaceResults';
import { useLocateUser } from '../map/useLocateUser';
import { navigateBack } from '../navigation/navigateBack';
import { CitySuggestions } from './CitySuggestions';

export function CityPickerScreen(): ReactElement {
  const { t } = useTranslation('explore');
  const { lastCity } = useRuntime();
  const setCity = useBrowseStore((state) => state.setCity);
  const locateUser = useLocateUser();
  const [searchText, setSearchText] = useState('');
  const matches = usePlaceMatches(searchText, 'city');

  function chooseCity(city: Place | null): void {
    setCity(city);
    void lastCity.update({ city });
    router.dismissTo('/');
  }

  async function chooseBestMatch(): Promise<void> {
    const city = await matches.findBestMatch();
    if (city) chooseCity(city);
  }

  function chooseOwnPosition(): void {
    void locateUser();
    chooseCity(null);
  }

  return (
    <Page>
      <TitleBar title={t('city.pick')} onBack={navigateBack} />
      <View className="px-gutter pb-2">
        <SearchField
          autoFocus
          label={t('city.search')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={chooseBestMatch}
        />
      </View>
      <PageBody>
        {searchText.trim() === '' ? (
          <>
            <ListRow
              icon="navigation"
              iconTone="info"
              label={t('city.nearMe')}
              onPress={chooseOwnPosition}
            />
            <CitySuggestions onSelect={chooseCity} />
          </>
        ) : (
          <PlaceResults matches={matches} onSelect={chooseCity} />
        )}
      </PageBody>
    </Page>
  );
}
