import { RefusalError, type ExperienceSummary, type libraryEndpoints } from '@cobbletale/domain';
import { and, desc, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { listPublishedSummaries } from '../experiences/summaries';
import { deletedExperiences, experiences } from '../experiences/tables';
import type { Handlers } from '../http/handlers';
import { storeProgress } from './storeProgress';
import { favourites, progressRecords } from './tables';

/** Accepts withdrawn and deleted experiences too: their downloads stay playable and keep syncing. */
async function assertWasPublished(db: Database, id: string): Promise<void> {
  const matches = await db
    .select({ id: experiences.id })
    .from(experiences)
    .where(and(eq(experiences.id, id), gt(experiences.version, 0)))
    .unionAll(
      db
        .select({ id: deletedExperiences.id })
        .from(deletedExperiences)
        .where(eq(deletedExperiences.id, id)),
    );
  if (matches.length === 0)
    throw new RefusalError('not_found', `No published experience has the id ${id}`);
}

async function listWithExperiences<Item extends { experienceId: string }>(
  context: ServerContext,
  items: Item[],
): Promise<{ items: (Item & { experience: ExperienceSummary | null })[]; nextCursor: null }> {
  const summaries = await listPublishedSummaries(
    context,
    items.map((item) => item.experienceId),
  );
  return {
    items: items.map((item) => ({ ...item, experience: summaries.get(item.experienceId) ?? null })),
    nextCursor: null,
  };
}

export function createLibraryHandlers(context: ServerContext): Handlers<typeof libraryEndpoints> {
  const { db } = context;
  return {
    async listFavourites({ caller }) {
      const rows = await db
        .select()
        .from(favourites)
        .where(eq(favourites.userId, caller.id))
        .orderBy(desc(favourites.createdAt));
      return listWithExperiences(
        context,
        rows.map((row) => ({
          experienceId: row.experienceId,
          createdAt: row.createdAt.toISOString(),
        })),
      );
    },

    async addFavourite({ params: { experienceId }, caller }) {
      await assertWasPublished(db, experienceId);
      await db.insert(favourites).values({ userId: caller.id, experienceId }).onConflictDoNothing();
    },

    async removeFavourite({ params: { experienceId }, caller }) {
      await db
        .delete(favourites)
        .where(and(eq(favourites.userId, caller.id), eq(favourites.experienceId, experienceId)));
    },

    async listProgress({ caller }) {
      const rows = await db
        .select()
        .from(progressRecords)
        .where(eq(progressRecords.userId, caller.id))
        .orderBy(desc(progressRecords.updatedAt));
      return listWithExperiences(
        context,
        rows.map((row) => row.progress),
      );
    },

    async saveProgress({ params: { experienceId }, body, caller }) {
      await assertWasPublished(db, experienceId);
      return storeProgress(db, caller.id, { ...body, experienceId });
    },
  };
}
