import { RefusalError } from '@cobbletale/domain';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/connection';
import { generateSecret, hashSecret } from './secrets';
import { callerColumns, type Caller } from './sessions';
import { mailedCodes, users, type CodePurpose } from './tables';
import { lockUser } from './userLocks';

const HOUR_MS = 60 * 60 * 1000;
const LIFETIME_MS: Record<CodePurpose, number> = { verify: 24 * HOUR_MS, reset: HOUR_MS };

function createInvalidCodeRefusal(): RefusalError {
  return new RefusalError('invalid_code', 'The code is unknown, expired or already used');
}

/** Earlier codes stay valid, because mails can arrive out of order. */
export async function issueCode(
  db: Queryable,
  purpose: CodePurpose,
  userId: string,
): Promise<string> {
  const code = generateSecret();
  const expiresAt = new Date(Date.now() + LIFETIME_MS[purpose]);
  await db.insert(mailedCodes).values({ codeHash: hashSecret(code), userId, purpose, expiresAt });
  return code;
}

/** The user that a valid `code` was mailed to. Does not spend the code. */
export async function getCodeOwner(
  db: Queryable,
  purpose: CodePurpose,
  code: string,
): Promise<Caller> {
  const [owner] = await db
    .select(callerColumns)
    .from(mailedCodes)
    .innerJoin(users, eq(users.id, mailedCodes.userId))
    .where(
      and(
        eq(mailedCodes.codeHash, hashSecret(code)),
        eq(mailedCodes.purpose, purpose),
        gt(mailedCodes.expiresAt, sql`now()`),
      ),
    );
  if (!owner) throw createInvalidCodeRefusal();
  return owner;
}

/** Spends `code` and its owner's other codes of the same purpose. Returns the owner. */
export async function spendCode(
  tx: Transaction,
  purpose: CodePurpose,
  code: string,
): Promise<Caller> {
  const owner = await getCodeOwner(tx, purpose, code);
  await lockUser(tx, owner.id, 'no key update');
  const spentCodes = await tx
    .delete(mailedCodes)
    .where(and(eq(mailedCodes.userId, owner.id), eq(mailedCodes.purpose, purpose)))
    .returning();
  // A concurrent request spent the code while this one waited for the lock.
  if (!spentCodes.some(({ codeHash }) => codeHash === hashSecret(code)))
    throw createInvalidCodeRefusal();
  return owner;
}
