import { eq } from 'drizzle-orm';
import { createTransport } from 'nodemailer';

import { issueCode } from '../accounts/mailedCodes';
import { users, type CodePurpose } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/jobQueue';
import { composeMail } from './composeMail';

const SMTP_TIMEOUT_MS = 15_000;

export const MAIL_JOB_NAMES: Record<CodePurpose, string> = {
  verify: 'send-verification-mail',
  reset: 'send-reset-mail',
};

export function createMailJobs({ db, publicUrl, settings }: ServerContext): Job[] {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  // The code is issued here, not when the job is queued, so that the queue never stores one.
  async function sendCode(purpose: CodePurpose, userId: string): Promise<void> {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user || (purpose === 'verify' && user.emailVerified)) return;
    const link = `${publicUrl}/${purpose}?code=${await issueCode(db, purpose, userId)}`;
    await transport.sendMail({
      from: settings.mailFrom,
      to: { name: '', address: user.email },
      headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': user.language },
      ...composeMail(purpose, user.language, link),
    });
  }

  return [
    { name: MAIL_JOB_NAMES.verify, runForUser: (userId) => sendCode('verify', userId) },
    { name: MAIL_JOB_NAMES.reset, runForUser: (userId) => sendCode('reset', userId) },
  ];
}
