import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import {
  countSchema,
  createListSchema,
  dateTimeSchema,
  idParamsSchema,
  idSchema,
  moderatorNoteSchema,
  pageQuerySchema,
} from './common';
import type { Endpoint } from './endpoint';

export const REPORT_REASONS = ['wrong', 'offensive', 'copyright', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportTargetSchema = z.object({
  targetType: z.enum(['experience', 'review']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const reportSchema = reportTargetSchema.extend({
  id: idSchema,
  reason: reportReasonSchema,
  note: z.string(),
  /** An appeal is the owner's request to restore a hidden experience; `reason` is why it is hidden. */
  isAppeal: z.boolean(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: dateTimeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** All reports on one target. `id` is its newest report's, and any action applies to the group. */
const moderationCaseSchema = reportTargetSchema.extend({
  id: idSchema,
  /** The reported experience, or the one that the reported review is about. */
  experienceId: idSchema,
  /** The content as it was when reported. `stars` is null for an experience. */
  snapshot: z.object({
    title: z.string(),
    text: z.string(),
    stars: z.int().nullable(),
    coverUrl: z.string().nullable(),
  }),
  authorName: z.string(),
  reportCount: countSchema,
  /** The newest reports of the group. */
  reports: z.array(reportSchema),
  /** What a moderator told the owner. Empty unless the target is a hidden experience. */
  hiddenNote: z.string(),
  /** The moderator who last acted, and when. */
  actorName: z.string().nullable(),
  actedAt: dateTimeSchema.nullable(),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

const moderationAction = {
  method: 'POST',
  access: 'moderator',
  status: 204,
  params: idParamsSchema,
} as const;

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'user',
    status: 201,
    summary: "Report an experience or a review; a repeat updates the caller's open report",
    body: reportTargetSchema.extend({
      reason: reportReasonSchema,
      note: createTextSchema(LIMITS.reportNote).default(''),
    }),
    response: reportSchema,
  },
  listModerationCases: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    status: 200,
    summary: 'List reports grouped by target: open ones, or those whose target is hidden',
    query: pageQuerySchema.extend({ state: z.enum(['open', 'actioned']).default('open') }),
    response: createListSchema(moderationCaseSchema),
  },
  hideReported: {
    ...moderationAction,
    path: '/moderation/:id/hide',
    summary:
      "Hide the report's target, or refuse its appeal; an experience's owner is mailed `note`",
    body: moderatorNoteSchema.prefault({}),
  },
  dismissReports: {
    ...moderationAction,
    path: '/moderation/:id/dismiss',
    summary: "Dismiss the open reports on the report's target",
  },
  restoreReported: {
    ...moderationAction,
    path: '/moderation/:id/restore',
    summary: "Restore the report's hidden target; an experience's owner is mailed",
  },
  setExclusive: {
    method: 'PUT',
    path: '/experiences/:id/exclusive',
    access: 'moderator',
    status: 204,
    summary: 'Set or clear the Exclusive badge',
    params: idParamsSchema,
    body: z.object({ exclusive: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;
