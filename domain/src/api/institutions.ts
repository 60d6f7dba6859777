import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../text';
import { createListSchema, dateTimeSchema, idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';

export const INSTITUTION_KINDS = ['museum', 'exhibition'] as const;

const institutionSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(INSTITUTION_KINDS),
  city: z.string(),
  verified: z.boolean(),
  state: z.enum(['waiting', 'verified', 'declined']),
  requestedBy: idSchema,
  requesterName: z.string(),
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
    }),
    response: institutionSchema,
  },
  verifyInstitution: {
    ...institutionDecision,
    path: '/institutions/:id/verify',
    summary: 'Approve a request',
  },
  declineInstitution: {
    ...institutionDecision,
    path: '/institutions/:id/decline',
    summary: 'Decline a request',
  },
} as const satisfies Record<string, Endpoint>;
