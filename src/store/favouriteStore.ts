import { dateTimeSchema, experienceSummarySchema } from '@cobbletale/domain';
import { z } from 'zod';

import { createAccountCollection, type AccountCollection } from './accountCollection';
import type { RecordStorage } from './recordStorage';
import type { SessionStore } from './sessionStore';

const storedFavouriteSchema = z.object({
  summary: experienceSummarySchema,
  createdAt: dateTimeSchema,
  isWithdrawn: z.boolean(),
});
export type StoredFavourite = z.infer<typeof storedFavouriteSchema>;

/** Favourites by experience id. */
export type FavouriteStore = AccountCollection<StoredFavourite>;

export function createFavouriteStore(
  storage: RecordStorage,
  session: SessionStore,
): FavouriteStore {
  return createAccountCollection({
    storage,
    session,
    format: { name: 'favourite', version: 1, schema: storedFavouriteSchema },
  });
}
