import { mergeProgress, RefusalError, type libraryEndpoints } from '@cobbletale/domain';

import { findPublishedExperience, type ExperienceView } from '../experienceViews';
import type { FakeHandlers } from '../fakeContext';
import { createTimestamp, findById, type FakeState } from '../fakeState';
import { toList } from '../lists';

/** Accepts withdrawn and deleted experiences, whose downloads keep syncing. */
function assertWasPublished(state: FakeState, id: string): void {
  if (findById(state.experiences, id)?.published || state.deletedExperienceIds.includes(id)) return;
  throw new RefusalError('not_found', `The experience ${id} was never published`);
}

function addExperience<Item extends { experienceId: string }>(
  state: FakeState,
  item: Item,
): Item & { experience: ExperienceView | null } {
  return { ...item, experience: findPublishedExperience(state, item.experienceId) };
}

export const libraryHandlers: FakeHandlers<typeof libraryEndpoints> = {
  listFavourites: ({ state, caller }) =>
    toList(
      state.favourites
        .filter(({ userId }) => userId === caller.id)
        .reverse()
        .map((favourite) => addExperience(state, favourite)),
    ),

  addFavourite({ state, caller, params: { experienceId } }) {
    assertWasPublished(state, experienceId);
    const isStored = state.favourites.some(
      (favourite) => favourite.userId === caller.id && favourite.experienceId === experienceId,
    );
    if (isStored) return;
    state.favourites.push({ userId: caller.id, experienceId, createdAt: createTimestamp() });
  },

  removeFavourite({ state, caller, params: { experienceId } }) {
    state.favourites = state.favourites.filter(
      (favourite) => favourite.userId !== caller.id || favourite.experienceId !== experienceId,
    );
  },

  listProgress: ({ state, caller }) =>
    toList(
      state.progress
        .filter(({ userId }) => userId === caller.id)
        .reverse()
        .map(({ progress }) => addExperience(state, progress)),
    ),

  saveProgress({ state, caller, params: { experienceId }, body }) {
    assertWasPublished(state, experienceId);
    const incoming = { ...body, experienceId };
    const stored = state.progress.find(
      ({ userId, progress }) => userId === caller.id && progress.experienceId === experienceId,
    );
    const progress = mergeProgress(stored?.progress ?? incoming, incoming);
    state.progress = state.progress.filter((record) => record !== stored);
    state.progress.push({ userId: caller.id, progress });
    return progress;
  },
};
