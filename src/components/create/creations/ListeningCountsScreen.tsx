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
import { LabelRow } from '@/components/share/LabelRow';
import {
  Page,
  PageBody,
  ProgressBar,
  SectionHeading,
  sizes,
  Skeleton,
  SkeletonRows,
  StateMessage,
  StatGroup,
  type Stat,
  Text,
  TitleBar,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { useCreations } from './useCreations';

type CountsProps = { counts: ListeningCounts };
type StopCounts = ListeningCounts['stops'][number];

function getStopTotal({ openedCount, heardCount }: StopCounts): number {
  return openedCount + heardCount;
}

function hasListeners({ startedCount, stops }: ListeningCounts): boolean {
  return startedCount > 0 || stops.some((stop) => getStopTotal(stop) > 0);
}

function CountTotals({
  counts: { startedCount, finishedCount, stops },
}: CountsProps): ReactElement {
  const { t } = useTranslation('counts');
  const sumStops = (field: 'openedCount' | 'heardCount'): number =>
    stops.reduce((total, stop) => total + stop[field], 0);
  const createStat = (name: 'opened' | 'started' | 'heard' | 'finished', count: number): Stat => ({
    value: t('value', { value: count }),
    label: t(name, { count }),
  });
  const groups = [
    { title: t('inBrowser'), stats: [createStat('opened', sumStops('openedCount'))] },
    {
      title: t('inApp'),
      stats: [
        createStat('started', startedCount),
        createStat('heard', sumStops('heardCount')),
        createStat('finished', finishedCount),
      ],
    },
  ];

  return (
    <View className="gap-2.5">
      {groups.map(({ title, stats }) => (
        <View key={title} className="gap-1.5 rounded-card bg-raised px-1 py-3.5">
          <Text variant="smallStrong" tone="accent" className="text-center">
            {title}
          </Text>
          <StatGroup stats={stats} />
        </View>
      ))}
      <Text variant="small" tone="muted">
        {t('privacy')}
      </Text>
      <SectionHeading title={t('byStop')} className="mt-3" />
    </View>
  );
}

function CountsChart({ counts }: CountsProps): ReactElement {
  const { t } = useTranslation('counts');
  const insets = useSafeAreaInsets();
  const largestTotal = Math.max(...counts.stops.map(getStopTotal));
  return (
    <FlashList
      tabIndex={0}
      data={counts.stops}
      keyExtractor={({ stopId }) => stopId}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom: insets.bottom + sizes.gutter,
      }}
      ListHeaderComponent={<CountTotals counts={counts} />}
      renderItem={({ item: stop }) => (
        <View accessible className="gap-0.5 py-1.5">
          <LabelRow
            number={stop.labelNumber}
            title={stop.title}
            description={t('breakdown', {
              openedCount: stop.openedCount,
              heardCount: stop.heardCount,
            })}
            trailing={<Text variant="heading">{t('value', { value: getStopTotal(stop) })}</Text>}
          />
          <ProgressBar fraction={getStopTotal(stop) / largestTotal} />
        </View>
      )}
    />
  );
}

type ListeningCountsScreenProps = { experienceId: string };

export function ListeningCountsScreen({ experienceId }: ListeningCountsScreenProps): ReactElement {
  const { t } = useTranslation('counts');
  const {
    data: counts,
    error,
    refetch,
  } = useQuery(getListeningCountsOptions(useRuntime().api, experienceId));
  const title = useCreations().rows.find(({ id }) => id === experienceId)?.title;

  function renderPlaceholder(): ReactElement {
    if (counts)
      return (
        <StateMessage icon="bar-chart-2" title={t('emptyTitle')} description={t('emptyBody')} />
      );
    if (error) return <LoadFailure error={error} onRetry={refetch} />;
    return (
      <Skeleton>
        <SkeletonRows />
      </Skeleton>
    );
  }

  return (
    <Page>
      <TitleBar title={t('title')} onBack={navigateBack} />
      <Text variant="heading" numberOfLines={2} className="mb-3 px-gutter">
        {title}
      </Text>
      {counts && hasListeners(counts) ? (
        <CountsChart counts={counts} />
      ) : (
        <PageBody>{renderPlaceholder()}</PageBody>
      )}
    </Page>
  );
}
