import {
  getFileStem,
  inferFileKind,
  LIMITS,
  listCaptionedPhotos,
  mapDraftMedia,
  toPhotoFields,
  updateStop,
  type DraftStopContent,
  type UploadedMedia,
} from '@cobbletale/domain';

import {
  findMedia,
  putMedia,
  setContent,
  type DraftMedia,
  type FileRefusal,
  type LocalDraft,
} from './localDraft';

export type MediaSlot = { kind: 'cover' } | { kind: 'audio' | 'photo'; stopId: string };

export function updateMedia(
  draft: LocalDraft,
  mediaId: string,
  changes: Partial<DraftMedia>,
): LocalDraft {
  const media = findMedia(draft, mediaId);
  return media ? putMedia(draft, [{ ...media, ...changes }]) : draft;
}

export function addRefusals(draft: LocalDraft, refusals: readonly FileRefusal[]): LocalDraft {
  return { ...draft, refusals: [...draft.refusals, ...refusals] };
}

/** The same for a file and its converted copy, such as `Bell.wav` and `Bell.mp3`. */
function getRetryKey(fileName: string): string {
  const kind = inferFileKind(fileName);
  return `${kind === 'document' ? 'script' : kind}/${getFileStem(fileName)}`;
}

/** Removes the refusals of the files that `fileNames` are a new attempt at. */
export function removeRefusals(draft: LocalDraft, fileNames: readonly string[]): LocalDraft {
  const retryKeys = new Set(fileNames.filter((name) => name !== '').map(getRetryKey));
  return {
    ...draft,
    refusals: draft.refusals.filter(({ name }) => !retryKeys.has(getRetryKey(name))),
  };
}

export function attachMedia(draft: LocalDraft, slot: MediaSlot, media: DraftMedia): LocalDraft {
  const { content } = draft;
  if (slot.kind === 'cover') {
    return putMedia(setContent(draft, { ...content, coverUrl: media.id }), [
      { ...media, replacedId: content.coverUrl },
    ]);
  }
  const stop = content.stops.find(({ id }) => id === slot.stopId);
  if (!stop) return draft;
  if (slot.kind === 'audio') {
    const nextContent = updateStop(content, stop.id, { audioUrl: media.id });
    const refusals = draft.refusals.filter(({ stopId }) => stopId !== stop.id);
    return putMedia(setContent({ ...draft, refusals }, nextContent), [
      { ...media, replacedId: stop.audioUrl },
    ]);
  }
  if (stop.photoUrls.length >= LIMITS.photosPerStop.max) {
    return addRefusals(draft, [{ name: media.name, code: 'too_many_photos' }]);
  }
  const photos = [...listCaptionedPhotos(stop), { reference: media.id, caption: '' }];
  return setContent(draft, updateStop(content, stop.id, toPhotoFields(photos)));
}

export function putTake(draft: LocalDraft, stopId: string, take: DraftMedia): LocalDraft {
  return { ...putMedia(draft, [take]), takes: { ...draft.takes, [stopId]: take.id } };
}

export function discardTake(draft: LocalDraft, stopId: string): LocalDraft {
  const { [stopId]: _discarded, ...takes } = draft.takes;
  return { ...draft, takes };
}

export function keepTake(draft: LocalDraft, stopId: string): LocalDraft {
  const take = findMedia(draft, draft.takes[stopId]);
  return take ? attachMedia(discardTake(draft, stopId), { kind: 'audio', stopId }, take) : draft;
}

export function markUploaded(
  draft: LocalDraft,
  mediaId: string,
  upload: UploadedMedia,
): LocalDraft {
  const audioSec = upload.kind === 'audio' ? upload.audioSec : null;
  return {
    ...updateMedia(draft, mediaId, { url: upload.url, audioSec, replacedId: null }),
    isDirty: true,
  };
}

/** Forgets `urls`, which the server no longer has, so that their files are uploaded again. */
export function markMissing(draft: LocalDraft, urls: readonly string[]): LocalDraft {
  const missing = Object.values(draft.media).filter(
    ({ url }) => url !== null && urls.includes(url),
  );
  return putMedia(
    draft,
    missing.map((media) => ({ ...media, url: null })),
  );
}

function hasAuthoredContent(stop: DraftStopContent): boolean {
  const { text, directions, lat, quiz, photoUrls, callouts } = stop;
  return (
    Boolean(text || directions || quiz) || lat !== null || photoUrls.length + callouts.length > 0
  );
}

/**
 * Lists a refused file and restores the media that it replaced. A stop that a bulk import created
 * for the file goes too, unless it has gained other content.
 */
export function detachRefusedMedia(
  draft: LocalDraft,
  media: DraftMedia,
  cause: Omit<FileRefusal, 'name'>,
): LocalDraft {
  const isRedundant = (stop: DraftStopContent): boolean =>
    media.hasCreatedStop &&
    stop.audioUrl === media.id &&
    !hasAuthoredContent(stop) &&
    !draft.takes[stop.id];
  const content = mapDraftMedia(
    { ...draft.content, stops: draft.content.stops.filter((stop) => !isRedundant(stop)) },
    (mediaId) => (mediaId === media.id ? media.replacedId : mediaId),
  );
  const stopId = draft.content.stops.find((stop) => stop.audioUrl === media.id)?.id;
  return addRefusals(setContent(draft, content), [{ name: media.name, stopId, ...cause }]);
}
