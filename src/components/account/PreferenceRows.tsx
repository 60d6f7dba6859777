import { APP_LANGUAGES } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow, SwitchRow } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSetting';
import { getDeviceLanguage, getDeviceUnits } from '@/i18n/deviceLocale';
import { formatLanguageName, type Units } from '@/i18n/formatters';

import { DeviceOverrideRow } from './DeviceOverrideRow';
import { listNotificationSettings } from './notificationSettings';
import { usePermission } from './usePermission';

const UNIT_OPTIONS: Units[] = ['metric', 'imperial'];

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation(['account', 'notifications']);
  const { settings, services } = useRuntime();
  const [language, setLanguage] = useSetting('language');
  const [units, setUnits] = useSetting('units');
  const [autoPlay, setAutoPlay] = useSetting('autoPlay');
  const canNotify = usePermission('notifications').access === 'granted';
  const hasNotificationOn = useStore(settings, (values) =>
    listNotificationSettings(services).some((name) => values[name]),
  );

  return (
    <>
      <ListRow
        icon="bell"
        label={t('notifications:title')}
        value={t(canNotify && hasNotificationOn ? 'notifications:on' : 'notifications:off')}
        onPress={() => router.navigate('/settings/notifications')}
      />
      <DeviceOverrideRow
        icon="globe"
        label={t('language')}
        options={APP_LANGUAGES}
        value={language}
        deviceValue={getDeviceLanguage()}
        formatOption={formatLanguageName}
        onChange={setLanguage}
      />
      <DeviceOverrideRow
        icon="navigation"
        label={t('units.title')}
        options={UNIT_OPTIONS}
        value={units}
        deviceValue={getDeviceUnits()}
        formatOption={(option) => t(`units.${option}`)}
        onChange={setUnits}
      />
      <SwitchRow
        icon="play-circle"
        label={t('autoPlay')}
        isOn={autoPlay === true}
        onChange={setAutoPlay}
      />
      <ListRow
        icon="sliders"
        label={t('permissions.title')}
        onPress={() => router.navigate('/settings/permissions')}
      />
    </>
  );
}
