import type { searchEndpoints } from '@cobbletale/domain';

import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { searchPlaces } from '../places/searchPlaces';
import { listPins } from './listPins';
import { searchExperiences } from './searchExperiences';

export function createSearchHandlers(context: ServerContext): Handlers<typeof searchEndpoints> {
  return {
    searchExperiences: ({ query }) => searchExperiences(context, query),

    async listPins({ query }) {
      return { items: await listPins(context, query), nextCursor: null };
    },

    async searchPlaces({ query }) {
      return { items: await searchPlaces(context.db, query.q), nextCursor: null };
    },
  };
}
