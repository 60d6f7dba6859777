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

export function UploadNotice({ draft }: DraftScreenProps): ReactElement | null {
  const { t } = useTranslation(['create', 'common']);
  const { authoring } = useRuntime();
  const upload = useStore(authoring.uploader, (uploads) => uploads[draft.id]);
  const isOnline = useIsOnline();
  if (isOnline && !upload) return null;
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
      <Icon name="cloud-off" tone={upload ? 'danger' : 'secondary'} />
      <Text role="status" variant="small" tone="secondary" className="flex-1">
        {refusal ?? t(upload ? 'uploads.failed' : 'uploads.waiting', { count })}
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
