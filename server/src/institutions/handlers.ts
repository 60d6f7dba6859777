import {
  assertAccess,
  assertEmailVerified,
  getRoleAfterInstitutionApproval,
  RefusalError,
  type Institution,
  type institutionEndpoints,
} from '@cobbletale/domain';
import { and, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';

import { institutions, users } from '../accounts/tables';
import { lockUser } from '../accounts/userLocks';
import type { ServerContext } from '../context';
import type { Queryable, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { Handlers } from '../http/handlers';
import type { JobQueue } from '../jobs/jobQueue';
import { enqueueDecisionMail } from '../mail/mailJobs';

type InstitutionProfile = Pick<Institution, 'name' | 'kind' | 'city' | 'evidence'>;
type Verdict = { state: 'verified' | 'declined'; decidedBy: string; declineNote?: string };

async function selectInstitutions(
  db: Queryable,
  condition: SQL | undefined,
): Promise<Institution[]> {
  const rows = await db
    .select({
      ...getTableColumns(institutions),
      requesterName: users.displayName,
      requesterEmailDomain: sql<string>`split_part(${users.email}, '@', 2)`,
    })
    .from(institutions)
    .innerJoin(users, eq(users.id, institutions.requestedBy))
    .where(condition)
    .orderBy(desc(institutions.createdAt));
  return rows.map(({ decidedBy: _decidedBy, ...row }) => ({
    ...row,
    verified: row.state === 'verified',
    createdAt: row.createdAt.toISOString(),
  }));
}

/** A user has at most one request that is not declined. Repeating it returns it. */
async function createRequest(
  tx: Transaction,
  userId: string,
  profile: InstitutionProfile,
): Promise<Institution> {
  await lockUser(tx, userId, 'no key update');
  await tx
    .insert(institutions)
    .values({ ...profile, requestedBy: userId })
    .onConflictDoNothing();
  const isActive = and(eq(institutions.requestedBy, userId), ne(institutions.state, 'declined'));
  const active = getOnlyRow(await selectInstitutions(tx, isActive));
  if (
    active.name !== profile.name ||
    active.kind !== profile.kind ||
    active.city !== profile.city ||
    active.evidence !== profile.evidence
  ) {
    throw new RefusalError(
      'institution_already_requested',
      `The caller already has a ${active.state} request`,
    );
  }
  return active;
}

/** Repeating a decision changes and mails nothing. */
async function decideRequest(
  jobs: JobQueue,
  tx: Transaction,
  id: string,
  verdict: Verdict,
): Promise<Institution> {
  const { state } = verdict;
  const isRequest = eq(institutions.id, id);
  const [request] = await selectInstitutions(tx, isRequest);
  if (!request) throw new RefusalError('not_found', `No institution has the id ${id}`);
  const requester = await lockUser(tx, request.requestedBy, 'no key update');

  const { rowCount } = await tx
    .update(institutions)
    .set(verdict)
    .where(and(isRequest, eq(institutions.state, 'waiting')));
  const decided = getOnlyRow(await selectInstitutions(tx, isRequest));
  if (decided.state !== state) {
    throw new RefusalError('invalid_status_change', `The request is already ${decided.state}`);
  }
  if (state === 'verified') {
    const role = getRoleAfterInstitutionApproval(requester.role);
    await tx.update(users).set({ institutionId: id, role }).where(eq(users.id, requester.id));
  }
  if (rowCount === 1)
    await enqueueDecisionMail(jobs, tx, requester.id, { decision: state, subjectId: id });
  return decided;
}

export function createInstitutionHandlers({
  db,
  jobs,
}: ServerContext): Handlers<typeof institutionEndpoints> {
  return {
    async listInstitutions({ query: { scope }, caller }) {
      if (scope === 'waiting') assertAccess('moderator', caller);
      const isInScope =
        scope === 'waiting'
          ? eq(institutions.state, 'waiting')
          : eq(institutions.requestedBy, caller.id);
      return { items: await selectInstitutions(db, isInScope), nextCursor: null };
    },

    async requestInstitution({ body, caller }) {
      assertEmailVerified(caller);
      return db.transaction((tx) => createRequest(tx, caller.id, body));
    },

    verifyInstitution: ({ params, caller }) =>
      db.transaction((tx) =>
        decideRequest(jobs, tx, params.id, { state: 'verified', decidedBy: caller.id }),
      ),

    declineInstitution: ({ params, body, caller }) =>
      db.transaction((tx) =>
        decideRequest(jobs, tx, params.id, {
          state: 'declined',
          decidedBy: caller.id,
          declineNote: body.note,
        }),
      ),
  };
}
