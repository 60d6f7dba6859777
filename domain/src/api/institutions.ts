import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import {
  createListSchema,
  dateTimeSchema,
  idParamsSchema,
  idSchema,
  moderatorNoteSchema,
} from './common';
import type { Endpoint } from './endpoint';

export const INSTITUTION_KINDS = ['museum', 'exhibition'] as const;

const institutionSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(INSTITUTION_KINDS),
  city: z.string(),
  /** A website, or another way for a moderator to check the request. */
  evidence: z.string(),
  verified: z.boolean(),
  state: z.enum(['waiting', 'verified', 'declined']),
  /** The moderator's reason. Empty unless declined. */
  declineNote: z.string(),
  requestedBy: idSchema,
  requesterName: z.string(),
  /** What follows the `@` of the requester's verified address. */
  requesterEmailDomain: z.string(),
  createdAt: dateTimeSchema,
});
export type Institution = z.infer<typeof institutionSchema>;

const institutionDecision = {
  method: 'POST',
  access: 'moderator',
  status: 200,
  params: idParamsSchema,
  response: institutionSchema,
} as const;

export const institutionEndpoints = {
  listInstitutions: {
    method: 'GET',
    path: '/institutions',
    access: 'user',
    status: 200,
    summary: "List the caller's own requests, newest first, or for moderators all waiting ones",
    query: z.object({ scope: z.enum(['own', 'waiting']).default('own') }),
    response: createListSchema(institutionSchema),
  },
  requestInstitution: {
    method: 'POST',
    path: '/institutions',
    access: 'user',
    status: 201,
    summary: 'Request an institution profile; needs a verified e-mail address',
    body: z.object({
      name: createTextSchema(LIMITS.institutionName),
      kind: z.enum(INSTITUTION_KINDS),
      city: createTextSchema({ min: 1, max: LIMITS.placeName.max }),
      evidence: createTextSchema(LIMITS.institutionEvidence).default(''),
    }),
    response: institutionSchema,
  },
  verifyInstitution: {
    ...institutionDecision,
    path: '/institutions/:id/verify',
    summary: 'Approve a request, and mail the requester',
  },
  declineInstitution: {
    ...institutionDecision,
    path: '/institutions/:id/decline',
    summary: 'Decline a request, and mail the requester',
    body: moderatorNoteSchema.prefault({}),
  },
} as const satisfies Record<string, Endpoint>;
