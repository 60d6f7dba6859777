import { endpoints, type Review, type ReviewContent } from '@cobbletale/domain';

import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import { getWriteKey, type QueuedWriteStore, type WriteOfKind } from '@/store/queuedWriteStore';

import { enqueueWrite, type WriteSender } from './writeQueue';

/** `review` is null after a deletion. */
type AcceptanceListener = (experienceId: string, review: Review | null) => void;

/** The promises resolve once the write is stored on the phone, not once it is sent. */
export type ReviewSync = {
  save: (experienceId: string, content: ReviewContent) => Promise<void>;
  remove: (experienceId: string, reviewId: string | null) => Promise<void>;
  /** Drops a waiting or refused write. */
  discard: (experienceId: string) => Promise<void>;
  /** `listener` runs just before an accepted write leaves the queue. */
  onAccepted: (listener: AcceptanceListener) => void;
  sendWrite: WriteSender<WriteOfKind<'review'>>;
};

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

async function deleteReview(
  api: ApiClient,
  { experienceId, reviewId }: WriteOfKind<'review'>,
): Promise<void> {
  // A save whose reply was lost leaves a review whose id only the server knows.
  const page = await api
    .call(endpoints.listReviews, { params: { id: experienceId }, query: {} })
    .catch(ignoreNotFound);
  const id = page?.ownReview?.id ?? reviewId;
  if (id) await api.call(endpoints.deleteReview, { params: { id } }).catch(ignoreNotFound);
}

export function createReviewSync(api: ApiClient, queueStore: QueuedWriteStore): ReviewSync {
  const listeners: AcceptanceListener[] = [];
  return {
    save: (experienceId, content) =>
      enqueueWrite(queueStore, { kind: 'review', experienceId, content, reviewId: null }),
    remove: (experienceId, reviewId) =>
      enqueueWrite(queueStore, { kind: 'review', experienceId, content: null, reviewId }),
    discard: (experienceId) => queueStore.remove(getWriteKey('review', experienceId)),
    onAccepted(listener) {
      listeners.push(listener);
    },
    async sendWrite(write) {
      const { experienceId: id, content } = write;
      let review: Review | null = null;
      if (content) review = await api.call(endpoints.saveReview, { params: { id }, body: content });
      else await deleteReview(api, write);
      return () => listeners.forEach((listener) => listener(id, review));
    },
  };
}
