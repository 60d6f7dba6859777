import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { institutionKeys } from '@/api/institutionQueries';
import { moderationKeys } from '@/api/moderationQueries';
import { invalidatePublicContent } from '@/api/reviewQueries';
import { showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { describeError } from '@/i18n/errorMessages';

/** A moderator's action. A refusal also refetches, as another moderator may have acted first. */
export function useModerationMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { queryClient } = useRuntime();
  return useMutation({
    mutationFn,
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
        queryClient.invalidateQueries({ queryKey: institutionKeys.all }),
        invalidatePublicContent(queryClient),
      ]),
  });
}
