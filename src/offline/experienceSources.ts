import type { Experience, ExperienceSummary } from '@cobbletale/domain';

import { getExperienceOptions } from '@/api/experienceQueries';
import type { Download } from '@/store/downloadStore';

import type { OfflineDependencies } from './dependencies';
import type { LocalContent } from './localContent';

type ExperienceCopies = {
  /** The running tour's copy, or a stored manifest. */
  local: Experience | undefined;
  /** True when `local` is running or downloaded, so that a newer version must not replace it. */
  isPinned: boolean;
  /** The server's latest reply, possibly from the cache. */
  remote: Experience | undefined;
};

/** The copy to show and play. A pinned version takes only unversioned fields from a newer one. */
export function selectExperience({
  local,
  isPinned,
  remote,
}: ExperienceCopies): Experience | undefined {
  if (!local || !remote || local.version === remote.version) return remote ?? local;
  if (local.version > remote.version) return local;
  const { ratingAvg, ratingCount, status, exclusive } = remote;
  return isPinned ? { ...local, ratingAvg, ratingCount, status, exclusive } : remote;
}

/** The summary of the stored manifest to read: a playable download's before any other. */
export function selectStoredSummary(
  download: Download | undefined,
  started: ExperienceSummary | undefined,
): ExperienceSummary | undefined {
  return download?.isPlayable ? download.summary : (started ?? download?.summary);
}

/** Waits for the network only when the phone has no copy at all. */
export async function loadExperience(
  { api, queryClient }: Pick<OfflineDependencies, 'api' | 'queryClient'>,
  { downloadStore, manifests, retainedStore, streamingStore }: LocalContent,
  experienceId: string,
): Promise<Experience> {
  const retained = retainedStore.getState().experiences.find(({ id }) => id === experienceId);
  const started = streamingStore.getState().summaries.find(({ id }) => id === experienceId);
  const download = downloadStore.getState()[experienceId];
  const summary = selectStoredSummary(download, started);
  const queryOptions = getExperienceOptions(api, experienceId);

  const experience = selectExperience({
    local: retained ?? (summary && (await manifests.read(summary))),
    isPinned: retained !== undefined || download?.isPlayable === true,
    remote: queryClient.getQueryData(queryOptions.queryKey),
  });
  return experience ?? queryClient.fetchQuery(queryOptions);
}
