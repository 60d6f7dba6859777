import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet, Text } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { isTransferring, type Download } from '@/store/downloadStore';

import { DownloadStatus } from './DownloadStatus';

type DownloadMenuProps = { download: Download; onClose: () => void };

export function DownloadMenu({ download, onClose }: DownloadMenuProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { downloads } = useRuntime().offline;
  const isOnline = useIsOnline();
  const isOutdated = download.state === 'outdated';

  function getRemovalHint(): string {
    if (download.isWithdrawn) return t('actions.removeWithdrawnHint');
    return t(isOnline ? 'actions.removeHint' : 'actions.removeOfflineHint');
  }

  function runCommand(command: (experienceId: string) => void): void {
    onClose();
    command(download.experienceId);
  }

  return (
    <Sheet title={download.summary.title} onClose={onClose} className="gap-1">
      <View className="mb-1 gap-2 border-b border-line pb-4">
        <DownloadStatus download={download} />
        {download.summary.type !== 'museum_guide' && (
          <Text variant="small" tone="muted">
            {t('noStreetMap')}
          </Text>
        )}
      </View>
      {(isOutdated || download.state === 'failed') && (
        <ListRow
          icon="refresh-cw"
          tone="accent"
          label={t(isOutdated ? 'actions.update' : 'common:retry')}
          description={isOutdated ? t('actions.updateHint') : undefined}
          trailing={null}
          onPress={() => runCommand(downloads.enqueue)}
        />
      )}
      {isTransferring(download) ? (
        <ListRow
          icon="x"
          label={t('actions.cancel')}
          trailing={null}
          onPress={() => runCommand(downloads.cancel)}
        />
      ) : (
        <ListRow
          icon="trash-2"
          tone="danger"
          label={t('actions.remove')}
          description={getRemovalHint()}
          trailing={null}
          onPress={() => runCommand(downloads.remove)}
        />
      )}
    </Sheet>
  );
}
