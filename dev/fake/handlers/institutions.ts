import {
  assertAccess,
  assertEmailVerified,
  getRoleAfterInstitutionApproval,
  RefusalError,
  type Institution,
  type institutionEndpoints,
} from '@cobbletale/domain';

import type { FakeContext, FakeHandlers } from '../fakeContext';
import {
  createTimestamp,
  findById,
  type Account,
  type FakeState,
  type InstitutionRecord,
} from '../fakeState';
import { toList } from '../lists';

const PROFILE_FIELDS = ['name', 'kind', 'city', 'evidence'] as const;
type InstitutionProfile = Pick<Institution, (typeof PROFILE_FIELDS)[number]>;

function toInstitution(state: FakeState, record: InstitutionRecord): Institution {
  const requester = findById(state.accounts, record.requestedBy);
  return {
    ...record,
    verified: record.state === 'verified',
    requesterName: requester?.displayName ?? '',
    requesterEmailDomain: requester?.email.split('@')[1] ?? '',
  };
}

export function requestInstitution(
  { state, createId }: FakeContext,
  requester: Account,
  profile: InstitutionProfile,
): Institution {
  assertEmailVerified(requester);
  const active = state.institutions.find(
    (record) => record.requestedBy === requester.id && record.state !== 'declined',
  );
  if (active && PROFILE_FIELDS.some((field) => active[field] !== profile[field])) {
    throw new RefusalError('institution_already_requested', `Request ${active.id} is active`);
  }
  if (active) return toInstitution(state, active);

  const record: InstitutionRecord = {
    ...profile,
    id: createId(),
    state: 'waiting',
    declineNote: '',
    requestedBy: requester.id,
    createdAt: createTimestamp(),
  };
  state.institutions.push(record);
  return toInstitution(state, record);
}

export function decideInstitution(
  state: FakeState,
  id: string,
  decision: 'verified' | 'declined',
  declineNote = '',
): Institution {
  const record = findById(state.institutions, id);
  const requester = findById(state.accounts, record?.requestedBy);
  if (!record || !requester) throw new RefusalError('not_found', `Request ${id} does not exist`);
  if (record.state !== 'waiting' && record.state !== decision) {
    throw new RefusalError('invalid_status_change', `Request ${id} is ${record.state}`);
  }
  if (record.state === 'waiting') Object.assign(record, { state: decision, declineNote });
  if (decision === 'verified') {
    requester.institutionId = id;
    requester.role = getRoleAfterInstitutionApproval(requester.role);
  }
  return toInstitution(state, record);
}

export const institutionHandlers: FakeHandlers<typeof institutionEndpoints> = {
  listInstitutions({ state, caller, query: { scope } }) {
    if (scope === 'waiting') assertAccess('moderator', caller);
    const records = state.institutions.filter((record) =>
      scope === 'waiting' ? record.state === 'waiting' : record.requestedBy === caller.id,
    );
    return toList(records.reverse().map((record) => toInstitution(state, record)));
  },

  requestInstitution: ({ caller, body, ...context }) => requestInstitution(context, caller, body),

  verifyInstitution: ({ state, params }) => decideInstitution(state, params.id, 'verified'),

  declineInstitution: ({ state, params, body }) =>
    decideInstitution(state, params.id, 'declined', body.note),
};
