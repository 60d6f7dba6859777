import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience, uploadAudio, uploadPhoto } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { grantModerator, revokeModerator } from './staffRoles';

const server = await startTestServer();
afterAll(server.close);

describe('updateAccount', () => {
  it('changes only the given fields', async () => {
    const user = await server.createUser({ language: 'es' });
    const avatarUrl = await uploadPhoto(server, user);
    await server.call('updateAccount', { body: { avatarUrl } }, user);
    await server.call('updateAccount', { body: { displayName: '  Zoë ' } }, user);
    expect(await server.call('getAccount', {}, user)).toMatchObject({
      displayName: 'Zoë',
      avatarUrl,
      language: 'es',
    });
  });

  it('removes the avatar', async () => {
    const user = await server.createUser();
    await server.call(
      'updateAccount',
      { body: { avatarUrl: await uploadPhoto(server, user) } },
      user,
    );
    expect(
      (await server.call('updateAccount', { body: { avatarUrl: null } }, user)).avatarUrl,
    ).toBeNull();
  });

  it('ignores fields that only the server sets', async () => {
    const user = await server.createUser({ emailVerified: false });
    await server.send('updateAccount', { body: { role: 'moderator', emailVerified: true } }, user);
    expect(await server.call('getAccount', {}, user)).toMatchObject({
      role: 'listener',
      emailVerified: false,
    });
  });

  it("refuses an avatar that is not the caller's own photo", async () => {
    const user = await server.createUser();
    const avatarUrls = [
      await uploadPhoto(server, await server.createUser()),
      await uploadAudio(server, user),
      'https://example.com/tracker.webp',
    ];
    for (const avatarUrl of avatarUrls) {
      expect(await server.getRefusal('updateAccount', { body: { avatarUrl } }, user)).toMatchObject(
        { code: 'media_missing' },
      );
    }
  });
});

describe('the moderator role', () => {
  it('is granted by address, in any letter case, to sessions already open', async () => {
    const user = await server.createUser();
    await grantModerator(server.db, ` ${user.email.toUpperCase()}`);
    expect((await server.call('getAccount', {}, user)).role).toBe('moderator');
  });

  it('is not granted to an unverified account', async () => {
    const { email } = await server.createUser({ emailVerified: false });
    await expect(grantModerator(server.db, email)).rejects.toThrow('must verify');
  });

  it('is not granted to an unknown address', async () => {
    await expect(grantModerator(server.db, 'nobody@example.com')).rejects.toThrow('No account');
  });

  it('is revoked to the role that the user has earned', async () => {
    const user = await server.createUser({ role: 'moderator' });
    await publishTestExperience(server, user);
    await revokeModerator(server.db, user.email);
    expect((await server.call('getAccount', {}, user)).role).toBe('creator');
  });
});
