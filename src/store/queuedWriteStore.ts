import { dateTimeSchema } from '@cobbletale/domain';
import { z } from 'zod';

import { createAccountCollection, type AccountCollection } from './accountCollection';
import type { RecordStorage } from './recordStorage';
import type { SessionStore } from './sessionStore';

const writeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('review'),
    experienceId: z.string(),
    /** Null deletes the review. It has no limits here, so that a refused text stays readable. */
    content: z.object({ stars: z.number(), text: z.string() }).nullable(),
    /** The id of the review to delete, when it is known. */
    reviewId: z.string().nullable(),
  }),
  z.object({ kind: z.literal('favourite'), experienceId: z.string(), isFavourite: z.boolean() }),
  // The progress itself is read from its store when the write is sent.
  z.object({ kind: z.literal('progress'), experienceId: z.string() }),
]);
export type Write = z.infer<typeof writeSchema>;
export type WriteOfKind<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

const queuedWriteSchema = z.object({
  write: writeSchema,
  queuedAt: dateTimeSchema,
  /** Set by a lasting refusal. The write is then kept for the user, and not sent again. */
  refusalCode: z.string().nullable(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** Unsent writes by `getWriteKey`, so a newer write to the same thing replaces the older. */
export type QueuedWriteStore = AccountCollection<QueuedWrite>;

export function getWriteKey(kind: Write['kind'], experienceId: string): string {
  return `${kind}/${experienceId}`;
}

export function createQueuedWriteStore(
  storage: RecordStorage,
  session: SessionStore,
): QueuedWriteStore {
  return createAccountCollection({
    storage,
    session,
    format: { name: 'queuedWrite', version: 1, schema: queuedWriteSchema },
  });
}
