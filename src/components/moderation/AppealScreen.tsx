import { endpoints, LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody, showToast, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { SignedInPage } from '../auth/SignedInPage';
import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';
import { ExperienceExcerpt } from './ExperienceExcerpt';

const appealFormSchema = endpoints.appealExperience.body.pick({ message: true });

type AppealScreenProps = { experienceId: string };

function AppealForm({ experienceId }: AppealScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { authoring } = useRuntime();
  const form = useValidatedForm({
    schema: appealFormSchema,
    defaultValues: { message: '' },
    async onSubmit({ message }): Promise<void> {
      // The draft may have been made on another phone.
      await authoring.refreshDraft(experienceId);
      const outcome = await authoring.appeal(experienceId, message);
      if (outcome === 'needs_review') form.setError('root', { message: t('appeal.draftChanged') });
      else showToast(t('appeal.sent'));
    },
    onSuccess: navigateBack,
  });

  return (
    <>
      <PageBody className="gap-4 pt-1" bottomClearance={0}>
        <ExperienceExcerpt experienceId={experienceId} />
        <Text tone="secondary">{t('appeal.intro')}</Text>
        <FormField
          control={form.control}
          name="message"
          label={t('appeal.message')}
          hint={t('appeal.messageHint')}
          multiline
          characterLimit={LIMITS.reportNote.max}
        />
      </PageBody>
      <FormFooter form={form} label={t('appeal.send')} />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.isDirty} />
    </>
  );
}

/** The owner's request to restore a hidden experience as its draft now stands. */
export function AppealScreen(props: AppealScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  return <SignedInPage title={t('appeal.title')}>{() => <AppealForm {...props} />}</SignedInPage>;
}
