import { z } from 'zod';

import { LIMITS } from '../limits';
import { countSchema, createListSchema, dateTimeSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';
import { experienceSummarySchema } from './experiences';

const positionSecSchema = countSchema.max(LIMITS.audioSec.max);

export const progressSchema = z.object({
  experienceId: idSchema,
  lastStopId: idSchema.nullable(),
  /** The playback position within `lastStopId`. */
  positionSec: positionSecSchema,
  /** Playback positions of partly heard stops, by stop id. */
  positions: z.record(z.uuid(), positionSecSchema).default({}),
  completedStopIds: z.array(idSchema),
  finishedAt: dateTimeSchema.nullable().default(null),
  /** Incremented by "Walk again". */
  round: z.int32().nonnegative(),
  /** Logical timestamp; see `computeNextStamp`. */
  stamp: countSchema,
});
export type Progress = z.output<typeof progressSchema>;

/** In both lists, `experience` is null while the experience is not published. */
const favouriteSchema = z.object({
  experienceId: idSchema,
  createdAt: dateTimeSchema,
  experience: experienceSummarySchema.nullable(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

const progressListItemSchema = progressSchema.extend({
  experience: experienceSummarySchema.nullable(),
});

const experienceIdParamsSchema = z.object({ experienceId: idSchema });

export const libraryEndpoints = {
  listFavourites: {
    method: 'GET',
    path: '/favourites',
    access: 'user',
    status: 200,
    summary: "List all of the caller's favourites, newest first",
    response: createListSchema(favouriteSchema),
  },
  addFavourite: {
    method: 'PUT',
    path: '/favourites/:experienceId',
    access: 'user',
    status: 204,
    summary: 'Add a favourite',
    params: experienceIdParamsSchema,
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/favourites/:experienceId',
    access: 'user',
    status: 204,
    summary: 'Remove a favourite',
    params: experienceIdParamsSchema,
  },
  listProgress: {
    method: 'GET',
    path: '/progress',
    access: 'user',
    status: 200,
    summary: "List all of the caller's progress",
    response: createListSchema(progressListItemSchema),
  },
  saveProgress: {
    method: 'PUT',
    path: '/progress/:experienceId',
    access: 'user',
    status: 200,
    summary: 'Merge progress into the stored record and return the result',
    params: experienceIdParamsSchema,
    body: progressSchema.omit({ experienceId: true }),
    response: progressSchema,
  },
} as const satisfies Record<string, Endpoint>;
