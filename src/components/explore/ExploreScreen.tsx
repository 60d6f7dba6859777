import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page, SegmentedControl, TitleBar } from '@/design-system';
import { SearchField } from '@/design-system/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useBrowseStore } from '@/store/browseStore';

import { OfflineBanner } from '../library/OfflineBanner';
import { ExperienceMap } from '../map/ExperienceMap';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';
import { useExperienceSearch } from './useExperienceSearch';

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation('explore');
  const clearFilters = useBrowseStore((state) => state.clearFilters);
  const [layout, setLayout] = useState<'list' | 'map'>('list');
  const [searchText, setSearchText] = useState('');
  const searchState = useExperienceSearch(useDebouncedValue(searchText.trim()));

  function clearSearch(): void {
    setSearchText('');
    clearFilters();
  }

  return (
    <Page>
      <TitleBar
        title={t('title')}
        trailing={
          <SegmentedControl
            segments={[
              { value: 'list', label: t('layouts.list'), icon: 'list' },
              { value: 'map', label: t('layouts.map'), icon: 'map' },
            ]}
            value={layout}
            onChange={setLayout}
          />
        }
      />
      <View className="px-gutter">
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FilterBar results={searchState.results} />
      <OfflineBanner title={t('offline')} className="mx-gutter mb-2" />
      {layout === 'list' ? (
        <ResultList searchState={searchState} onClearFilters={clearSearch} />
      ) : (
        <ExperienceMap searchState={searchState} />
      )}
    </Page>
  );
}
