import type { Experience } from '@cobbletale/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptionedAction, Icon } from '@/design-system';
import { useDownload, useTransferProgress } from '@/hooks/useDownloads';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { sumBytes } from '@/offline/mediaFiles';
import type { Download } from '@/store/downloadStore';

import { DownloadMenu } from './DownloadMenu';
import { TransferRing } from './TransferRing';

const STATE_STYLES = {
  queued: { icon: 'clock', tone: 'primary', labelKey: 'actions.waiting' },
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
  const { experienceId, state } = download;

  useEffect(() => {
    void downloads.verifyFiles(experienceId);
    void downloads.checkVersions([experienceId]);
  }, [downloads, experienceId]);

  return (
    <>
      {state === 'downloading' ? (
        <CaptionedAction
          label={`${t('common:cancel')}\n${formatBytes(receivedBytes)}`}
          aria-label={t('actions.cancel')}
          onPress={() => downloads.cancel(experienceId)}
        >
          <TransferRing fraction={receivedBytes / totalBytes} />
        </CaptionedAction>
      ) : (
        <CaptionedAction
          label={`${t(STATE_STYLES[state].labelKey)}\n${formatBytes(download.bytes)}`}
          onPress={() => setIsMenuOpen(true)}
        >
          <Icon name={STATE_STYLES[state].icon} tone={STATE_STYLES[state].tone} />
        </CaptionedAction>
      )}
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
