import { randomUUID } from 'node:crypto';

import { createEmptyProgress, type Progress } from '@cobbletale/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience, saveTestDraft } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import type { TestUser } from '../../test/testUsers';

const server = await startTestServer();
afterAll(server.close);

const owner = await server.createUser();
const walk = await publishTestExperience(server, owner, { title: 'Old town' });
const params = { experienceId: walk.id };

function saveProgress(user: TestUser, fields: Partial<Progress>, experienceId = walk.id) {
  const body = { ...createEmptyProgress(experienceId), ...fields };
  return server.call('saveProgress', { params: { experienceId }, body }, user);
}

function generateIds(idCount: number) {
  return Array.from({ length: idCount }, () => randomUUID()).sort();
}

describe('favourites', () => {
  it('lists a repeated favourite once, with its summary', async () => {
    const user = await server.createUser();
    await server.call('addFavourite', { params }, user);
    await server.call('addFavourite', { params }, user);
    expect((await server.call('listFavourites', {}, user)).items).toMatchObject([
      { experience: { title: 'Old town' } },
    ]);
  });

  it("removes only the caller's favourite", async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    await server.call('addFavourite', { params }, user);
    await server.call('addFavourite', { params }, otherUser);
    await server.call('removeFavourite', { params }, user);
    expect((await server.call('listFavourites', {}, user)).items).toHaveLength(0);
    expect((await server.call('listFavourites', {}, otherUser)).items).toHaveLength(1);
  });

  it('keeps an unpublished favourite but withholds its summary', async () => {
    const user = await server.createUser();
    const { id } = await publishTestExperience(server, owner);
    await server.call('addFavourite', { params: { experienceId: id } }, user);
    await server.call('unpublishExperience', { params: { id } }, owner);
    expect((await server.call('listFavourites', {}, user)).items).toMatchObject([
      { experienceId: id, experience: null },
    ]);
  });

  it("does not reveal another user's draft", async () => {
    const { id } = await saveTestDraft(server, owner);
    const refusal = await server.getRefusal(
      'addFavourite',
      { params: { experienceId: id } },
      await server.createUser(),
    );
    expect(refusal.status).toBe(404);
  });
});

describe('progress', () => {
  it('keeps the newer position when an older device syncs late', async () => {
    const user = await server.createUser();
    await saveProgress(user, { positionSec: 90, stamp: 2 });
    expect(await saveProgress(user, { positionSec: 10, stamp: 1 })).toMatchObject({
      positionSec: 90,
    });
  });

  it('does not let an older device undo "Walk again"', async () => {
    const user = await server.createUser();
    await saveProgress(user, { round: 1, stamp: 1 });
    const merged = await saveProgress(user, { completedStopIds: generateIds(2), stamp: 9 });
    expect(merged).toMatchObject({ round: 1, completedStopIds: [] });
  });

  it('unites the completed stops of concurrent first writes', async () => {
    const user = await server.createUser();
    const stopIds = generateIds(20);
    await Promise.all(stopIds.map((id) => saveProgress(user, { completedStopIds: [id] })));
    expect((await server.call('listProgress', {}, user)).items).toMatchObject([
      { completedStopIds: stopIds },
    ]);
  });

  it('fits a position and a tick for each of 999 stops', async () => {
    const completedStopIds = generateIds(999);
    const positions = Object.fromEntries(completedStopIds.map((id) => [id, 1200]));
    const saved = await saveProgress(await server.createUser(), { completedStopIds, positions });
    expect(saved).toMatchObject({ completedStopIds, positions });
  });

  it('refuses to grow without bound, and keeps what it has', async () => {
    const user = await server.createUser();
    const { completedStopIds } = await saveProgress(user, { completedStopIds: generateIds(3000) });
    await expect(saveProgress(user, { completedStopIds: generateIds(3000) })).rejects.toThrow(
      'too_big',
    );
    expect((await server.call('listProgress', {}, user)).items).toMatchObject([
      { completedStopIds },
    ]);
  });

  it('keeps syncing for a downloaded experience that was deleted', async () => {
    const user = await server.createUser();
    const { id } = await publishTestExperience(server, owner);
    await server.call('deleteExperience', { params: { id } }, owner);
    await saveProgress(user, { positionSec: 30 }, id);
    expect((await server.call('listProgress', {}, user)).items).toMatchObject([
      { positionSec: 30, experience: null },
    ]);
  });
});
