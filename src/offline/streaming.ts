import {
  endpoints,
  experienceSummarySchema,
  getThumbnailUrl,
  listUnfinishedProgress,
  type Experience,
  type ExperienceSummary,
  type MediaFile,
  type Stop,
} from '@cobbletale/domain';

import type { OfflineDependencies } from './dependencies';
import { collectGarbage } from './garbageCollection';
import type { LocalContent } from './localContent';
import { getManifestQueryKey } from './manifests';
import { fetchPublishedVersions } from './publishedVersions';

const MAX_STARTED_EXPERIENCE_COUNT = 100;
/** How many of the most recently played experiences have their manifest fetched ahead. */
export const PREFETCHED_MANIFEST_COUNT = 5;
/** The audio and pictures of about three stops. */
const MAX_PREFETCHED_FILE_COUNT = 24;

export type Streaming = {
  /** Keeps this version and its files for a running tour, until the returned function is called. */
  retainExperience: (experience: Experience) => () => void;
  /** Stores the stop's audio and pictures ahead of the arrival. */
  prefetchStop: (experience: Experience, stop: Stop) => void;
  /** Fetches what the latest `prefetchStop` of a running tour could not. */
  retryPrefetch: () => void;
  /**
   * Stores those of `accountSummaries` that were begun on another device, forgets withdrawn
   * experiences, and fetches the manifests of the outdated, republished and most recently played.
   */
  refreshStartedExperiences: (accountSummaries: ExperienceSummary[]) => Promise<void>;
};

function findFiles(experience: Experience, urls: string[]): MediaFile[] {
  return urls.flatMap((url) => experience.files.find((file) => file.url === url) ?? []);
}

