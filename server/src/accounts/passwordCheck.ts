import { RefusalError } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { RATE_LIMITS } from '../rateLimits/limits';
import { verifyPassword } from './passwords';
import { users } from './tables';

/** For a request that a session alone must not authorise. */
export async function assertPassword(
  { db, rateLimiter }: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  await rateLimiter.consume(RATE_LIMITS.passwordChecksPerUser, userId);
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw new RefusalError('wrong_password', 'The password is incorrect');
  }
}
