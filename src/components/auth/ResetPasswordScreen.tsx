import { endpoints } from '@cobbletale/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { Button, Page, PageBody, showToast, Text, TitleBar } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { FormFooter } from '../forms/FormFooter';
import { PasswordField } from '../forms/PasswordField';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';
import { InvalidLinkMessage } from './InvalidLinkMessage';

const { body: resetSchema } = endpoints.resetPassword;

type ResetPasswordScreenProps = { code: string };

export function ResetPasswordScreen({ code }: ResetPasswordScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useRuntime();
  const [isCodeUsable, setIsCodeUsable] = useState(resetSchema.shape.code.safeParse(code).success);
  const form = useValidatedForm({
    schema: resetSchema,
    defaultValues: { code, password: '' },
    async onSubmit(body) {
      try {
        await session.start(await api.call(endpoints.resetPassword, { body }));
        showToast(t('reset.done'));
      } catch (error) {
        if (error instanceof ApiError && error.code === 'invalid_code') setIsCodeUsable(false);
        throw error;
      }
    },
    onSuccess: navigateBack,
  });

  return (
    <Page>
      <TitleBar title={t('reset.title')} onBack={navigateBack} />
      {isCodeUsable ? (
        <>
          <PageBody className="gap-5">
            <Text tone="secondary">{t('reset.intro')}</Text>
            <PasswordField
              control={form.control}
              name="password"
              label={t('fields.newPassword')}
              isNew
              onSubmitEditing={form.submit}
            />
          </PageBody>
          <FormFooter form={form} label={t('reset.action')} />
        </>
      ) : (
        <InvalidLinkMessage description={t('invalidLink.body')}>
          <Button label={t('requestNewLink')} onPress={() => router.replace('/forgot-password')} />
        </InvalidLinkMessage>
      )}
    </Page>
  );
}
