import type { User } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, RoundButton, Text } from '@/design-system';
import { usePhotoUri } from '@/hooks/usePhotoUri';

import { ExpiredSessionBanner } from '../auth/ExpiredSessionBanner';
import { VerifyBanner } from '../auth/VerifyBanner';

export function GuestHeader(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  return (
    <View className="gap-1 border-b border-line pb-6">
      <Text variant="section">{t('guest.title')}</Text>
      <Text tone="secondary">{t('guest.body')}</Text>
      <View className="mt-3 flex-row flex-wrap gap-2.5">
        <Button
          label={t('auth:signIn.action')}
          size="small"
          className="grow"
          onPress={() => router.navigate('/sign-in')}
        />
        <Button
          label={t('auth:signUp.action')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => router.navigate({ pathname: '/sign-in', params: { form: 'signUp' } })}
        />
      </View>
    </View>
  );
}

type UserHeaderProps = { user: User };

export function UserHeader({ user }: UserHeaderProps): ReactElement {
  const { t } = useTranslation('account');
  const avatarUri = usePhotoUri(user.avatarUrl, 'small');
  return (
    <>
      <View className="mb-4 flex-row items-center gap-3.5">
        <Avatar name={user.displayName} url={avatarUri} size={56} />
        <View className="flex-1">
          <Text variant="section" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </View>
        <RoundButton
          icon="edit-2"
          label={t('profile.edit')}
          onPress={() => router.navigate('/settings/profile')}
        />
      </View>
      <View className="-mx-gutter">
        <ExpiredSessionBanner />
        <VerifyBanner />
      </View>
    </>
  );
}
