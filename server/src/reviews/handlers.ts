import type { reviewEndpoints } from '@cobbletale/domain';

import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { createReviewPageReader, toReview } from './reviewReads';
import { deleteReview, saveReview } from './reviewWrites';

export function createReviewHandlers(context: ServerContext): Handlers<typeof reviewEndpoints> {
  const { db, publicUrl } = context;
  const readReviewPage = createReviewPageReader(context);

  return {
    listReviews: ({ params, query, caller }) => readReviewPage(params.id, query.cursor, caller),

    async saveReview({ params, body, caller }) {
      const review = await db.transaction((tx) => saveReview(tx, caller.id, params.id, body));
      return toReview(publicUrl, { ...review, author: caller });
    },

    deleteReview: ({ params, caller }) =>
      db.transaction((tx) => deleteReview(tx, caller.id, params.id)),
  };
}
