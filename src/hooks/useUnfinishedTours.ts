import { listUnfinishedProgress, type ExperienceSummary, type Progress } from '@cobbletale/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { selectStoredSummary } from '@/offline/experienceSources';

import { useRuntime } from './useRuntime';

export type UnfinishedTour = { summary: ExperienceSummary; progress: Progress };

/** The tours that can be continued from what is on the phone, most recently played first. */
export function useUnfinishedTours(): UnfinishedTour[] {
  const { offline, progress: progressStore } = useRuntime();
  const records = useStore(progressStore);
  const downloads = useStore(offline.downloads.store);
  const startedSummaries = useStore(offline.streamingStore, (state) => state.summaries);

  return useMemo(
    () =>
      listUnfinishedProgress(Object.values(records)).flatMap((progress) => {
        const started = startedSummaries.find(({ id }) => id === progress.experienceId);
        const summary = selectStoredSummary(downloads[progress.experienceId], started);
        return summary ? [{ summary, progress }] : [];
      }),
    [downloads, records, startedSummaries],
  );
}
