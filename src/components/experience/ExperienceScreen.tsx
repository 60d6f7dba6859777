import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ApiError } from '@/api/apiError';
import { LoadFailure } from '@/components/common/LoadFailure';
import { navigateBack } from '@/components/navigation/navigateBack';
import {
  Button,
  Page,
  RoundButton,
  Scrim,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StateMessage,
  Text,
  useIsCompact,
} from '@/design-system';
import { useExperience } from '@/hooks/useExperience';

import { ExperienceDetails } from './ExperienceDetails';

const COVER_HEIGHT = { regular: 250, compact: 152 };
/** The title bar fades in over this part of the cover's height, as the sheet scrolls over it. */
const TITLE_BAR_FADE_RANGE = [0.45, 0.75];

type ExperienceSkeletonProps = { coverHeight: number };

function ExperienceSkeleton({ coverHeight }: ExperienceSkeletonProps): ReactElement {
  return (
    <Skeleton>
      <View className="bg-chip" style={{ height: coverHeight }} />
      <View className="-mt-7 gap-4 rounded-t-sheet bg-ground px-gutter pt-5">
        <SkeletonBlock className="h-7 w-28 rounded-full" />
        <SkeletonBlock className="h-8 w-4/5 rounded-full" />
        <SkeletonBlock className="h-28 rounded-card" />
        <SkeletonRows count={2} />
      </View>
    </Skeleton>
  );
}

type ExperienceFailureProps = { error: unknown; onRetry: () => void };

function ExperienceFailure({ error, onRetry }: ExperienceFailureProps): ReactElement {
  const { t } = useTranslation(['experience', 'common']);
  const isUnavailable =
    error instanceof ApiError && (error.code === 'not_found' || error.code === 'invalid_input');
  if (!isUnavailable) return <LoadFailure error={error} onRetry={onRetry} />;
  return (
    <StateMessage icon="map" title={t('unavailableTitle')} description={t('unavailableBody')}>
      <Button label={t('common:goToExplore')} onPress={() => router.dismissTo('/')} />
    </StateMessage>
  );
}

type ExperienceScreenProps = { experienceId: string };

export function ExperienceScreen({ experienceId }: ExperienceScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const coverHeight = insets.top + COVER_HEIGHT[useIsCompact() ? 'compact' : 'regular'];
  const { experience, error, refetch } = useExperience(experienceId);
  const scrollOffset = useSharedValue(0);
  const titleBarStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() / coverHeight, TITLE_BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));

  function renderContent(): ReactElement {
    if (experience)
      return (
        <ExperienceDetails
          experience={experience}
          coverHeight={coverHeight}
          onScroll={(offset) => scrollOffset.set(offset)}
        />
      );
    return error ? (
      <ExperienceFailure error={error} onRetry={refetch} />
    ) : (
      <ExperienceSkeleton coverHeight={coverHeight} />
    );
  }

  return (
    <Page isEdgeToEdge>
      <View className="absolute left-gutter z-20 mt-3" style={{ top: insets.top }}>
        <RoundButton icon="arrow-left" variant="overlay" label={t('back')} onPress={navigateBack} />
      </View>
      {renderContent()}
      <Scrim edge="top" height={insets.top * 1.5} opacity={0.7} />
      <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0">
        <Animated.View style={titleBarStyle}>
          <View className="border-b border-line bg-ground" style={{ paddingTop: insets.top }}>
            <View className="h-[68px] justify-center pl-[76px] pr-gutter">
              <Text variant="label" numberOfLines={1}>
                {experience?.title}
              </Text>
            </View>
          </View>
        </Animated.View>
      </View>
    </Page>
  );
}
