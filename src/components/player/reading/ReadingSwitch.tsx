import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, type IconName } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

type ReadingSwitchProps = { icon?: IconName; description?: string };

export function ReadingSwitch(props: ReadingSwitchProps): ReactElement {
  const { t } = useTranslation('player');
  const [prefersReading, setPrefersReading] = useSetting('prefersReading');
  return (
    <SwitchRow
      label={t('reading.preference')}
      isOn={prefersReading}
      onChange={setPrefersReading}
      {...props}
    />
  );
}
