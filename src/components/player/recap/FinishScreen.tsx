import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuardedButton } from '@/components/common/GuardedButton';
import { MediaPicture } from '@/components/common/MediaPicture';
import { BackRedirect } from '@/components/navigation/BackRedirect';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useOwnReview } from '@/components/reviews/useOwnReview';
import { useShareExperience } from '@/components/share/useShareExperience';
import {
  Button,
  ListRow,
  Page,
  PageBody,
  PageFooter,
  RoundButton,
  Scrim,
  StarPicker,
  Text,
  useIsCompact,
} from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useTourLauncher } from '@/hooks/useTourLauncher';
import type { Recap } from '@/listening/listeningTypes';

import { RecapSummary } from './RecapSummary';

/** True on an experience's first recap, unless the listener owns it or has reviewed it. */
function useShouldAskForReview({ experience, isRehearsal }: Recap): boolean {
  const { listening } = useRuntime();
  const { user } = useSession();
  const { content: review } = useOwnReview(experience.id);
  const [isFirstRequest] = useState(!isRehearsal && !listening.wasReviewRequested(experience.id));

  useEffect(() => {
    if (isFirstRequest) listening.recordReviewRequest(experience.id);
  }, [listening, experience.id, isFirstRequest]);

  return isFirstRequest && !review && user?.id !== experience.ownerId;
}

type RecapViewProps = { recap: Recap };

function RecapView({ recap }: RecapViewProps): ReactElement {
  const { t } = useTranslation(['player', 'common', 'share']);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const shouldAskForReview = useShouldAskForReview(recap);
  const shareExperience = useShareExperience();
  const launchTour = useTourLauncher();
  const [stars, setStars] = useState(0);
  const { experience, progress, isRehearsal } = recap;
  const canContinue = !progress.finishedAt && !isRehearsal;

  function openReviewForm(): void {
    router.replace({
      pathname: '/experience/[id]/review',
      params: { id: experience.id, ...(stars > 0 && { stars }) },
    });
  }

  return (
    <Page isEdgeToEdge>
      <View className="absolute left-gutter z-10 mt-3" style={{ top: insets.top }}>
        <RoundButton icon="x" variant="overlay" label={t('common:close')} onPress={navigateBack} />
      </View>
      {!isRehearsal && (
        <View className="absolute right-gutter z-10 mt-3" style={{ top: insets.top }}>
          <RoundButton
            icon="share"
            variant="overlay"
            label={t('share:action')}
            onPress={() => shareExperience(experience)}
          />
        </View>
      )}
      <PageBody className={isCompact ? 'gap-3' : 'gap-5'} bottomClearance={8}>
        <MediaPicture
          url={experience.coverUrl}
          size="full"
          className="-mx-gutter -mb-16 min-h-28 flex-1"
        >
          <Scrim edge="top" height={insets.top + 60} opacity={0.5} />
          <Scrim edge="bottom" height="35%" opacity={1} />
        </MediaPicture>
        <RecapSummary recap={recap} />
        {canContinue && (
          <View className={`border-t border-line ${isCompact ? '-mb-3' : '-mb-3 pt-2'}`}>
            <ListRow
              icon="bookmark"
              label={t('recap.saved')}
              trailing={
                <Button
                  label={t('recap.resume')}
                  variant="outline"
                  size="small"
                  onPress={() => launchTour(experience)}
                />
              }
            />
          </View>
        )}
        {shouldAskForReview && (
          <View className={`border-t border-line ${isCompact ? 'pt-3' : 'gap-1 pt-5'}`}>
            <Text role="heading" variant="section" tone="accent" className="text-center">
              {t(experience.type === 'museum_guide' ? 'recap.visitQuestion' : 'recap.walkQuestion')}
            </Text>
            <StarPicker value={stars} onChange={setStars} />
          </View>
        )}
      </PageBody>
      <PageFooter className="flex-row">
        {shouldAskForReview ? (
          <>
            <GuardedButton label={t('common:notNow')} variant="secondary" onPress={navigateBack} />
            <GuardedButton
              label={t('recap.write')}
              icon={isCompact ? undefined : 'edit-3'}
              className="flex-1"
              onPress={openReviewForm}
            />
          </>
        ) : (
          <GuardedButton label={t('common:done')} className="flex-1" onPress={navigateBack} />
        )}
      </PageFooter>
    </Page>
  );
}

/**
 * Shows the recap of the tour that has just ended, once no transcript or photo covers the Player.
 * It is then taken from the store, so it shows once.
 */
export function FinishScreen(): ReactElement | null {
  const { listening } = useRuntime();
  const isFocused = useIsFocused();
  const [recap] = useState(listening.store.getState().recap);
  const [isShown, setIsShown] = useState(isFocused);
  if (isFocused && !isShown) setIsShown(true);

  useEffect(() => {
    if (isShown) listening.dismissRecap();
  }, [listening, isShown]);

  if (!isShown) return null;
  return recap ? <RecapView recap={recap} /> : <BackRedirect />;
}
