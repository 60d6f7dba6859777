import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { Button, showToast, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

import { MY_CREATIONS_HREF } from '../editorRoutes';
import { useRehearsalEnd } from '../useRehearsalEnd';
import type { Finding } from './checkRows';

type PublishButtonProps = { draftId: string; isLive: boolean; faults: Finding[] };

/** Stays enabled while checks fail, and then says what blocks publishing. */
export function PublishButton({ draftId, isLive, faults }: PublishButtonProps): ReactElement {
  const { t } = useTranslation('create');
  const { authoring } = useRuntime();
  const navigation = useNavigation();
  const endRehearsal = useRehearsalEnd();

  const publication = useMutation({
    mutationFn: () => authoring.publish(draftId),
    onSuccess(outcome) {
      if (outcome === 'needs_review')
        return showToast(t('publish.needsReview'), { tone: 'danger' });
      endRehearsal(draftId);
      showToast(t('publish.done'));
      if (navigation.isFocused()) router.dismissTo(MY_CREATIONS_HREF);
    },
  });

  function requestPublication(): void {
    const [firstFault] = faults;
    if (firstFault)
      showToast(t('publish.blocked', { fault: firstFault.title }), { tone: 'danger' });
    else publication.mutate();
  }

  const { error } = publication;
  return (
    <>
      {error && (
        <Text
          role="alert"
          aria-live="assertive"
          variant="small"
          tone="danger"
          className="text-center"
        >
          {error instanceof NetworkError ? t('publish.offline') : describeError(error)}
        </Text>
      )}
      {isLive && !error && (
        <Text variant="small" tone="secondary" className="text-center">
          {t('publish.liveHint')}
        </Text>
      )}
      <Button
        label={t(isLive ? 'publish.changes' : 'publish.action')}
        icon="upload-cloud"
        isBusy={publication.isPending}
        onPress={requestPublication}
      />
    </>
  );
}
