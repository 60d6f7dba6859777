import type { Experience } from '@cobbletale/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon } from '@/design-system';
import { useDownload, useTransferProgress } from '@/hooks/useDownloads';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { sumBytes } from '@/offline/mediaFiles';
import type { Download } from '@/store/downloadStore';

import { DownloadMenu } from './DownloadMenu';
import { TransferRing } from './TransferRing';

const STATE_STYLES = {
  ready: { icon: 'check', tone: 'success', labelKey: 'actions.downloaded' },
  outdated: { icon: 'refresh-cw', tone: 'accent', labelKey: 'actions.update' },
  failed: { icon: 'alert-circle', tone: 'danger', labelKey: 'common:retry' },
} as const;

type ExistingDownloadActionProps = { download: Download };

function ExistingDownloadAction({ download }: ExistingDownloadActionProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { formatBytes } = useFormatters();
  const { downloads } = useRuntime().offline;
  const { receivedBytes, totalBytes } = useTransferProgress(download);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOnline = useIsOnline();
  const { experienceId, state, failure, isPlayable } = download;

  useEffect(() => {
    void downloads.verifyFiles(experienceId);
    void downloads.checkVersions([experienceId]);
  }, [downloads, experienceId]);

  function renderAction(): ReactElement {
    const openMenu = (): void => setIsMenuOpen(true);
    // Between transfers, the byte counts of a playable download describe its old version.
    const fraction = isPlayable && state !== 'downloading' ? 0 : receivedBytes / totalBytes;
    const percentage = t('status.percent', { value: Math.floor(fraction * 100) });

    if (state === 'downloading') {
      return (
        <CaptionedAction
          label={`${t('common:cancel')}\n${percentage}`}
          aria-label={t('actions.cancel')}
          accessibilityHint={percentage}
          onPress={() => downloads.cancel(experienceId)}
        >
          <TransferRing fraction={fraction} isWaiting={false} />
        </CaptionedAction>
      );
    }
    if (state === 'queued' || (failure === 'interrupted' && !isOnline)) {
      return (
        <CaptionedAction label={`${t('actions.waiting')}\n${percentage}`} onPress={openMenu}>
          <TransferRing fraction={fraction} isWaiting />
        </CaptionedAction>
      );
    }
    const { icon, tone, labelKey } = STATE_STYLES[state];
    return (
      <CaptionedAction label={`${t(labelKey)}\n${formatBytes(download.bytes)}`} onPress={openMenu}>
        <Icon name={icon} tone={tone} />
      </CaptionedAction>
    );
  }

  return (
    <>
      {renderAction()}
      {isMenuOpen && <DownloadMenu download={download} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

type DownloadActionProps = { experience: Experience };

export function DownloadAction({ experience }: DownloadActionProps): ReactElement {
  const { t } = useTranslation('library');
  const { formatBytes } = useFormatters();
  const { downloads } = useRuntime().offline;
  const download = useDownload(experience.id);

  if (download) return <ExistingDownloadAction download={download} />;
  return (
    <CaptionedAction
      label={`${t('actions.download')}\n${formatBytes(sumBytes(experience.files))}`}
      onPress={() => downloads.start(experience)}
    >
      <Icon name="download" />
    </CaptionedAction>
  );
}
