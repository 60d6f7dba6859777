import { idSchema, type ReportReason } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { institutions } from '../accounts/tables';
import type { Queryable } from '../database/connection';
import { experiences } from '../experiences/tables';
import { getHiddenNote } from '../reports/hiddenState';

/** A moderator's decision on the institution request or the experience with the id `subjectId`. */
export const decisionNoticeSchema = z.object({
  decision: z.enum(['verified', 'declined', 'hidden', 'restored']),
  subjectId: idSchema,
});
export type DecisionNotice = z.infer<typeof decisionNoticeSchema>;
export type Decision = DecisionNotice['decision'];

export type DecisionSubject = {
  kind: 'institution' | 'experience';
  name: string;
  reason: ReportReason | null;
  note: string;
};

async function findInstitution(db: Queryable, id: string): Promise<DecisionSubject | null> {
  const [row] = await db.select().from(institutions).where(eq(institutions.id, id));
  return row ? { kind: 'institution', name: row.name, reason: null, note: row.declineNote } : null;
}

async function findExperience(db: Queryable, id: string): Promise<DecisionSubject | null> {
  const [row] = await db
    .select({ name: experiences.title, reason: experiences.hiddenReason })
    .from(experiences)
    .where(eq(experiences.id, id));
  return row ? { ...row, kind: 'experience', note: await getHiddenNote(db, id) } : null;
}

/** Null when the subject was deleted, or the decision reversed, while its mail was queued. */
export async function findDecisionSubject(
  db: Queryable,
  { decision, subjectId }: DecisionNotice,
): Promise<DecisionSubject | null> {
  if (decision === 'verified' || decision === 'declined') return findInstitution(db, subjectId);
  const experience = await findExperience(db, subjectId);
  const currentDecision = experience?.reason ? 'hidden' : 'restored';
  return decision === currentDecision ? experience : null;
}
