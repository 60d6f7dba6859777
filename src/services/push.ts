import { idSchema } from '@cobbletale/domain';
import { z } from 'zod';

/** What a notification is about. At most one is scheduled per subject. */
export const pushSubjectSchema = z.object({
  topic: z.enum(['download_update', 'unfinished_walk']),
  experienceId: idSchema,
});
export type PushSubject = z.infer<typeof pushSubjectSchema>;

export type PushContent = { title: string; body: string; delaySec: number };

export type PushService = {
  /** Prepares this device to receive notifications. Never prompts. */
  register: () => Promise<void>;
  /** Reports each notification that the user opens, until the returned function is called. */
  onMessage: (listener: (subject: PushSubject) => void) => () => void;
  /** Replaces the notification scheduled for `subject`. A null `content` cancels it. */
  schedule: (subject: PushSubject, content: PushContent | null) => Promise<void>;
};