export function createStreaming(
  { api, progress, queryClient }: Pick<OfflineDependencies, 'api' | 'progress' | 'queryClient'>,
  content: LocalContent,
  onFetchFailure: () => void,
): Streaming {
  const { manifests, media, retainedStore, streamingStore } = content;
  const urlsInTransfer = new Set<string>();
  let nextStopFiles: MediaFile[] = [];

  function listOtherSummaries(experienceId: string): ExperienceSummary[] {
    return streamingStore.getState().summaries.filter(({ id }) => id !== experienceId);
  }

  /** The user is not told of a failure: the file is then streamed when it is needed. */
  async function fetchAhead(files: MediaFile[]): Promise<void> {
    if ((await media.computeShortfallBytes(files)) > 0) return;
    for (const file of files) {
      if (urlsInTransfer.has(file.url) || media.findUri(file.url)) continue;
      urlsInTransfer.add(file.url);
      await media.fetchFile(file).catch(onFetchFailure);
      urlsInTransfer.delete(file.url);
    }
  }

  function prefetchFiles(files: MediaFile[]): void {
    const missingFiles = media.listMissing(files);
    if (missingFiles.length === 0) return;
    const urls = [
      ...missingFiles.map(({ url }) => url),
      ...streamingStore.getState().prefetchedUrls,
    ];
    void streamingStore.update({
      prefetchedUrls: [...new Set(urls)].slice(0, MAX_PREFETCHED_FILE_COUNT),
    });
    void fetchAhead(missingFiles);
  }

  /** Stores the audio of each story under way, for Continue, until the returned function is called. */
  function watchCurrentStop(experience: Experience): () => void {
    let storedStopId: string | null = null;
    return progress.subscribe((records) => {
      const record = records[experience.id];
      // At 0:00 the transfer would compete with the start of the stream.
      if (!record || record.positionSec === 0 || record.lastStopId === storedStopId) return;
      storedStopId = record.lastStopId;
      const stop = experience.stops.find(({ id }) => id === storedStopId);
      if (stop) prefetchFiles(findFiles(experience, [stop.audioUrl]));
    });
  }

  function saveStartedExperience(experience: Experience): void {
    void manifests.write(experience);
    // A screen may have looked for this manifest while only its summary was stored.
    const queryKey = getManifestQueryKey(experience.id, experience.version);
    if (queryClient.getQueryData(queryKey) === null) queryClient.setQueryData(queryKey, experience);
    const summaries = [
      experienceSummarySchema.parse(experience),
      ...listOtherSummaries(experience.id),
    ];
    void streamingStore.update({ summaries: summaries.slice(0, MAX_STARTED_EXPERIENCE_COUNT) });
    void fetchAhead(findFiles(experience, [getThumbnailUrl(experience.coverUrl)]));
  }

  function findSummary(experienceId: string): ExperienceSummary | undefined {
    return streamingStore.getState().summaries.find(({ id }) => id === experienceId);
  }

  /** One write for all. Past the limit, experiences that are neither unfinished nor running go first. */
  function addSummaries(accountSummaries: ExperienceSummary[], unfinishedIds: string[]): void {
    const added = accountSummaries.filter(
      ({ id }) => unfinishedIds.includes(id) && !findSummary(id),
    );
    if (added.length === 0) return;
    const runningIds = retainedStore.getState().experiences.map(({ id }) => id);
    const activeIds = new Set([...runningIds, ...unfinishedIds]);
    const stored = streamingStore.getState().summaries;
    const summaries = [
      ...stored.filter(({ id }) => activeIds.has(id)),
      ...added,
      ...stored.filter(({ id }) => !activeIds.has(id)),
    ];
    void streamingStore.update({ summaries: summaries.slice(0, MAX_STARTED_EXPERIENCE_COUNT) });
  }

  async function fetchStartedExperience(id: string): Promise<void> {
    saveStartedExperience(await api.call(endpoints.getExperience, { params: { id } }));
  }

  async function applyPublishedVersions(experienceIds: string[]): Promise<void> {
    for (const { id, version } of await fetchPublishedVersions(api, experienceIds)) {
      const summary = findSummary(id);
      if (version === null) {
        if (summary) void streamingStore.update({ summaries: listOtherSummaries(id) });
      } else if (!summary || version > summary.version) {
        await fetchStartedExperience(id);
      }
    }
  }

  async function fetchMissingManifests(experienceIds: string[]): Promise<void> {
    const summaries = experienceIds.flatMap((id) => findSummary(id) ?? []);
    for (const { id } of await manifests.listMissing(summaries)) await fetchStartedExperience(id);
  }

  return {
    retainExperience(experience) {
      // A copy, so that releasing one tour never releases another of the same experience.
      const retained = { ...experience };
      retainedStore.setState(({ experiences }) => ({ experiences: [retained, ...experiences] }));
      saveStartedExperience(experience);
      const stopWatching = watchCurrentStop(experience);
      return () => {
        stopWatching();
        const experiences = retainedStore
          .getState()
          .experiences.filter((other) => other !== retained);
        retainedStore.setState({ experiences });
        if (experiences.length === 0) nextStopFiles = [];
        void collectGarbage(content);
      };
    },
    prefetchStop(experience, { audioUrl, photoUrls }) {
      const stopUrls = [audioUrl, ...photoUrls, ...photoUrls.slice(0, 1).map(getThumbnailUrl)];
      nextStopFiles = findFiles(experience, stopUrls);
      prefetchFiles(nextStopFiles);
    },
    retryPrefetch: () => void fetchAhead(nextStopFiles),
    async refreshStartedExperiences(accountSummaries) {
      const unfinishedIds = listUnfinishedProgress(Object.values(progress.getState()))
        .slice(0, MAX_STARTED_EXPERIENCE_COUNT)
        .map(({ experienceId }) => experienceId);
      addSummaries(accountSummaries, unfinishedIds);
      await applyPublishedVersions(unfinishedIds);
      await fetchMissingManifests(unfinishedIds.slice(0, PREFETCHED_MANIFEST_COUNT));
    },
  };
}
