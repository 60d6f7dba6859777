import { focusManager } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { useResendVerification } from './useResendVerification';

const POLL_INTERVAL_MS = 4000;

type VerifyBannerProps = { isFullWidth?: boolean };

/** Shown only to an unverified user. It polls, because the link may be opened on another device. */
export function VerifyBanner({ isFullWidth = true }: VerifyBannerProps): ReactElement | null {
  const { t } = useTranslation('auth');
  const { profile } = useRuntime().account;
  const { status, user } = useSession();
  const isUnverified = status === 'signed_in' && !user.emailVerified;
  const isFocused = useIsFocused();
  const resend = useResendVerification();

  useEffect(() => {
    if (!isUnverified || !isFocused) return;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void profile.refreshUser();
    }, POLL_INTERVAL_MS);
    return (): void => clearInterval(timer);
  }, [isUnverified, isFocused, profile]);

  if (!isUnverified) return null;
  return (
    <Banner
      icon="mail"
      title={t('banner.title')}
      description={t('banner.body', { email: user.email })}
      isFullWidth={isFullWidth}
      action={
        <View className="shrink flex-row flex-wrap justify-end">
          <Button
            label={t('banner.wrongAddress')}
            variant="link"
            size="small"
            onPress={() => router.navigate('/settings/email')}
          />
          <Button
            label={t('banner.resend')}
            size="small"
            isBusy={resend.isPending}
            onPress={() => resend.mutate()}
          />
        </View>
      }
    />
  );
}
