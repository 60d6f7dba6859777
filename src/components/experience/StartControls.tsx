import {
  findResumableStop,
  formatClock,
  getLabelNumber,
  listHeardStops,
  type Experience,
  type Progress,
} from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GuardedButton } from '@/components/common/GuardedButton';
import { ConfirmSheet, RoundButton, sizes, Text } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useTourLauncher } from '@/hooks/useTourLauncher';
import type { TourMode } from '@/listening/listeningTypes';

type ContinueControlsProps = {
  experience: Experience;
  progress: Progress;
  isSampleOnly: boolean;
  onStart: (mode: TourMode) => void;
};

function ContinueControls({
  experience: { stops },
  progress,
  isSampleOnly,
  onStart,
}: ContinueControlsProps): ReactElement {
  const { t } = useTranslation(['experience', 'player']);
  const [isConfirming, setIsConfirming] = useState(false);
  const stop = findResumableStop(stops, progress);

  return (
    <>
      <Text variant="caption" tone="secondary" numberOfLines={1} className="text-center">
        {stop
          ? t(progress.positionSec > 0 ? 'continueAt' : 'continueWith', {
              number: getLabelNumber(stop),
              title: stop.title,
              position: formatClock(progress.positionSec),
            })
          : t('player:heardCount', {
              heard: listHeardStops(stops, progress).length,
              total: stops.length,
            })}
      </Text>
      <View className="flex-row gap-2.5">
        {isSampleOnly ? (
          <GuardedButton
            label={t('startTour')}
            variant="secondary"
            className="shrink grow"
            onPress={() => onStart('restart')}
          />
        ) : (
          <RoundButton
            icon="rotate-ccw"
            label={t('startOver')}
            size={sizes.button}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <GuardedButton
          label={t('continue')}
          icon={isSampleOnly ? undefined : 'play'}
          className="grow"
          onPress={() => onStart('continue')}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('startOverQuestion')}
          description={t('startOverWarning')}
          confirmLabel={t('startOver')}
          onConfirm={() => onStart('restart')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

type StartControlsProps = { experience: Experience };

/** Start, Continue or Walk again, by the saved progress. */
export function StartControls({ experience }: StartControlsProps): ReactElement {
  const { t } = useTranslation('experience');
  const launchTour = useTourLauncher();
  const runtime = useRuntime();
  const progress = useStore(runtime.progress, (records) => records[experience.id]);
  const isSampleOnly = progress !== undefined && runtime.listening.isSampleOnly(progress);
  const isMuseum = experience.type === 'museum_guide';

  function startTour(mode: TourMode): void {
    launchTour(experience, { mode });
  }

  if (!progress?.lastStopId || (isSampleOnly && progress.positionSec === 0))
    return (
      <GuardedButton
        label={t(isMuseum ? 'startGuide' : 'startTour')}
        icon="play"
        onPress={() => startTour(isSampleOnly ? 'restart' : 'continue')}
      />
    );
  if (listHeardStops(experience.stops, progress).length === experience.stops.length) {
    return (
      <GuardedButton
        label={t(isMuseum ? 'visitAgain' : 'walkAgain')}
        icon="rotate-ccw"
        onPress={() => startTour('restart')}
      />
    );
  }
  return (
    <ContinueControls
      experience={experience}
      progress={progress}
      isSampleOnly={isSampleOnly}
      onStart={startTour}
    />
  );
}
