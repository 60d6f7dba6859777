import { isModerator, RefusalError, type reportEndpoints } from '@cobbletale/domain';
import { and, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { experiences } from '../experiences/tables';
import type { Handlers } from '../http/handlers';
import { RATE_LIMITS } from '../rateLimits/limits';
import { createReport } from './createReport';
import { moderateReport, type ModerationRequest } from './moderate';
import { listModerationCases, toReport } from './moderationCases';

export function createReportHandlers(context: ServerContext): Handlers<typeof reportEndpoints> {
  const { db, jobs, rateLimiter } = context;

  function applyAction(request: ModerationRequest): Promise<void> {
    return db.transaction((tx) => moderateReport(jobs, tx, request));
  }

  return {
    async createReport({ body, caller }) {
      // A moderator files a report for every direct hide.
      if (!isModerator(caller)) await rateLimiter.consume(RATE_LIMITS.reportsPerUser, caller.id);
      return toReport(await createReport(db, caller, { ...body, isAppeal: false }));
    },
    listModerationCases: ({ query }) => listModerationCases(context, query),
    hideReported: ({ params, body, caller }) =>
      applyAction({ action: 'hide', reportId: params.id, actorId: caller.id, note: body.note }),
    dismissReports: ({ params, caller }) =>
      applyAction({ action: 'dismiss', reportId: params.id, actorId: caller.id }),
    restoreReported: ({ params, caller }) =>
      applyAction({ action: 'restore', reportId: params.id, actorId: caller.id }),

    async setExclusive({ params: { id }, body: { exclusive } }) {
      const { rowCount } = await db
        .update(experiences)
        .set({ exclusive })
        .where(and(eq(experiences.id, id), gt(experiences.version, 0)));
      if (rowCount === 0)
        throw new RefusalError('not_found', `No published experience has the id ${id}`);
    },
  };
}
