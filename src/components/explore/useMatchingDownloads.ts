import { filterExperiences, type ExperienceSummary, type SearchFilters } from '@cobbletale/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDownloadedExperiences } from '@/hooks/useDownloadedExperiences';
import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';

/** Wi-Fi that leads nowhere counts as offline only after the request's own, much longer timeout. */
const REPLY_TIMEOUT_MS = 1500;

/**
 * The downloads that match `filters`, to show in place of the server's reply: always while offline,
 * and while that reply is overdue if there are any. Otherwise null.
 */
export function useMatchingDownloads(
  filters: SearchFilters,
  isAwaitingReply: boolean,
): ExperienceSummary[] | null {
  const { offline } = useRuntime();
  const isOnline = useIsOnline();
  const isReplyOverdue = useHasTimedOut(isAwaitingReply, REPLY_TIMEOUT_MS);
  const isEnabled = !isOnline || isReplyOverdue;
  const summaries = useDownloadedExperiences();

  // Descriptions and stop titles are in each download's manifest, which is read only to match text.
  const { data: experiences = summaries } = useQuery({
    queryKey: ['downloadedText', summaries.map(({ id, version }) => `${id}/${version}`)],
    queryFn: () =>
      Promise.all(
        summaries.map((summary) => offline.loadExperience(summary.id).catch(() => summary)),
      ),
    enabled: isEnabled && Boolean(filters.query),
    meta: { isPersisted: false },
  });

  return useMemo(() => {
    if (!isEnabled) return null;
    const matches = filterExperiences(experiences, filters);
    return isOnline && matches.length === 0 ? null : matches;
  }, [isEnabled, isOnline, experiences, filters]);
}
