import {
  endpoints,
  experienceSummarySchema,
  type ExperienceSummary,
  type Favourite,
} from '@cobbletale/domain';

import { createFavouriteStore, type FavouriteStore } from '@/store/favouriteStore';
import { getWriteKey, type QueuedWriteStore, type WriteOfKind } from '@/store/queuedWriteStore';

import type { OfflineDependencies } from './dependencies';
import { enqueueWrite, type WriteSender } from './writeQueue';

export type FavouriteSync = {
  store: FavouriteStore;
  setFavourite: (experience: ExperienceSummary, isFavourite: boolean) => void;
  /** Takes the account's list from the server, except where this phone has a newer change. */
  pullChanges: () => Promise<void>;
  sendWrite: WriteSender<WriteOfKind<'favourite'>>;
};

export function createFavouriteSync(
  { api, session, storage }: Pick<OfflineDependencies, 'api' | 'session' | 'storage'>,
  queueStore: QueuedWriteStore,
): FavouriteSync {
  const store = createFavouriteStore(storage, session);

  function applyServerFavourite(experienceId: string, remote: Favourite | undefined): void {
    const local = store.getState()[experienceId];
    if (!remote) {
      void store.remove(experienceId);
      return;
    }
    const summary = remote.experience ?? local?.summary;
    if (!summary) return;
    const favourite = { summary, createdAt: remote.createdAt, isWithdrawn: !remote.experience };
    if (JSON.stringify(favourite) !== JSON.stringify(local))
      void store.set(experienceId, favourite);
  }

  return {
    store,
    setFavourite(experience, isFavourite) {
      const experienceId = experience.id;
      // A guest's removal must not delete a favourite of the account that signs in later.
      if (!isFavourite && session.getState().status === 'guest') {
        void queueStore.remove(getWriteKey('favourite', experienceId));
      } else {
        void enqueueWrite(queueStore, { kind: 'favourite', experienceId, isFavourite });
      }
      if (!isFavourite) {
        void store.remove(experienceId);
        return;
      }
      void store.set(experienceId, {
        summary: experienceSummarySchema.parse(experience),
        createdAt: new Date().toISOString(),
        isWithdrawn: false,
      });
    },
    async pullChanges() {
      const favourites = store.getState();
      const queuedWrites = queueStore.getState();
      const { items } = await api.call(endpoints.listFavourites, {});
      // After a change of favourites or of account, the reply is out of date.
      if (store.getState() !== favourites) return;

      const remoteById = new Map(items.map((item) => [item.experienceId, item]));
      for (const id of new Set([...Object.keys(favourites), ...remoteById.keys()])) {
        if (!queuedWrites[getWriteKey('favourite', id)])
          applyServerFavourite(id, remoteById.get(id));
      }
    },
    sendWrite: ({ experienceId, isFavourite }) =>
      api.call(isFavourite ? endpoints.addFavourite : endpoints.removeFavourite, {
        params: { experienceId },
      }),
  };
}
