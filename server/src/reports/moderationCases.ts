import type { ModerationCase, Report } from '@cobbletale/domain';
import { and, desc, eq, getTableColumns, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { getPageBound, PAGE_SIZE, toPage } from '../http/newestFirst';
import { toMediaUrl } from '../media/mediaKeys';
import { getHiddenNote } from './hiddenState';
import { moderationLog, reports, type ReportRow } from './tables';

const MAX_REPORTS_PER_CASE = 20;

type NewestReport = ReportRow & { authorName: string | null };
type CaseQuery = { state: Report['state']; cursor?: string };

export function toReport({
  id,
  targetType,
  targetId,
  reason,
  note,
  isAppeal,
  state,
  createdAt,
}: ReportRow): Report {
  return {
    id,
    targetType,
    targetId,
    reason,
    note,
    isAppeal,
    state,
    createdAt: createdAt.toISOString(),
  };
}

/** The newest report of each target that has one in `state`. */
function selectNewestReports(db: Database, { state, cursor }: CaseQuery): Promise<NewestReport[]> {
  const bound = getPageBound(cursor);
  const other = alias(reports, 'other');
  const newerReports = db
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.targetType, reports.targetType),
        eq(other.targetId, reports.targetId),
        eq(other.state, state),
        sql`(${other.createdAt}, ${other.id}) > (${reports.createdAt}, ${reports.id})`,
      ),
    );
  const isBeforeBound = sql`(${reports.createdAt}, ${reports.id}) < (${bound.createdAt}, ${bound.id})`;
  return db
    .select({ ...getTableColumns(reports), authorName: users.displayName })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(and(eq(reports.state, state), isBeforeBound, notExists(newerReports)))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1);
}

async function readCase(
  { db, publicUrl }: ServerContext,
  newest: NewestReport,
): Promise<ModerationCase> {
  const { id, targetType, targetId, experienceId, snapshotCoverKey } = newest;
  const isOnTarget = and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));
  const group = await db
    .select({ ...getTableColumns(reports), reportCount: sql`count(*) OVER ()`.mapWith(Number) })
    .from(reports)
    .where(and(isOnTarget, eq(reports.state, newest.state)))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(MAX_REPORTS_PER_CASE);
  const [lastAction] = await db
    .select({ actorName: users.displayName, createdAt: moderationLog.createdAt })
    .from(moderationLog)
    .innerJoin(reports, eq(reports.id, moderationLog.reportId))
    .leftJoin(users, eq(users.id, moderationLog.actorId))
    .where(isOnTarget)
    .orderBy(desc(moderationLog.id))
    .limit(1);

  return {
    id,
    targetType,
    targetId,
    experienceId,
    snapshot: {
      title: newest.snapshotTitle,
      text: newest.snapshotText,
      stars: newest.snapshotStars,
      coverUrl: snapshotCoverKey && toMediaUrl(publicUrl, snapshotCoverKey),
    },
    authorName: newest.authorName ?? '',
    reportCount: group[0]?.reportCount ?? 0,
    reports: group.map(toReport),
    hiddenNote: lastAction ? await getHiddenNote(db, targetId) : '',
    actorName: lastAction?.actorName ?? null,
    actedAt: lastAction?.createdAt.toISOString() ?? null,
  };
}

export async function listModerationCases(
  context: ServerContext,
  query: CaseQuery,
): Promise<{ items: ModerationCase[]; nextCursor: string | null }> {
  const { rows, nextCursor } = toPage(await selectNewestReports(context.db, query));
  const cases = await Promise.all(rows.map((newest) => readCase(context, newest)));
  // Another moderator can resolve a case between the two reads.
  return { items: cases.filter(({ reportCount }) => reportCount > 0), nextCursor };
}
