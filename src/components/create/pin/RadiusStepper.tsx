import { isRadiusSmall, LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

const STEP_M = 5;

type RadiusStepperProps = { radiusM: number; onChange: (radiusM: number) => void };

export function RadiusStepper({ radiusM, onChange }: RadiusStepperProps): ReactElement {
  const { t } = useTranslation('create');
  const { formatDistance } = useFormatters();
  const { min, max } = LIMITS.triggerRadiusM;
  const { device } = useRuntime().services;
  const isSmall = isRadiusSmall(radiusM);

  function changeRadius(nextRadiusM: number): void {
    onChange(nextRadiusM);
    void device.announce(t('pin.radius', { radius: formatDistance(nextRadiusM) }));
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label">{t('pin.radius', { radius: formatDistance(radiusM) })}</Text>
        <Text variant="small" tone={isSmall ? 'accent' : 'secondary'}>
          {t(isSmall ? 'pin.radiusSmall' : 'pin.radiusHint')}
        </Text>
      </View>
      <RoundButton
        icon="minus"
        label={t('pin.smaller')}
        disabled={radiusM <= min}
        onPress={() => changeRadius(Math.max(min, radiusM - STEP_M))}
      />
      <RoundButton
        icon="plus"
        label={t('pin.larger')}
        disabled={radiusM >= max}
        onPress={() => changeRadius(Math.min(max, radiusM + STEP_M))}
      />
    </View>
  );
}
