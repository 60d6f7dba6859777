import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  publishTestExperience,
  saveTestDraft,
} from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { hideExperience, removeOwnerContent, restoreExperience } from './lifecycle';

const server = await startTestServer();
const owner = await server.createUser();
const stranger = await server.createUser();
const moderator = await server.createUser({ role: 'moderator' });
afterAll(server.close);

const hideById = (id: string) => server.db.transaction((tx) => hideExperience(tx, id, 'copyright'));
const restoreById = (id: string) => server.db.transaction((tx) => restoreExperience(tx, id));

async function getStatus(id: string) {
  return (await server.call('getExperience', { params: { id } }, moderator)).status;
}

describe('reading an experience', () => {
  async function revalidateExperience(id: string, change: () => Promise<unknown>) {
    const url = `${server.url}/experiences/${id}`;
    const etag = String((await fetch(url)).headers.get('ETag'));
    await change();
    return fetch(url, { headers: { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' } });
  }

  it('lists its stops in order', async () => {
    const { id } = await publishTestExperience(server, owner);
    const { items } = await server.call('listStops', { params: { id } });
    expect(items).toMatchObject([
      { order: 0, title: 'The fountain' },
      { order: 1, title: 'The arch' },
    ]);
  });

  it('finds nothing before it is published', async () => {
    const { id } = await saveTestDraft(server, owner);
    expect(await server.getRefusal('getExperience', { params: { id } }, moderator)).toMatchObject({
      status: 404,
    });
  });

  it('once withdrawn, is left to its owner and moderators', async () => {
    const params = await publishTestExperience(server, owner);
    await server.call('unpublishExperience', { params }, owner);
    const responses = await Promise.all(
      [null, stranger, owner, moderator].map((user) =>
        server.send('getExperience', { params }, user),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 200, 200]);
  });

  it('answers 304 while nothing has changed', async () => {
    const { id } = await publishTestExperience(server, owner);
    expect((await revalidateExperience(id, () => Promise.resolve())).status).toBe(304);
  });

  it('answers 200 after a review', async () => {
    const { id } = await publishTestExperience(server, owner);
    const saveReview = () =>
      server.call('saveReview', { params: { id }, body: { stars: 4 } }, stranger);
    expect((await revalidateExperience(id, saveReview)).status).toBe(200);
  });

  it('gives a version only for published ids', async () => {
    const published = await publishTestExperience(server, owner);
    const hidden = await publishTestExperience(server, owner);
    await hideById(hidden.id);
    const ids = [published.id, hidden.id, randomUUID()].join();
    const { items } = await server.call('listExperienceVersions', { query: { ids } });
    expect(items.map(({ version }) => version)).toEqual([1, null, null]);
  });
});

describe('the owner', () => {
  it('can publish a withdrawn experience again at the same version', async () => {
    const draft = await saveTestDraft(server, owner);
    await publishTestDraft(server, owner, draft);
    await server.call('unpublishExperience', { params: draft }, owner);
    expect(await publishTestDraft(server, owner, draft)).toMatchObject({
      status: 'published',
      version: 1,
    });
  });

  it('can repeat a deletion', async () => {
    const params = await publishTestExperience(server, owner);
    const responses = await Promise.all(
      [1, 2].map(() => server.send('deleteExperience', { params }, owner)),
    );
    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('cannot bring a hidden experience back by withdrawing, editing and publishing', async () => {
    const draft = await saveTestDraft(server, owner);
    await publishTestDraft(server, owner, draft);
    await hideById(draft.id);
    await server.call('unpublishExperience', { params: draft }, owner);
    const edited = await server.call(
      'saveDraft',
      createDraftEdit(draft, { title: 'A new title' }),
      owner,
    );
    await expect(publishTestDraft(server, owner, edited)).rejects.toThrow('experience_hidden');
    expect(await getStatus(draft.id)).toBe('hidden');
  });
});

describe('restoring a hidden experience', () => {
  it('publishes it again', async () => {
    const { id } = await publishTestExperience(server, owner);
    await hideById(id);
    await restoreById(id);
    expect(await getStatus(id)).toBe('published');
  });

  it('leaves it withdrawn if its owner withdrew it meanwhile', async () => {
    const { id } = await publishTestExperience(server, owner);
    await hideById(id);
    await server.call('unpublishExperience', { params: { id } }, owner);
    await restoreById(id);
    expect(await getStatus(id)).toBe('unpublished');
  });

  it('leaves it withdrawn if its owner left', async () => {
    const user = await server.createUser();
    const { id } = await publishTestExperience(server, user);
    await hideById(id);
    await server.db.transaction((tx) => removeOwnerContent(tx, user.id, 'unpublish'));
    await restoreById(id);
    expect(await getStatus(id)).toBe('unpublished');
  });
});
