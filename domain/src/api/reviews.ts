import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import {
  countSchema,
  createListSchema,
  dateTimeSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';
import { reportReasonSchema } from './reports';

export const reviewContentSchema = z.object({
  stars: z.int().min(LIMITS.stars.min).max(LIMITS.stars.max),
  text: createTextSchema(LIMITS.reviewText).default(''),
});
export type ReviewContent = z.output<typeof reviewContentSchema>;

const reviewSchema = z.object({
  id: idSchema,
  experienceId: idSchema,
  userId: idSchema,
  authorName: z.string(),
  authorAvatarUrl: z.string().nullable(),
  stars: z.int(),
  text: z.string(),
  status: z.enum(['visible', 'hidden']),
  hiddenReason: reportReasonSchema.nullable(),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

const ratingSummarySchema = z.object({
  ratingAvg: z.number(),
  ratingCount: countSchema,
  /** Visible reviews per star value; index 0 is 1 star. */
  histogram: z.array(countSchema).length(LIMITS.stars.max),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;

const reviewPageSchema = createListSchema(reviewSchema).extend({
  summary: ratingSummarySchema,
  /** The caller's review, hidden or not; null for guests. */
  ownReview: reviewSchema.nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const reviewEndpoints = {
  listReviews: {
    method: 'GET',
    path: '/experiences/:id/reviews',
    access: 'optional',
    status: 200,
    summary: 'List visible reviews, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: reviewPageSchema,
  },
  saveReview: {
    method: 'POST',
    path: '/experiences/:id/reviews',
    access: 'user',
    status: 200,
    summary: "Create or replace the caller's review",
    params: idParamsSchema,
    body: reviewContentSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: '/reviews/:id',
    access: 'user',
    status: 204,
    summary: "Delete the caller's review",
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
