import { RefusalError } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { RATE_LIMITS } from '../rateLimits/limits';
import { verifyPassword } from './passwords';
import { startSession, type Caller } from './sessions';
import { users } from './tables';
import { lockUser } from './userLocks';

type SignInAttempt = { email: string; password: string; network: string };

function createCredentialsRefusal(): RefusalError {
  return new RefusalError('invalid_credentials', 'The e-mail address or password is incorrect');
}

export async function signIn(
  { db, rateLimiter }: ServerContext,
  { email, password, network }: SignInAttempt,
): Promise<{ token: string; user: Caller }> {
  await rateLimiter.consume(RATE_LIMITS.authRequestsPerNetwork, network);
  // Counted before the check and cleared on success, so that parallel guesses cannot exceed it.
  await rateLimiter.consume(RATE_LIMITS.failedSignIns, email, network);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isMatch = await verifyPassword(user?.passwordHash, password);
  if (!user || !isMatch) throw createCredentialsRefusal();
  await rateLimiter.reset(RATE_LIMITS.failedSignIns, email, network);

  return db.transaction(async (tx) => {
    // A reset during `verifyPassword` must not leave the old password with a session.
    const { passwordHash } = await lockUser(tx, user.id, 'share');
    if (passwordHash !== user.passwordHash) throw createCredentialsRefusal();
    return { token: await startSession(tx, user.id), user };
  });
}
