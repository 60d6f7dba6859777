import { listHeardStops, type Stop } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/design-system';

import { useTour } from '../useTour';

const MAX_SEGMENT_COUNT = 20;

type StopProgressProps = { nextStopId: string | undefined };

export function StopProgress({ nextStopId }: StopProgressProps): ReactElement {
  const stops = useTour(({ experience }) => experience.stops);
  const completedStopIds = useTour(({ state }) => state.progress.completedStopIds);

  function getSegmentColor({ id }: Stop): string {
    if (completedStopIds.includes(id)) return 'bg-success';
    return id === nextStopId ? 'bg-accent' : 'bg-track';
  }

  if (stops.length > MAX_SEGMENT_COUNT)
    return (
      <ProgressBar fraction={listHeardStops(stops, { completedStopIds }).length / stops.length} />
    );
  return (
    <View className="flex-row gap-1">
      {stops.map((stop) => (
        <View key={stop.id} className={`h-1 flex-1 rounded-full ${getSegmentColor(stop)}`} />
      ))}
    </View>
  );
}
