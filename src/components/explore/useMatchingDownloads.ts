import {
  matchesSearchFilters,
  type ExperienceSummary,
  type SearchFilters,
} from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDownloadedExperiences } from '@/hooks/useDownloadedExperiences';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';

/** The downloads that match `filters` while offline; null while the server can be asked. */
export function useMatchingDownloads(filters: SearchFilters): ExperienceSummary[] | null {
  const { offline } = useRuntime();
  const isOnline = useIsOnline();
  const summaries = useDownloadedExperiences();

  // Descriptions and stop titles are in each download's manifest, which is read only to match text.
  const { data: experiences = summaries } = useQuery({
    queryKey: ['downloadedText', summaries.map(({ id, version }) => `${id}/${version}`)],
    queryFn: () =>
      Promise.all(
        summaries.map((summary) => offline.loadExperience(summary.id).catch(() => summary)),
      ),
    enabled: !isOnline && Boolean(filters.query),
    meta: { isPersisted: false },
  });

  return useMemo(
    () =>
      isOnline
        ? null
        : experiences.filter((experience) => matchesSearchFilters(experience, filters)),
    [isOnline, experiences, filters],
  );
}
