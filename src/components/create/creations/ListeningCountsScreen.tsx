import type { ListeningCounts } from '@cobbletale/domain';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getListeningCountsOptions } from '@/api/creationQueries';
import { LoadFailure } from '@/components/common/LoadFailure';
import { navigateBack } from '@/components/navigation/navigateBack';
import {
  Page,
  PageBody,
  ProgressBar,
  SectionHeading,
  sizes,
  Skeleton,
  SkeletonRows,
  StatGroup,
  Text,
  TitleBar,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

type CountsChartProps = { counts: ListeningCounts };

function CountsChart({
  counts: { startedCount, finishedCount, stops },
}: CountsChartProps): ReactElement {
  const { t } = useTranslation('create');
  const insets = useSafeAreaInsets();
  const formatCount = (value: number): string => t('counts.value', { value });
  const heardCounts = stops.map(({ heardCount }) => heardCount);
  const largestCount = Math.max(startedCount, ...heardCounts);
  const stats = [
    { value: formatCount(startedCount), label: t('counts.started') },
    {
      value: formatCount(heardCounts.reduce((total, count) => total + count, 0)),
      label: t('counts.heard'),
    },
    { value: formatCount(finishedCount), label: t('counts.finished') },
  ];

  return (
    <FlashList
      tabIndex={0}
      data={stops}
      keyExtractor={({ stopId }) => stopId}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom: insets.bottom + sizes.gutter,
      }}
      ListHeaderComponent={
        <View className="gap-6 pt-2">
          <StatGroup stats={stats} />
          <SectionHeading title={t('counts.byStop')} />
        </View>
      }
      ListFooterComponent={
        <Text variant="small" tone="muted" className="mt-4">
          {t('counts.privacy')}
        </Text>
      }
      renderItem={({ item: { title, heardCount } }) => (
        <View accessible className="gap-2 py-3">
          <View className="flex-row gap-3">
            <Text variant="label" className="flex-1">
              {title}
            </Text>
            <Text variant="label" tone="secondary">
              {formatCount(heardCount)}
            </Text>
          </View>
          <ProgressBar fraction={heardCount / largestCount} />
        </View>
      )}
    />
  );
}

type ListeningCountsScreenProps = { experienceId: string };

export function ListeningCountsScreen({ experienceId }: ListeningCountsScreenProps): ReactElement {
  const { t } = useTranslation('create');
  const {
    data: counts,
    error,
    refetch,
  } = useQuery(getListeningCountsOptions(useRuntime().api, experienceId));
  return (
    <Page>
      <TitleBar title={t('counts.title')} onBack={navigateBack} />
      {counts ? (
        <CountsChart counts={counts} />
      ) : (
        <PageBody>
          {error ? (
            <LoadFailure error={error} onRetry={refetch} />
          ) : (
            <Skeleton>
              <SkeletonRows />
            </Skeleton>
          )}
        </PageBody>
      )}
    </Page>
  );
}
