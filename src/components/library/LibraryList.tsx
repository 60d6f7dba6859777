import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTabBarClearance } from '@/components/navigation/useTabBarClearance';
import { Button, PageBody, SectionHeading, sizes, StateMessage } from '@/design-system';

const EMPTY_ICONS = {
  downloaded: 'download',
  favourites: 'heart',
  progress: 'headphones',
} as const;
/** New rows come first and should be seen, so the list does not hold the old first row in place. */
const SCROLL_ANCHORING = { disabled: true };

type LibraryListProps<Item> = {
  tab: keyof typeof EMPTY_ICONS;
  items: Item[];
  /** Follows the item count in the heading. */
  detail?: string;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
};

/** The body of one Library tab: a heading and its rows, or the tab's empty state. */
export function LibraryList<Item>({
  tab,
  items,
  detail,
  getKey,
  renderRow,
}: LibraryListProps<Item>): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const bottomClearance = useTabBarClearance();

  if (items.length === 0) {
    return (
      <PageBody bottomClearance={bottomClearance}>
        <StateMessage
          icon={EMPTY_ICONS[tab]}
          title={t(`${tab}.emptyTitle`)}
          description={t(`${tab}.emptyBody`)}
        >
          <Button
            label={t('common:goToExplore')}
            icon="compass"
            onPress={() => router.navigate('/')}
          />
        </StateMessage>
      </PageBody>
    );
  }

  const itemCount = t('itemCount', { count: items.length });
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: bottomClearance }}
      ListHeaderComponent={
        <SectionHeading
          title={t(`${tab}.heading`)}
          detail={detail ? `${itemCount} · ${detail}` : itemCount}
          className="pb-1.5 pt-3"
        />
      }
    />
  );
}
