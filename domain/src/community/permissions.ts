import type { User } from '../api/accounts';
import type { Access } from '../api/endpoint';
import { RefusalError } from '../api/errors';
import type { Experience } from '../api/experiences';

type Viewer = Pick<User, 'id' | 'role'>;

export function isModerator(user: Pick<User, 'role'> | null): boolean {
  return user?.role === 'moderator';
}

export function isOwner(
  user: Pick<User, 'id'> | null,
  { ownerId }: Pick<Experience, 'ownerId'>,
): boolean {
  return user !== null && user.id === ownerId;
}

/** Throws unless `user`, who is null for a guest, may call an endpoint with this `access`. */
export function assertAccess(access: Access, user: Pick<User, 'role'> | null): void {
  if (access === 'anonymous' || access === 'optional') return;
  if (user === null) throw new RefusalError('unauthenticated', 'A valid session token is required');
  if (access === 'moderator' && !isModerator(user)) {
    throw new RefusalError('forbidden', 'The moderator role is required');
  }
}

export function assertEmailVerified(user: Pick<User, 'emailVerified'>): void {
  if (!user.emailVerified) {
    throw new RefusalError('email_unverified', 'A verified e-mail address is required');
  }
}

/** Everyone sees a published experience; its owner and moderators also see a withdrawn one. */
export function canViewExperience(
  viewer: Viewer | null,
  experience: Pick<Experience, 'ownerId' | 'status'>,
): boolean {
  if (experience.status === 'draft') return false;
  return experience.status === 'published' || isOwner(viewer, experience) || isModerator(viewer);
}

/** Throws unless `user` may write a review of `experience`. */
export function assertCanReview(
  user: Viewer,
  experience: Pick<Experience, 'ownerId' | 'status'>,
): void {
  if (isOwner(user, experience)) {
    throw new RefusalError('own_experience', 'An owner cannot review their own experience');
  }
  if (experience.status !== 'published') {
    throw new RefusalError('not_found', 'No published experience has this id');
  }
}

/** `institutionId` is set only once a moderator has verified the institution. */
export function canMarkOfficial(user: Pick<User, 'institutionId'> | null): boolean {
  return user !== null && user.institutionId !== null;
}
