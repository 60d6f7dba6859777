import { isModerator } from '@cobbletale/domain';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Page, PageBody, SwitchRow, Text, TitleBar } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useSetting } from '@/hooks/useSetting';
import { useSignInGate } from '@/hooks/useSignInGate';

import { QUEUE_ICONS, QUEUE_NAMES } from '../moderation/queues';
import { useTabBarClearance } from '../navigation/useTabBarClearance';
import { GuestHeader, UserHeader } from './AccountHeader';
import { AccountSection } from './AccountSection';
import { PreferenceRows } from './PreferenceRows';
import { useInstitutionRequest } from './useInstitutionRequest';

const LEGAL_LINKS = [
  { name: 'privacy', icon: 'shield' },
  { name: 'terms', icon: 'file-text' },
  { name: 'credits', icon: 'info' },
] as const;

function InstitutionRow(): ReactElement {
  const { t } = useTranslation('account');
  const { request } = useInstitutionRequest();
  const navigateSignedIn = useSignInGate();
  return (
    <ListRow
      icon="home"
      label={request?.name ?? t('institution.request')}
      description={t(request ? `institution.states.${request.state}` : 'institution.requestHint')}
      onPress={() => navigateSignedIn('/settings/institution', 'signUp')}
    />
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { profile } = useRuntime().account;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        label={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          description={t('signOut.body')}
          confirmLabel={t('signOut.action')}
          onConfirm={() => void profile.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'moderation', 'legal']);
  const { profile } = useRuntime().account;
  const { user } = useSession();
  const [sendDiagnostics, setSendDiagnostics] = useSetting('sendDiagnostics');
  const bottomClearance = useTabBarClearance();

  useFocusEffect(useCallback(() => void profile.refreshUser(), [profile]));

  return (
    <Page>
      <TitleBar title={t('common:tabs.account')} />
      {/* The key returns to the top when the account changes. */}
      <PageBody key={user?.id} bottomClearance={bottomClearance}>
        {user ? <UserHeader user={user} /> : <GuestHeader />}
        {isModerator(user) && (
          <AccountSection title={t('moderation:title')}>
            {QUEUE_NAMES.map((queue) => (
              <ListRow
                key={queue}
                icon={QUEUE_ICONS[queue]}
                label={t(`moderation:queueLinks.${queue}`)}
                onPress={() => router.navigate({ pathname: '/moderation', params: { queue } })}
              />
            ))}
          </AccountSection>
        )}
        <AccountSection title={t('sections.settings')}>
          <PreferenceRows />
        </AccountSection>
        <AccountSection title={t('sections.museums')}>
          <InstitutionRow />
        </AccountSection>
        <AccountSection title={t('sections.about')}>
          <SwitchRow
            icon="activity"
            label={t('diagnostics.label')}
            description={t('diagnostics.hint')}
            isOn={sendDiagnostics}
            onChange={setSendDiagnostics}
          />
          {LEGAL_LINKS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`legal:${name}.title`)}
              onPress={() => router.navigate(`/legal/${name}`)}
            />
          ))}
        </AccountSection>
        {user && (
          <AccountSection title={t('sections.account')}>
            <SignOutRow />
            <ListRow
              icon="trash-2"
              tone="danger"
              label={t('deletion.title')}
              onPress={() => router.navigate('/settings/delete-account')}
            />
          </AccountSection>
        )}
        <Text variant="caption" tone="muted" className="py-5 text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </PageBody>
    </Page>
  );
}
