import { RefusalError, type Report, type ReportReason } from '@cobbletale/domain';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { hideExperience, lockExperience, restoreExperience } from '../experiences/lifecycle';
import type { ExperienceRow } from '../experiences/tables';
import { setReviewHiddenReason } from '../reviews/reviewWrites';
import { moderationLog, reports, type ModerationAction, type ReportRow } from './tables';

type Transition = { condition: SQL | undefined; state: Report['state'] };

/** Which of the target's reports an action moves, and to what state. */
function getTransition(action: ModerationAction, reportId: string): Transition {
  const isOpen = eq(reports.state, 'open');
  switch (action) {
    case 'hide':
      // Includes the given report even when dismissed, so that a hidden target can be restored.
      return { condition: or(isOpen, eq(reports.id, reportId)), state: 'actioned' };
    case 'dismiss':
      return { condition: isOpen, state: 'dismissed' };
    case 'restore':
      return { condition: eq(reports.state, 'actioned'), state: 'dismissed' };
  }
}

async function setHiddenReason(
  tx: Transaction,
  experience: ExperienceRow,
  { targetType, targetId }: ReportRow,
  reason: ReportReason | null,
): Promise<void> {
  if (targetType === 'review') await setReviewHiddenReason(tx, experience, targetId, reason);
  else if (reason === null) await restoreExperience(tx, targetId);
  else await hideExperience(tx, targetId, reason);
}

/** Applies `action` to a report's target and its other reports. A repeat changes and logs nothing. */
export async function moderateReport(
  tx: Transaction,
  actorId: string,
  action: ModerationAction,
  reportId: string,
): Promise<void> {
  const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
  const experience = report && (await lockExperience(tx, report.experienceId));
  if (!report || !experience)
    throw new RefusalError('not_found', `No report has the id ${reportId}`);

  const { condition, state } = getTransition(action, reportId);
  const isOnTarget = and(
    eq(reports.targetType, report.targetType),
    eq(reports.targetId, report.targetId),
  );
  const { rowCount } = await tx
    .update(reports)
    .set({ state })
    .where(and(isOnTarget, condition, ne(reports.state, state)));
  if (rowCount === 0) return;

  if (action === 'hide') await setHiddenReason(tx, experience, report, report.reason);
  if (action === 'restore') await setHiddenReason(tx, experience, report, null);
  await tx.insert(moderationLog).values({ reportId, action, actorId });
}
