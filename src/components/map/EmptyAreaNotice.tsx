import { sortSearchResults, type LatLng } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNearestMatchesOptions } from '@/api/searchQueries';
import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';
import { countActiveFilters } from '@/store/browseStore';

import { getStart, type SearchResults } from '../explore/searchResults';
import { MapNotice } from './MapNotice';

type EmptyAreaNoticeProps = {
  results: SearchResults;
  centre: LatLng;
  top: number;
  onShowStart: (start: LatLng) => void;
};

/** Says that the view has no pins, and offers the match nearest to `centre` if there is any. */
export function EmptyAreaNotice({
  results: { search, items, isOffline },
  centre,
  top,
  onShowStart,
}: EmptyAreaNoticeProps): ReactElement {
  const { t } = useTranslation('map');
  const { api, queryClient } = useRuntime();
  const { filters } = search;
  const onlineMessageKey = countActiveFilters(filters) > 0 ? 'noMatchInArea' : 'emptyArea';

  async function showNearest(): Promise<void> {
    try {
      const [nearest] = isOffline
        ? sortSearchResults(items, centre)
        : await queryClient.fetchQuery(getNearestMatchesOptions(api, filters, centre));
      const start = nearest && getStart(nearest);
      if (start) onShowStart(start);
    } catch (error) {
      showToast(describeError(error), { tone: 'danger' });
    }
  }

  return (
    <MapNotice
      top={top}
      message={t(isOffline ? 'noDownloadInArea' : onlineMessageKey)}
      action={items.some(getStart) ? { label: t('showNearest'), onPress: showNearest } : undefined}
    />
  );
}
