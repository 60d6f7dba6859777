import { randomUUID } from 'node:crypto';

import { createEmptyProgress, type Progress } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import type { ContractClient } from './contractClient';
import { expectRefusal, it } from './contractContext';
import { publishSample } from './sampleContent';

function saveProgress(user: ContractClient, experienceId: string, fields: Partial<Progress>) {
  const body = { ...createEmptyProgress(experienceId), ...fields };
  return user.call('saveProgress', { params: { experienceId }, body });
}

async function listFavouritesOf(user: ContractClient, experienceId: string) {
  const { items } = await user.call('listFavourites', {});
  return items.filter((item) => item.experienceId === experienceId);
}

export function describeLibrary() {
  describe('favourites', () => {
    it('stores a repeated favourite once', async ({ owner, listener }) => {
      const { id } = await publishSample(owner);
      await listener.call('addFavourite', { params: { experienceId: id } });
      await listener.call('addFavourite', { params: { experienceId: id } });
      expect(await listFavouritesOf(listener, id)).toMatchObject([{ experience: { id } }]);
    });

    it("removes only the caller's favourite", async ({ owner, listener }) => {
      const params = { experienceId: (await publishSample(owner)).id };
      await owner.call('addFavourite', { params });
      await listener.call('addFavourite', { params });
      await listener.call('removeFavourite', { params });

      expect(await listFavouritesOf(listener, params.experienceId)).toHaveLength(0);
      expect(await listFavouritesOf(owner, params.experienceId)).toHaveLength(1);
    });

    it('refuses an unknown experience', async ({ listener }) => {
      const params = { experienceId: randomUUID() };
      await expectRefusal(listener.call('addFavourite', { params }), 'not_found');
    });
  });

  describe('progress', () => {
    it('merges an older write into the record', async ({ owner, listener }) => {
      const { id, stops } = await publishSample(owner);
      const stopIds = stops.map((stop) => stop.id).sort();
      const newer = { stamp: 2, positionSec: 20, completedStopIds: stopIds.slice(0, 1) };
      const older = { stamp: 1, positionSec: 10, completedStopIds: stopIds.slice(1) };
      await saveProgress(listener, id, newer);

      expect(await saveProgress(listener, id, older)).toMatchObject({
        ...newer,
        completedStopIds: stopIds,
      });
    });

    it('keeps syncing for a deleted experience', async ({ owner, listener }) => {
      const { id } = await publishSample(owner);
      await owner.call('deleteExperience', { params: { id } });
      const progress = await saveProgress(listener, id, { stamp: 1 });

      const { items } = await listener.call('listProgress', {});
      expect(items).toContainEqual({ ...progress, experience: null });
    });
  });
}
