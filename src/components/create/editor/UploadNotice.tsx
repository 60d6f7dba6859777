import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ApiError } from '@/api/apiError';
import {
  isUnchecked,
  listPendingUploads,
  type DraftMedia,
  type LocalDraft,
} from '@/authoring/localDraft';
import { ProgressBar, Text, useIsCompact } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import type { DraftScreenProps } from './DraftGate';
import { NoticeRow } from './NoticeRow';

type UploadNoticeProps = DraftScreenProps & { isShownOffline: boolean };

/** True for the files that the steps label "Not checked yet": imported audio and the cover. */
function isMarkedUnchecked({ content }: LocalDraft, media: DraftMedia): boolean {
  return isUnchecked(media) && (media.kind === 'audio' || media.id === content.coverUrl);
}

export function UploadNotice({ draft, isShownOffline }: UploadNoticeProps): ReactElement | null {
  const { t } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();
  const upload = useStore(authoring.uploader, (uploads) => uploads[draft.id]);
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();

  const isShown = isOnline ? upload !== undefined : isShownOffline;
  if (!isShown) return null;
  const pendingUploads = listPendingUploads(draft);
  const count = pendingUploads.length;
  if (count === 0) return null;

  if (upload?.kind === 'uploading') {
    const label = t('uploads.uploading', { count });
    return (
      <View className="gap-1.5">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <ProgressBar fraction={upload.fraction} label={label} />
      </View>
    );
  }

  const retryAction = {
    label: t('common:retry'),
    onPress: () => authoring.retrySync(draft.id),
  };
  if (!isOnline) {
    const sentences = [t('uploads.waiting', { count })];
    if (!isCompact && pendingUploads.some((media) => isMarkedUnchecked(draft, media)))
      sentences.push(t('notCheckedHint'));
    return (
      <NoticeRow
        icon="cloud-off"
        tone="secondary"
        message={sentences.join(' ')}
        action={upload?.kind === 'failed' ? retryAction : null}
      />
    );
  }
  const message =
    upload?.error instanceof ApiError
      ? describeError(upload.error)
      : t('uploads.failed', { count });
  return <NoticeRow icon="cloud-off" tone="danger" message={message} action={retryAction} />;
}
