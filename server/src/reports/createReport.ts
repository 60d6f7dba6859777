import {
  canViewExperience,
  isModerator,
  RefusalError,
  type Endpoints,
  type ParsedEndpointInput,
} from '@cobbletale/domain';
import { and, eq, not, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { experiences } from '../experiences/tables';
import type { Caller } from '../http/handlers';
import { reviews } from '../reviews/tables';
import { reports, type ReportRow } from './tables';

type ReportRequest = ParsedEndpointInput<Endpoints['createReport']>['body'] &
  Pick<ReportRow, 'isAppeal'>;
type Snapshot = Omit<typeof reports.$inferInsert, keyof ReportRequest>;

/** Null when `caller` cannot see the experience. */
async function snapshotExperience(
  db: Queryable,
  caller: Caller,
  id: string,
): Promise<Snapshot | null> {
  const { ownerId, status, title, description, coverKey } = experiences;
  const [experience] = await db
    .select({ ownerId, status, title, description, coverKey })
    .from(experiences)
    .where(eq(experiences.id, id));
  if (!experience || !canViewExperience(caller, experience)) return null;
  return {
    experienceId: id,
    authorId: experience.ownerId,
    snapshotTitle: experience.title,
    snapshotText: experience.description,
    snapshotCoverKey: experience.coverKey,
  };
}

/** Null when `caller` cannot see the review. The title is that of the reviewed experience. */
async function snapshotReview(db: Queryable, caller: Caller, id: string): Promise<Snapshot | null> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), not(reviews.isDeleted)));
  if (!review || (review.hiddenReason !== null && !isModerator(caller))) return null;
  const experience = await snapshotExperience(db, caller, review.experienceId);
  if (!experience) return null;
  return {
    experienceId: review.experienceId,
    authorId: review.userId,
    snapshotTitle: experience.snapshotTitle,
    snapshotText: review.text,
    snapshotStars: review.stars,
  };
}

export async function createReport(
  db: Queryable,
  caller: Caller,
  request: ReportRequest,
): Promise<ReportRow> {
  const { targetType, targetId, reason, note, isAppeal } = request;
  const takeSnapshot = targetType === 'review' ? snapshotReview : snapshotExperience;
  const snapshot = await takeSnapshot(db, caller, targetId);
  if (!snapshot)
    throw new RefusalError('not_found', `No visible ${targetType} has the id ${targetId}`);
  return getOnlyRow(
    await db
      .insert(reports)
      .values({ ...request, ...snapshot, reporterId: caller.id })
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.targetType, reports.targetId],
        targetWhere: sql`state = 'open'`,
        set: { reason, note, isAppeal, ...snapshot },
      })
      .returning(),
  );
}
