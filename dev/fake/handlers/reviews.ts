import {
  assertCanReview,
  RefusalError,
  type Review,
  type ReviewContent,
  type reviewEndpoints,
} from '@cobbletale/domain';

import {
  computeRatingSummary,
  getViewableExperience,
  listVisibleReviews,
} from '../experienceViews';
import type { FakeContext, FakeHandlers } from '../fakeContext';
import { createTimestamp, findById, type FakeState, type ReviewRecord } from '../fakeState';
import { toPage } from '../lists';

type ReviewKey = Pick<Review, 'experienceId' | 'userId'>;

function findReview(state: FakeState, key: ReviewKey): ReviewRecord | undefined {
  return state.reviews.find(
    ({ experienceId, userId }) => experienceId === key.experienceId && userId === key.userId,
  );
}

function toReview(state: FakeState, record: ReviewRecord): Review {
  const author = findById(state.accounts, record.userId);
  return {
    ...record,
    authorName: author?.displayName ?? '',
    authorAvatarUrl: author?.avatarUrl ?? null,
    status: record.hiddenReason === null ? 'visible' : 'hidden',
  };
}

export function upsertReview(
  { state, createId }: FakeContext,
  key: ReviewKey,
  content: ReviewContent,
): ReviewRecord {
  const previous = findReview(state, key);
  const creation = { createdAt: createTimestamp(), editedAt: null, isDeleted: false };
  if (!previous) {
    const record = { ...key, ...content, ...creation, id: createId(), hiddenReason: null };
    state.reviews.push(record);
    return record;
  }
  if (previous.isDeleted) return Object.assign(previous, content, creation);
  if (previous.stars === content.stars && previous.text === content.text) return previous;
  return Object.assign(previous, content, { editedAt: createTimestamp() });
}

export const reviewHandlers: FakeHandlers<typeof reviewEndpoints> = {
  listReviews({ state, caller, params, query }) {
    const experienceId = getViewableExperience(state, caller, params.id).id;
    const ownReview = caller && findReview(state, { experienceId, userId: caller.id });
    const reviews = listVisibleReviews(state, experienceId)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
      .reverse()
      .map((record) => toReview(state, record));
    return {
      ...toPage(reviews, query),
      summary: computeRatingSummary(state, experienceId),
      ownReview: ownReview && !ownReview.isDeleted ? toReview(state, ownReview) : null,
    };
  },

  saveReview({ caller, params, body, ...context }) {
    assertCanReview(caller, getViewableExperience(context.state, caller, params.id));
    const record = upsertReview(context, { experienceId: params.id, userId: caller.id }, body);
    return toReview(context.state, record);
  },

  deleteReview({ state, caller, params }) {
    const review = findById(state.reviews, params.id);
    if (!review) return;
    if (review.userId !== caller.id) {
      throw new RefusalError('forbidden', `The caller is not the author of review ${review.id}`);
    }
    review.isDeleted = true;
  },
};
