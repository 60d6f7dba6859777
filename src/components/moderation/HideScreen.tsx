import {
  endpoints,
  LIMITS,
  moderatorNoteSchema,
  reportReasonSchema,
  type ReportReason,
} from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateModeratedContent } from '@/api/moderationQueries';
import { PageBody, SectionHeading, showToast, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';
import { ExperienceExcerpt } from './ExperienceExcerpt';
import { ModeratorPage } from './ModeratorPage';
import { ReasonPicker } from './ReasonPicker';

const hideFormSchema = moderatorNoteSchema.extend({ reason: reportReasonSchema });

type HideScreenProps = {
  experienceId: string;
  /** The report or appeal being decided. Without one, the moderator chooses the reason. */
  report: { id: string; reason: ReportReason } | undefined;
  isAppealed: boolean;
};

function HideForm({ experienceId, report, isAppealed }: HideScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api, queryClient } = useRuntime();
  const form = useValidatedForm({
    schema: hideFormSchema,
    defaultValues: { reason: report?.reason, note: '' },
    async onSubmit({ reason, note }) {
      // The report records the reason, and is what the Hidden queue lists and restores.
      const body = { targetType: 'experience', targetId: experienceId, reason } as const;
      const { id } = report ?? (await api.call(endpoints.createReport, { body }));
      await api.call(endpoints.hideReported, { params: { id }, body: { note } });
      void invalidateModeratedContent(queryClient);
      showToast(t('outcomes.hide'));
    },
    onSuccess: navigateBack,
  });
  const reason = useController({ control: form.control, name: 'reason' });

  return (
    <>
      <PageBody className="gap-4 pt-1" bottomClearance={0}>
        <ExperienceExcerpt experienceId={experienceId} />
        <Text tone="secondary">{t('hiding.consequence')}</Text>
        {!report && (
          <View className="gap-1">
            <SectionHeading title={t('hiding.reason')} />
            <ReasonPicker value={reason.field.value} onChange={reason.field.onChange} />
          </View>
        )}
        <FormField
          control={form.control}
          name="note"
          label={t('hiding.note')}
          hint={t('hiding.noteHint')}
          multiline
          characterLimit={LIMITS.moderatorNote.max}
        />
      </PageBody>
      <FormFooter
        form={form}
        label={t(isAppealed ? 'actions.keepHidden' : 'actions.hide')}
        variant="danger"
        choiceError={reason.fieldState.error && t('report.reasonRequired')}
      />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.dirtyFields.note === true} />
    </>
  );
}

export function HideScreen(props: HideScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <ModeratorPage title={t(props.isAppealed ? 'actions.keepHidden' : 'tools.hide')}>
      <HideForm {...props} />
    </ModeratorPage>
  );
}
