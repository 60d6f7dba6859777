import type { Endpoints, ParsedEndpointInput, User } from '@cobbletale/domain';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { toMediaUrl } from '../media/mediaKeys';
import { attachAvatar } from '../media/mediaUses';
import type { Caller } from './sessions';
import { users } from './tables';
import { lockUser } from './userLocks';

type ProfileChanges = ParsedEndpointInput<Endpoints['updateAccount']>['body'];

export function toUser(publicUrl: string, user: Caller): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    avatarUrl: user.avatarKey && toMediaUrl(publicUrl, user.avatarKey),
    emailVerified: user.emailVerified,
    role: user.role,
    institutionId: user.institutionId,
    language: user.language,
    createdAt: user.createdAt.toISOString(),
  };
}

export function updateProfile(
  db: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<Caller> {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, userId, 'no key update');
    const { displayName = user.displayName, language = user.language, avatarUrl } = changes;
    const avatarKey =
      avatarUrl === undefined ? user.avatarKey : await attachAvatar(tx, userId, avatarUrl);
    await tx.update(users).set({ displayName, language, avatarKey }).where(eq(users.id, userId));
    return { ...user, displayName, language, avatarKey };
  });
}
