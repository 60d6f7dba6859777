import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectRefusal, it, PASSWORD } from './contractContext';
import { getSampleMedia, publishSample, saveReview } from './sampleContent';

export function describeAccounts() {
  describe('sessions', () => {
    it('signs up an unverified listener', async ({ listener }) => {
      expect(await listener.call('getAccount', {})).toMatchObject({
        displayName: 'Leo',
        emailVerified: false,
        role: 'listener',
        institutionId: null,
      });
    });

    it('names each invalid sign-up field', async ({ guest }) => {
      const body = { email: 'ana', password: 'short', displayName: 'Ana' };
      await expectRefusal(guest.call('signUp', { body }), 'invalid_input', [
        { field: 'email', code: 'invalid_email' },
        { field: 'password', code: 'too_short', limit: 8 },
      ]);
    });

    it('refuses a taken address in any case', async ({ guest, listener }) => {
      const body = { email: listener.email.toUpperCase(), password: PASSWORD, displayName: 'Ana' };
      await expectRefusal(guest.call('signUp', { body }), 'email_taken');
    });

    it('refuses a wrong password', async ({ guest, listener }) => {
      const body = { email: listener.email, password: 'incorrect' };
      await expectRefusal(guest.call('signIn', { body }), 'invalid_credentials');
    });

    it('ends only the session that signs out', async ({ guest, listener, createClient }) => {
      const body = { email: listener.email, password: PASSWORD };
      const secondDevice = createClient((await guest.call('signIn', { body })).token);
      await secondDevice.call('signOut', {});

      await expectRefusal(secondDevice.call('getAccount', {}), 'unauthenticated');
      expect((await listener.call('getAccount', {})).id).toBe(listener.id);
    });
  });

  describe('changing an unverified address', () => {
    const createChange = () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD });

    it('mails a code that verifies the new address', async ({
      guest,
      createUnverifiedUser,
      readMailedCode,
    }) => {
      const user = await createUnverifiedUser();
      const body = createChange();
      await user.call('changeEmail', { body });
      await guest.call('verifyEmail', {
        body: { code: await readMailedCode(body.email, 'verify') },
      });
      expect(await user.call('getAccount', {})).toMatchObject({
        email: body.email,
        emailVerified: true,
      });
    });

    it("voids the old address's code", async ({ guest, createUnverifiedUser, readMailedCode }) => {
      const user = await createUnverifiedUser();
      const code = await readMailedCode(user.email, 'verify');
      await user.call('changeEmail', { body: createChange() });
      await expectRefusal(guest.call('verifyEmail', { body: { code } }), 'invalid_code');
    });

    it('needs the password', async ({ listener }) => {
      const body = { ...createChange(), password: 'incorrect' };
      await expectRefusal(listener.call('changeEmail', { body }), 'wrong_password');
    });

    it("refuses another account's address", async ({ listener, owner }) => {
      const body = { email: owner.email, password: PASSWORD };
      await expectRefusal(listener.call('changeEmail', { body }), 'email_taken');
    });

    it('is refused once the address is verified', async ({ owner }) => {
      await expectRefusal(owner.call('changeEmail', { body: createChange() }), 'forbidden');
    });
  });

  describe('mailed codes', () => {
    it('accepts a verification code once', async ({
      guest,
      createUnverifiedUser,
      readMailedCode,
    }) => {
      const user = await createUnverifiedUser();
      const body = { code: await readMailedCode(user.email, 'verify') };
      await guest.call('verifyEmail', { body });

      expect((await user.call('getAccount', {})).emailVerified).toBe(true);
      await expectRefusal(guest.call('verifyEmail', { body }), 'invalid_code');
    });

    it('mails a new code on a resend', async ({ createUnverifiedUser, readMailedCode }) => {
      const user = await createUnverifiedUser();
      const firstCode = await readMailedCode(user.email, 'verify');
      await user.call('resendVerification', {});
      expect(await readMailedCode(user.email, 'verify')).not.toBe(firstCode);
    });

    it('replaces the password and sessions on a reset', async ({
      guest,
      createUnverifiedUser,
      readMailedCode,
    }) => {
      const user = await createUnverifiedUser();
      const login = { email: user.email, password: 'a new password' };
      await guest.call('requestPasswordReset', { body: { email: login.email } });
      const code = await readMailedCode(login.email, 'reset');
      await guest.call('resetPassword', { body: { code, password: login.password } });

      await expectRefusal(user.call('getAccount', {}), 'unauthenticated');
      expect((await guest.call('signIn', { body: login })).user.emailVerified).toBe(true);
    });

    it('accepts a reset request for an unknown address', async ({ guest }) => {
      const body = { email: 'unknown@example.com' };
      await expect(guest.call('requestPasswordReset', { body })).resolves.toBeUndefined();
    });
  });

  describe('accounts', () => {
    it('updates only the given fields', async ({ owner }) => {
      const body = { avatarUrl: (await getSampleMedia(owner)).photoUrl, language: 'fr' as const };
      expect(await owner.call('updateAccount', { body })).toMatchObject({
        ...body,
        displayName: 'Olga',
      });
    });

    it("refuses another user's photo as an avatar", async ({ owner, listener }) => {
      const body = { avatarUrl: (await getSampleMedia(owner)).photoUrl };
      await expectRefusal(listener.call('updateAccount', { body }), 'media_missing');
    });

    it('refuses a deletion with a wrong password', async ({ listener }) => {
      const body = { password: 'incorrect', experiences: 'delete' as const };
      await expectRefusal(listener.call('deleteAccount', { body }), 'wrong_password');
    });

    it("removes a deleted account's reviews", async ({ guest, owner, createUnverifiedUser }) => {
      const { id } = await publishSample(owner);
      const user = await createUnverifiedUser();
      await saveReview(user, id, 5);
      await user.call('deleteAccount', { body: { password: PASSWORD, experiences: 'delete' } });

      expect(await guest.call('listReviews', { params: { id }, query: {} })).toMatchObject({
        items: [],
        summary: { ratingCount: 0 },
      });
    });

    it("can leave a deleted account's experiences unpublished", async ({
      moderator,
      createVerifiedUser,
    }) => {
      const user = await createVerifiedUser();
      const { id } = await publishSample(user);
      await user.call('deleteAccount', { body: { password: PASSWORD, experiences: 'unpublish' } });

      expect(await moderator.call('getExperience', { params: { id } })).toMatchObject({
        status: 'unpublished',
        ownerId: null,
        creatorName: '',
      });
    });
  });
}
