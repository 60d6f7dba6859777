import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';

import type { SearchState } from './useExperienceSearch';

/** Tells a screen reader the number of results after each change of search text or filter. */
export function useResultsAnnouncement({ search, results, nextPage }: SearchState): void {
  const { t } = useTranslation('explore');
  const { device } = useRuntime().services;
  const isFocused = useIsFocused();
  const lastFiltersKey = useRef(JSON.stringify(search.filters));

  useEffect(() => {
    function describeCount(count: number): string {
      if (count === 0) return t('noMatch.title');
      return nextPage === 'none' ? t('resultCount', { count }) : t('manyResults', { total: count });
    }

    if (!results) return;
    const filtersKey = JSON.stringify(results.search.filters);
    if (filtersKey === lastFiltersKey.current) return;
    lastFiltersKey.current = filtersKey;
    if (isFocused) void device.announce(describeCount(results.items.length));
  }, [device, isFocused, nextPage, results, t]);
}
