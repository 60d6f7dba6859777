import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, SectionHeading } from '@/design-system';
import { useSession } from '@/hooks/useSession';

import { OwnReviewNotices } from './OwnReviewNotices';
import { ReviewEntry } from './ReviewEntry';
import type { OwnReview } from './useOwnReview';

type OwnReviewSectionProps = { ownReview: OwnReview };

export function OwnReviewSection({ ownReview }: OwnReviewSectionProps): ReactElement | null {
  const { t } = useTranslation('reviews');
  const { user } = useSession();
  const { content, accepted, pending } = ownReview;
  const createdAt = accepted?.createdAt ?? pending?.queuedAt;
  const shownContent = content ?? accepted;
  if (!user || !createdAt || !shownContent) return null;

  return (
    <View className="gap-3">
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-2">
        <SectionHeading title={t('yours')} />
        {pending?.refusalCode === null && (
          <Badge
            icon="clock"
            tone="info"
            label={t(content ? 'status.waiting' : 'status.removing')}
          />
        )}
      </View>
      <OwnReviewNotices ownReview={ownReview} />
      <ReviewEntry
        review={{
          authorName: user.displayName,
          authorAvatarUrl: user.avatarUrl,
          stars: shownContent.stars,
          text: shownContent.text,
          createdAt,
          editedAt: accepted?.editedAt ?? null,
        }}
      />
    </View>
  );
}
