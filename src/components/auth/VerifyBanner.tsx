import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
      description={t('banner.body')}
      isFullWidth={isFullWidth}
      action={
        <Button
          label={t('banner.resend')}
          size="small"
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      }
    />
  );
}
