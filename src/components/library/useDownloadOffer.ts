import type { Experience } from '@cobbletale/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { sumBytes } from '@/offline/mediaFiles';

/** Returns a function that offers, in a toast, to download an experience that is being streamed. */
export function useDownloadOffer(): (experience: Experience) => void {
  const { t } = useTranslation('library');
  const { formatBytes } = useFormatters();
  const { connectivity, offline } = useRuntime();

  return function offerDownload(experience) {
    if (experience.id in offline.downloads.store.getState() || !connectivity.getState().isOnline)
      return;
    showToast(t('offer', { size: formatBytes(sumBytes(experience.files)) }), {
      tone: 'info',
      action: { label: t('actions.download'), onPress: () => offline.downloads.start(experience) },
    });
  };
}
