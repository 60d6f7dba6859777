import type { RatingSummary } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stars, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

const STARS_DESCENDING = [5, 4, 3, 2, 1];
const DIGIT_WIDTH = 9;

type RatingOverviewProps = { summary: RatingSummary };

/** The average beside a histogram of the star values. */
export function RatingOverview({ summary }: RatingOverviewProps): ReactElement {
  const { t, i18n } = useTranslation(['reviews', 'common']);
  const { ratingAvg, ratingCount, histogram } = summary;
  const rating = useFormatters().formatRating(ratingAvg);
  const describeCount = (count: number): string => t('common:reviewCount', { count });
  const countWidth = Math.max(...histogram).toLocaleString(i18n.language).length * DIGIT_WIDTH;

  return (
    <View className="flex-row items-center gap-6">
      <View
        accessible
        role="img"
        aria-label={t('average', { rating, reviews: describeCount(ratingCount) })}
      >
        <View aria-hidden className="items-center">
          <Text variant="display">{rating}</Text>
          <Stars value={ratingAvg} size={15} />
          <Text variant="small" tone="secondary" className="mt-1">
            {describeCount(ratingCount)}
          </Text>
        </View>
      </View>
      <View className="flex-1 gap-px">
        {STARS_DESCENDING.map((stars) => {
          const count = histogram[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t('histogramRow', {
                stars: t('common:starCount', { count: stars }),
                reviews: describeCount(count),
              })}
              className="flex-row items-center gap-2.5"
            >
              <Text variant="small" tone="secondary" className="min-w-2.5 text-center">
                {stars}
              </Text>
              <View className="h-2 flex-1 rounded-full bg-track">
                {count > 0 && (
                  <View
                    className="h-2 min-w-2 rounded-full bg-accent"
                    style={{ width: `${(count / ratingCount) * 100}%` }}
                  />
                )}
              </View>
              <Text
                variant="small"
                tone="muted"
                className="text-right"
                style={{ minWidth: countWidth }}
              >
                {count.toLocaleString(i18n.language)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
