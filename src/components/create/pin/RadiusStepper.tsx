import { isRadiusSmall, LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';

const STEP_M = 5;

type RadiusStepperProps = { radiusM: number; onChange: (radiusM: number) => void };

export function RadiusStepper({ radiusM, onChange }: RadiusStepperProps): ReactElement {
  const { t } = useTranslation('create');
  const { formatDistance } = useFormatters();
  const { min, max } = LIMITS.triggerRadiusM;
  const isSmall = isRadiusSmall(radiusM);
  return (
    <View className="flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        <Text variant="label">{t('pin.radius', { radius: formatDistance(radiusM) })}</Text>
        <Text variant="small" tone={isSmall ? 'accent' : 'secondary'}>
          {t(isSmall ? 'pin.radiusSmall' : 'pin.radiusHint')}
        </Text>
      </View>
      <RoundButton
        icon="minus"
        label={t('pin.smaller')}
        disabled={radiusM <= min}
        onPress={() => onChange(Math.max(min, radiusM - STEP_M))}
      />
      <RoundButton
        icon="plus"
        label={t('pin.larger')}
        disabled={radiusM >= max}
        onPress={() => onChange(Math.min(max, radiusM + STEP_M))}
      />
    </View>
  );
}
