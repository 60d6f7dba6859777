import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatGroup, type Stat } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

type ExperienceStatsProps = { experience: Experience };

export function ExperienceStats({ experience }: ExperienceStatsProps): ReactElement {
  const { t } = useTranslation(['experience', 'common', 'reviews']);
  const {
    formatDistance,
    formatDuration,
    formatRating,
    formatSpokenDistance,
    formatSpokenDuration,
  } = useFormatters();
  const { id, type, distanceM, durationMin, stops, ratingAvg, ratingCount } = experience;
  const isMuseum = type === 'museum_guide';
  const stopCount = t('common:stopCount', { count: stops.length });
  const durationLabel = t(isMuseum ? 'ofAudio' : 'withAudio');
  const reviews = t('common:reviewCount', { count: ratingCount });
  const rating = formatRating(ratingAvg);

  const stats: Stat[] = [
    isMuseum
      ? { value: stopCount, label: t('byNumber') }
      : {
          value: formatDistance(distanceM),
          label: stopCount,
          accessibilityLabel: `${formatSpokenDistance(distanceM)}, ${stopCount}`,
        },
    {
      value: formatDuration(durationMin),
      label: durationLabel,
      accessibilityLabel: `${formatSpokenDuration(durationMin)} ${durationLabel}`,
    },
    {
      icon: 'star',
      value: ratingCount > 0 ? rating : t('unrated'),
      label: reviews,
      accessibilityLabel: ratingCount > 0 ? t('reviews:average', { rating, reviews }) : undefined,
      onPress: () => router.push({ pathname: '/experience/[id]/reviews', params: { id } }),
    },
  ];
  return <StatGroup stats={stats} />;
}
