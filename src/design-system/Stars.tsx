import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarsProps = { value: number; size?: number };

/** A read-only rating, rounded to half stars. */
export function Stars({ value, size = 14 }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const filledCount = Math.round(value * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('starCount', { count: filledCount })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((star) => (
        <View key={star}>
          <Icon
            name="star"
            size={size}
            isSolid={star <= filledCount}
            tone={star <= Math.ceil(filledCount) ? 'accent' : 'muted'}
          />
          {star - filledCount === 0.5 && (
            <View className="absolute inset-y-0 w-1/2 items-start overflow-hidden">
              <Icon name="star" size={size} isSolid tone="accent" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
