import { endpoints, findStaleLabels, type StaleLabel } from '@cobbletale/domain';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import { isRefusal } from '@/authoring/draftSync';
import type { LocalDraft } from '@/authoring/localDraft';
import { GuardedButton } from '@/components/common/GuardedButton';
import { FormError } from '@/components/forms/FormError';
import { StaleLabelsSheet } from '@/components/share/StaleLabelsSheet';
import { showToast, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import { MY_CREATIONS_HREF } from '../editorRoutes';
import type { Finding } from './checkRows';

/** Bypasses the cache, because another device may have published since. */
async function fetchStaleLabels(
  api: ApiClient,
  { id, content }: LocalDraft,
): Promise<StaleLabel[]> {
  try {
    return findStaleLabels(await api.call(endpoints.getExperience, { params: { id } }), content);
  } catch (error) {
    if (isRefusal(error, 'not_found')) return [];
    throw error;
  }
}

type PublishButtonProps = { draft: LocalDraft; isLive: boolean; faults: Finding[] };

/** Stays enabled while checks fail, and then says what blocks publishing. */
export function PublishButton({ draft, isLive, faults }: PublishButtonProps): ReactElement {
  const { t } = useTranslation(['create', 'share']);
  const { api, authoring } = useRuntime();
  const navigation = useNavigation();
  const [staleLabels, setStaleLabels] = useState<StaleLabel[]>([]);

  async function publishDraft({
    shouldCheckLabels,
  }: {
    shouldCheckLabels: boolean;
  }): Promise<void> {
    const labels = shouldCheckLabels ? await fetchStaleLabels(api, draft) : [];
    setStaleLabels(labels);
    if (labels.length > 0) return;

    const outcome = await authoring.publish(draft.id);
    if (outcome === 'needs_review') return showToast(t('publish.needsReview'), { tone: 'danger' });
    const printAction = {
      label: t('share:print.title'),
      onPress: () => router.push({ pathname: '/experience/[id]/print', params: { id: draft.id } }),
    };
    showToast(t(isLive ? 'publish.changesDone' : 'publish.done'), {
      action: draft.content.type === 'museum_guide' ? printAction : undefined,
    });
    if (navigation.isFocused()) router.dismissTo(MY_CREATIONS_HREF);
  }

  const { mutate, error, isPending } = useMutation({ mutationFn: publishDraft });

  function requestPublication(): void {
    const [firstFault] = faults;
    if (firstFault)
      showToast(t('publish.blocked', { fault: firstFault.title }), { tone: 'danger' });
    else mutate({ shouldCheckLabels: true });
  }

  return (
    <>
      {error && (
        <FormError
          message={error instanceof NetworkError ? t('publish.offline') : describeError(error)}
          className="text-center"
        />
      )}
      {isLive && !error && (
        <Text variant="small" tone="secondary" className="text-center">
          {t('publish.liveHint')}
        </Text>
      )}
      <GuardedButton
        label={t(isLive ? 'publish.changes' : 'publish.action')}
        icon="upload-cloud"
        isBusy={isPending}
        onPress={requestPublication}
      />
      {staleLabels.length > 0 && (
        <StaleLabelsSheet
          labels={staleLabels}
          onConfirm={() => mutate({ shouldCheckLabels: false })}
          onClose={() => setStaleLabels([])}
        />
      )}
    </>
  );
}
