import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../database/connection';
import { generateSecret, hashSecret } from './secrets';
import { sessions, users } from './tables';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

const { passwordHash: _passwordHash, ...profileColumns } = getTableColumns(users);
export const callerColumns = profileColumns;

/** The signed-in user of a request. */
export type Caller = Omit<typeof users.$inferSelect, 'passwordHash'>;

export type Authenticator = (token: string) => Promise<Caller | null>;

function computeExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

/** Returns the new session's token. */
export async function startSession(db: Queryable, userId: string): Promise<string> {
  const token = generateSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId, expiresAt: computeExpiry() });
  return token;
}

export async function endSession(db: Queryable, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

/** Resolves a token to its user. Use renews a session, at most once a day. */
export function createAuthenticator(db: Database): Authenticator {
  const selectSession = db
    .select({ caller: callerColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    )
    .prepare('select_session');

  return async (token) => {
    const tokenHash = hashSecret(token);
    const [session] = await selectSession.execute({ tokenHash });
    if (!session) return null;
    const expiresAt = computeExpiry();
    if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session.caller;
  };
}
