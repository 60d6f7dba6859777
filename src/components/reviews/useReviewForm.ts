import {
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
import { useRuntime } from '@/hooks/useRuntime';

import { useOwnReview, type OwnReview } from './useOwnReview';

type ReviewForm = {
  ownReview: OwnReview;
  values: ReviewContent;
  /** Empty until the first attempt to submit. */
  errors: ErrorDetail[];
  /** True when `discardChanges` would return to an earlier review. */
  hasChanges: boolean;
  isSubmitting: boolean;
  editDraft: (changes: ReviewDraft) => void;
  discardChanges: () => void;
  submitReview: () => void;
  deleteReview: () => void;
};

/** Every edit is stored as a draft, so it survives Back, sign-in and a restart. */
export function useReviewForm(experienceId: string, initialStars: number | undefined): ReviewForm {
  const { t } = useTranslation('reviews');
  const { account, offline, session, connectivity } = useRuntime();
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
    isSubmitting: write.isPending,
    editDraft,
    discardChanges() {
      setCarriedStars(undefined);
      void drafts.remove(experienceId);
      if (isRefused) void offline.reviews.discard(experienceId);
    },
    submitReview() {
      setHasTriedSubmit(true);
      if (!parsed.success) return;
      if (session.getState().status === 'signed_in') return write.mutate(parsed.data);
      editDraft({ stars: values.stars });
      router.navigate('/sign-in');
    },
    deleteReview: () => write.mutate(null),
  };
}
