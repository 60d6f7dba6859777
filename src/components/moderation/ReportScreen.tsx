import { endpoints, LIMITS } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageBody, SectionHeading, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { SignedInPage } from '../auth/SignedInPage';
import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';
import { ReviewEntry } from '../reviews/ReviewEntry';
import { useReviewPages } from '../reviews/useReviewPages';
import { ExperienceExcerpt } from './ExperienceExcerpt';
import { ReasonPicker } from './ReasonPicker';

const EXCERPT_LINE_COUNT = 3;
const reportFormSchema = endpoints.createReport.body.pick({ reason: true, note: true });

type ReportScreenProps = {
  experienceId: string;
  /** Set when the target is a review of the experience, not the experience itself. */
  reviewId: string | undefined;
};

function TargetExcerpt({ experienceId, reviewId }: ReportScreenProps): ReactElement {
  const pages = useReviewPages(experienceId).data?.pages ?? [];
  const review = pages.flatMap(({ items }) => items).find(({ id }) => id === reviewId);
  if (review) return <ReviewEntry review={review} maxLineCount={EXCERPT_LINE_COUNT} />;
  return <ExperienceExcerpt experienceId={experienceId} />;
}

function ReportForm({ experienceId, reviewId }: ReportScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { api } = useRuntime();
  const targetType = reviewId === undefined ? 'experience' : 'review';
  const form = useValidatedForm({
    schema: reportFormSchema,
    defaultValues: { note: '' },
    async onSubmit(values) {
      await api.call(endpoints.createReport, {
        body: { ...values, targetType, targetId: reviewId ?? experienceId },
      });
      showToast(t('report.sent'));
    },
    onSuccess: navigateBack,
  });
  const reason = useController({ control: form.control, name: 'reason' });

  return (
    <>
      <PageBody className="gap-4 pt-1" bottomClearance={0}>
        <TargetExcerpt experienceId={experienceId} reviewId={reviewId} />
        <View className="gap-1 border-t border-line pt-4">
          <SectionHeading title={t(`report.question.${targetType}`)} />
          <ReasonPicker value={reason.field.value} onChange={reason.field.onChange} />
        </View>
        <FormField
          control={form.control}
          name="note"
          label={t('report.note')}
          hint={t('report.noteHint')}
          multiline
          characterLimit={LIMITS.reportNote.max}
        />
      </PageBody>
      <FormFooter
        form={form}
        label={t('report.send')}
        choiceError={reason.fieldState.error && t('report.reasonRequired')}
      />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.dirtyFields.note === true} />
    </>
  );
}

export function ReportScreen(props: ReportScreenProps): ReactElement {
  const { t } = useTranslation('moderation');
  return <SignedInPage title={t('report.action')}>{() => <ReportForm {...props} />}</SignedInPage>;
}
