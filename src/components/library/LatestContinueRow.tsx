import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useUnfinishedTours } from '@/hooks/useUnfinishedTours';

import { ContinueRow } from './ContinueRow';

type LatestContinueRowProps = {
  /** Margins, which apply only while the row shows. */
  className?: string;
};

/** The tour last played. While a tour is running, the now-playing bar does this job instead. */
export function LatestContinueRow({ className }: LatestContinueRowProps): ReactElement | null {
  const [latestTour] = useUnfinishedTours();
  const isTourRunning = useStore(
    useRuntime().offline.retainedStore,
    ({ experiences }) => experiences.length > 0,
  );
  if (!latestTour || isTourRunning) return null;
  return <ContinueRow tour={latestTour} size="compact" className={className} />;
}
