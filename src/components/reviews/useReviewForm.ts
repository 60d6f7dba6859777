import {
  endpoints,
  reviewContentSchema,
  toErrorDetails,
  type ErrorDetail,
  type ReviewContent,
} from '@cobbletale/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ReviewDraft } from '@/account/ownReviews';
import { showToast } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/i18n/errorMessages';

import { navigateBack } from '../navigation/navigateBack';
import { useOwnReview, type OwnReview } from './useOwnReview';
import { useSignInAndReturn } from './useSignInAndReturn';

type SubmitAction = 'post' | 'save' | 'signInToPost' | 'saveForLater';

type ReviewForm = {
  ownReview: OwnReview;
  values: ReviewContent;
  /** Empty until the first attempt to submit. */
  errors: ErrorDetail[];
  /** True when `discardChanges` would return to an earlier review. */
  hasChanges: boolean;
  hasDraft: boolean;
  /** What `submitReview` does. */
  submitAction: SubmitAction;
  isSubmitting: boolean;
  editDraft: (changes: ReviewDraft) => void;
  discardChanges: () => void;
  submitReview: () => void;
  deleteReview: () => void;
};

/** Every edit is stored as a draft, so it survives Back, sign-in and a restart. */
export function useReviewForm(experienceId: string, initialStars: number | undefined): ReviewForm {
  const { t } = useTranslation('reviews');
  const { api, account, offline, connectivity } = useRuntime();
  const isSignedIn = useSession().status === 'signed_in';
  const isOnline = useIsOnline();
  const { drafts } = account.ownReviews;
  const ownReview = useOwnReview(experienceId);
  const draft = useStore(drafts, (state) => state[experienceId]);
  const [carriedStars, setCarriedStars] = useState(initialStars);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const { content, accepted, pending } = ownReview;
  const isRefused = pending !== null && pending.refusalCode !== null;
  const savedContent = isRefused ? accepted : content;
  const values = {
    stars: carriedStars ?? draft?.stars ?? content?.stars ?? 0,
    text: draft?.text ?? content?.text ?? '',
  };
  const parsed = reviewContentSchema.safeParse(values);

  // If storing fails, the storage layer tells the user, and the form stays open with its draft.
  const write = useMutation({
    async mutationFn(nextContent: ReviewContent | null) {
      if (nextContent) await offline.reviews.save(experienceId, nextContent);
      else if (savedContent) await offline.reviews.remove(experienceId, accepted?.id ?? null);
      else await offline.reviews.discard(experienceId);
    },
    onSuccess(_result, nextContent) {
      router.dismissTo({ pathname: '/experience/[id]/reviews', params: { id: experienceId } });
      void drafts.remove(experienceId);
      if (nextContent && !connectivity.getState().isOnline) {
        showToast(t('form.queued'), { tone: 'info' });
      }
    },
  });

  const ownReviewCheck = useMutation({
    mutationFn: () => api.call(endpoints.listReviews, { params: { id: experienceId }, query: {} }),
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });

  /** A guest's draft must not replace a review that they have not seen in this form. */
  function postUnlessReviewed(draftContent: ReviewContent): void {
    ownReviewCheck.mutate(undefined, {
      onSuccess(page) {
        if (page.ownReview || content) showToast(t('form.alreadyReviewed'), { tone: 'info' });
        else write.mutate(draftContent);
      },
    });
  }

  const signInAndPost = useSignInAndReturn((wasGuest) => {
    if (!parsed.success) return;
    if (wasGuest) postUnlessReviewed(parsed.data);
    else write.mutate(parsed.data);
  });

  function getSubmitAction(): SubmitAction {
    if (isSignedIn) return content ? 'save' : 'post';
    return isOnline ? 'signInToPost' : 'saveForLater';
  }

  function editDraft(changes: ReviewDraft): void {
    const carried = carriedStars === undefined ? {} : { stars: carriedStars };
    void drafts.set(experienceId, { ...draft, ...carried, ...changes });
    setCarriedStars(undefined);
  }

  return {
    ownReview,
    values,
    errors: hasTriedSubmit && parsed.error ? toErrorDetails(parsed.error) : [],
    hasChanges:
      savedContent !== null &&
      (savedContent.stars !== values.stars || savedContent.text !== values.text),
    hasDraft: draft !== undefined,
    submitAction: getSubmitAction(),
    isSubmitting: write.isPending || ownReviewCheck.isPending,
    editDraft,
    discardChanges() {
      setCarriedStars(undefined);
      void drafts.remove(experienceId);
      if (isRefused) void offline.reviews.discard(experienceId);
    },
    submitReview() {
      setHasTriedSubmit(true);
      if (!parsed.success) return;
      if (isSignedIn) return write.mutate(parsed.data);
      editDraft({ stars: values.stars });
      if (isOnline) return signInAndPost();
      navigateBack();
      showToast(t('form.savedForLater'), { tone: 'info' });
    },
    deleteReview: () => write.mutate(null),
  };
}
