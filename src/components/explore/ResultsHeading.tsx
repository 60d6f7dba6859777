import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionHeading } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { countActiveFilters } from '@/store/browseStore';

import type { SearchResults } from './searchResults';

type ResultsHeadingProps = { results: SearchResults };

/** Says how the results are ordered, and offers another city. */
export function ResultsHeading({
  results: { search, items, isOffline },
}: ResultsHeadingProps): ReactElement | null {
  const { t } = useTranslation('explore');
  const isOnline = useIsOnline();
  const { origin, filters } = search;

  function getTitle(): string {
    if (isOffline) return t('heading.downloads');
    if (!origin) return t(filters.query ? 'heading.results' : 'heading.bestRated');
    return origin.cityName === null
      ? t('heading.nearYou')
      : t('heading.inCity', { city: origin.cityName });
  }

  if (items.length === 0 && (isOffline || countActiveFilters(filters) > 0)) return null;
  return (
    <View className="min-h-target flex-row items-center">
      <SectionHeading
        title={getTitle()}
        detail={isOffline && isOnline ? t('heading.connecting') : undefined}
        className="flex-1 py-2"
      />
      {!isOffline && (
        <Button
          icon="map-pin"
          variant="plain"
          size="small"
          className="-mr-4"
          label={t(origin ? 'city.change' : 'city.pick')}
          onPress={() => router.navigate('/city')}
        />
      )}
    </View>
  );
}
