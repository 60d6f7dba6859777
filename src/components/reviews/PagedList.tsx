import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { REFRESH_CONTROL_COLORS, sizes, Skeleton, SkeletonRows } from '@/design-system';

import { LoadFailure } from '../common/LoadFailure';

/** A refresh must reveal new rows at the top, which anchoring the scroll position would hide. */
const NO_SCROLL_ANCHORING = { disabled: true };

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  /** Shown when the query has data and `items` is empty. */
  emptyMessage: ReactElement | null;
  /** Replaces the error and its Retry button when the first page has failed. */
  failureMessage?: ReactElement;
  bottomClearance?: number;
};

function Divider(): ReactElement {
  return <View className="my-4 h-px bg-line" />;
}

function renderSkeleton(rowCount: number): ReactElement {
  return (
    <Skeleton className="pt-4">
      <SkeletonRows count={rowCount} />
    </Skeleton>
  );
}

/** Divided rows of an infinite query, with its loading and failed states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyMessage,
  failureMessage,
  bottomClearance = 0,
}: PagedListProps<Item>): ReactElement {
  const [isPulled, setIsPulled] = useState(false);

  function refreshPages(): void {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isPending) return renderSkeleton(5);
    if (!query.data) {
      return failureMessage ?? <LoadFailure error={query.error} onRetry={query.refetch} />;
    }
    if (query.isFetchNextPageError && !query.isFetching) {
      return <LoadFailure error={query.error} onRetry={loadNextPage} />;
    }
    if (query.hasNextPage) return renderSkeleton(1);
    return items.length === 0 ? <View className="pt-12">{emptyMessage}</View> : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshPages}
          {...REFRESH_CONTROL_COLORS}
        />
      }
      tabIndex={0}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom: bottomClearance + sizes.gutter,
      }}
    />
  );
}
