import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarsProps = { value: number; size?: number };

/** A read-only rating, rounded to whole stars. */
export function Stars({ value, size = 14 }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const filledCount = Math.round(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('starCount', { count: filledCount })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((star) => (
        <Icon
          key={star}
          name="star"
          size={size}
          isSolid={star <= filledCount}
          tone={star <= filledCount ? 'accent' : 'muted'}
        />
      ))}
    </View>
  );
}
