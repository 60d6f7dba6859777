import type { LocationAccess } from '@cobbletale/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  Icon,
  Page,
  PageBody,
  PageFooter,
  Text,
  TitleBar,
  type IconName,
  type Tone,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { navigateBack } from '../navigation/navigateBack';
import { usePermission } from './usePermission';

const ICON_BY_NAME = { location: 'map-pin', microphone: 'mic', notifications: 'bell' } as const;

const STYLE_BY_ACCESS: Record<LocationAccess, { icon: IconName; tone: Tone }> = {
  granted: { icon: 'check-circle', tone: 'success' },
  undetermined: { icon: 'minus-circle', tone: 'muted' },
  denied: { icon: 'slash', tone: 'danger' },
  approximate: { icon: 'alert-circle', tone: 'accent' },
  services_off: { icon: 'slash', tone: 'danger' },
};

type PermissionEntryProps = {
  name: keyof typeof ICON_BY_NAME;
  access: LocationAccess | undefined;
  requestAccess: () => void;
};

function PermissionEntry({ name, access, requestAccess }: PermissionEntryProps): ReactElement {
  const { t } = useTranslation('account');
  const label = t(`permissions.names.${name}`);
  return (
    <View role="listitem" className="flex-row gap-3.5 border-t border-line pt-4">
      <Icon name={ICON_BY_NAME[name]} size={22} tone="secondary" />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="secondary">
          {t(`permissions.purposes.${name}`)}
        </Text>
        <View className="mt-2 min-h-target flex-row items-center gap-2">
          {access && (
            <>
              <Icon
                name={STYLE_BY_ACCESS[access].icon}
                size={16}
                tone={STYLE_BY_ACCESS[access].tone}
              />
              <Text variant="smallStrong" tone={STYLE_BY_ACCESS[access].tone} className="flex-1">
                {t(`permissions.states.${access}`)}
              </Text>
            </>
          )}
          {access === 'undetermined' && (
            <Button
              label={t('permissions.allow')}
              aria-label={t('permissions.allowNamed', { name: label })}
              variant="outline"
              size="small"
              onPress={requestAccess}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { position, services } = useRuntime();
  const locationAccess = useStore(position, (state) => state.access);
  const microphone = usePermission('microphone');
  const notifications = usePermission('notifications');

  useEffect(() => void position.refresh(), [position]);

  return (
    <Page>
      <TitleBar title={t('permissions.title')} onBack={navigateBack} />
      <PageBody className="gap-5" bottomClearance={0}>
        <Text tone="secondary">{t('permissions.intro')}</Text>
        <View role="list" className="gap-4">
          <PermissionEntry
            name="location"
            access={locationAccess}
            requestAccess={position.requestAccess}
          />
          <PermissionEntry name="notifications" {...notifications} />
          <PermissionEntry name="microphone" {...microphone} />
        </View>
      </PageBody>
      <PageFooter>
        <Button
          label={t('common:openSettings')}
          icon="settings"
          onPress={services.device.openSettings}
        />
      </PageFooter>
    </Page>
  );
}
