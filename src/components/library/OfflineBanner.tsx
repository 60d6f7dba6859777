import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

type OfflineBannerProps = {
  /** Replaces "You're offline". */
  title?: string;
  /** Margins, which apply only while the banner shows. */
  className?: string;
};

export function OfflineBanner({ title, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View className={className}>
      <Banner icon="wifi-off" tone="info" title={title ?? t('offline')} />
    </View>
  );
}
