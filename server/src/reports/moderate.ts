import { RefusalError, type Report, type ReportReason } from '@cobbletale/domain';
import { and, eq, ne, not, or, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { hideExperience, lockExperience, restoreExperience } from '../experiences/lifecycle';
import type { ExperienceRow } from '../experiences/tables';
import type { JobQueue } from '../jobs/jobQueue';
import { enqueueDecisionMail } from '../mail/mailJobs';
import { setReviewHiddenReason } from '../reviews/reviewWrites';
import { isOpenAppeal } from './hiddenState';
import { moderationLog, reports, type ModerationAction, type ReportRow } from './tables';

export type ModerationRequest = {
  actorId: string;
  action: ModerationAction;
  reportId: string;
  /** For the owner, when `action` hides an experience. */
  note?: string;
};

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

/** A hide or a dismissal of a decided report is a repeat, so it must not refuse a later appeal. */
function shouldSettleAppeal(action: ModerationAction, report: ReportRow): boolean {
  return action === 'restore' || report.state === 'open';
}

/** Returns the number of reports and appeals that changed state. */
async function moveReports(
  tx: Transaction,
  action: ModerationAction,
  report: ReportRow,
): Promise<number> {
  const { id, targetType, targetId } = report;
  const { condition, state } = getTransition(action, id);
  const isOnTarget = and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));
  const movedReports = await tx
    .update(reports)
    .set({ state })
    .where(and(isOnTarget, condition, ne(reports.state, state), not(reports.isAppeal)))
    .returning({ id: reports.id });
  if (!shouldSettleAppeal(action, report)) return movedReports.length;
  const settledAppeals = await tx
    .update(reports)
    .set({ state: 'dismissed' })
    .where(isOpenAppeal(targetId))
    .returning({ id: reports.id });
  return movedReports.length + settledAppeals.length;
}

/** Applies `action` to a report's target and its other reports. A repeat changes, logs and mails nothing. */
export async function moderateReport(
  jobs: JobQueue,
  tx: Transaction,
  { actorId, action, reportId, note }: ModerationRequest,
): Promise<void> {
  const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
  const experience = report && (await lockExperience(tx, report.experienceId));
  if (!report || !experience)
    throw new RefusalError('not_found', `No report has the id ${reportId}`);
  if ((await moveReports(tx, action, report)) === 0) return;

  if (action === 'hide') await setHiddenReason(tx, experience, report, report.reason);
  if (action === 'restore') await setHiddenReason(tx, experience, report, null);

  const ownerId = report.targetType === 'experience' ? experience.ownerId : null;
  const ownerNote = ownerId === null ? '' : note;
  await tx.insert(moderationLog).values({ reportId, action, actorId, note: ownerNote });
  if (ownerId !== null && action !== 'dismiss') {
    const decision = action === 'hide' ? 'hidden' : 'restored';
    await enqueueDecisionMail(jobs, tx, ownerId, { decision, subjectId: experience.id });
  }
}
