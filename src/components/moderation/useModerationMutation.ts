import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateModeratedContent } from '@/api/moderationQueries';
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
    onSettled: () => invalidateModeratedContent(queryClient),
  });
}
