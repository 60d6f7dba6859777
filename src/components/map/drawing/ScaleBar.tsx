import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { getDeviceUnits } from '@/i18n/deviceLocale';
import type { MapPose } from '@/services/map';
import { computeMetresPerPoint } from '@/services/mapProjection';

import { chooseScaleLengthM } from './scaleLength';

const MAX_BAR_WIDTH = 64;

type ScaleBarProps = { pose: MapPose };

export function ScaleBar({ pose }: ScaleBarProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const [units] = useSetting('units');
  const metresPerPoint = computeMetresPerPoint(pose.centre.lat, pose.zoom);
  const lengthM = chooseScaleLengthM(MAX_BAR_WIDTH * metresPerPoint, units ?? getDeviceUnits());

  return (
    <View
      accessible
      role="img"
      aria-label={t('scale', { distance: formatDistance(lengthM) })}
      className="pointer-events-none absolute bottom-0.5 right-3.5 flex-row items-center gap-1.5"
    >
      <Text variant="caption" tone="secondary" allowFontScaling={false}>
        {formatDistance(lengthM)}
      </Text>
      <View
        className="h-1.5 border border-t-0 border-secondary"
        style={{ width: lengthM / metresPerPoint }}
      />
    </View>
  );
}
