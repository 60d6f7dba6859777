import { eq } from 'drizzle-orm';
import { createTransport } from 'nodemailer';

import { issueCode } from '../accounts/mailedCodes';
import type { Caller } from '../accounts/sessions';
import { users, type CodePurpose } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/connection';
import type { Job, JobQueue } from '../jobs/jobQueue';
import { composeCodeMail, composeDecisionMail, type MailContent } from './composeMail';
import { decisionNoticeSchema, findDecisionSubject, type DecisionNotice } from './decisions';

const SMTP_TIMEOUT_MS = 15_000;

export const MAIL_JOB_NAMES = {
  verify: 'send-verification-mail',
  reset: 'send-reset-mail',
  decision: 'send-decision-mail',
};

export function enqueueDecisionMail(
  jobs: JobQueue,
  tx: Queryable,
  userId: string,
  notice: DecisionNotice,
): Promise<void> {
  return jobs.enqueue(tx, MAIL_JOB_NAMES.decision, userId, notice);
}

export function createMailJobs({ db, publicUrl, settings }: ServerContext): Job[] {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail(user: Caller, content: MailContent): Promise<void> {
    await transport.sendMail({
      from: settings.mailFrom,
      to: { name: '', address: user.email },
      headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': user.language },
      ...content,
    });
  }

  // The code is issued here, not when the job is queued, so that the queue never stores one.
  async function sendCode(purpose: CodePurpose, userId: string): Promise<void> {
    const issued = await db.transaction(async (tx) => {
      // Without the lock, a code for the old address could be stored after `changeEmail` voids them.
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('share');
      if (!user || (purpose === 'verify' && user.emailVerified)) return null;
      return { user, code: await issueCode(tx, purpose, userId) };
    });
    if (!issued) return;
    const link = `${publicUrl}/${purpose}?code=${issued.code}`;
    await sendMail(issued.user, composeCodeMail(purpose, issued.user.language, link));
  }

  async function sendDecision(userId: string, notice: DecisionNotice): Promise<void> {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    const subject = await findDecisionSubject(db, notice);
    if (!user || !subject) return;
    await sendMail(user, composeDecisionMail(notice.decision, user.language, subject));
  }

  return [
    { name: MAIL_JOB_NAMES.verify, runForUser: (userId) => sendCode('verify', userId) },
    { name: MAIL_JOB_NAMES.reset, runForUser: (userId) => sendCode('reset', userId) },
    {
      name: MAIL_JOB_NAMES.decision,
      runForUser: (userId, details) => sendDecision(userId, decisionNoticeSchema.parse(details)),
    },
  ];
}
