import type { Creation } from '@cobbletale/domain';
import { and, desc, eq, ne, or, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { moderationLog, reports } from './tables';

export type HiddenState = Pick<Creation, 'hiddenNote' | 'hasOpenAppeal'>;

export function isOpenAppeal(targetId: string): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.state, 'open'), reports.isAppeal);
}

/** The latest note on the target since it was last restored. A restore's log entry has no note. */
export async function getHiddenNote(db: Queryable, targetId: string): Promise<string> {
  const [entry] = await db
    .select({ note: moderationLog.note })
    .from(moderationLog)
    .innerJoin(reports, eq(reports.id, moderationLog.reportId))
    .where(
      and(
        eq(reports.targetId, targetId),
        or(ne(moderationLog.note, ''), eq(moderationLog.action, 'restore')),
      ),
    )
    .orderBy(desc(moderationLog.id))
    .limit(1);
  return entry?.note ?? '';
}

export async function getHiddenState(db: Queryable, experienceId: string): Promise<HiddenState> {
  return {
    hiddenNote: await getHiddenNote(db, experienceId),
    hasOpenAppeal: (await db.$count(reports, isOpenAppeal(experienceId))) > 0,
  };
}
