import { endpoints } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PageBody, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { EmailField } from '../forms/EmailField';
import { FormFooter } from '../forms/FormFooter';
import { PasswordField } from '../forms/PasswordField';
import { useValidatedForm } from '../forms/useValidatedForm';

export type CredentialsFormProps = {
  header: ReactNode;
  /** Held by the screen, so that it survives switching between signing in and signing up. */
  email: string;
  onEmailChange: (email: string) => void;
};

export function SignInForm({ header, email, onEmailChange }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api, session } = useRuntime();
  const isCompact = useIsCompact();
  const form = useValidatedForm({
    schema: endpoints.signIn.body,
    defaultValues: { email, password: '' },
    onSubmit: async (body) => session.start(await api.call(endpoints.signIn, { body })),
  });

  function openPasswordReset(): void {
    form.reset({ email, password: '' });
    router.push({ pathname: '/forgot-password', params: { email } });
  }

  return (
    <>
      <PageBody className={isCompact ? 'gap-3' : 'gap-4'} bottomClearance={0}>
        {header}
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onChangeText={onEmailChange}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('fields.password')}
          onSubmitEditing={form.submit}
        />
        <Button
          label={t('forgot.link')}
          variant="link"
          size="small"
          className="-ml-4 -mt-2 self-start"
          onPress={openPasswordReset}
        />
      </PageBody>
      <FormFooter form={form} label={t('signIn.action')} />
    </>
  );
}
