import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, Text } from '@/design-system';
import { useBrowseStore, type BrowseFilters } from '@/store/browseStore';

type FilterGroupProps<Name extends keyof BrowseFilters> = {
  name: Name;
  title: string;
  options: { value: BrowseFilters[Name]; label: string }[];
};

/** One filter's choices, after an "Any" that clears it. */
export function FilterGroup<Name extends keyof BrowseFilters>({
  name,
  title,
  options,
}: FilterGroupProps<Name>): ReactElement {
  const { t } = useTranslation('explore');
  const { filters, updateFilters } = useBrowseStore();

  return (
    <View className="gap-2">
      <Text variant="smallStrong" tone="secondary">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {[{ value: undefined, label: t('filters.any') }, ...options].map(({ value, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={filters[name] === value}
            onPress={() => updateFilters({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}
