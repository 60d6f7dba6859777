import type { ExperienceSummary } from '@cobbletale/domain';
import { useMemo } from 'react';

import { useDownloads } from './useDownloads';

/** The experiences that play offline. */
export function useDownloadedExperiences(): ExperienceSummary[] {
  const downloads = useDownloads();
  return useMemo(
    () => downloads.filter(({ isPlayable }) => isPlayable).map(({ summary }) => summary),
    [downloads],
  );
}
