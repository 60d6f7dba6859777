import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/design-system';
import { useSession } from '@/hooks/useSession';

type ExpiredSessionBannerProps = { className?: string };

/** The way back to sign-in for a user who closed it after a 401. */
export function ExpiredSessionBanner({
  className,
}: ExpiredSessionBannerProps): ReactElement | null {
  const { t } = useTranslation('auth');
  if (useSession().status !== 'expired') return null;
  return (
    <View className={className}>
      <Banner
        icon="lock"
        isFullWidth
        title={t('expired.title')}
        description={t('expired.body')}
        action={
          <Button label={t('signIn.action')} size="small" onPress={() => router.push('/sign-in')} />
        }
      />
    </View>
  );
}
