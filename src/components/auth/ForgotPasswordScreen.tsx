import { endpoints } from '@cobbletale/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Page, PageBody, PageFooter, StateMessage, Text, TitleBar } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { EmailField } from '../forms/EmailField';
import { FormFooter } from '../forms/FormFooter';
import { useValidatedForm } from '../forms/useValidatedForm';
import { navigateBack } from '../navigation/navigateBack';

type ForgotPasswordScreenProps = { initialEmail: string };

export function ForgotPasswordScreen({ initialEmail }: ForgotPasswordScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { api } = useRuntime();
  const { token } = useSession();
  const [initialToken] = useState(token);
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: endpoints.requestPasswordReset.body,
    defaultValues: { email: initialEmail },
    async onSubmit(body) {
      await api.call(endpoints.requestPasswordReset, { body });
      setRecipient(body.email);
    },
  });

  // The mailed link opens above this screen and starts a session, which completes this step too.
  useFocusEffect(
    useCallback(() => {
      if (token !== null && token !== initialToken) navigateBack();
    }, [token, initialToken]),
  );

  return (
    <Page>
      <TitleBar title={t('forgot.title')} onBack={navigateBack} />
      {recipient === null ? (
        <>
          <PageBody className="gap-5">
            <Text tone="secondary">{t('forgot.intro')}</Text>
            <EmailField
              control={form.control}
              name="email"
              returnKeyType="send"
              onSubmitEditing={form.submit}
            />
          </PageBody>
          <FormFooter form={form} label={t('forgot.action')} />
        </>
      ) : (
        <>
          <PageBody>
            <StateMessage
              icon="mail"
              title={t('forgot.sent')}
              description={t('forgot.sentBody', { email: recipient })}
            >
              <Button
                label={t('forgot.tryAgain')}
                variant="link"
                size="small"
                onPress={() => setRecipient(null)}
              />
            </StateMessage>
          </PageBody>
          <PageFooter>
            <Button label={t('common:done')} onPress={navigateBack} />
          </PageFooter>
        </>
      )}
    </Page>
  );
}
