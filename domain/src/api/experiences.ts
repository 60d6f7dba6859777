import { z } from 'zod';

import { LIMITS } from '../limits';
import { countSchema, createListSchema, dateTimeSchema, idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';

export const EXPERIENCE_TYPES = ['route', 'guided_tour', 'museum_guide'] as const;
export const experienceTypeSchema = z.enum(EXPERIENCE_TYPES);
export type ExperienceType = z.infer<typeof experienceTypeSchema>;

export const experienceStatusSchema = z.enum(['draft', 'published', 'unpublished', 'hidden']);
export type ExperienceStatus = z.infer<typeof experienceStatusSchema>;

export const CALLOUT_KINDS = [
  'fun_fact',
  'history',
  'anecdote',
  'hidden_story',
  'look_for',
] as const;
export const calloutKindSchema = z.enum(CALLOUT_KINDS);
export type CalloutKind = z.infer<typeof calloutKindSchema>;

const calloutSchema = z.object({ kind: calloutKindSchema, text: z.string() });
export type Callout = z.infer<typeof calloutSchema>;

const quizSchema = z.object({
  question: z.string(),
  options: z.array(z.string()),
  answerIndex: countSchema,
  explanation: z.string(),
});
export type Quiz = z.infer<typeof quizSchema>;

export const stopSchema = z.object({
  id: idSchema,
  experienceId: idSchema,
  /** Zero-based index within the experience. */
  order: countSchema,
  /** The number on the museum label; null on routes and guided tours. */
  number: z.int().nullable(),
  title: z.string(),
  /** The transcript. */
  text: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  triggerRadiusM: z.int(),
  audioUrl: z.string(),
  audioSec: countSchema,
  photoUrls: z.array(z.string()),
  /** Parallel to `photoUrls`; an empty string is no caption. */
  photoCaptions: z.array(z.string()),
  /** How to reach this stop: walking directions on a route, the room hint in a museum. */
  directions: z.string(),
  callouts: z.array(calloutSchema),
  quiz: quizSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/** What a card or a list row shows. */
export const experienceSummarySchema = z.object({
  id: idSchema,
  type: experienceTypeSchema,
  title: z.string(),
  language: z.string(),
  coverUrl: z.string(),
  city: z.string(),
  /** The museum or exhibition; empty on routes and guided tours. */
  venue: z.string(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  distanceM: countSchema,
  durationMin: countSchema,
  stopCount: countSchema,
  official: z.boolean(),
  exclusive: z.boolean(),
  status: experienceStatusSchema,
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: countSchema,
  /** The institution's name when `official`, else the owner's display name. */
  creatorName: z.string(),
  updatedAt: dateTimeSchema,
  version: countSchema,
});
export type ExperienceSummary = z.infer<typeof experienceSummarySchema>;

const mediaFileSchema = z.object({ url: z.string(), bytes: countSchema });
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** The published version, with all that a download needs. */
export const experienceSchema = experienceSummarySchema.extend({
  /** Null once the owner's account is deleted. */
  ownerId: idSchema.nullable(),
  institutionId: idSchema.nullable(),
  creatorAvatarUrl: z.string().nullable(),
  description: z.string(),
  stops: z.array(stopSchema),
  /** Each distinct audio file, photo and thumbnail, the cover's included. */
  files: z.array(mediaFileSchema),
});
export type Experience = z.infer<typeof experienceSchema>;

/** `version` is null when the experience is unpublished, hidden, deleted or unknown. */
const experienceVersionSchema = z.object({ id: idSchema, version: countSchema.nullable() });

const idListSchema = z
  .string()
  .transform((ids) => ids.split(','))
  .pipe(z.array(idSchema).max(LIMITS.versionLookupIds.max));

export const experienceEndpoints = {
  listExperienceVersions: {
    method: 'GET',
    path: '/experiences/versions',
    access: 'anonymous',
    status: 200,
    summary: 'Read the published version of each comma-separated id',
    query: z.object({ ids: idListSchema }),
    response: createListSchema(experienceVersionSchema),
  },
  getExperience: {
    method: 'GET',
    path: '/experiences/:id',
    access: 'optional',
    status: 200,
    summary: 'Read the published version; its owner and moderators can also read a withdrawn one',
    params: idParamsSchema,
    response: experienceSchema,
  },
  listStops: {
    method: 'GET',
    path: '/experiences/:id/stops',
    access: 'optional',
    status: 200,
    summary: "List the published version's stops",
    params: idParamsSchema,
    response: createListSchema(stopSchema),
  },
} as const satisfies Record<string, Endpoint>;
