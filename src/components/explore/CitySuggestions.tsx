import type { Place } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading, Skeleton, SkeletonRows, StateMessage } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { PlaceRows } from '../map/PlaceRows';
import { getSuggestedCitiesOptions } from './suggestedCities';

type CitySuggestionsProps = { onSelect: (city: Place) => void };

/** Cities that have experiences, or an invitation to search when none is known. */
export function CitySuggestions({ onSelect }: CitySuggestionsProps): ReactElement {
  const { t } = useTranslation('explore');
  const { data: cities = [], isPending } = useQuery(getSuggestedCitiesOptions(useRuntime().api));

  if (isPending) {
    return (
      <Skeleton className="pt-4">
        <SkeletonRows count={3} />
      </Skeleton>
    );
  }
  if (cities.length === 0) {
    return (
      <StateMessage icon="globe" title={t('city.hintTitle')} description={t('city.hintBody')} />
    );
  }
  return (
    <>
      <SectionHeading title={t('city.suggestions')} className="pb-1 pt-4" />
      <PlaceRows places={cities} onSelect={onSelect} />
    </>
  );
}
