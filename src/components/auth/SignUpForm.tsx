import { endpoints } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, PageBody, showToast, Text, useIsCompact } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { EmailField } from '../forms/EmailField';
import { FormField } from '../forms/FormField';
import { FormFooter } from '../forms/FormFooter';
import { PasswordField } from '../forms/PasswordField';
import { useValidatedForm } from '../forms/useValidatedForm';
import type { CredentialsFormProps } from './SignInForm';

const POLICY_NAMES = ['terms', 'privacy'] as const;

export function SignUpForm({ header, email, onEmailChange }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'legal']);
  const { api, session, account } = useRuntime();
  const isCompact = useIsCompact();
  const form = useValidatedForm({
    schema: endpoints.signUp.body,
    defaultValues: { displayName: '', email, password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    async onSubmit(values) {
      const body = { ...values, language: account.profile.getLanguage() };
      await session.start(await api.call(endpoints.signUp, { body }));
      showToast(t('linkSent', { email: body.email }));
    },
  });

  return (
    <>
      <PageBody className={isCompact ? 'gap-3' : 'gap-4'} bottomClearance={0}>
        {header}
        <FormField
          control={form.control}
          name="displayName"
          label={t('fields.displayName')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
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
          isNew
          onSubmitEditing={form.submit}
        />
        <View>
          <Text variant="small" tone="secondary">
            {t('signUp.consent')}
          </Text>
          <View className="-mx-4 flex-row flex-wrap">
            {POLICY_NAMES.map((name) => (
              <Button
                key={name}
                label={t(`legal:${name}.title`)}
                variant="link"
                size="small"
                onPress={() => router.push(`/legal/${name}`)}
              />
            ))}
          </View>
        </View>
      </PageBody>
      <FormFooter form={form} label={t('signUp.action')} />
    </>
  );
}
