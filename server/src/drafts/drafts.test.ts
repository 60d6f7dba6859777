import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  saveTestDraft,
  uploadAudio,
  uploadPhoto,
} from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { experiences } from '../experiences/tables';
import { MAX_EXPERIENCES_PER_ACCOUNT } from './saveDraft';

const server = await startTestServer();
const owner = await server.createUser();
const moderator = await server.createUser({ role: 'moderator' });
afterAll(server.close);

function createFirstSave() {
  return {
    params: { id: randomUUID() },
    body: { type: 'route' as const, revision: 0, writeId: randomUUID() },
  };
}

describe('saving a draft', () => {
  it('accepts one that has only a type', async () => {
    expect(await server.call('saveDraft', createFirstSave(), owner)).toMatchObject({
      revision: 1,
      title: '',
      stops: [],
    });
  });

  it('stores what it replies with', async () => {
    const draft = await saveTestDraft(server, owner, { description: 'Quotes " \' \\ and 東京 🙂' });
    expect(await server.call('getDraft', { params: draft }, owner)).toEqual(draft);
  });

  it('uses the measured audio length, not the sent one', async () => {
    const draft = await saveTestDraft(server, owner);
    const stops = draft.stops.map((stop) => ({ ...stop, audioSec: 999 }));
    const saved = await server.call('saveDraft', createDraftEdit(draft, { stops }), owner);
    expect(saved.stops.map(({ audioSec }) => audioSec)).toEqual([6, 6]);
  });

  it('returns the first result for a repeated writeId', async () => {
    const save = createFirstSave();
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => server.call('saveDraft', save, owner)),
    );
    expect(repeats).toEqual([first, first]);
  });

  it('accepts only one of several edits of one revision', async () => {
    const draft = await saveTestDraft(server, owner);
    const responses = await Promise.all(
      ['Phone', 'Tablet', 'Spare'].map((title) =>
        server.send('saveDraft', createDraftEdit(draft, { title }), owner),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('never recreates a deleted id', async () => {
    const save = createFirstSave();
    await server.call('saveDraft', save, owner);
    await server.call('deleteExperience', { params: save.params }, owner);
    expect(await server.getRefusal('saveDraft', save, owner)).toMatchObject({
      code: 'experience_deleted',
    });
  });

  it("lists each URL that is another user's, of the wrong kind or unknown", async () => {
    const draft = await saveTestDraft(server, owner);
    const coverUrl = await uploadPhoto(server, moderator);
    const photoUrls = [
      await uploadAudio(server, owner),
      `${server.url}/media/${'0'.repeat(32)}.webp`,
      'photo.jpg',
    ];
    const edit = createDraftEdit(draft, { coverUrl, stops: [{ id: randomUUID(), photoUrls }] });
    const { code, details } = await server.getRefusal('saveDraft', edit, owner);
    expect(code).toBe('media_missing');
    expect(details?.map(({ value }) => value)).toEqual([coverUrl, ...photoUrls]);
  });

  it("stops at the account's limit", async () => {
    const user = await server.createUser();
    await server.db.insert(experiences).values(
      Array.from({ length: MAX_EXPERIENCES_PER_ACCOUNT }, () => ({
        id: randomUUID(),
        ownerId: user.id,
        type: 'route' as const,
      })),
    );
    expect(await server.getRefusal('saveDraft', createFirstSave(), user)).toMatchObject({
      code: 'quota_exceeded',
    });
  });
});

describe('a user who is not the owner, even a moderator,', () => {
  it.each([
    'getDraft',
    'saveDraft',
    'publishExperience',
    'unpublishExperience',
    'deleteExperience',
  ] as const)('gets 404 from %s', async (name) => {
    const draft = await saveTestDraft(server, owner);
    await publishTestDraft(server, owner, draft);
    const input = name === 'getDraft' ? { params: draft } : createDraftEdit(draft);
    expect(await server.getRefusal(name, input, moderator)).toMatchObject({ status: 404 });
  });
});

describe('My creations', () => {
  it("lists the caller's own, last edited first", async () => {
    const user = await server.createUser();
    const first = await saveTestDraft(server, user, { title: 'First' });
    await saveTestDraft(server, user, { title: 'Second' });
    await server.call('saveDraft', createDraftEdit(first, { title: 'First, edited' }), user);
    const { items } = await server.call('listCreations', {}, user);
    expect(items.map(({ title }) => title)).toEqual(['First, edited', 'Second']);
  });

  it.each([
    ['A test walk', false],
    ['A new title', true],
  ])(
    'after saving the title "%s" has hasUnpublishedChanges %s',
    async (title, hasUnpublishedChanges) => {
      const user = await server.createUser();
      const draft = await saveTestDraft(server, user, { title: 'A test walk' });
      await publishTestDraft(server, user, draft);
      await server.call('saveDraft', createDraftEdit(draft, { title }), user);
      const { items } = await server.call('listCreations', {}, user);
      expect(items).toMatchObject([{ status: 'published', revision: 2, hasUnpublishedChanges }]);
    },
  );
});
