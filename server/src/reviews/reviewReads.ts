import {
  canViewExperience,
  RefusalError,
  summariseRatings,
  type Review,
  type ReviewPage,
} from '@cobbletale/domain';
import { and, desc, eq, getTableColumns, isNull, not, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { experiences } from '../experiences/tables';
import type { Caller } from '../http/handlers';
import { getPageBound, PAGE_SIZE, toPage } from '../http/newestFirst';
import { toMediaUrl } from '../media/mediaKeys';
import { reviews, type ReviewRow } from './tables';

type AuthoredReview = ReviewRow & { author: Pick<Caller, 'displayName' | 'avatarKey'> };

type ReviewPageReader = (
  experienceId: string,
  cursor: string | undefined,
  caller: Caller | null,
) => Promise<ReviewPage>;

export function toReview(publicUrl: string, { author, ...row }: AuthoredReview): Review {
  return {
    id: row.id,
    experienceId: row.experienceId,
    userId: row.userId,
    authorName: author.displayName,
    authorAvatarUrl: author.avatarKey && toMediaUrl(publicUrl, author.avatarKey),
    stars: row.stars,
    text: row.text,
    status: row.hiddenReason === null ? 'visible' : 'hidden',
    hiddenReason: row.hiddenReason,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export function createReviewPageReader({ db, publicUrl }: ServerContext): ReviewPageReader {
  const columns = {
    ...getTableColumns(reviews),
    author: { displayName: users.displayName, avatarKey: users.avatarKey },
  };
  const isOfExperience = and(
    eq(reviews.experienceId, sql.placeholder('experienceId')),
    not(reviews.isDeleted),
  );
  const isBeforeBound = sql`(${reviews.createdAt}, ${reviews.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;

  const selectExperience = db
    .select({
      ownerId: experiences.ownerId,
      status: experiences.status,
      histogram: experiences.ratingHistogram,
    })
    .from(experiences)
    .where(eq(experiences.id, sql.placeholder('experienceId')))
    .prepare('select_reviewed_experience');
  const selectPage = db
    .select(columns)
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(isOfExperience, isNull(reviews.hiddenReason), isBeforeBound))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(PAGE_SIZE + 1)
    .prepare('select_review_page');
  const selectOwnReview = db
    .select()
    .from(reviews)
    .where(and(isOfExperience, eq(reviews.userId, sql.placeholder('userId'))))
    .prepare('select_own_review');

  async function findOwnReview(experienceId: string, caller: Caller): Promise<Review | null> {
    const [row] = await selectOwnReview.execute({ experienceId, userId: caller.id });
    return row ? toReview(publicUrl, { ...row, author: caller }) : null;
  }

  return async (experienceId, cursor, caller) => {
    const bound = getPageBound(cursor);
    const [[experience], pageRows, ownReview] = await Promise.all([
      selectExperience.execute({ experienceId }),
      selectPage.execute({ experienceId, ...bound }),
      caller && findOwnReview(experienceId, caller),
    ]);
    if (!experience || !canViewExperience(caller, experience)) {
      throw new RefusalError('not_found', `No published experience has the id ${experienceId}`);
    }
    const { rows, nextCursor } = toPage(pageRows);
    return {
      items: rows.map((row) => toReview(publicUrl, row)),
      nextCursor,
      summary: summariseRatings(experience.histogram),
      ownReview,
    };
  };
}
