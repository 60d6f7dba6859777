import type { Role } from '../api/accounts';

const RANK_BY_ROLE: Record<Role, number> = {
  listener: 0,
  creator: 1,
  institution: 2,
  moderator: 3,
};

function promoteRole(current: Role, earned: Role): Role {
  return RANK_BY_ROLE[earned] > RANK_BY_ROLE[current] ? earned : current;
}

export function getRoleAfterPublishing(role: Role): Role {
  return promoteRole(role, 'creator');
}

export function getRoleAfterInstitutionApproval(role: Role): Role {
  return promoteRole(role, 'institution');
}

/** The role that a moderator returns to when the staff role is revoked. */
export function getEarnedRole(history: { hasPublished: boolean; hasInstitution: boolean }): Role {
  if (history.hasInstitution) return 'institution';
  return history.hasPublished ? 'creator' : 'listener';
}
