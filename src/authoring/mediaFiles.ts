import type { FileStore } from '@/services/files';

import type { DraftStore } from './draftStore';
import {
  findMedia,
  listAttachedMedia,
  putMedia,
  type DraftMedia,
  type LocalDraft,
} from './localDraft';

type MediaStorage = { drafts: DraftStore; files: FileStore };

export function getMediaDirectory(userId: string): string {
  return `draft-media/${userId}`;
}

/** The phone's copy when it has one, else the server's URL. */
export function getMediaUri(files: FileStore, media: DraftMedia | null): string | null {
  if (!media) return null;
  return media.path === null ? media.url : files.getUri(media.path);
}

/** A file that cannot be removed only wastes space, so failures are ignored. */
async function removeFiles(files: FileStore, paths: (string | null)[]): Promise<void> {
  await Promise.allSettled(paths.filter((path) => path !== null).map((path) => files.remove(path)));
}

export function removeDraftFiles(files: FileStore, draft: LocalDraft): Promise<void> {
  return removeFiles(
    files,
    Object.values(draft.media).map((media) => media.path),
  );
}

export function removeAccountFiles(files: FileStore, userId: string): Promise<void> {
  const directory = getMediaDirectory(userId);
  return removeFiles(
    files,
    files.listFileNames(directory).map((name) => `${directory}/${name}`),
  );
}

function collectUsedMedia(draft: LocalDraft): Set<DraftMedia> {
  const takes = draft.content.stops.flatMap((stop) => findMedia(draft, draft.takes[stop.id]) ?? []);
  const used = new Set([...listAttachedMedia(draft), ...takes]);
  // Iterating a set also visits what is added meanwhile, so this follows whole replacement chains.
  for (const media of used) {
    const replaced = findMedia(draft, media.replacedId);
    if (replaced) used.add(replaced);
  }
  return used;
}

/** Deletes the media that `draft` no longer uses. Call it only at launch, when no undo is possible. */
export async function removeUnusedMedia(
  { drafts, files }: MediaStorage,
  draft: LocalDraft,
): Promise<void> {
  const used = collectUsedMedia(draft);
  const unused = Object.values(draft.media).filter((media) => !used.has(media));
  if (unused.length === 0) return;
  await drafts.put(putMedia({ ...draft, media: {} }, [...used]));
  await removeFiles(
    files,
    unused.map((media) => media.path),
  );
}

/** Deletes the phone's copies of the media in `publishedDraft`, which the server now keeps. */
export async function releasePublishedFiles(
  { drafts, files }: MediaStorage,
  publishedDraft: LocalDraft,
): Promise<void> {
  const { id } = publishedDraft;
  const published = listAttachedMedia(publishedDraft);
  await drafts.update(id, (draft) =>
    putMedia(
      draft,
      published.map((media) => ({ ...media, path: null })),
    ),
  );
  const isRecorded =
    drafts.find(id) !== undefined && drafts.writeStates.getState()[id] !== 'failed';
  if (isRecorded)
    await removeFiles(
      files,
      published.map((media) => media.path),
    );
}
