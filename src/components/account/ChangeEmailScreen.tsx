import { endpoints, type User } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody, showToast, StateMessage, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { SignedInPage } from '../auth/SignedInPage';
import { EmailField } from '../forms/EmailField';
import { FormFooter } from '../forms/FormFooter';
import { PasswordField } from '../forms/PasswordField';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';

type ChangeEmailFormProps = { user: User };

function ChangeEmailForm({ user }: ChangeEmailFormProps): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { api, account } = useRuntime();
  const form = useValidatedForm({
    schema: endpoints.changeEmail.body,
    defaultValues: { email: user.email, password: '' },
    fieldByErrorCode: { email_taken: 'email', wrong_password: 'password' },
    async onSubmit(body) {
      const { email } = await api.call(endpoints.changeEmail, { body });
      await account.profile.refreshUser();
      showToast(t('auth:linkSent', { email }));
    },
    onSuccess: navigateBack,
  });

  return (
    <>
      <PageBody className="gap-5 pt-1" bottomClearance={0}>
        <Text tone="secondary">{t('emailChange.intro')}</Text>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth:fields.password')}
          onSubmitEditing={form.submit}
        />
      </PageBody>
      <FormFooter form={form} label={t('emailChange.action')} />
      <UnsavedChangesGuard form={form} hasChanges={form.formState.dirtyFields.email === true} />
    </>
  );
}

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  return (
    <SignedInPage title={t('emailChange.title')}>
      {(user) =>
        user.emailVerified ? (
          <StateMessage
            icon="check-circle"
            title={t('auth:verify.done')}
            description={user.email}
          />
        ) : (
          <ChangeEmailForm user={user} />
        )
      }
    </SignedInPage>
  );
}
