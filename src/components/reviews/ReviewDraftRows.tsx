import { isOwner } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ListRow } from '@/design-system';
import { useExperience } from '@/hooks/useExperience';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

import { openReviewForm } from './openReviewForm';

const MAX_ROW_COUNT = 2;

type ReviewDraftRowProps = { experienceId: string };

function ReviewDraftRow({ experienceId }: ReviewDraftRowProps): ReactElement | null {
  const { t } = useTranslation('reviews');
  const { user } = useSession();
  const { experience } = useExperience(experienceId);
  if (experience?.status !== 'published' || isOwner(user, experience)) return null;
  return (
    <ListRow
      icon="edit-3"
      tone="accent"
      label={t('finish')}
      description={experience.title}
      onPress={() => openReviewForm(experienceId)}
    />
  );
}

/** Leads back to the reviews that were rated but not submitted, while they can be posted. */
export function ReviewDraftRows(): ReactElement[] {
  const isOnline = useIsOnline();
  const experienceIds = useStore(
    useRuntime().account.ownReviews.drafts,
    useShallow((drafts) => Object.keys(drafts).filter((id) => drafts[id]?.stars)),
  );
  if (!isOnline) return [];
  return experienceIds
    .slice(-MAX_ROW_COUNT)
    .map((id) => <ReviewDraftRow key={id} experienceId={id} />);
}
