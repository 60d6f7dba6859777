import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Page, SearchField, SegmentedControl, TitleBar } from '@/design-system';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useBrowseStore } from '@/store/browseStore';

import { OfflineBanner } from '../library/OfflineBanner';
import { ExperienceMap } from '../map/ExperienceMap';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';
import { useExperienceSearch } from './useExperienceSearch';
import { useResultsAnnouncement } from './useResultsAnnouncement';

const LAYOUTS = ['list', 'map'] as const;
/** In points at the default text size. A narrower title bar has no room for the toggle's icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation('explore');
  const { width, fontScale } = useWindowDimensions();
  const clearFilters = useBrowseStore((state) => state.clearFilters);
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('list');
  const [searchText, setSearchText] = useState('');
  const searchState = useExperienceSearch(useDebouncedValue(searchText.trim()));
  useResultsAnnouncement(searchState);

  function clearSearch(): void {
    setSearchText('');
    clearFilters();
  }

  return (
    <Page>
      <TitleBar
        title={t('title')}
        trailing={
          <View className="min-w-32">
            <SegmentedControl
              segments={LAYOUTS.map((value) => ({
                value,
                label: t(`layouts.${value}`),
                icon: width / fontScale >= MIN_WIDTH_FOR_ICONS ? value : undefined,
              }))}
              value={layout}
              onChange={setLayout}
            />
          </View>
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
