import { isOwner, type Experience } from '@cobbletale/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionHeading, Skeleton, SkeletonRows, Text } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';

import { RatingOverview } from './RatingOverview';
import { ReviewEntry } from './ReviewEntry';
import { useOwnReview } from './useOwnReview';
import { useReviewPages } from './useReviewPages';
import { WriteReviewButton } from './WriteReviewButton';

const PREVIEW_REVIEW_COUNT = 2;
const PREVIEW_LINE_COUNT = 3;

type ReviewSummaryProps = { experience: Experience };

/** The Reviews section of Detail: the histogram and the newest written reviews. */
export function ReviewSummary({ experience }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { formatRating } = useFormatters();
  const isOwnExperience = isOwner(useSession().user, experience);
  const { data, isPending } = useReviewPages(experience.id);
  const hasOwnReview = useOwnReview(experience.id).content !== null;
  const firstPage = data?.pages[0];
  const { ratingAvg, ratingCount } = firstPage?.summary ?? experience;

  function renderRatings(): ReactElement {
    if (ratingCount === 0) {
      return <Text tone="secondary">{t(isOwnExperience ? 'empty.ownerBody' : 'empty.body')}</Text>;
    }
    if (firstPage) return <RatingOverview summary={firstPage.summary} />;
    if (isPending) {
      return (
        <Skeleton>
          <SkeletonRows count={PREVIEW_REVIEW_COUNT} />
        </Skeleton>
      );
    }
    const reviews = t('common:reviewCount', { count: ratingCount });
    return (
      <Text tone="secondary">{t('average', { rating: formatRating(ratingAvg), reviews })}</Text>
    );
  }

  return (
    <View className="gap-5">
      <View className="gap-2">
        <SectionHeading
          title={t('title')}
          detail={ratingCount === 0 ? t('empty.title') : undefined}
        />
        {renderRatings()}
      </View>
      {firstPage?.items
        .filter(({ text }) => text !== '')
        .slice(0, PREVIEW_REVIEW_COUNT)
        .map((review) => (
          <ReviewEntry key={review.id} review={review} maxLineCount={PREVIEW_LINE_COUNT} />
        ))}
      <View className="flex-row flex-wrap gap-2.5">
        {(ratingCount > 0 || hasOwnReview) && (
          <Button
            label={t('seeAll')}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() =>
              router.navigate({
                pathname: '/experience/[id]/reviews',
                params: { id: experience.id },
              })
            }
          />
        )}
        {!isOwnExperience && experience.status === 'published' && (
          <WriteReviewButton
            experienceId={experience.id}
            variant="secondary"
            size="small"
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
