import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useDownload } from '@/hooks/useDownloads';
import { useIsOnline } from '@/hooks/useIsOnline';

type AvailabilityBannerProps = { experienceId: string };

/** Says what an experience can do without a connection. It renders nothing online. */
export function AvailabilityBanner({ experienceId }: AvailabilityBannerProps): ReactElement | null {
  const { t } = useTranslation(['experience', 'common']);
  const isOnline = useIsOnline();
  const isPlayable = useDownload(experienceId)?.isPlayable;
  if (isOnline) return null;
  return (
    <Banner
      icon={isPlayable ? 'check-circle' : 'wifi-off'}
      tone={isPlayable ? 'success' : 'accent'}
      title={t('common:offline')}
      description={t(isPlayable ? 'offlineReady' : 'offlineMissing')}
    />
  );
}
