import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Page,
  PageBody,
  SwitchRow,
  TitleBar,
  type IconName,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { navigateBack } from '../navigation/navigateBack';
import { listNotificationSettings, type NotificationSetting } from './notificationSettings';
import { usePermission } from './usePermission';

const ICON_BY_SETTING: Record<NotificationSetting, IconName> = {
  notifyOnArrival: 'map-pin',
  notifyOnDownloadUpdate: 'download',
  notifyOnUnfinishedWalk: 'clock',
};

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'account', 'common']);
  const { settings, services } = useRuntime();
  const values = useStore(settings);
  const { access, requestAccess } = usePermission('notifications');
  const permissionButton =
    access === 'denied'
      ? { label: t('common:openSettings'), onPress: services.device.openSettings }
      : { label: t('account:permissions.allow'), onPress: requestAccess };

  return (
    <Page>
      <TitleBar title={t('title')} onBack={navigateBack} />
      <PageBody className="gap-3 pt-1">
        {access && access !== 'granted' && (
          <Banner
            icon="bell-off"
            title={t('blocked.title')}
            description={t('blocked.body')}
            action={<Button size="small" {...permissionButton} />}
          />
        )}
        {listNotificationSettings(services).map((name) => (
          <SwitchRow
            key={name}
            icon={ICON_BY_SETTING[name]}
            label={t(`switches.${name}.label`)}
            description={t(`switches.${name}.hint`)}
            isOn={values[name]}
            onChange={(isOn) => void settings.update({ [name]: isOn })}
          />
        ))}
      </PageBody>
    </Page>
  );
}
