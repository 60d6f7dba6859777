import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import {
  countSchema,
  createListSchema,
  dateTimeSchema,
  idParamsSchema,
  idSchema,
  languageCodeSchema,
  latitudeSchema,
  longitudeSchema,
  mediaUrlSchema,
} from './common';
import type { Endpoint } from './endpoint';
import {
  calloutKindSchema,
  experienceSchema,
  experienceStatusSchema,
  experienceTypeSchema,
} from './experiences';
import { reportReasonSchema } from './reports';

const revisionSchema = z.int32().nonnegative();

const draftQuizSchema = z.object({
  question: createTextSchema(LIMITS.quizQuestion),
  options: z.array(createTextSchema(LIMITS.quizOption)).max(LIMITS.quizOptionCount.max),
  answerIndex: countSchema.max(LIMITS.quizOptionCount.max - 1),
  explanation: createTextSchema(LIMITS.quizExplanation).default(''),
});

/** A stop as its creator edits it. Its index in `stops` is its order. */
const draftStopContentSchema = z.object({
  id: idSchema,
  /** The range 1 to 999 is a publish check, so that a draft with a wrong number still saves. */
  number: z.int32().nullable().default(null),
  title: createTextSchema(LIMITS.stopTitle).default(''),
  text: createTextSchema(LIMITS.stopText).default(''),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  triggerRadiusM: z
    .int()
    .min(LIMITS.triggerRadiusM.min)
    .max(LIMITS.triggerRadiusM.max)
    .default(LIMITS.triggerRadiusM.default),
  audioUrl: mediaUrlSchema.nullable().default(null),
  photoUrls: z.array(mediaUrlSchema).max(LIMITS.photosPerStop.max).default([]),
  photoCaptions: z
    .array(createTextSchema(LIMITS.caption))
    .max(LIMITS.photosPerStop.max)
    .default([]),
  directions: createTextSchema(LIMITS.directions).default(''),
  callouts: z
    .array(z.object({ kind: calloutKindSchema, text: createTextSchema(LIMITS.calloutText) }))
    .max(LIMITS.calloutsPerStop.max)
    .default([]),
  quiz: draftQuizSchema.nullable().default(null),
});
export type DraftStopContent = z.output<typeof draftStopContentSchema>;

function hasUniqueIds(stops: { id: string }[]): boolean {
  return new Set(stops.map((stop) => stop.id)).size === stops.length;
}

/** The fields that a creator sets. It may be incomplete; unknown fields are dropped. */
const draftContentSchema = z.object({
  type: experienceTypeSchema,
  title: createTextSchema({ max: LIMITS.title.max }).default(''),
  description: createTextSchema(LIMITS.description).default(''),
  language: languageCodeSchema.default('en'),
  coverUrl: mediaUrlSchema.nullable().default(null),
  city: createTextSchema(LIMITS.placeName).default(''),
  venue: createTextSchema(LIMITS.placeName).default(''),
  /** The venue's position. Routes and guided tours start at their first stop instead. */
  startLat: latitudeSchema.nullable().default(null),
  startLng: longitudeSchema.nullable().default(null),
  /** A request, which publishing grants only to a verified institution's staff. */
  official: z.boolean().default(false),
  stops: z
    .array(draftStopContentSchema)
    .max(LIMITS.stopCount.maxInMuseum)
    .refine(hasUniqueIds, { message: 'Stop ids must be unique', params: { code: 'duplicate_id' } })
    .default([]),
});
export type DraftContent = z.output<typeof draftContentSchema>;

/** `audioSec` is measured by the server, and null without audio. */
const draftStopSchema = draftStopContentSchema.extend({ audioSec: countSchema.nullable() });
export type DraftStop = z.output<typeof draftStopSchema>;

const draftSchema = draftContentSchema.extend({
  id: idSchema,
  stops: z.array(draftStopSchema),
  revision: revisionSchema,
  updatedAt: dateTimeSchema,
});
export type Draft = z.output<typeof draftSchema>;

/** A label to swap. `oldNumber` is null for an added stop, and `newNumber` for a removed one. */
const labelChangeSchema = z.object({
  oldNumber: countSchema.nullable(),
  newNumber: countSchema.nullable(),
});
export type LabelChange = z.infer<typeof labelChangeSchema>;

/** A row of My creations. `title`, `coverUrl` and `stopCount` are the draft's. */
const creationSchema = z.object({
  id: idSchema,
  type: experienceTypeSchema,
  title: z.string(),
  coverUrl: z.string().nullable(),
  stopCount: countSchema,
  status: experienceStatusSchema,
  hiddenReason: reportReasonSchema.nullable(),
  /** The moderator's note. Empty unless the experience is hidden. */
  hiddenNote: z.string(),
  hasOpenAppeal: z.boolean(),
  official: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: countSchema,
  /** 0 until first published. */
  version: countSchema,
  revision: revisionSchema,
  hasUnpublishedChanges: z.boolean(),
  /** From the latest version that changed any label. */
  labelChanges: z.array(labelChangeSchema),
  updatedAt: dateTimeSchema,
});
export type Creation = z.infer<typeof creationSchema>;

export const draftEndpoints = {
  listCreations: {
    method: 'GET',
    path: '/account/experiences',
    access: 'user',
    status: 200,
    summary: "List all of the caller's experiences, last edited first",
    response: createListSchema(creationSchema),
  },
  getDraft: {
    method: 'GET',
    path: '/experiences/:id/draft',
    access: 'user',
    status: 200,
    summary: "Read the owner's working copy",
    params: idParamsSchema,
    response: draftSchema,
  },
  saveDraft: {
    method: 'PUT',
    path: '/experiences/:id/draft',
    access: 'user',
    status: 200,
    summary: 'Create or replace the working copy; repeating a `writeId` returns the first result',
    params: idParamsSchema,
    body: draftContentSchema.extend({ revision: revisionSchema, writeId: idSchema }),
    response: draftSchema,
  },
  publishExperience: {
    method: 'POST',
    path: '/experiences/:id/publish',
    access: 'user',
    status: 200,
    summary: 'Check the draft at `revision` and make it the published version',
    params: idParamsSchema,
    body: z.object({ revision: revisionSchema }),
    response: experienceSchema,
  },
  appealExperience: {
    method: 'POST',
    path: '/experiences/:id/appeal',
    access: 'user',
    status: 204,
    summary:
      'Replace a hidden version with the draft at `revision`, still hidden, and ask moderators to restore it',
    params: idParamsSchema,
    body: z.object({
      revision: revisionSchema,
      message: createTextSchema(LIMITS.reportNote).default(''),
    }),
  },
  unpublishExperience: {
    method: 'POST',
    path: '/experiences/:id/unpublish',
    access: 'user',
    status: 204,
    summary: 'Withdraw an experience from search and from its public page',
    params: idParamsSchema,
  },
  deleteExperience: {
    method: 'DELETE',
    path: '/experiences/:id',
    access: 'user',
    status: 204,
    summary: 'Delete an experience; its id can never be used again',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
