import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { createMuseumGuide } from '../../test/museumGuides';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(server.close);

const owner = await server.createUser();

async function publishGuide() {
  const { id } = await publishTestExperience(server, owner, createMuseumGuide([12, 4]));
  const openPage = async (path: string, init?: RequestInit) =>
    (await fetch(`${server.url}/e/${id}${path}`, init)).text();
  const listStopCounts = async () =>
    (await server.call('getListeningCounts', { params: { id } }, owner)).stops;
  return { id, openPage, listStopCounts };
}

describe('page openings', () => {
  it('are counted for each stop, from a label or the number box', async () => {
    const { openPage, listStopCounts } = await publishGuide();
    for (const path of ['/12', '/12', '?number=4', '', '/99']) await openPage(path);
    expect(await listStopCounts()).toMatchObject([
      { labelNumber: 4, openedCount: 1, heardCount: 0 },
      { labelNumber: 12, openedCount: 2, heardCount: 0 },
    ]);
  });

  it('add up across batches', async () => {
    const { openPage, listStopCounts } = await publishGuide();
    await openPage('/4');
    await server.context.pageOpenings.flush();
    await openPage('/4');
    expect((await listStopCounts())[0]?.openedCount).toBe(2);
  });

  it.each<[string, RequestInit]>([
    ['a HEAD request', { method: 'HEAD' }],
    ['a link preview', { headers: { 'User-Agent': 'facebookexternalhit/1.1' } }],
    ['a prefetch', { headers: { 'Sec-Purpose': 'prefetch' } }],
  ])('leave out %s', async (_name, init) => {
    const { openPage, listStopCounts } = await publishGuide();
    await openPage('/4', init);
    expect((await listStopCounts())[0]?.openedCount).toBe(0);
  });

  it('survive the deletion of another experience in their batch', async () => {
    const [kept, deleted] = [await publishGuide(), await publishGuide()];
    await Promise.all([kept.openPage('/4'), deleted.openPage('/4')]);
    await server.call('deleteExperience', { params: { id: deleted.id } }, owner);
    expect((await kept.listStopCounts())[0]?.openedCount).toBe(1);
  });
});
