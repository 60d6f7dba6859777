import { afterAll, afterEach, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  publishTestExperience,
  saveTestDraft,
} from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { hideExperience, removeOwnerContent, restoreExperience } from '../experiences/lifecycle';
import { mapCells, searchWords } from './tables';

const server = await startTestServer();
const owner = await server.createUser();
afterEach(() => server.db.transaction((tx) => removeOwnerContent(tx, owner.id, 'delete')));
afterAll(server.close);

async function listWorldPins() {
  return (await server.call('listPins', { query: { bbox: '-180,-90,180,90', zoom: 0 } })).items;
}

async function searchIds(query?: string) {
  return (await server.call('searchExperiences', { query: { query } })).items.map(({ id }) => id);
}

describe('search and the map', () => {
  it('omit a draft', async () => {
    await saveTestDraft(server, owner);
    expect([await searchIds(), await listWorldPins()]).toEqual([[], []]);
  });

  it.each<[string, (id: string) => Promise<void>]>([
    ['withdrawn', (id) => server.call('unpublishExperience', { params: { id } }, owner)],
    ['deleted', (id) => server.call('deleteExperience', { params: { id } }, owner)],
    ['hidden', (id) => server.db.transaction((tx) => hideExperience(tx, id, 'wrong'))],
  ])('keep nothing of a %s experience', async (_status, removeExperience) => {
    await removeExperience((await publishTestExperience(server, owner)).id);
    expect(await searchIds()).toEqual([]);
    expect([await server.db.$count(searchWords), await server.db.$count(mapCells)]).toEqual([0, 0]);
  });

  it('show a restored experience', async () => {
    const { id } = await publishTestExperience(server, owner);
    await server.db.transaction((tx) => hideExperience(tx, id, 'wrong'));
    await server.db.transaction((tx) => restoreExperience(tx, id));
    expect(await searchIds('lisbon')).toEqual([id]);
    expect(await listWorldPins()).toMatchObject([{ experience: { id } }]);
  });

  it('follow a published edit', async () => {
    const draft = await saveTestDraft(server, owner);
    await publishTestDraft(server, owner, draft);
    const stops = draft.stops.map((stop) => ({ ...stop, lat: 35, lng: 135.7 }));
    const edited = await server.call(
      'saveDraft',
      createDraftEdit(draft, { city: 'Kyoto', stops }),
      owner,
    );
    await publishTestDraft(server, owner, edited);
    expect([await searchIds('lisbon'), await searchIds('kyoto')]).toEqual([[], [draft.id]]);
    expect(await listWorldPins()).toMatchObject([{ lat: 35, lng: 135.7 }]);
  });

  it('stay exact under concurrent publishing and withdrawal', async () => {
    const publishAndWithdraw = async () => {
      const params = await publishTestExperience(server, await server.createUser());
      await server.db.transaction((tx) => hideExperience(tx, params.id, 'wrong'));
    };
    const [{ id }] = await Promise.all([
      publishTestExperience(server, owner),
      ...Array.from({ length: 8 }, publishAndWithdraw),
    ]);
    expect(await listWorldPins()).toMatchObject([{ count: 1, experience: { id } }]);
    expect(await server.db.selectDistinct({ count: mapCells.startCount }).from(mapCells)).toEqual([
      { count: 1 },
    ]);
  });
});
