import {
  isModerator,
  RefusalError,
  type Endpoints,
  type reportEndpoints,
} from '@cobbletale/domain';
import { and, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { experiences } from '../experiences/tables';
import type { Handler, Handlers } from '../http/handlers';
import { RATE_LIMITS } from '../rateLimits/limits';
import { createReport } from './createReport';
import { moderateReport } from './moderate';
import { listModerationCases, toReport } from './moderationCases';
import type { ModerationAction } from './tables';

export function createReportHandlers(context: ServerContext): Handlers<typeof reportEndpoints> {
  const { db, rateLimiter } = context;

  function createActionHandler(action: ModerationAction): Handler<Endpoints['hideReported']> {
    return ({ params, caller }) =>
      db.transaction((tx) => moderateReport(tx, caller.id, action, params.id));
  }

  return {
    async createReport({ body, caller }) {
      // A moderator files a report for every direct hide.
      if (!isModerator(caller)) await rateLimiter.consume(RATE_LIMITS.reportsPerUser, caller.id);
      return toReport(await createReport(db, caller, body));
    },
    listModerationCases: ({ query }) => listModerationCases(context, query),
    hideReported: createActionHandler('hide'),
    dismissReports: createActionHandler('dismiss'),
    restoreReported: createActionHandler('restore'),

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
