import type { experienceEndpoints } from '@cobbletale/domain';
import { and, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { getViewableExperience } from './publishedVersions';
import { experiences, isPublished } from './tables';

export function createExperienceHandlers(
  context: ServerContext,
): Handlers<typeof experienceEndpoints> {
  return {
    async listExperienceVersions({ query: { ids } }) {
      const rows = await context.db
        .select({ id: experiences.id, version: experiences.version })
        .from(experiences)
        .where(and(isPublished, inArray(experiences.id, ids)));
      const versionById = new Map(rows.map(({ id, version }) => [id, version]));
      return {
        items: ids.map((id) => ({ id, version: versionById.get(id) ?? null })),
        nextCursor: null,
      };
    },

    getExperience: ({ params, caller }) => getViewableExperience(context, caller, params.id),

    async listStops({ params, caller }) {
      const { stops } = await getViewableExperience(context, caller, params.id);
      return { items: stops, nextCursor: null };
    },
  };
}
