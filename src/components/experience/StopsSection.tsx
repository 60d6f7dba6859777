import type { Experience, Stop } from '@cobbletale/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { StopListSheet } from '@/components/player/StopListSheet';
import { StopRow } from '@/components/player/StopRow';
import { Button } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';
import { useTourLauncher } from '@/hooks/useTourLauncher';

const MAX_INLINE_STOP_COUNT = 10;

type StopsSectionProps = { experience: Experience };

export function StopsSection({ experience }: StopsSectionProps): ReactElement {
  const { t } = useTranslation('experience');
  const launchTour = useTourLauncher();
  const { id, stops } = experience;
  const heardStopIds = useStore(
    useRuntime().progress,
    useShallow((records) => records[id]?.completedStopIds ?? []),
  );
  const [isListOpen, setIsListOpen] = useState(false);

  function renderStop(stop: Stop): ReactElement {
    return (
      <StopRow
        key={stop.id}
        stop={stop}
        state={heardStopIds.includes(stop.id) ? 'heard' : undefined}
        onPlay={() => {
          setIsListOpen(false);
          launchTour(experience, { stopId: stop.id });
        }}
      />
    );
  }

  return (
    <View className="-mt-3">
      {stops.slice(0, MAX_INLINE_STOP_COUNT).map(renderStop)}
      {stops.length > MAX_INLINE_STOP_COUNT && (
        <Button
          label={t('showAllStops', { total: stops.length })}
          variant="secondary"
          size="small"
          className="mt-2"
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <StopListSheet stops={stops} renderStop={renderStop} onClose={() => setIsListOpen(false)} />
      )}
    </View>
  );
}
