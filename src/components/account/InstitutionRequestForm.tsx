import { endpoints, INSTITUTION_KINDS, LIMITS, type Institution } from '@cobbletale/domain';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { institutionKeys } from '@/api/institutionQueries';
import { Banner, PageBody, Pill, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { VerifyBanner } from '../auth/VerifyBanner';
import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';

type InstitutionRequestFormProps = { declinedRequest: Institution | undefined };

export function InstitutionRequestForm({
  declinedRequest,
}: InstitutionRequestFormProps): ReactElement {
  const { t } = useTranslation(['account', 'moderation']);
  const { api, queryClient } = useRuntime();
  const form = useValidatedForm({
    schema: endpoints.requestInstitution.body,
    defaultValues: { name: '', city: '', kind: 'museum', evidence: '', ...declinedRequest },
    async onSubmit(body) {
      const request = await api.call(endpoints.requestInstitution, { body });
      queryClient.setQueryData(institutionKeys.own, [request]);
    },
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const { clearErrors } = form;
  const isVerified = useSession().user?.emailVerified;

  // Verifying outdates an `email_unverified` refusal.
  useEffect(() => {
    if (isVerified) clearErrors('root');
  }, [isVerified, clearErrors]);

  return (
    <>
      <PageBody className="gap-5" bottomClearance={0}>
        <VerifyBanner isFullWidth={false} />
        {declinedRequest ? (
          <Banner
            icon="x-circle"
            tone="danger"
            title={t('institution.states.declined')}
            description={
              declinedRequest.declineNote
                ? t('moderation:moderatorNote', { note: declinedRequest.declineNote })
                : t('institution.stateBodies.declined')
            }
          />
        ) : (
          <Text tone="secondary">{t('institution.intro')}</Text>
        )}
        <View role="radiogroup" aria-label={t('institution.kind')} className="flex-row gap-2.5">
          {INSTITUTION_KINDS.map((kind) => (
            <Pill
              key={kind}
              label={t(`institution.kinds.${kind}`)}
              className="flex-1"
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </View>
        <FormField
          control={form.control}
          name="name"
          label={t('institution.name')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('city')}
        />
        <FormField
          control={form.control}
          name="city"
          label={t('institution.city')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('evidence')}
        />
        <FormField
          control={form.control}
          name="evidence"
          label={t('institution.evidence')}
          hint={t('institution.evidenceHint')}
          autoCapitalize="none"
          multiline
          characterLimit={LIMITS.institutionEvidence.max}
        />
      </PageBody>
      <FormFooter form={form} label={t('institution.send')} />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.isDirty} />
    </>
  );
}
