import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/connection';
import { RATE_LIMITS } from '../rateLimits/limits';
import { spendCode } from './mailedCodes';
import { hashPassword } from './passwords';
import type { Caller } from './sessions';
import { sessions, users } from './tables';

/** `network` is the `getClientNetwork` of the request. */
type Redemption = { code: string; network: string };

export async function markEmailVerified(db: Queryable, userId: string): Promise<void> {
  await db.update(users).set({ emailVerified: true }).where(eq(users.id, userId));
}

export async function redeemVerificationCode(
  { db, rateLimiter }: ServerContext,
  { code, network }: Redemption,
): Promise<void> {
  await rateLimiter.consume(RATE_LIMITS.authRequestsPerNetwork, network);
  await db.transaction(async (tx) => {
    const owner = await spendCode(tx, 'verify', code);
    await markEmailVerified(tx, owner.id);
  });
}

/** Sets the password and ends every session. The code proves the address, so it also verifies. */
export async function redeemResetCode(
  { db, rateLimiter }: ServerContext,
  { code, network, password }: Redemption & { password: string },
): Promise<Caller> {
  await rateLimiter.consume(RATE_LIMITS.authRequestsPerNetwork, network);
  const user = await db.transaction(async (tx) => {
    const owner = await spendCode(tx, 'reset', code);
    const passwordHash = await hashPassword(password);
    await tx.update(users).set({ passwordHash, emailVerified: true }).where(eq(users.id, owner.id));
    await tx.delete(sessions).where(eq(sessions.userId, owner.id));
    return { ...owner, emailVerified: true };
  });
  await rateLimiter.reset(RATE_LIMITS.failedSignIns, user.email, network);
  return user;
}
