import { randomUUID } from 'node:crypto';

import { createEmptyProgress } from '@cobbletale/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { publishTestExperience, saveTestDraft, uploadPhoto } from '../../test/catalogue';
import { findTablesContaining } from '../../test/databaseSearch';
import { startTestServer } from '../../test/testServer';
import { TEST_PASSWORD, type TestUser } from '../../test/testUsers';

const server = await startTestServer();
afterAll(server.close);

const moderator = await server.createUser({ role: 'moderator' });

function deleteAccount(user: TestUser, experiences: 'delete' | 'unpublish') {
  return server.call('deleteAccount', { body: { password: TEST_PASSWORD, experiences } }, user);
}

function writeReview(user: TestUser, id: string, stars: number, text = '') {
  return server.call('saveReview', { params: { id }, body: { stars, text } }, user);
}

/** A moderator who has used every feature, signing each text with their name. */
async function createActiveUser() {
  const displayName = `Zelda${randomUUID().slice(0, 8)}`;
  const user = await server.createUser({
    displayName,
    role: 'moderator',
    institutionName: `${displayName} Gallery`,
  });
  const avatarUrl = await uploadPhoto(server, user);
  await server.call('updateAccount', { body: { avatarUrl } }, user);
  await server.call('requestPasswordReset', { body: { email: user.email } });
  const own = await publishTestExperience(server, user, { official: true });
  await saveTestDraft(server, user);

  const { id: experienceId } = await publishTestExperience(server, await server.createUser());
  await writeReview(moderator, experienceId, 5);
  const review = await writeReview(user, experienceId, 1, `Signed ${displayName}`);
  await server.call('addFavourite', { params: { experienceId } }, user);
  await server.call(
    'saveProgress',
    { params: { experienceId }, body: createEmptyProgress(experienceId) },
    user,
  );

  const reason = 'other';
  await server.call(
    'createReport',
    { body: { targetType: 'review', targetId: review.id, reason } },
    moderator,
  );
  await server.call(
    'createReport',
    { body: { targetType: 'experience', targetId: own.id, reason } },
    moderator,
  );
  const note = `Write to ${user.email}`;
  const { id } = await server.call(
    'createReport',
    { body: { targetType: 'experience', targetId: experienceId, reason, note } },
    user,
  );
  await server.call('dismissReports', { params: { id } }, user);
  await server.mail.waitForMail(user.email);
  return { ...user, avatarUrl, ownExperienceId: own.id, reviewedExperienceId: experienceId };
}

describe.each(['delete', 'unpublish'] as const)('deleting an account with "%s"', (mode) => {
  let user: Awaited<ReturnType<typeof createActiveUser>>;
  let tablesBefore: string[];

  function findPersonalData() {
    const { id, email, displayName } = user;
    return findTablesContaining(server.db, [id, email, displayName, displayName.toLowerCase()]);
  }

  beforeAll(async () => {
    user = await createActiveUser();
    tablesBefore = await findPersonalData();
    await deleteAccount(user, mode);
  });

  it('leaves no name, address or user id in any table', async () => {
    expect(tablesBefore).toEqual(
      expect.arrayContaining(['public.users', 'public.reports', 'pgboss.job']),
    );
    expect(await findPersonalData()).toEqual([]);
  });

  it('ends the session', async () => {
    expect((await server.send('getAccount', {}, user)).status).toBe(401);
  });

  it('stops serving the avatar', async () => {
    expect((await fetch(user.avatarUrl)).status).toBe(404);
  });

  it('recomputes the ratings of what the user reviewed', async () => {
    const experience = await server.call('getExperience', {
      params: { id: user.reviewedExperienceId },
    });
    expect(experience).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('withdraws their experiences from the public', async () => {
    expect(
      (await server.send('getExperience', { params: { id: user.ownExperienceId } })).status,
    ).toBe(404);
  });

  it('keeps their experiences only when asked to', async () => {
    const response = await server.send(
      'getExperience',
      { params: { id: user.ownExperienceId } },
      moderator,
    );
    expect(response.status).toBe(mode === 'unpublish' ? 200 : 404);
  });
});

describe('deleteAccount', () => {
  it('refuses a wrong password without ending the session', async () => {
    const user = await server.createUser();
    const body = { password: 'wrong password', experiences: 'delete' };
    expect(await server.getRefusal('deleteAccount', { body }, user)).toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
    expect((await server.call('getAccount', {}, user)).id).toBe(user.id);
  });

  it("lets users who reviewed each other's work leave concurrently", async () => {
    const users = await Promise.all(Array.from({ length: 4 }, () => server.createUser()));
    for (const owner of users) {
      const { id } = await publishTestExperience(server, owner);
      await Promise.all(
        users.filter((user) => user !== owner).map((user) => writeReview(user, id, 4)),
      );
    }
    await Promise.all(users.map((user) => deleteAccount(user, 'delete')));
    expect(
      await findTablesContaining(
        server.db,
        users.map(({ id }) => id),
      ),
    ).toEqual([]);
  });
});
