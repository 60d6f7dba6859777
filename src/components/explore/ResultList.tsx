import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import {
  REFRESH_CONTROL_COLORS,
  showToast,
  sizes,
  Skeleton,
  SkeletonBlock,
  useIsCompact,
} from '@/design-system';
import { describeError } from '@/i18n/errorMessages';

import { LoadFailure } from '../common/LoadFailure';
import { LatestContinueRow } from '../library/LatestContinueRow';
import { useTabBarClearance } from '../navigation/useTabBarClearance';
import { ReviewDraftRows } from '../reviews/ReviewDraftRows';
import { ExperienceCard } from './ExperienceCard';
import { ResultNotice } from './ResultNotice';
import { ResultsHeading } from './ResultsHeading';
import { buildResultRows, type ResultRow } from './searchResults';
import type { SearchState } from './useExperienceSearch';

/** In screen heights from the end. */
const NEXT_PAGE_THRESHOLD = 2;
/** New results reorder the cards, and the list must not follow one of them. */
const NO_SCROLL_ANCHOR = { disabled: true };

function getRowKey(row: ResultRow): string {
  return row.kind === 'experience' ? row.experience.id : row.kind;
}

type ResultListProps = { searchState: SearchState; onClearFilters: () => void };

export function ResultList({ searchState, onClearFilters }: ResultListProps): ReactElement {
  const isCompact = useIsCompact();
  const { search, results, error, nextPage, loadNextPage, refresh } = searchState;
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const bottomClearance = useTabBarClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(() => (results ? buildResultRows(results) : []), [results]);
  const { filters, origin } = results?.search ?? search;
  const scrollResetKey = JSON.stringify([filters, origin?.cityName]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  async function refreshWithIndicator(): Promise<void> {
    setIsRefreshing(true);
    const refreshError = await refresh();
    setIsRefreshing(false);
    if (refreshError) showToast(describeError(refreshError), { tone: 'danger' });
  }

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    if (row.kind === 'experience')
      return <ExperienceCard experience={row.experience} origin={origin} />;
    return (
      <ResultNotice
        kind={row.kind}
        onClearFilters={onClearFilters}
        onRetry={refreshWithIndicator}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (!results && error) return <LoadFailure error={error} onRetry={refresh} />;
    if (nextPage === 'failed') return <LoadFailure error={error} onRetry={loadNextPage} />;
    if (results && nextPage === 'none') return null;
    const cardSkeleton = (
      <SkeletonBlock className={`rounded-card ${isCompact ? 'h-44' : 'h-56'}`} />
    );
    return (
      <Skeleton className="gap-3">
        {!results && <SkeletonBlock className="mt-3 h-5 w-32 rounded-full" />}
        {cardSkeleton}
        {!results && cardSkeleton}
      </Skeleton>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="result-list"
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {!filters.query && <LatestContinueRow className="pb-1" />}
          {!filters.query && <ReviewDraftRows />}
          {results && <ResultsHeading results={results} />}
        </>
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: bottomClearance }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      onEndReached={nextPage === 'available' ? loadNextPage : undefined}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshWithIndicator}
          {...REFRESH_CONTROL_COLORS}
        />
      }
    />
  );
}
