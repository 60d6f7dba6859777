import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { users } from './tables';

/** Makes the account with address `email` a moderator. */
export async function grantModerator(db: Queryable, email: string): Promise<void> {
  await db
    .update(users)
    .set({ role: 'moderator' })
    .where(eq(users.email, email.trim().toLowerCase()));
}
