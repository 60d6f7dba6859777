import { isOwner, type Review } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NowPlayingBar } from '@/components/player/bar/NowPlayingBar';
import {
  Page,
  PageFooter,
  RoundButton,
  SectionHeading,
  StateMessage,
  Text,
  TitleBar,
} from '@/design-system';
import { useExperience } from '@/hooks/useExperience';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useSignInGate } from '@/hooks/useSignInGate';

import { OfflineBanner } from '../library/OfflineBanner';
import { navigateBack } from '../navigation/navigateBack';
import { ExperienceByline } from './ExperienceByline';
import { OwnReviewSection } from './OwnReviewSection';
import { PagedList } from './PagedList';
import { RatingOverview } from './RatingOverview';
import { ReviewEntry } from './ReviewEntry';
import { useOwnReview } from './useOwnReview';
import { useReviewPages } from './useReviewPages';
import { WriteReviewButton } from './WriteReviewButton';

type ReviewsScreenProps = { experienceId: string };

export function ReviewsScreen({ experienceId }: ReviewsScreenProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { user } = useSession();
  const { experience } = useExperience(experienceId);
  const query = useReviewPages(experienceId);
  const ownReview = useOwnReview(experienceId);
  const navigateSignedIn = useSignInGate();
  const isOnline = useIsOnline();

  const pages = query.data?.pages ?? [];
  const summary = pages[0]?.summary;
  const otherReviews = pages
    .flatMap(({ items }) => items)
    .filter(({ userId }) => userId !== user?.id);
  const isOwnExperience = experience ? isOwner(user, experience) : false;
  const canWrite =
    ownReview.content !== null || (experience?.status === 'published' && !isOwnExperience);
  const hasOwnReviewOffline = !isOnline && ownReview.content !== null;

  function renderReview(review: Review): ReactElement {
    const params = { id: experienceId, reviewId: review.id };
    return (
      <ReviewEntry
        review={review}
        trailing={
          <RoundButton
            icon="flag"
            label={t('report', { name: review.authorName })}
            variant="plain"
            onPress={() => navigateSignedIn({ pathname: '/experience/[id]/report', params })}
          />
        }
      />
    );
  }

  return (
    <Page>
      <TitleBar title={t('title')} onBack={navigateBack} />
      <PagedList
        query={query}
        items={otherReviews}
        renderItem={renderReview}
        header={
          <View className="gap-6 pb-3 pt-1">
            {experience && (
              <ExperienceByline
                title={experience.title}
                byline={experience.creatorName}
                coverUrl={experience.coverUrl}
              />
            )}
            {summary && <OfflineBanner />}
            {summary && summary.ratingCount > 0 && <RatingOverview summary={summary} />}
            <OwnReviewSection ownReview={ownReview} />
            {otherReviews.length > 0 && <SectionHeading title={t('newestFirst')} />}
          </View>
        }
        failureMessage={
          hasOwnReviewOffline ? (
            <Text variant="small" tone="muted" className="mt-3 border-t border-line pt-5">
              {t('othersOffline')}
            </Text>
          ) : undefined
        }
        emptyMessage={
          ownReview.content || ownReview.accepted ? null : (
            <StateMessage
              icon="star"
              title={t('empty.title')}
              description={t(isOwnExperience ? 'empty.ownerBody' : 'empty.body')}
            />
          )
        }
      />
      <PageFooter>
        <NowPlayingBar />
        {canWrite && <WriteReviewButton experienceId={experienceId} />}
      </PageFooter>
    </Page>
  );
}
