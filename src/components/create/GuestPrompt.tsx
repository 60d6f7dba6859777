import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, StateMessage } from '@/design-system';

/** Sign-in opens above the current screen, so the creator comes back to it. */
export function GuestPrompt(): ReactElement {
  const { t } = useTranslation(['create', 'auth']);
  return (
    <StateMessage icon="mic" title={t('guest.title')} description={t('guest.body')}>
      <View className="gap-2">
        <Button
          label={t('auth:signUp.action')}
          onPress={() => router.push({ pathname: '/sign-in', params: { form: 'signUp' } })}
        />
        <Button
          label={t('guest.action')}
          variant="secondary"
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </StateMessage>
  );
}
