import type { Experience, ExperienceSummary } from '@cobbletale/domain';

import type { RecordsById } from '@/store/accountCollection';
import type { QueuedWrite } from '@/store/queuedWriteStore';
import type { ReadonlyStore } from '@/store/readonlyStore';

import { createAccountSync } from './accountSync';
import { createConnectivityMonitor } from './connectivityMonitor';
import type { OfflineDependencies } from './dependencies';
import { createDownloads, type Downloads } from './downloads';
import { loadExperience } from './experienceSources';
import type { FavouriteSync } from './favouriteSync';
import { collectGarbage } from './garbageCollection';
import { createFileStorage, createLocalContent } from './localContent';
import type { Manifests } from './manifests';
import type { NoticeListener, OfflineNotice } from './notices';
import { createQueryPersistence } from './queryPersistence';
import { ignoreRequestFailure } from './requestFailures';
import type { ReviewSync } from './reviewSync';
import { createStreaming, type Streaming } from './streaming';

/** Checking every stored file waits until the first screen is up. */
export const FILE_CHECK_DELAY_MS = 3000;

export type Offline = Pick<Streaming, 'retainExperience' | 'prefetchStop'> & {
  /** Call after the session and progress have loaded. Never waits for the network. */
  load: () => Promise<void>;
  /** The running tour's copy, else the download, else the cache, else the server's. */
  loadExperience: (experienceId: string) => Promise<Experience>;
  readManifest: Manifests['read'];
  /** The stored file's URI when the phone has it, else `url` unchanged. */
  resolveMediaUri: (url: string) => string;
  downloads: Downloads;
  favourites: Pick<FavouriteSync, 'store' | 'setFavourite'>;
  reviews: Omit<ReviewSync, 'sendWrite'>;
  queueStore: ReadonlyStore<RecordsById<QueuedWrite>>;
  streamingStore: ReadonlyStore<{ summaries: ExperienceSummary[] }>;
  retainedStore: ReadonlyStore<{ experiences: Experience[] }>;
  /** Sends what is waiting and fetches what has changed. Resolves even when the server is away. */
  synchronise: () => Promise<void>;
  handleNetworkChange: (isConnected: boolean) => void;
  handleAppStateChange: (isActive: boolean) => void;
  onNotice: (listener: NoticeListener) => void;
};

export function createOffline(dependencies: OfflineDependencies): Offline {
  const { connectivity, queryClient, services, session } = dependencies;
  const noticeListeners: NoticeListener[] = [];
  const emitNotice = (notice: OfflineNotice): void =>
    noticeListeners.forEach((listener) => listener(notice));

  const fileStorage = createFileStorage(services.files);
  const content = createLocalContent(dependencies, fileStorage);
  const downloads = createDownloads(dependencies, content, emitNotice);
  const monitor = createConnectivityMonitor(dependencies);
  const streaming = createStreaming(dependencies, content, () => void monitor.probeServer());
  const accountSync = createAccountSync(dependencies, emitNotice);
  const queryPersistence = createQueryPersistence(dependencies, fileStorage);

  async function synchroniseData(): Promise<void> {
    // A probe that succeeds reconnects, which calls this again.
    if (!connectivity.getState().isOnline) return monitor.probeServer();
    accountSync.flushQueue();
    downloads.resume();
    streaming.retryPrefetch();
    const [startedSummaries] = await Promise.all([
      accountSync.pullChanges(),
      downloads.checkVersions(),
    ]);
    await streaming.refreshStartedExperiences(startedSummaries).catch(ignoreRequestFailure);
  }

  async function checkStoredFiles(): Promise<void> {
    for (const experienceId of Object.keys(downloads.store.getState())) {
      await downloads.verifyFiles(experienceId);
    }
    await collectGarbage(content);
  }

  function startBackgroundWork(): void {
    connectivity.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      // The request that proved the connection may be a query's, so running fetches continue.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      void synchroniseData();
    });
    session.subscribe(({ token }, previous) => {
      if (token && token !== previous.token) void synchroniseData();
    });
    monitor.start();
    void synchroniseData();
    setTimeout(checkStoredFiles, FILE_CHECK_DELAY_MS);
  }

  return {
    async load() {
      await Promise.all([
        content.downloadStore.load(),
        content.streamingStore.load(),
        content.media.removePartialFiles(),
        accountSync.load(),
        queryPersistence.load(),
      ]);
      startBackgroundWork();
    },
    loadExperience: (experienceId) => loadExperience(dependencies, content, experienceId),
    readManifest: content.manifests.read,
    resolveMediaUri: (url) => content.media.findUri(url) ?? url,
    retainExperience(experience) {
      void downloads.verifyFiles(experience.id);
      return streaming.retainExperience(experience);
    },
    prefetchStop: streaming.prefetchStop,
    downloads,
    favourites: accountSync.favourites,
    reviews: accountSync.reviews,
    queueStore: accountSync.queueStore,
    streamingStore: content.streamingStore,
    retainedStore: content.retainedStore,
    synchronise: synchroniseData,
    handleNetworkChange(isConnected) {
      if (isConnected) void monitor.probeServer();
      else connectivity.setOnline(false);
    },
    handleAppStateChange(isActive) {
      if (isActive) {
        void synchroniseData();
        return;
      }
      accountSync.flushQueue();
      queryPersistence.save();
    },
    onNotice(listener) {
      noticeListeners.push(listener);
    },
  };
}
