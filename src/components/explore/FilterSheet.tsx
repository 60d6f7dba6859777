import { appLanguageSchema } from '@cobbletale/domain';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { formatLanguageName } from '@/i18n/formatters';
import { countActiveFilters, useBrowseStore } from '@/store/browseStore';

import { FilterGroup } from './FilterGroup';
import type { SearchResults } from './searchResults';

const MAX_DURATIONS_MIN = [15, 30, 60, 120];
const MIN_RATINGS = [3.5, 4, 4.5];

/** The phone's languages, the app's, the selected one and those of the loaded results. */
function listLanguageCodes(
  results: SearchResults | null,
  selectedCode: string | undefined,
): string[] {
  const codes = [
    ...getLocales().map(({ languageCode }) => languageCode),
    ...appLanguageSchema.options,
    selectedCode,
    ...(results?.items ?? []).map(({ language }) => language),
  ];
  return [...new Set(codes)].filter((code): code is string => code?.length === 2);
}

type FilterSheetProps = { results: SearchResults | null; onClose: () => void };

/** Each choice applies at once. */
export function FilterSheet({ results, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const { formatDuration, formatRating } = useFormatters();
  const { filters, clearFilters } = useBrowseStore();
  // Fixed while the sheet is open, so that no pill moves as the results change.
  const [languageCodes] = useState(() => listLanguageCodes(results, filters.language));

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"
        label={t('filters.reset')}
        disabled={countActiveFilters(filters) === 0}
        onPress={clearFilters}
      />
      <Button label={t('filters.showResults')} className="grow" onPress={onClose} />
    </View>
  );

  return (
    <Sheet title={t('filters.title')} footer={footer} onClose={onClose} className="gap-4">
      <FilterGroup
        name="duration"
        title={t('filters.duration')}
        options={MAX_DURATIONS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
      />
      <FilterGroup
        name="rating"
        title={t('filters.rating')}
        options={MIN_RATINGS.map((value) => ({
          value,
          label: t('filters.minRating', { rating: formatRating(value) }),
        }))}
      />
      <FilterGroup
        name="official"
        title={t('filters.source')}
        options={[
          { value: true, label: t('common:official') },
          { value: false, label: t('filters.community') },
        ]}
      />
      <FilterGroup
        name="language"
        title={t('filters.language')}
        options={languageCodes.map((value) => ({ value, label: formatLanguageName(value) }))}
      />
    </Sheet>
  );
}
