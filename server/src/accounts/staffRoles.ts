import { emailSchema, getEarnedRole } from '@cobbletale/domain';
import { and, eq, gt } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { experiences } from '../experiences/tables';
import type { Caller } from './sessions';
import { users } from './tables';

async function getUserByEmail(db: Queryable, email: string): Promise<Caller> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.email, emailSchema.catch('').parse(email)));
  if (!user)
    throw new Error(`No account has the e-mail address ${email}; sign up in the app first`);
  return user;
}

/** Refuses an unverified account, which anyone could have created with this address. */
export async function grantModerator(db: Queryable, email: string): Promise<void> {
  const user = await getUserByEmail(db, email);
  if (!user.emailVerified) {
    throw new Error(`The account ${user.email} must verify its e-mail address first`);
  }
  await db.update(users).set({ role: 'moderator' }).where(eq(users.id, user.id));
}

export async function revokeModerator(db: Queryable, email: string): Promise<void> {
  const user = await getUserByEmail(db, email);
  if (user.role !== 'moderator') throw new Error(`The account ${user.email} is not a moderator`);
  const publishedCount = await db.$count(
    experiences,
    and(eq(experiences.ownerId, user.id), gt(experiences.version, 0)),
  );
  const role = getEarnedRole({
    hasPublished: publishedCount > 0,
    hasInstitution: user.institutionId !== null,
  });
  await db.update(users).set({ role }).where(eq(users.id, user.id));
}
