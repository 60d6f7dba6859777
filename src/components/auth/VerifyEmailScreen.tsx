import { endpoints, STATUS_BY_ERROR_CODE } from '@cobbletale/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { Button, Page, PageBody, PageFooter, StateMessage, TitleBar } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { LoadFailure } from '../common/LoadFailure';
import { navigateBack } from '../navigation/navigateBack';
import { InvalidLinkMessage } from './InvalidLinkMessage';
import { useResendVerification } from './useResendVerification';

type VerifyEmailScreenProps = { code: string };

function VerificationOutcome({ code }: VerifyEmailScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api, account } = useRuntime();
  const { status, user } = useSession();
  const resend = useResendVerification();
  const {
    mutate: redeemCode,
    error,
    isSuccess,
  } = useMutation({
    mutationFn: () => api.call(endpoints.verifyEmail, { body: { code } }),
    onSettled: account.profile.refreshUser,
  });

  useEffect(() => redeemCode(), [redeemCode]);

  const isCodeRefused =
    error instanceof ApiError && error.status === STATUS_BY_ERROR_CODE.invalid_code;
  // A link opened for the second time is refused, although it has done its job.
  if (isSuccess || (isCodeRefused && user?.emailVerified)) {
    return (
      <>
        <PageBody>
          <StateMessage icon="check" title={t('verify.done')} description={t('verify.doneBody')} />
        </PageBody>
        <PageFooter>
          <Button label={t('continue')} onPress={navigateBack} />
        </PageFooter>
      </>
    );
  }
  if (isCodeRefused) {
    const isSignedIn = status === 'signed_in';
    return (
      <InvalidLinkMessage
        description={t(isSignedIn ? 'invalidLink.body' : 'invalidLink.guestBody')}
      >
        <Button
          label={t(isSignedIn ? 'requestNewLink' : 'signIn.action')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </InvalidLinkMessage>
    );
  }
  return (
    <PageBody>
      {error ? (
        <LoadFailure error={error} onRetry={redeemCode} />
      ) : (
        <StateMessage icon="mail" title={t('verify.pending')} />
      )}
    </PageBody>
  );
}

export function VerifyEmailScreen({ code }: VerifyEmailScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Page>
      <TitleBar title={t('verify.title')} onBack={navigateBack} />
      <VerificationOutcome key={code} code={code} />
    </Page>
  );
}
