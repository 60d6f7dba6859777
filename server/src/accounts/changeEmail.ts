import { RefusalError, type Endpoints, type ParsedEndpointInput } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { MAIL_JOB_NAMES } from '../mail/mailJobs';
import { RATE_LIMITS } from '../rateLimits/limits';
import { assertPassword } from './passwordCheck';
import type { Caller } from './sessions';
import { mailedCodes, users } from './tables';
import { lockUser } from './userLocks';

type EmailChange = ParsedEndpointInput<Endpoints['changeEmail']>['body'];

async function storeEmail(tx: Transaction, userId: string, email: string): Promise<void> {
  try {
    await tx.update(users).set({ email }).where(eq(users.id, userId));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new RefusalError('email_taken', 'Another account has this e-mail address');
  }
}

/** Corrects an unverified address. Codes mailed to the old one must not verify or reset the new one. */
export async function changeEmail(
  context: ServerContext,
  userId: string,
  { email, password }: EmailChange,
): Promise<Caller> {
  const { db, jobs, rateLimiter } = context;
  await assertPassword(context, userId, password);
  await rateLimiter.consume(RATE_LIMITS.emailChangesPerUser, userId);
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, userId, 'update');
    if (user.emailVerified)
      throw new RefusalError('forbidden', 'A verified e-mail address cannot be changed');
    await storeEmail(tx, userId, email);
    await tx.delete(mailedCodes).where(eq(mailedCodes.userId, userId));
    await jobs.enqueue(tx, MAIL_JOB_NAMES.verify, userId);
    return { ...user, email };
  });
}
