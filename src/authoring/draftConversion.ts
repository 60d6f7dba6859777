import {
  mapDraftMedia,
  toPublishedContent,
  type Draft,
  type DraftContent,
  type Experience,
  type PublishableDraft,
  type User,
} from '@cobbletale/domain';

import {
  createDraftMedia,
  createLocalDraft,
  findMedia,
  putMedia,
  type DraftMedia,
  type LocalDraft,
} from './localDraft';

function findUploadedUrl(draft: LocalDraft, mediaId: string | null): string | null {
  const media = findMedia(draft, mediaId);
  return media && (media.url ?? findUploadedUrl(draft, media.replacedId));
}

/** The content for the server. Until a file is uploaded, the one that it replaced takes its place. */
export function toServerContent(draft: LocalDraft): DraftContent {
  return mapDraftMedia(draft.content, (mediaId) => findUploadedUrl(draft, mediaId));
}

/** Media known only from the server uses its URL as its id. */
function listServerMedia({ coverUrl, stops }: Draft): DraftMedia[] {
  const photoUrls = [coverUrl, ...stops.flatMap((stop) => stop.photoUrls)];
  return [
    ...photoUrls.flatMap((url) => (url ? createDraftMedia({ id: url, url, kind: 'photo' }) : [])),
    ...stops.flatMap(({ audioUrl: url, audioSec }) =>
      url ? createDraftMedia({ id: url, url, kind: 'audio', audioSec }) : [],
    ),
  ];
}

/** The local form of `serverDraft`. It keeps the file copies, takes and refusals of `previous`. */
export function fromServerDraft(serverDraft: Draft, previous?: LocalDraft): LocalDraft {
  const { id, revision, updatedAt, stops, ...fields } = serverDraft;
  const mediaIdByUrl = new Map(
    Object.values(previous?.media ?? {}).map((media) => [media.url, media.id]),
  );
  const content = mapDraftMedia(
    { ...fields, stops: stops.map(({ audioSec, ...stop }) => stop) },
    (url) => mediaIdByUrl.get(url) ?? url,
  );
  const base = previous ?? createLocalDraft(id, content);
  return putMedia(
    { ...base, content, revision, updatedAt, isDirty: false, pendingWriteId: null },
    listServerMedia(serverDraft).filter((media) => !mediaIdByUrl.has(media.url)),
  );
}

/** `draft` under `id`, as a draft that the server has never seen. */
export function copyAsNewDraft(draft: LocalDraft, id: string): LocalDraft {
  return { ...draft, id, revision: 0, isDirty: true, pendingWriteId: null };
}

/** The content with each stop's audio length, for checks and metrics. */
export function toMeasuredDraft(draft: LocalDraft): PublishableDraft {
  const stops = draft.content.stops.map((stop) => ({
    ...stop,
    audioSec: findMedia(draft, stop.audioUrl)?.audioSec ?? null,
  }));
  return { ...draft.content, id: draft.id, stops };
}

/**
 * What the Player needs for a rehearsal. Stops that a listener could not play are left out, and the
 * others keep the `order` that they have in the editor.
 */
export function toRehearsalExperience(
  draft: LocalDraft,
  owner: User,
  getUri: (media: DraftMedia | null) => string | null,
  fallbackTitle: string,
): Experience {
  const content = mapDraftMedia(draft.content, (mediaId) => getUri(findMedia(draft, mediaId)));
  const measuredStops = toMeasuredDraft(draft).stops;
  const stops = content.stops
    .map((stop, index) => ({
      ...stop,
      title: stop.title.trim() || fallbackTitle,
      audioSec: measuredStops[index]?.audioSec ?? null,
    }))
    .filter((stop) => stop.audioUrl !== null)
    .filter((stop) => (content.type === 'museum_guide' ? stop.number : stop.lat) !== null);
  const published = toPublishedContent({ ...content, id: draft.id, stops });
  return {
    ...published,
    id: draft.id,
    stops: published.stops.map((stop) => ({
      ...stop,
      order: content.stops.findIndex(({ id }) => id === stop.id),
    })),
    title: content.title.trim() || fallbackTitle,
    ownerId: owner.id,
    institutionId: null,
    creatorName: owner.displayName,
    creatorAvatarUrl: owner.avatarUrl,
    official: content.official,
    exclusive: false,
    status: 'draft',
    ratingAvg: 0,
    ratingCount: 0,
    version: 0,
    updatedAt: draft.updatedAt,
    files: [],
  };
}
