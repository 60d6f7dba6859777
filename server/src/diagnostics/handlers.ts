import {
  getLabelNumber,
  RefusalError,
  sortByLabelNumber,
  type diagnosticEndpoints,
} from '@cobbletale/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { listPublishedStops } from '../experiences/publishedVersions';
import { experiences } from '../experiences/tables';
import type { Handlers } from '../http/handlers';
import { getClientNetwork } from '../rateLimits/clientNetwork';
import { RATE_LIMITS } from '../rateLimits/limits';
import { getOpeningCounterName } from './pageOpenings';
import { recordEvents } from './recordEvents';
import { listeningCounts } from './tables';

export function createDiagnosticHandlers({
  db,
  pageOpenings,
  rateLimiter,
}: ServerContext): Handlers<typeof diagnosticEndpoints> {
  return {
    async sendDiagnostics({ body, request }) {
      await rateLimiter.consume(RATE_LIMITS.diagnosticsPerNetwork, getClientNetwork(request));
      await recordEvents(db, body.events);
    },

    async getListeningCounts({ params: { id }, caller }) {
      const isOwn = and(eq(experiences.id, id), eq(experiences.ownerId, caller.id));
      if ((await db.$count(experiences, isOwn)) === 0) {
        throw new RefusalError('not_found', `The caller owns no experience ${id}`);
      }
      await pageOpenings.flush();
      const rows = await db
        .select()
        .from(listeningCounts)
        .where(eq(listeningCounts.experienceId, id));
      const counts = new Map(rows.map(({ counter, count }) => [counter, count]));
      const publishedStops = await listPublishedStops(db, id);
      return {
        startedCount: counts.get('started') ?? 0,
        finishedCount: counts.get('finished') ?? 0,
        stops: sortByLabelNumber(publishedStops).map((stop) => ({
          stopId: stop.id,
          labelNumber: getLabelNumber(stop),
          title: stop.title,
          heardCount: counts.get(stop.id) ?? 0,
          openedCount: counts.get(getOpeningCounterName(stop.id)) ?? 0,
        })),
      };
    },

    async getHealth() {
      await db.execute(sql`SELECT 1`);
      return { status: 'ok' };
    },
  };
}
