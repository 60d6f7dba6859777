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

/** One stop for a screen reader, followed by `trailing`, which is drawn beside the author. */
export function ReviewEntry({ review, maxLineCount, trailing }: ReviewEntryProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const timeAgo = useFormatters().formatTimeAgo(review.createdAt);
  const avatarUri = usePhotoUri(review.authorAvatarUrl, 'small');
  const dateParts = review.editedAt === null ? [timeAgo] : [timeAgo, t('edited')];
  const byline = [review.authorName, t('common:starCount', { count: review.stars }), ...dateParts];
  return (
    <View role="article">
      <View
        accessible
        role="group"
        aria-label={`${byline.join(', ')}. ${review.text}`}
        className="gap-2"
      >
        <View aria-hidden className={`flex-row items-center gap-3 ${trailing ? 'pr-11' : ''}`}>
          <Avatar name={review.authorName} url={avatarUri} />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {review.authorName}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Stars value={review.stars} size={13} />
              <Text variant="small" tone="muted" className="shrink">
                {dateParts.join(' · ')}
              </Text>
            </View>
          </View>
        </View>
        {review.text !== '' && (
          <Text tone="secondary" numberOfLines={maxLineCount}>
            {/* A run of blank lines would let one review push the others off the screen. */}
            {review.text.replace(/\n\s*\n/g, '\n\n')}
          </Text>
        )}
      </View>
      {trailing ? <View className="absolute -right-2.5 top-0">{trailing}</View> : null}
    </View>
  );
}
