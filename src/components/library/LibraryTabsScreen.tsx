import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreationsList } from '@/components/create/CreationsList';
import { Page, SegmentedControl, TitleBar, useIsNarrow } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { DownloadList } from './DownloadList';
import { FavouriteList } from './FavouriteList';
import { OfflineBanner } from './OfflineBanner';
import { UnfinishedTourList } from './UnfinishedTourList';

const TABS = [
  { name: 'downloaded', Body: DownloadList },
  { name: 'favourites', Body: FavouriteList },
  { name: 'progress', Body: UnfinishedTourList },
  { name: 'creations', Body: CreationsList },
] as const;

type LibraryTabsScreenProps = {
  /** A missing or unknown name selects the first tab. */
  tabName: string | undefined;
};

export function LibraryTabsScreen({ tabName }: LibraryTabsScreenProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { offline } = useRuntime();
  const isNarrow = useIsNarrow();
  const selectedTab = TABS.find(({ name }) => name === tabName) ?? TABS[0];

  useFocusEffect(useCallback(() => void offline.synchronise(), [offline]));

  return (
    <Page>
      <TitleBar title={t('common:tabs.library')} />
      <View className="gap-3 px-gutter pb-2">
        {/* On a narrow screen, four labels need the whole width. */}
        <View className={isNarrow ? '-mx-gutter' : ''}>
          <SegmentedControl
            variant={isNarrow ? 'underline' : 'pill'}
            segments={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
            value={selectedTab.name}
            onChange={(tab) => router.setParams({ tab })}
          />
        </View>
        <OfflineBanner />
      </View>
      <selectedTab.Body />
    </Page>
  );
}
