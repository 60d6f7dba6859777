import type { Experience } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { GuardedButton } from '@/components/common/GuardedButton';
import { MediaPicture } from '@/components/common/MediaPicture';
import { EditAction } from '@/components/create/EditAction';
import { DownloadAction } from '@/components/library/DownloadAction';
import { FavouriteAction } from '@/components/library/FavouriteAction';
import { ModeratorTools } from '@/components/moderation/ModeratorTools';
import { ReportAction } from '@/components/moderation/ReportAction';
import { NowPlayingBar } from '@/components/player/bar/NowPlayingBar';
import { ReviewSummary } from '@/components/reviews/ReviewSummary';
import { ShareAction } from '@/components/share/ShareAction';
import { PageFooter, Scrim } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { openPlayer } from '@/hooks/useTourLauncher';

import { AvailabilityBanner } from './AvailabilityBanner';
import { ExperienceHeading } from './ExperienceHeading';
import { ExperienceStats } from './ExperienceStats';
import { LocationSection } from './LocationSection';
import { StartControls } from './StartControls';
import { StopsSection } from './StopsSection';

const FOOTER_FADE_HEIGHT = 12;

type ExperienceFooterProps = { experience: Experience };

function ExperienceFooter({ experience }: ExperienceFooterProps): ReactElement {
  const { t } = useTranslation('experience');
  const isRunning = useStore(
    useRuntime().listening.store,
    ({ tour }) => tour?.experience.id === experience.id && !tour.isRehearsal,
  );
  return (
    <PageFooter>
      <NowPlayingBar />
      {isRunning ? (
        <GuardedButton
          label={t(experience.type === 'museum_guide' ? 'returnToGuide' : 'returnToTour')}
          icon="headphones"
          onPress={openPlayer}
        />
      ) : (
        <StartControls experience={experience} />
      )}
    </PageFooter>
  );
}

type ExperienceDetailsProps = {
  experience: Experience;
  coverHeight: number;
  onScroll: (offset: number) => void;
};

export function ExperienceDetails({
  experience,
  coverHeight,
  onScroll,
}: ExperienceDetailsProps): ReactElement {
  const isOwner = useSession().user?.id === experience.ownerId;
  return (
    <>
      <View className="flex-1">
        <MediaPicture
          url={experience.coverUrl}
          size="full"
          className="absolute inset-x-0 top-0"
          style={{ height: coverHeight }}
        />
        <ScrollView
          scrollEventThrottle={32}
          contentContainerStyle={{ paddingTop: coverHeight }}
          onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        >
          <View className="-mt-7 gap-4 rounded-t-sheet bg-ground px-gutter py-5">
            <AvailabilityBanner experienceId={experience.id} />
            <ExperienceHeading experience={experience} />
            <ExperienceStats experience={experience} />
            <View className="-mx-3 flex-row">
              <DownloadAction experience={experience} />
              <FavouriteAction experience={experience} />
              <ShareAction experience={experience} />
              {isOwner ? (
                <EditAction experience={experience} />
              ) : (
                <ReportAction experience={experience} />
              )}
            </View>
            <LocationSection experience={experience} />
            <StopsSection experience={experience} />
            <ReviewSummary experience={experience} />
            <ModeratorTools experience={experience} />
          </View>
        </ScrollView>
        <Scrim edge="bottom" height={FOOTER_FADE_HEIGHT} opacity={1} />
      </View>
      <ExperienceFooter experience={experience} />
    </>
  );
}
