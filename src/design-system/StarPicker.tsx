import { LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { getAdjustableProps } from './adjustable';
import { Icon } from './Icon';
import { STAR_VALUES } from './Stars';
import { Text } from './Text';

const STAR_BOX_SIZE = 54;
const VERDICT_KEYS = ['poor', 'fair', 'good', 'veryGood', 'wonderful'] as const;

type StarPickerProps = {
  /** 0 until a rating is chosen. */
  value: number;
  onChange: (stars: number) => void;
};

export function StarPicker({ value, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const verdictKey = VERDICT_KEYS[value - 1];
  const ratingParts = verdictKey && [
    t('starCount', { count: value }),
    t(`starPicker.${verdictKey}`),
  ];

  function selectStars(stars: number): void {
    onChange(Math.min(LIMITS.stars.max, Math.max(LIMITS.stars.min, stars)));
  }

  function handleRelease(event: GestureResponderEvent): void {
    selectStars(Math.ceil(event.nativeEvent.locationX / STAR_BOX_SIZE));
  }

  return (
    <View className="items-center">
      <View
        {...getAdjustableProps({
          label: t('starPicker.label'),
          min: 0,
          max: LIMITS.stars.max,
          value,
          valueText: ratingParts?.join(', ') ?? t('starPicker.unrated'),
          onStep: (direction) => selectStars(value + direction),
        })}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      >
        <View className="pointer-events-none flex-row">
          {STAR_VALUES.map((star) => (
            <View
              key={star}
              className="items-center justify-center"
              style={{ width: STAR_BOX_SIZE, height: STAR_BOX_SIZE }}
            >
              <Icon
                name="star"
                size={36}
                isSolid={star <= value}
                tone={star <= value ? 'accent' : 'muted'}
              />
            </View>
          ))}
        </View>
      </View>
      <Text aria-hidden variant="small" tone="secondary">
        {ratingParts?.join(' · ') ?? t('starPicker.hint')}
      </Text>
    </View>
  );
}
