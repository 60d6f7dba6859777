import { getThumbnailUrl } from '@cobbletale/domain';

import type { Download } from '@/store/downloadStore';

import type { LocalContent } from './localContent';
import type { ManifestId, Manifests } from './manifests';

function listManifestIds({ experienceId, version, targetVersion }: Download): ManifestId[] {
  return [...new Set([version, targetVersion])].map((value) => ({
    id: experienceId,
    version: value,
  }));
}

/** Null when a playable version's manifest is unreadable and can still be fetched again. */
async function listDownloadUrls(
  manifests: Manifests,
  download: Download,
): Promise<string[] | null> {
  const [current, target] = await Promise.all(listManifestIds(download).map(manifests.read));
  if (!current && download.isPlayable && !download.isWithdrawn) return null;
  return [...(current?.files ?? []), ...(target?.files ?? [])].map(({ url }) => url);
}

async function removeUnusedMedia(content: LocalContent): Promise<void> {
  const { manifests, media, downloadStore, streamingStore, retainedStore } = content;
  const downloads = downloadStore.getState();
  const urlLists: string[][] = [];
  for (const download of Object.values(downloads)) {
    const urls = await listDownloadUrls(manifests, download);
    if (!urls) return;
    urlLists.push(urls);
  }
  // A download that changed meanwhile may use files that `urlLists` lacks.
  if (downloadStore.getState() !== downloads) return removeUnusedMedia(content);

  const { summaries, prefetchedUrls } = streamingStore.getState();
  const retainedFiles = retainedStore.getState().experiences.flatMap(({ files }) => files);
  await media.removeAllExcept([
    ...urlLists.flat(),
    ...retainedFiles.map(({ url }) => url),
    ...summaries.map(({ coverUrl }) => getThumbnailUrl(coverUrl)),
    ...prefetchedUrls,
  ]);
}

/**
 * Removes the media and manifests that no download, started experience or running tour uses.
 * Nothing else deletes them, so experiences can share a file safely.
 */
export async function collectGarbage(content: LocalContent): Promise<void> {
  await removeUnusedMedia(content);
  await content.manifests.removeAllExcept(() => [
    ...Object.values(content.downloadStore.getState()).flatMap(listManifestIds),
    ...content.streamingStore.getState().summaries,
  ]);
}
