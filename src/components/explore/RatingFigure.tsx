import type { ExperienceSummary } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

type RatingFigureProps = { experience: ExperienceSummary };

export function RatingFigure({
  experience: { ratingAvg, ratingCount },
}: RatingFigureProps): ReactElement {
  const { t } = useTranslation('explore');
  const { formatRating } = useFormatters();

  if (ratingCount === 0) {
    return (
      <Text variant="smallStrong" tone="success">
        {t('card.new')}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={15} tone="accent" isSolid />
      <Text variant="smallStrong">{formatRating(ratingAvg)}</Text>
      <Text variant="small" tone="secondary">
        {t('card.ratingCount', { total: ratingCount })}
      </Text>
    </View>
  );
}
