import { findResumableStop, formatClock, getLabelNumber, listHeardStops } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaPicture } from '@/components/common/MediaPicture';
import { Icon, ProgressBar, showToast, Text, Touchable, useIsNarrow } from '@/design-system';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalExperience } from '@/hooks/useLocalExperience';
import { useRuntime } from '@/hooks/useRuntime';
import { useTourLauncher } from '@/hooks/useTourLauncher';
import type { UnfinishedTour } from '@/hooks/useUnfinishedTours';
import { describeError } from '@/i18n/errorMessages';

const SIZES = {
  compact: { cover: 'h-14 w-14', titleLineCount: 1 },
  regular: { cover: 'h-[68px] w-[68px]', titleLineCount: 2 },
};

type ContinueRowProps = { tour: UnfinishedTour; size: keyof typeof SIZES; className?: string };

/** Opens the Player at the saved second. */
export function ContinueRow({
  tour: { summary, progress },
  size,
  className = '',
}: ContinueRowProps): ReactElement {
  const { t } = useTranslation('library');
  const { offline } = useRuntime();
  const { formatSpokenClock } = useFormatters();
  const launchTour = useTourLauncher();
  const isNarrow = useIsNarrow();
  const stops = useLocalExperience(summary.id).local?.stops;
  const heardCount = (stops ? listHeardStops(stops, progress) : progress.completedStopIds).length;
  const stop = stops && findResumableStop(stops, progress);
  const hasPosition = Boolean(stop) && progress.positionSec > 0;
  const details = stop
    ? [t('progress.stop', { number: getLabelNumber(stop) }), stop.title]
    : [t('progress.heard', { heardCount, stopCount: summary.stopCount })];
  // In the Library, the tab already says what a row does.
  const hasVerb = size === 'compact' || !isNarrow;
  const labelParts = [
    `${t('progress.continue')} ${summary.title}`,
    ...details,
    ...(hasPosition ? [formatSpokenClock(progress.positionSec)] : []),
  ];

  function continueTour(): void {
    offline.loadExperience(summary.id).then(
      (experience) => launchTour(experience),
      (error: unknown) => showToast(describeError(error), { tone: 'danger' }),
    );
  }

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      className={`flex-row items-center gap-3.5 ${className}`}
      onPress={continueTour}
    >
      <MediaPicture
        url={summary.coverUrl}
        size="small"
        className={`rounded-thumbnail ${isNarrow ? 'h-12 w-12' : SIZES[size].cover}`}
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={SIZES[size].titleLineCount}>
          {hasVerb && (
            <Text variant="label" tone="accent">
              {t('progress.continue')}{' '}
            </Text>
          )}
          {summary.title}
        </Text>
        <View className="mb-2 flex-row justify-between gap-2">
          <Text variant="small" tone="secondary" numberOfLines={1} className="shrink">
            {details.join(' · ')}
          </Text>
          {hasPosition && (
            <Text variant="small" className="shrink-0">
              {formatClock(progress.positionSec)}
            </Text>
          )}
        </View>
        <ProgressBar fraction={heardCount / summary.stopCount} />
      </View>
      <View className="h-target w-target items-center justify-center rounded-full bg-chip">
        <Icon name="play" />
      </View>
    </Touchable>
  );
}
