import type { Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatGroup, type Stat } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

type ExperienceStatsProps = { experience: Experience };

export function ExperienceStats({ experience }: ExperienceStatsProps): ReactElement {
  const { t } = useTranslation(['experience', 'common']);
  const { formatDistance, formatDuration, formatRating } = useFormatters();
  const { id, type, distanceM, durationMin, stops, ratingAvg, ratingCount } = experience;
  const isMuseum = type === 'museum_guide';
  const stopCount = t('common:stopCount', { count: stops.length });

  const stats: Stat[] = [
    isMuseum
      ? { value: stopCount, label: t('byNumber') }
      : { value: formatDistance(distanceM), label: stopCount },
    { value: formatDuration(durationMin), label: t(isMuseum ? 'ofAudio' : 'withAudio') },
    {
      icon: 'star',
      value: ratingCount > 0 ? formatRating(ratingAvg) : t('unrated'),
      label: t('common:reviewCount', { count: ratingCount }),
      onPress: () => router.push({ pathname: '/experience/[id]/reviews', params: { id } }),
    },
  ];
  return <StatGroup stats={stats} />;
}
