import type { Progress } from '@cobbletale/domain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useUnfinishedTours } from '@/hooks/useUnfinishedTours';

import { ContinueRow } from './ContinueRow';

/** False when a story was opened but none got past 0:00. */
function hasPlayed({ positionSec, positions, completedStopIds }: Progress): boolean {
  return completedStopIds.length > 0 || Math.max(positionSec, ...Object.values(positions)) > 0;
}

type LatestContinueRowProps = {
  /** Margins, which apply only while the row shows. */
  className?: string;
};

/** The tour last played. While a tour is running, the now-playing bar does this job instead. */
export function LatestContinueRow({ className }: LatestContinueRowProps): ReactElement | null {
  const latestTour = useUnfinishedTours().find(({ progress }) => hasPlayed(progress));
  const isTourRunning = useStore(
    useRuntime().offline.retainedStore,
    ({ experiences }) => experiences.length > 0,
  );
  if (!latestTour || isTourRunning) return null;
  return <ContinueRow tour={latestTour} size="compact" className={className} />;
}
