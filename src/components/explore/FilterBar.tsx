import { EXPERIENCE_TYPES } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill, RoundButton, Text } from '@/design-system';
import { countActiveFilters, useBrowseStore } from '@/store/browseStore';

import { FilterSheet } from './FilterSheet';
import type { SearchResults } from './searchResults';

/** Narrower than a pill's own padding, so that the whole row fits between a phone's margins. */
const TYPE_PILL_STYLE = { paddingLeft: 12, paddingRight: 12 };

type FilterBarProps = { results: SearchResults | null; isOnMap?: boolean };

/** The type pills, after a button that opens the other filters and counts those in use. */
export function FilterBar({ results, isOnMap = false }: FilterBarProps): ReactElement {
  const { t } = useTranslation('explore');
  const { filters, updateFilters } = useBrowseStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type: selectedType, ...sheetFilters } = filters;
  const activeCount = countActiveFilters(sheetFilters);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-gutter py-2.5"
      >
        <View>
          <RoundButton
            icon="sliders"
            variant={isOnMap ? 'overlay' : 'secondary'}
            label={
              activeCount > 0 ? t('filters.active', { total: activeCount }) : t('filters.title')
            }
            onPress={() => setIsSheetOpen(true)}
          />
          {activeCount > 0 && (
            <View
              aria-hidden
              className="pointer-events-none absolute -right-1 -top-1 h-5 w-5 items-center justify-center rounded-full bg-accent"
            >
              <Text variant="caption" tone="accent-ink" allowFontScaling={false}>
                {activeCount}
              </Text>
            </View>
          )}
        </View>
        <View role="radiogroup" aria-label={t('filters.type')} className="grow flex-row gap-2">
          {[undefined, ...EXPERIENCE_TYPES].map((type) => (
            <Pill
              key={type ?? 'all'}
              label={t(`filters.types.${type ?? 'all'}`)}
              isSelected={type === selectedType}
              isOnMap={isOnMap}
              className="grow"
              style={TYPE_PILL_STYLE}
              onPress={() => updateFilters({ type })}
            />
          ))}
        </View>
      </ScrollView>
      {isSheetOpen && <FilterSheet results={results} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
