import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { openReviewForm } from './openReviewForm';
import { useOwnReview } from './useOwnReview';

type WriteReviewButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'className'> & {
  experienceId: string;
};

export function WriteReviewButton({
  experienceId,
  ...props
}: WriteReviewButtonProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { content } = useOwnReview(experienceId);
  const hasDraft = useStore(
    useRuntime().account.ownReviews.drafts,
    (drafts) => experienceId in drafts,
  );
  const newReviewLabel = t(hasDraft ? 'finish' : 'write');
  return (
    <Button
      label={content ? t('edit') : newReviewLabel}
      icon="edit-3"
      onPress={() => openReviewForm(experienceId)}
      {...props}
    />
  );
}
