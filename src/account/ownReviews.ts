import { endpoints, type Review } from '@cobbletale/domain';
import { z } from 'zod';

import { createAccountCollection, type AccountCollection } from '@/store/accountCollection';
import type { RecordStorage } from '@/store/recordStorage';
import type { SessionStore } from '@/store/sessionStore';

/** Only the fields that were edited, so that choosing stars never blanks an existing text. */
const reviewDraftSchema = z.object({ stars: z.int().optional(), text: z.string().optional() });
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

/** Both collections are keyed by experience id. */
export type OwnReviews = {
  load: () => Promise<void>;
  /** What is typed in the form and not yet submitted. */
  drafts: AccountCollection<ReviewDraft>;
  /** The user's reviews as the server last returned them, so that they can be edited offline. */
  accepted: AccountCollection<Review>;
  /** Records the server's copy of the current account's review; null means that it has none. */
  setAccepted: (experienceId: string, review: Review | null) => void;
};

export function createOwnReviews(storage: RecordStorage, session: SessionStore): OwnReviews {
  const drafts = createAccountCollection({
    storage,
    session,
    format: { name: 'reviewDrafts', version: 1, schema: reviewDraftSchema },
    mergeGuestRecord: (guestDraft, accountDraft) => ({ ...accountDraft, ...guestDraft }),
  });
  const accepted = createAccountCollection({
    storage,
    session,
    format: { name: 'acceptedReviews', version: 1, schema: endpoints.saveReview.response },
  });

  return {
    async load() {
      await Promise.all([drafts.load(), accepted.load()]);
    },
    drafts,
    accepted,
    setAccepted(experienceId, review) {
      if (review) void accepted.set(experienceId, review);
      else if (experienceId in accepted.getState()) void accepted.remove(experienceId);
    },
  };
}
