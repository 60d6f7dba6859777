import {
  calloutKindSchema,
  experienceTypeSchema,
  listDraftMedia,
  type DraftContent,
  type DraftStopContent,
} from '@cobbletale/domain';
import { z } from 'zod';

/** Unlike the API's schema, this neither trims nor limits text, so that whatever was typed loads again. */
const typedContentSchema: z.ZodType<DraftContent> = z.object({
  type: experienceTypeSchema,
  title: z.string(),
  description: z.string(),
  language: z.string(),
  coverUrl: z.string().nullable(),
  city: z.string(),
  venue: z.string(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  official: z.boolean(),
  stops: z.array(
    z.object({
      id: z.string(),
      number: z.number().nullable(),
      title: z.string(),
      text: z.string(),
      lat: z.number().nullable(),
      lng: z.number().nullable(),
      triggerRadiusM: z.number(),
      audioUrl: z.string().nullable(),
      photoUrls: z.array(z.string()),
      photoCaptions: z.array(z.string()),
      directions: z.string(),
      callouts: z.array(z.object({ kind: calloutKindSchema, text: z.string() })),
      quiz: z
        .object({
          question: z.string(),
          options: z.array(z.string()),
          answerIndex: z.number(),
          explanation: z.string(),
        })
        .nullable(),
    }),
  ),
});

const draftMediaSchema = z.object({
  id: z.string(),
  kind: z.enum(['audio', 'photo']),
  /** The picked file's name; empty for a recording or a file known only from the server. */
  name: z.string(),
  /** The picked file's size. With `name`, it identifies a file that is picked again. */
  pickedBytes: z.number().optional(),
  /** The phone's own copy in the `FileStore`, kept until it is published. */
  path: z.string().nullable(),
  /** Null until the server has accepted the file. */
  url: z.string().nullable(),
  audioSec: z.number().nullable(),
  /** The media that this one replaced, which returns if the server refuses this one. */
  replacedId: z.string().nullable(),
  /** True when a bulk import created the stop for this file. */
  hasCreatedStop: z.boolean(),
});
export type DraftMedia = z.infer<typeof draftMediaSchema>;

/** `code` is a server refusal code or one of the editor's own; `format` is the detected format. */
const fileRefusalSchema = z.object({
  name: z.string(),
  code: z.string(),
  format: z.string().optional(),
  /** The stop that the file was the audio of. */
  stopId: z.string().optional(),
  /** The stop number in the file's name. */
  number: z.number().optional(),
});
export type FileRefusal = z.infer<typeof fileRefusalSchema>;

const impreciseFixSchema = z.object({ lat: z.number(), lng: z.number(), accuracyM: z.number() });
type ImpreciseFix = z.infer<typeof impreciseFixSchema>;

export const localDraftSchema = z.object({
  id: z.string(),
  /** Its cover, audio and photo fields hold keys of `media`, not URLs. */
  content: typedContentSchema,
  media: z.record(z.string(), draftMediaSchema),
  /** By stop id, the media id of a recording that is neither kept nor discarded yet. */
  takes: z.record(z.string(), z.string()),
  refusals: z.array(fileRefusalSchema),
  /** The fixes that the creator accepted for a pin despite their poor accuracy. */
  impreciseFixes: z.array(impreciseFixSchema).default([]),
  /** The server revision that `content` is based on; 0 before the first save. */
  revision: z.number(),
  /** True when the server lacks a change to `content`. */
  isDirty: z.boolean(),
  /** The `writeId` of a save whose reply has not arrived. */
  pendingWriteId: z.string().nullable(),
  updatedAt: z.string(),
});
export type LocalDraft = z.infer<typeof localDraftSchema>;

export function createLocalDraft(id: string, content: DraftContent): LocalDraft {
  return {
    id,
    content,
    media: {},
    takes: {},
    refusals: [],
    impreciseFixes: [],
    revision: 0,
    isDirty: false,
    pendingWriteId: null,
    updatedAt: new Date().toISOString(),
  };
}

export function createDraftMedia(
  fields: Pick<DraftMedia, 'id' | 'kind'> & Partial<DraftMedia>,
): DraftMedia {
  return {
    name: '',
    path: null,
    url: null,
    audioSec: null,
    replacedId: null,
    hasCreatedStop: false,
    ...fields,
  };
}

export function setContent(draft: LocalDraft, content: DraftContent): LocalDraft {
  return { ...draft, content, isDirty: true, updatedAt: new Date().toISOString() };
}

export function findMedia(
  draft: LocalDraft,
  mediaId: string | null | undefined,
): DraftMedia | null {
  return (mediaId && draft.media[mediaId]) || null;
}

/** Adds `entries` to the draft's media, replacing those with the same ids. */
export function putMedia(draft: LocalDraft, entries: readonly DraftMedia[]): LocalDraft {
  return {
    ...draft,
    media: { ...draft.media, ...Object.fromEntries(entries.map((media) => [media.id, media])) },
  };
}

export function listAttachedMedia(draft: LocalDraft): DraftMedia[] {
  return listDraftMedia(draft.content).flatMap((mediaId) => draft.media[mediaId] ?? []);
}

export function listPendingUploads(draft: LocalDraft): DraftMedia[] {
  return listAttachedMedia(draft).filter((media) => media.url === null);
}

/** True for a file that the server has not judged, except a finished recording, whose length is known. */
export function isUnchecked({ url, audioSec }: DraftMedia): boolean {
  return url === null && audioSec === null;
}

export function addImpreciseFix(draft: LocalDraft, fix: ImpreciseFix): LocalDraft {
  return { ...draft, impreciseFixes: [...draft.impreciseFixes, fix] };
}

/** The imprecise fix that the pin of `stop` is still on, if any. */
export function findImpreciseFix(
  draft: LocalDraft,
  stop: DraftStopContent,
): ImpreciseFix | undefined {
  return draft.impreciseFixes.find(({ lat, lng }) => lat === stop.lat && lng === stop.lng);
}

export function hasLocalChanges(draft: LocalDraft): boolean {
  return draft.isDirty || listPendingUploads(draft).length > 0;
}

/** True for a new draft that was never edited. It is neither listed nor sent to the server. */
export function isUntouched(draft: LocalDraft): boolean {
  return draft.revision === 0 && !draft.isDirty;
}
