import type { AppLanguage, User } from '@cobbletale/domain';
import { focusManager } from '@tanstack/react-query';
import { describe, expect, it } from 'vitest';

import {
  createAccountHarness,
  createRefusal,
  TOKEN,
  USER,
} from '../../test/account/accountHarness';
import { createProfile } from './profile';

async function createProfileHarness(deviceLanguage: AppLanguage = 'en') {
  const harness = await createAccountHarness();
  const serverUser: User = { ...USER };
  harness.send.mockImplementation(async ({ method, body }) => {
    if (method === 'POST' || method === 'DELETE') return { status: 204, body: '' };
    if (method === 'PATCH') Object.assign(serverUser, JSON.parse(body!));
    return { status: 200, body: JSON.stringify(serverUser) };
  });
  const profile = createProfile({ ...harness, getDeviceLanguage: () => deviceLanguage });
  return { ...harness, profile, serverUser };
}

describe('profile sync', () => {
  it('learns of a verification elsewhere when the app returns to the foreground', async () => {
    const { profile, session, serverUser } = await createProfileHarness();
    profile.startSync();
    await expect.poll(() => session.getState().user).not.toBe(USER);
    serverUser.emailVerified = true;

    focusManager.setFocused(true);
    await expect.poll(() => session.getState().user?.emailVerified).toBe(true);
  });

  it("sends the device's language for mails", async () => {
    const { profile, serverUser } = await createProfileHarness('es');
    await profile.refreshUser();
    expect(serverUser.language).toBe('es');
  });

  it('sends a language that was chosen offline after reconnecting', async () => {
    const { profile, settings, connectivity, send, serverUser } = await createProfileHarness();
    send.mockRejectedValueOnce(new Error('No connection'));
    await settings.update({ language: 'fr' });
    profile.startSync();
    await expect.poll(() => connectivity.getState().isOnline).toBe(false);

    connectivity.setOnline(true);
    await expect.poll(() => serverUser.language).toBe('fr');
  });

  it('never lets a slow read overwrite a later change', async () => {
    const { profile, session, send, serverUser } = await createProfileHarness();
    send.mockImplementationOnce(async () => {
      await expect.poll(() => serverUser.displayName).toBe('Robin Vale');
      return { status: 200, body: JSON.stringify(USER) };
    });
    const slowRead = profile.refreshUser();
    await expect.poll(() => send.mock.calls).toHaveLength(1);

    await Promise.all([slowRead, profile.update({ displayName: 'Robin Vale' })]);
    expect(session.getState().user?.displayName).toBe('Robin Vale');
  });

  it('makes no request for a guest', async () => {
    const { profile, session, send } = await createProfileHarness();
    await session.end();
    await profile.refreshUser();
    expect(send).not.toHaveBeenCalled();
  });
});

describe('signOut', () => {
  it('ends the session on the server', async () => {
    const { profile, send } = await createProfileHarness();
    await profile.signOut();
    expect(send.mock.lastCall?.[0]).toMatchObject({
      url: '/auth/signout',
      headers: { Authorization: `Bearer ${TOKEN}` },
    });
  });

  it('signs out while the server does not answer', async () => {
    const { profile, session, send } = await createProfileHarness();
    send.mockReturnValue(new Promise(() => undefined));
    await profile.signOut();
    expect(session.getState().status).toBe('guest');
  });
});

describe('deleteAccount', () => {
  const request = { password: 'correct horse', experiences: 'delete' } as const;

  it("erases the account's records from the phone", async () => {
    const { profile, session } = await createProfileHarness();
    const erasedIds: string[] = [];
    session.onAccountErased((userId) => erasedIds.push(userId));
    await profile.deleteAccount(request);
    expect(erasedIds).toEqual([USER.id]);
  });

  it('keeps the session when the server refuses', async () => {
    const { profile, session, send } = await createProfileHarness();
    send.mockResolvedValue(createRefusal('wrong_password'));
    await expect(profile.deleteAccount(request)).rejects.toMatchObject({ code: 'wrong_password' });
    expect(session.getState().status).toBe('signed_in');
  });
});
