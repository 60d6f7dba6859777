import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { hashPassword } from '../src/accounts/passwords';
import { startSession } from '../src/accounts/sessions';
import { institutions, users } from '../src/accounts/tables';
import type { Database } from '../src/database/connection';
import { getOnlyRow } from '../src/database/rows';

export const TEST_PASSWORD = 'correct horse battery';

export type TestUser = { id: string; email: string; displayName: string; token: string };

export type TestUserOptions = Partial<typeof users.$inferInsert> & {
  /** Makes the user staff of a verified institution with this name. */
  institutionName?: string;
};

const testPasswordHash = hashPassword(TEST_PASSWORD);

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Inserts a signed-in user, verified by default, without the cost of a sign-up. */
export async function createTestUser(
  db: Database,
  { institutionName, ...columns }: TestUserOptions = {},
): Promise<TestUser> {
  const defaults = { email: generateEmail(), displayName: 'Test User', emailVerified: true };
  const { id, email, displayName } = getOnlyRow(
    await db
      .insert(users)
      .values({ ...defaults, passwordHash: await testPasswordHash, ...columns })
      .returning(),
  );
  if (institutionName !== undefined) {
    const institutionId = randomUUID();
    await db.insert(institutions).values({
      id: institutionId,
      name: institutionName,
      kind: 'museum',
      city: 'Lisbon',
      state: 'verified',
      requestedBy: id,
    });
    await db
      .update(users)
      .set({ institutionId, role: columns.role ?? 'institution' })
      .where(eq(users.id, id));
  }
  return { id, email, displayName, token: await startSession(db, id) };
}
