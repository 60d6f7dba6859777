import type { Review } from '@cobbletale/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Stars, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { usePhotoUri } from '@/hooks/usePhotoUri';

type ReviewEntryProps = {
  review: Pick<
    Review,
    'authorName' | 'authorAvatarUrl' | 'stars' | 'text' | 'createdAt' | 'editedAt'
  >;
  maxLineCount?: number;
  trailing?: ReactNode;
};

export function ReviewEntry({ review, maxLineCount, trailing }: ReviewEntryProps): ReactElement {
  const { t } = useTranslation('reviews');
  const timeAgo = useFormatters().formatTimeAgo(review.createdAt);
  const avatarUri = usePhotoUri(review.authorAvatarUrl, 'small');
  return (
    <View role="article" className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} url={avatarUri} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {review.authorName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars value={review.stars} size={13} />
            <Text variant="small" tone="muted" className="shrink">
              {review.editedAt === null ? timeAgo : t('edited', { timeAgo })}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {review.text !== '' && (
        <Text tone="secondary" numberOfLines={maxLineCount}>
          {/* A run of blank lines would let one review push the others off the screen. */}
          {review.text.replace(/\n\s*\n/g, '\n\n')}
        </Text>
      )}
    </View>
  );
}
