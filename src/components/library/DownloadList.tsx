import { useState, type ReactElement } from 'react';

import { useDownloads } from '@/hooks/useDownloads';
import { useFormatters } from '@/hooks/useFormatters';

import { DownloadMenu } from './DownloadMenu';
import { DownloadRow } from './DownloadRow';
import { LibraryList } from './LibraryList';

export function DownloadList(): ReactElement {
  const { formatBytes } = useFormatters();
  const downloads = useDownloads();
  const [menuExperienceId, setMenuExperienceId] = useState<string | null>(null);
  const menuDownload = downloads.find(({ experienceId }) => experienceId === menuExperienceId);
  const usedBytes = downloads.reduce(
    (total, { state, bytes, storedBytes }) =>
      total + (state === 'downloading' ? bytes : storedBytes),
    0,
  );

  return (
    <>
      <LibraryList
        tab="downloaded"
        items={downloads}
        detail={usedBytes > 0 ? formatBytes(usedBytes) : undefined}
        getKey={({ experienceId }) => experienceId}
        renderRow={(download) => (
          <DownloadRow
            download={download}
            onOpenMenu={() => setMenuExperienceId(download.experienceId)}
          />
        )}
      />
      {menuDownload && (
        <DownloadMenu download={menuDownload} onClose={() => setMenuExperienceId(null)} />
      )}
    </>
  );
}
