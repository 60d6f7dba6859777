import { createTextSchema, endpoints, LIMITS } from '@cobbletale/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getWaitingInstitutionsOptions } from '@/api/institutionQueries';
import { invalidateModeratedContent } from '@/api/moderationQueries';
import { PageBody, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';
import { ModeratorPage } from './ModeratorPage';
import { RequestSummary } from './RequestSummary';

/** `note` is optional in the API. The form requires it, so that the requester knows what to change. */
const declineFormSchema = z.object({ note: createTextSchema({ ...LIMITS.moderatorNote, min: 1 }) });

type DeclineScreenProps = { requestId: string };

function DeclineForm({ requestId }: DeclineScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api, queryClient } = useRuntime();
  const pages = useInfiniteQuery(getWaitingInstitutionsOptions(api)).data?.pages ?? [];
  const request = pages.flatMap(({ items }) => items).find(({ id }) => id === requestId);
  const form = useValidatedForm({
    schema: declineFormSchema,
    defaultValues: { note: '' },
    async onSubmit(body) {
      await api.call(endpoints.declineInstitution, { params: { id: requestId }, body });
      void invalidateModeratedContent(queryClient);
      showToast(t('outcomes.decline'));
    },
    onSuccess: navigateBack,
  });

  return (
    <>
      <PageBody className="gap-5 pt-1" bottomClearance={0}>
        {request && <RequestSummary request={request} />}
        <FormField
          control={form.control}
          name="note"
          label={t('request.declineNote')}
          hint={t('request.declineNoteHint')}
          multiline
          characterLimit={LIMITS.moderatorNote.max}
        />
      </PageBody>
      <FormFooter form={form} label={t('request.decline')} variant="danger" />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.isDirty} />
    </>
  );
}

export function DeclineScreen(props: DeclineScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <ModeratorPage title={t('actions.decline')}>
      <DeclineForm {...props} />
    </ModeratorPage>
  );
}
