import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, Button } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

type RecordingNoticeBannerProps = { stopId: string };

export function RecordingNoticeBanner({ stopId }: RecordingNoticeBannerProps): ReactElement | null {
  const { t } = useTranslation(['create', 'common']);
  const {
    authoring: { recording },
    services,
  } = useRuntime();
  const notice = useStore(recording, (state) => state.notice);
  if (notice?.stopId !== stopId) return null;

  const { code } = notice;
  return (
    <Banner
      icon={code === 'microphone_denied' ? 'mic-off' : 'info'}
      title={t(`audio.notices.${code}.title`)}
      description={t(`audio.notices.${code}.body`)}
      action={
        code === 'microphone_denied' && (
          <Button
            label={t('common:openSettings')}
            size="small"
            variant="outline"
            onPress={services.device.openSettings}
          />
        )
      }
    />
  );
}
