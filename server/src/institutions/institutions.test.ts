import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import type { TestUserOptions } from '../../test/testUsers';

const body = { name: 'Tile Museum', kind: 'museum', city: 'Lisbon' } as const;

const server = await startTestServer();
afterAll(server.close);

const moderator = await server.createUser({ role: 'moderator' });

async function createRequest(options?: TestUserOptions) {
  const user = await server.createUser(options);
  const institution = await server.call('requestInstitution', { body }, user);
  return { user, institution, params: { id: institution.id } };
}

describe('an institution request', () => {
  it("waits in the moderators' list and grants nothing yet", async () => {
    const { user, institution } = await createRequest();
    const { items } = await server.call(
      'listInstitutions',
      { query: { scope: 'waiting' } },
      moderator,
    );
    expect(items).toContainEqual({ ...institution, state: 'waiting', verified: false });
    expect(await server.call('getAccount', {}, user)).toMatchObject({
      role: 'listener',
      institutionId: null,
    });
  });

  it('is not listed to other users', async () => {
    await createRequest();
    const stranger = await server.createUser();
    expect((await server.call('listInstitutions', { query: {} }, stranger)).items).toEqual([]);
    expect(
      await server.getRefusal('listInstitutions', { query: { scope: 'waiting' } }, stranger),
    ).toMatchObject({ status: 403 });
  });

  it('is safe to repeat', async () => {
    const { user, institution } = await createRequest();
    expect(await server.call('requestInstitution', { body }, user)).toEqual(institution);
  });

  it('blocks a different request while it waits', async () => {
    const { user } = await createRequest();
    const refusal = await server.getRefusal(
      'requestInstitution',
      { body: { ...body, name: 'Coach Museum' } },
      user,
    );
    expect(refusal).toMatchObject({ status: 409, code: 'institution_already_requested' });
  });

  it('can be made again after a decline', async () => {
    const { user, params } = await createRequest();
    await server.call('declineInstitution', { params }, moderator);
    await server.call('requestInstitution', { body }, user);
    const { items } = await server.call('listInstitutions', { query: {} }, user);
    expect(items.map(({ state }) => state)).toEqual(['waiting', 'declined']);
  });

  it('cannot be decided both ways', async () => {
    const { params } = await createRequest();
    await server.call('declineInstitution', { params }, moderator);
    expect(await server.getRefusal('verifyInstitution', { params }, moderator)).toMatchObject({
      status: 409,
    });
  });
});

describe('verifying an institution', () => {
  it.each([
    ['listener', 'institution'],
    ['moderator', 'moderator'],
  ] as const)('leaves a %s with the role %s', async (role, expectedRole) => {
    const { user, params } = await createRequest({ role });
    await server.call('verifyInstitution', { params }, moderator);
    expect(await server.call('getAccount', {}, user)).toMatchObject({
      role: expectedRole,
      institutionId: params.id,
    });
  });

  it("lets its staff publish as official, under the institution's name", async () => {
    const { user, params } = await createRequest();
    await server.call('verifyInstitution', { params }, moderator);
    const experience = await publishTestExperience(server, user, { official: true });
    expect(experience).toMatchObject({ official: true, creatorName: 'Tile Museum' });
  });
});
