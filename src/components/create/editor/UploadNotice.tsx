import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ApiError } from '@/api/apiError';
import { listPendingUploads } from '@/authoring/localDraft';
import { Button, Icon, ProgressBar, Text } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import type { DraftScreenProps } from './DraftGate';

type UploadNoticeProps = DraftScreenProps & { isShownOffline: boolean };

export function UploadNotice({ draft, isShownOffline }: UploadNoticeProps): ReactElement | null {
  const { t } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();
  const upload = useStore(authoring.uploader, (uploads) => uploads[draft.id]);
  const isOnline = useIsOnline();
  const isShown = isOnline ? upload !== undefined : isShownOffline;
  if (!isShown) return null;
  const count = listPendingUploads(draft).length;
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

  const refusal = upload?.error instanceof ApiError ? describeError(upload.error) : null;
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="cloud-off" tone={isOnline ? 'danger' : 'secondary'} />
      <Text role="status" variant="small" tone="secondary" className="flex-1">
        {isOnline ? (refusal ?? t('uploads.failed', { count })) : t('uploads.waiting', { count })}
      </Text>
      <Button
        label={t('common:retry')}
        variant="outline"
        size="small"
        onPress={() => authoring.retrySync(draft.id)}
      />
    </View>
  );
}
