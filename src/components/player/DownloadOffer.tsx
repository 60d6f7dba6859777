import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create, useStore } from 'zustand';

import { Button, RoundButton, showToast } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { sumBytes } from '@/offline/mediaFiles';

import { InitialTourContext, useTour } from './useTour';

const useDismissedExperienceId = create<string | null>(() => null);

/** Offers to download an experience that is being streamed, until it is dismissed or a story ends. */
export function DownloadOffer(): ReactElement | null {
  const { t } = useTranslation('player');
  const { formatBytes } = useFormatters();
  const { downloads } = useRuntime().offline;
  const isOnline = useIsOnline();
  const experience = useTour((tour) => tour.experience);
  const isRehearsal = useTour((tour) => tour.isRehearsal);
  const hasDownload = useStore(downloads.store, (records) => experience.id in records);
  const isDismissed = useDismissedExperienceId() === experience.id;
  const initialHeardCount = use(InitialTourContext)?.state.progress.completedStopIds.length;
  const hasExpired = useTour(
    ({ state }) => state.progress.completedStopIds.length !== initialHeardCount,
  );
  if (hasDownload || isRehearsal || !isOnline || isDismissed || hasExpired) return null;

  function startDownload(): void {
    downloads.start(experience);
    showToast(t('download.started'), { tone: 'info' });
  }

  return (
    <View className="mx-gutter mb-2.5 flex-row items-center self-center rounded-full border border-line bg-raised">
      <Button
        label={t('download.offer', { size: formatBytes(sumBytes(experience.files)) })}
        icon="download"
        variant="link"
        size="small"
        className="-mr-3 shrink"
        onPress={startDownload}
      />
      <RoundButton
        icon="x"
        variant="plain"
        label={t('download.dismiss')}
        onPress={() => useDismissedExperienceId.setState(experience.id)}
      />
    </View>
  );
}
