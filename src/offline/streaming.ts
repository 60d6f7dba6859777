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
import { fetchPublishedVersions } from './publishedVersions';

const MAX_STARTED_EXPERIENCE_COUNT = 100;
/** The audio and pictures of about three stops. */
const MAX_PREFETCHED_FILE_COUNT = 24;

export type Streaming = {
  /** Keeps this version and its files for a running tour, until the returned function is called. */
  retainExperience: (experience: Experience) => () => void;
  /** Stores the stop's audio and pictures ahead of the arrival. */
  prefetchStop: (experience: Experience, stop: Stop) => void;
  /** Fetches what the latest `prefetchStop` of a running tour could not. */
  retryPrefetch: () => void;
  /** Stores the current version of each unfinished experience, also one begun on another device. */
  refreshStartedExperiences: () => Promise<void>;
};

function findFiles(experience: Experience, urls: string[]): MediaFile[] {
  return urls.flatMap((url) => experience.files.find((file) => file.url === url) ?? []);
}

export function createStreaming(
  { api, progress }: Pick<OfflineDependencies, 'api' | 'progress'>,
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
    const summaries = [
      experienceSummarySchema.parse(experience),
      ...listOtherSummaries(experience.id),
    ];
    void streamingStore.update({ summaries: summaries.slice(0, MAX_STARTED_EXPERIENCE_COUNT) });
    void fetchAhead(findFiles(experience, [getThumbnailUrl(experience.coverUrl)]));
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
    async refreshStartedExperiences() {
      const experienceIds = listUnfinishedProgress(Object.values(progress.getState()))
        .slice(0, MAX_STARTED_EXPERIENCE_COUNT)
        .map(({ experienceId }) => experienceId);
      for (const { id, version } of await fetchPublishedVersions(api, experienceIds)) {
        const summary = streamingStore.getState().summaries.find((stored) => stored.id === id);
        if (version === null) {
          if (summary) void streamingStore.update({ summaries: listOtherSummaries(id) });
        } else if (version > (summary?.version ?? 0)) {
          saveStartedExperience(await api.call(endpoints.getExperience, { params: { id } }));
        }
      }
    },
  };
}
