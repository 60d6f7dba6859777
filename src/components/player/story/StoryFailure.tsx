import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuardedButton } from '@/components/common/GuardedButton';
import { Button, Icon, Text } from '@/design-system';
import { useDownload } from '@/hooks/useDownloads';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';

import { openTranscript } from '../playerNavigation';
import { useTour } from '../useTour';
import { useStoryRetry } from './useStoryRetry';

type StoryFailureProps = { stopId: string };

/** Replaces the transport buttons. The tour runner announces the failure. */
export function StoryFailure({ stopId }: StoryFailureProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { offline } = useRuntime();
  const isOnline = useIsOnline();
  const download = useDownload(useTour(({ experience }) => experience.id));
  const retryStory = useStoryRetry(stopId);
  const needsConnection = !isOnline && !download?.isPlayable;

  // Only API requests update `isOnline`, and the audio player makes none.
  useEffect(() => {
    void offline.synchronise();
  }, [offline]);

  return (
    <View className="mt-2 gap-2 rounded-card bg-danger/15 p-3">
      <View className="flex-row items-center gap-2.5">
        <Icon name={needsConnection ? 'wifi-off' : 'alert-circle'} tone="danger" />
        <View accessible className="flex-1">
          <Text variant="smallStrong">{t('audioFailed')}</Text>
          <Text variant="small" tone="secondary">
            {t(needsConnection ? 'audioOfflineAdvice' : 'audioFailedAdvice')}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('read')}
          icon="file-text"
          variant="overlay"
          size="small"
          className="grow"
          onPress={() => openTranscript(stopId)}
        />
        <GuardedButton
          label={t('common:retry')}
          icon="refresh-cw"
          size="small"
          className="grow"
          onPress={retryStory}
        />
      </View>
    </View>
  );
}
