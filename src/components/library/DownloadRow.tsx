import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RoundButton, useIsNarrow } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { isTransferring, type Download } from '@/store/downloadStore';

import { DownloadStatus } from './DownloadStatus';
import { SavedExperienceRow } from './SavedExperienceRow';

type DownloadRowProps = { download: Download; onOpenMenu: () => void };

export function DownloadRow({ download, onOpenMenu }: DownloadRowProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { downloads } = useRuntime().offline;
  const isNarrow = useIsNarrow();
  const isOnline = useIsOnline();
  const { experienceId, state, summary } = download;
  const isUpdateInline = state === 'outdated' && !isNarrow;

  const enqueueButton = (state === 'outdated' || (state === 'failed' && isOnline)) && (
    <Button
      label={t(state === 'outdated' ? 'actions.update' : 'common:retry')}
      accessibilityHint={summary.title}
      variant="outline"
      size="small"
      onPress={() => downloads.enqueue(experienceId)}
    />
  );
  const roundButton = isTransferring(download) ? (
    <RoundButton
      icon="x"
      label={t('actions.cancel')}
      accessibilityHint={summary.title}
      onPress={() => downloads.cancel(experienceId)}
    />
  ) : (
    <RoundButton
      icon="more-horizontal"
      label={t('actions.options', { title: summary.title })}
      variant="plain"
      onPress={onOpenMenu}
    />
  );

  return (
    <SavedExperienceRow
      summary={summary}
      trailing={isUpdateInline ? enqueueButton : roundButton}
      footer={!isUpdateInline && enqueueButton}
      onLongPress={onOpenMenu}
    >
      <DownloadStatus download={download} />
    </SavedExperienceRow>
  );
}
