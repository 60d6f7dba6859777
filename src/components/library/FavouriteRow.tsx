import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, showToast, Text, Touchable } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { StoredFavourite } from '@/store/favouriteStore';

import { SavedExperienceRow } from './SavedExperienceRow';

type FavouriteRowProps = { favourite: StoredFavourite };

export const FavouriteRow = memo(function FavouriteRow({
  favourite: { summary, isWithdrawn },
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { formatDuration, formatRating } = useFormatters();
  const { favourites } = useRuntime().offline;
  const hasRating = !isWithdrawn && summary.ratingCount > 0;

  function removeFavourite(): void {
    favourites.setFavourite(summary, false);
    showToast(t('favourites.removed'), {
      action: {
        label: t('favourites.undo'),
        onPress: () => favourites.setFavourite(summary, true),
      },
    });
  }

  return (
    <SavedExperienceRow
      summary={summary}
      trailing={
        <Touchable
          aria-label={t('favourites.remove', { title: summary.title })}
          className="h-target w-target items-center justify-center"
          onPress={removeFavourite}
        >
          <Icon name="heart" size={22} tone="accent" isSolid />
        </Touchable>
      }
    >
      <Text variant="small" tone="secondary">
        {t(`common:types.${summary.type}`)} · {formatDuration(summary.durationMin)}
      </Text>
      <View className="flex-row items-center gap-1">
        {hasRating && (
          <>
            <Icon name="star" size={14} tone="accent" isSolid />
            <Text variant="smallStrong" className="mr-1">
              {formatRating(summary.ratingAvg)}
            </Text>
          </>
        )}
        <Text
          variant="small"
          tone={isWithdrawn ? 'danger' : 'muted'}
          numberOfLines={1}
          className="shrink"
        >
          {isWithdrawn ? t('withdrawn') : summary.city}
        </Text>
      </View>
    </SavedExperienceRow>
  );
});
