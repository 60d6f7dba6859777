import { endpoints } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  ChoiceRow,
  PageBody,
  SectionHeading,
  showToast,
  Text,
  useIsCompact,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { SignedInPage } from '../auth/SignedInPage';
import { FormFooter } from '../forms/FormFooter';
import { PasswordField } from '../forms/PasswordField';
import { useValidatedForm } from '../forms/useValidatedForm';

const { body: deletionSchema } = endpoints.deleteAccount;
const ICON_BY_CHOICE = { delete: 'trash-2', unpublish: 'archive' } as const;

function DeletionForm(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { profile } = useRuntime().account;
  const isCompact = useIsCompact();
  const form = useValidatedForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    async onSubmit(request) {
      await profile.deleteAccount(request);
      showToast(t('deletion.done'));
      router.dismissTo('/account');
    },
  });
  const experiences = useController({ control: form.control, name: 'experiences' });

  return (
    <>
      <PageBody className={isCompact ? 'gap-3' : 'gap-6 pt-1'} bottomClearance={0}>
        <Banner
          icon="alert-triangle"
          tone="danger"
          title={t('deletion.warning')}
          description={t('deletion.warningBody')}
        />
        <View className="gap-1">
          <SectionHeading title={t('deletion.question')} />
          <View role="radiogroup" aria-label={t('deletion.question')}>
            {deletionSchema.shape.experiences.options.map((choice) => (
              <ChoiceRow
                key={choice}
                icon={ICON_BY_CHOICE[choice]}
                label={t(`deletion.choices.${choice}`)}
                description={t(`deletion.choiceHints.${choice}`)}
                isSelected={choice === experiences.field.value}
                onPress={() => experiences.field.onChange(choice)}
              />
            ))}
          </View>
          <Text variant="small" tone="muted">
            {t('deletion.downloadsNote')}
          </Text>
        </View>
        <PasswordField control={form.control} name="password" label={t('auth:fields.password')} />
      </PageBody>
      <FormFooter
        form={form}
        label={t('deletion.action')}
        variant="danger"
        choiceError={experiences.fieldState.error && t('deletion.choiceRequired')}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  return <SignedInPage title={t('deletion.title')}>{() => <DeletionForm />}</SignedInPage>;
}
