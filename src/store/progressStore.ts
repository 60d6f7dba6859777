import { mergeProgress, progressSchema, type Progress } from '@cobbletale/domain';

import { createAccountCollection, type AccountCollection } from './accountCollection';
import type { RecordStorage } from './recordStorage';
import type { SessionStore } from './sessionStore';

/** Listening progress by experience id. */
export type ProgressStore = AccountCollection<Progress>;

export function createProgressStore(storage: RecordStorage, session: SessionStore): ProgressStore {
  return createAccountCollection({
    storage,
    session,
    format: { name: 'progress', version: 1, schema: progressSchema },
    mergeGuestRecord: mergeProgress,
  });
}
