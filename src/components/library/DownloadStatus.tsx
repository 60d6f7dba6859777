import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ProgressBar, Text, type IconName, type Tone, useIsNarrow } from '@/design-system';
import { useTransferProgress } from '@/hooks/useDownloads';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Download } from '@/store/downloadStore';

const STATUS_STYLES = {
  ready: { icon: 'check-circle', tone: 'success' },
  withdrawn: { icon: 'check-circle', tone: 'success' },
  outdated: { icon: 'refresh-cw', tone: 'accent' },
  queued: { icon: 'clock', tone: 'secondary' },
  waitingForConnection: { icon: 'wifi-off', tone: 'info' },
  interrupted: { icon: 'alert-circle', tone: 'danger' },
  disk_full: { icon: 'hard-drive', tone: 'danger' },
  cancelled: { icon: 'alert-circle', tone: 'danger' },
  unavailable: { icon: 'slash', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getStatus(
  { state, failure, isWithdrawn }: Download,
  isOnline: boolean,
): keyof typeof STATUS_STYLES {
  if (state === 'ready') return isWithdrawn ? 'withdrawn' : 'ready';
  if (state === 'outdated') return 'outdated';
  if (failure && isWithdrawn) return 'unavailable';
  if (failure && failure !== 'interrupted') return failure;
  return isOnline ? (failure ?? 'queued') : 'waitingForConnection';
}

type DownloadStatusProps = { download: Download };

/** A download's size and state, or its progress while it transfers. */
export function DownloadStatus({ download }: DownloadStatusProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { formatBytes } = useFormatters();
  const { receivedBytes, totalBytes } = useTransferProgress(download);
  const isNarrow = useIsNarrow();
  const status = getStatus(download, useIsOnline());

  if (download.state === 'downloading') {
    return (
      <View className="gap-2 pb-2">
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {t(isNarrow ? 'status.received' : 'status.downloading', {
            received: formatBytes(receivedBytes),
            total: formatBytes(totalBytes),
          })}
        </Text>
        <ProgressBar fraction={receivedBytes / totalBytes} />
      </View>
    );
  }

  const { icon, tone } = STATUS_STYLES[status];
  return (
    <View>
      <Text variant="small" tone="secondary">
        {t(`common:types.${download.summary.type}`)} · {formatBytes(download.bytes)}
      </Text>
      <View className="flex-row gap-1.5">
        <View className="pt-[3px]">
          <Icon name={icon} size={14} tone={tone} />
        </View>
        <Text variant="small" tone={tone} className="shrink">
          {t(`status.${status}`)}
        </Text>
      </View>
    </View>
  );
}
