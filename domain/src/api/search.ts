import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import {
  countSchema,
  createListSchema,
  cursorSchema,
  languageCodeSchema,
  latitudeSchema,
  longitudeSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { experienceSummarySchema, experienceTypeSchema } from './experiences';

const numberListSchema = z
  .string()
  .transform((list) => list.split(',').map((part) => (part.trim() === '' ? NaN : Number(part))));

/** `lat,lng`. */
const pointParamSchema = numberListSchema
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lng]) => ({ lat, lng }));

/** `west,south,east,north`. `west` is greater than `east` when the box spans the antimeridian. */
const boundsParamSchema = numberListSchema
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([, south, , north]) => south <= north, 'south must not exceed north')
  .transform(([west, south, east, north]) => ({ west, south, east, north }));
export type Bounds = z.output<typeof boundsParamSchema>;

const searchFiltersSchema = z.object({
  query: createTextSchema(LIMITS.searchQuery).optional(),
  type: experienceTypeSchema.optional(),
  /** Maximum `durationMin`. */
  duration: z.coerce.number<number>().int().min(1).max(100_000).optional(),
  /** Minimum `ratingAvg`. */
  rating: z.coerce.number<number>().min(0).max(LIMITS.stars.max).optional(),
  /** `true` for official only, `false` for community only. */
  official: z.stringbool().optional(),
  language: languageCodeSchema.optional(),
});
export type SearchFilters = z.output<typeof searchFiltersSchema>;

/** One start point with its `experience`, or `count` merged ones with `experience` null. */
const pinSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: countSchema,
  experience: experienceSummarySchema.nullable(),
});
export type Pin = z.infer<typeof pinSchema>;

export const placeSchema = z.object({
  kind: z.enum(['city', 'venue']),
  name: z.string(),
  /** Distinguishes equal names: a city's region and country, or a venue's city. */
  area: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchEndpoints = {
  searchExperiences: {
    method: 'GET',
    path: '/experiences',
    access: 'anonymous',
    status: 200,
    summary: 'Search published experiences: nearest first with `near`, else best rated first',
    query: searchFiltersSchema.extend({
      near: pointParamSchema.optional(),
      cursor: cursorSchema.optional(),
    }),
    response: createListSchema(experienceSummarySchema),
  },
  listPins: {
    method: 'GET',
    path: '/experiences/pins',
    access: 'anonymous',
    status: 200,
    summary: 'List start points within `bbox`, merged where they are dense',
    query: searchFiltersSchema.extend({
      bbox: boundsParamSchema,
      zoom: z.coerce.number<number>().min(0).max(22),
    }),
    response: createListSchema(pinSchema),
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    access: 'anonymous',
    status: 200,
    summary: 'Search cities and published venues by name',
    query: z.object({ q: createTextSchema(LIMITS.searchQuery) }),
    response: createListSchema(placeSchema),
  },
} as const satisfies Record<string, Endpoint>;
