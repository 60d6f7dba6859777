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
import { getPrintKitHref } from '@/components/share/printKitHref';
import { StaleLabelsSheet } from '@/components/share/StaleLabelsSheet';
import { showToast, Text, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import { getPublishedHref, MY_CREATIONS_HREF } from '../editorRoutes';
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

type PublishButtonProps = {
  draft: LocalDraft;
  isLive: boolean;
  faults: Finding[];
  /** `faults`, and an unverified e-mail address. */
  blockerCount: number;
  onBlocked: () => void;
};

/** Stays enabled while checks fail, and then says what blocks publishing. */
export function PublishButton({
  draft,
  isLive,
  faults,
  blockerCount,
  onBlocked,
}: PublishButtonProps): ReactElement {
  const { t } = useTranslation(['create', 'share']);
  const { api, authoring } = useRuntime();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [staleLabels, setStaleLabels] = useState<StaleLabel[]>([]);

  function openPrintKit(selection?: 'changed'): void {
    router.push(getPrintKitHref(draft.id, selection));
  }

  function showPublication(hasStaleLabels: boolean): void {
    const message = t(isLive ? 'publish.changesDone' : 'publish.done');
    if (!navigation.isFocused()) return showToast(message);
    if (!isLive && !hasStaleLabels) return router.dismissTo(getPublishedHref(draft.id));

    const isMuseumGuide = draft.content.type === 'museum_guide';
    router.dismissTo(MY_CREATIONS_HREF);
    if (isMuseumGuide && hasStaleLabels) {
      openPrintKit('changed');
      return showToast(message);
    }
    const printAction = {
      label: t('share:print.title'),
      onPress: () => openPrintKit(hasStaleLabels ? 'changed' : undefined),
    };
    showToast(message, { action: isMuseumGuide || hasStaleLabels ? printAction : undefined });
  }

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
    showPublication(!shouldCheckLabels);
  }

  /** The server decides on verification, because the link may just have been opened elsewhere. */
  function handleRefusal(refusal: Error): void {
    if (isRefusal(refusal, 'experience_hidden')) onBlocked();
    if (!isRefusal(refusal, 'email_unverified')) return;
    onBlocked();
    showToast(describeError(refusal), { tone: 'danger' });
  }

  const { mutate, error, isPending } = useMutation({
    mutationFn: publishDraft,
    onError: handleRefusal,
  });

  function requestPublication(): void {
    const [firstFault] = faults;
    if (!firstFault) return mutate({ shouldCheckLabels: true });
    onBlocked();
    showToast(
      blockerCount === 1
        ? t('publish.blocked', { fault: firstFault.title })
        : t('publish.blockedByMany', { faultCount: blockerCount }),
      { tone: 'danger' },
    );
  }

  function getHint(): string | null {
    // On a short screen the hint would cover the first fault.
    if (blockerCount > 0 && !isCompact) return t('publish.blockedHint', { count: blockerCount });
    return isLive ? t('publish.liveHint') : null;
  }

  const hint = getHint();
  return (
    <>
      {error && !isRefusal(error, 'email_unverified') && (
        <FormError
          message={error instanceof NetworkError ? t('publish.offline') : describeError(error)}
          className="text-center"
        />
      )}
      {hint !== null && !error && (
        <Text variant="small" tone="secondary" className="text-center">
          {hint}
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
