import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/design-system';
import { useSetting } from '@/hooks/useSetting';

export function AutoPlaySwitch(): ReactElement {
  const { t } = useTranslation('player');
  const [autoPlay, setAutoPlay] = useSetting('autoPlay');
  return (
    <SwitchRow
      icon="play-circle"
      label={t('autoPlay')}
      isOn={autoPlay === true}
      onChange={setAutoPlay}
    />
  );
}
