import {
  computeDurationMin,
  computeRouteDistanceM,
  listHeardStops,
  toLatLng,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, StatGroup, Text, useIsCompact, type Stat } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import type { Recap } from '@/listening/listeningTypes';

import { StopThumbnail } from '../StopThumbnail';

const MAX_THUMBNAIL_COUNT = 8;

type RecapSummaryProps = { recap: Recap };

export function RecapSummary({ recap: { experience, progress } }: RecapSummaryProps): ReactElement {
  const { t } = useTranslation('player');
  const { formatDistance, formatDuration, formatSpokenDistance, formatSpokenDuration } =
    useFormatters();
  const isCompact = useIsCompact();
  const heardStops = listHeardStops(experience.stops, progress);
  const isComplete = heardStops.length === experience.stops.length;
  const distanceM = computeRouteDistanceM(heardStops.flatMap((stop) => toLatLng(stop) ?? []));
  const heardSec = heardStops.reduce((total, stop) => total + stop.audioSec, 0);
  const heardMin = computeDurationMin(0, heardSec);

  const stats: Stat[] = [
    {
      value: t('recap.fraction', { heard: heardStops.length, total: experience.stops.length }),
      label: t('recap.stops'),
    },
    ...(distanceM > 0
      ? [
          {
            value: formatDistance(distanceM),
            label: t('recap.route'),
            accessibilityLabel: `${formatSpokenDistance(distanceM)} ${t('recap.route')}`,
          },
        ]
      : []),
    {
      value: formatDuration(heardMin),
      label: t('recap.stories'),
      accessibilityLabel: `${formatSpokenDuration(heardMin)} ${t('recap.stories')}`,
    },
  ];

  return (
    <>
      <View className="items-center gap-1">
        <View className="mb-1 h-16 w-16 items-center justify-center rounded-full border-[5px] border-ground bg-success">
          <Icon name={isComplete ? 'check' : 'flag'} size={26} tone="accent-ink" />
        </View>
        <Text role="heading" variant={isCompact ? 'title' : 'page'} className="text-center">
          {t(isComplete ? 'recap.complete' : 'recap.partial')}
        </Text>
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={isCompact ? 1 : 2}
          className="text-center"
        >
          {isCompact ? experience.title : `${experience.title} · ${experience.creatorName}`}
        </Text>
      </View>
      <StatGroup stats={stats} />
      {!isCompact && (
        <View className="flex-row justify-center gap-1.5">
          {heardStops.slice(0, MAX_THUMBNAIL_COUNT).map((stop) => (
            <StopThumbnail key={stop.id} stop={stop} className="aspect-square max-w-12 flex-1" />
          ))}
        </View>
      )}
    </>
  );
}
