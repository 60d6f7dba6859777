import { endpoints } from '@cobbletale/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/i18n/errorMessages';

export function useResendVerification(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('auth');
  const { api } = useRuntime();
  const { status, user } = useSession();
  return useMutation({
    async mutationFn() {
      if (status !== 'signed_in') return router.push('/sign-in');
      await api.call(endpoints.resendVerification, {});
      showToast(t('linkSent', { email: user.email }));
    },
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });
}
