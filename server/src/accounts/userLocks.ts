import { RefusalError } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/connection';
import { users } from './tables';

/** Locks a user's row. To avoid a deadlock with account deletion, call it before any other lock. */
export async function lockUser(
  tx: Transaction,
  userId: string,
  strength: LockStrength,
): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for(strength);
  if (!user) throw new RefusalError('unauthenticated', 'The account was deleted');
  return user;
}
