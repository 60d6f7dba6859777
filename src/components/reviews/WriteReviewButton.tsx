import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/design-system';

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
  return (
    <Button
      label={t(content ? 'edit' : 'write')}
      icon="edit-3"
      onPress={() =>
        router.navigate({ pathname: '/experience/[id]/review', params: { id: experienceId } })
      }
      {...props}
    />
  );
}
