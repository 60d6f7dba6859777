import type { Experience } from '@cobbletale/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { selectStoredSummary } from '@/offline/experienceSources';
import { getManifestQueryKey } from '@/offline/manifests';

import { useDownload } from './useDownloads';
import { useRuntime } from './useRuntime';

const GC_TIME_MS = 60_000;

type LocalExperience = {
  local: Experience | undefined;
  /** True when the experience is running or downloaded. */
  isPinned: boolean;
  isReading: boolean;
};

/** The phone's own copy of an experience. It never uses the network. */
export function useLocalExperience(experienceId: string): LocalExperience {
  const { offline } = useRuntime();
  const download = useDownload(experienceId);
  const retained = useStore(offline.retainedStore, ({ experiences }) =>
    experiences.find(({ id }) => id === experienceId),
  );
  const started = useStore(offline.streamingStore, ({ summaries }) =>
    summaries.find(({ id }) => id === experienceId),
  );
  const summary = selectStoredSummary(download, started);

  const { data: manifest, isLoading } = useQuery<Experience | null>({
    queryKey: getManifestQueryKey(experienceId, summary?.version),
    queryFn: summary ? async () => (await offline.readManifest(summary)) ?? null : skipToken,
    // The old version stays on screen while its update is read.
    placeholderData: (previous) =>
      summary && previous?.id === experienceId ? previous : undefined,
    gcTime: GC_TIME_MS,
    meta: { isPersisted: false },
  });

  return {
    local: retained ?? manifest ?? undefined,
    isPinned: retained !== undefined || download?.isPlayable === true,
    isReading: isLoading && !retained,
  };
}
