import type { draftEndpoints } from '@cobbletale/domain';

import type { ServerContext } from '../context';
import {
  deleteExperiences,
  isExperienceDeleted,
  lockExperience,
  moveExperience,
} from '../experiences/lifecycle';
import { getViewableExperience } from '../experiences/publishedVersions';
import type { Handlers } from '../http/handlers';
import { RATE_LIMITS } from '../rateLimits/limits';
import { assertOwner, getOwnDraft, listCreations, toDraft } from './ownDrafts';
import { appealDraft, publishDraft } from './publishDraft';
import { saveDraft } from './saveDraft';

export function createDraftHandlers(context: ServerContext): Handlers<typeof draftEndpoints> {
  const { db, publicUrl, rateLimiter } = context;
  return {
    async listCreations({ caller }) {
      return { items: await listCreations(context, caller), nextCursor: null };
    },

    async getDraft({ params, caller }) {
      return toDraft(publicUrl, await getOwnDraft(db, caller, params.id));
    },

    async saveDraft({ params, body, caller }) {
      return toDraft(
        publicUrl,
        await db.transaction((tx) => saveDraft(tx, caller, params.id, body)),
      );
    },

    async publishExperience({ params, body, caller }) {
      await db.transaction((tx) => publishDraft(tx, caller, { ...params, ...body }));
      return getViewableExperience(context, caller, params.id);
    },

    async appealExperience({ params, body, caller }) {
      await rateLimiter.consume(RATE_LIMITS.reportsPerUser, caller.id);
      await db.transaction((tx) => appealDraft(tx, caller, { ...params, ...body }));
    },

    unpublishExperience: ({ params, caller }) =>
      db.transaction(async (tx) => {
        const experience = await lockExperience(tx, params.id);
        assertOwner(caller, experience);
        await moveExperience(tx, experience, { kind: 'unpublish' });
      }),

    deleteExperience: ({ params, caller }) =>
      db.transaction(async (tx) => {
        const experience = await lockExperience(tx, params.id);
        if (await isExperienceDeleted(tx, params.id)) return;
        assertOwner(caller, experience);
        await deleteExperiences(tx, [experience.id]);
      }),
  };
}
