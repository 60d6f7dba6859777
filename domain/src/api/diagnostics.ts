import { z } from 'zod';

import { countSchema, idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';

export const MAX_DIAGNOSTIC_BATCH_SIZE = 50;
export const MAX_CRASH_FRAME_COUNT = 12;

/** Identifiers only. An error's message can quote typed text, so a crash has no field for it. */
export const codeIdentifierSchema = z.string().regex(/^[\w$.<>-]{1,80}$/, 'Must be an identifier');

export const diagnosticEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('started'), experienceId: idSchema }),
  z.object({ kind: z.literal('stop_heard'), experienceId: idSchema, stopId: idSchema }),
  z.object({ kind: z.literal('finished'), experienceId: idSchema }),
  z.object({
    kind: z.literal('crash'),
    errorName: codeIdentifierSchema,
    /** Function names from the stack, innermost first. */
    frames: z.array(codeIdentifierSchema).max(MAX_CRASH_FRAME_COUNT),
    platform: codeIdentifierSchema,
    appVersion: codeIdentifierSchema,
  }),
]);
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;

const listeningCountsSchema = z.object({
  startedCount: countSchema,
  finishedCount: countSchema,
  /** In the order of `labelNumber`. */
  stops: z.array(
    z.object({
      stopId: idSchema,
      labelNumber: countSchema,
      title: z.string(),
      /** Times heard in the app. */
      heardCount: countSchema,
      /** Times that its public page was opened, from a label or a link. */
      openedCount: countSchema,
    }),
  ),
});
export type ListeningCounts = z.infer<typeof listeningCountsSchema>;

export const diagnosticEndpoints = {
  sendDiagnostics: {
    method: 'POST',
    path: '/diagnostics',
    access: 'anonymous',
    status: 204,
    summary: 'Record anonymous listening counts and crashes',
    body: z.object({ events: z.array(diagnosticEventSchema).max(MAX_DIAGNOSTIC_BATCH_SIZE) }),
  },
  getListeningCounts: {
    method: 'GET',
    path: '/experiences/:id/counts',
    access: 'user',
    status: 200,
    summary: "Read the listening counts of the caller's experience",
    params: idParamsSchema,
    response: listeningCountsSchema,
  },
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'anonymous',
    status: 200,
    summary: 'Check that the server reaches its database',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
