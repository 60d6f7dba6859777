import { describe, expect } from 'vitest';

import { expectRefusal, it } from './contractContext';
import { publishSample } from './sampleContent';

const body = {
  name: 'Tide Museum',
  kind: 'museum',
  city: 'Hobart',
  evidence: 'tides.example',
} as const;

export function describeInstitutions() {
  describe('institutions', () => {
    it('refuses an unverified requester', async ({ listener }) => {
      await expectRefusal(listener.call('requestInstitution', { body }), 'email_unverified');
    });

    it('returns the existing request for a repeat', async ({ owner }) => {
      const request = await owner.call('requestInstitution', { body });
      expect(await owner.call('requestInstitution', { body })).toEqual(request);
      expect((await owner.call('listInstitutions', { query: {} })).items).toEqual([request]);
    });

    it('refuses a second, different request', async ({ owner }) => {
      await owner.call('requestInstitution', { body });
      const request = owner.call('requestInstitution', { body: { ...body, name: 'Other Museum' } });
      await expectRefusal(request, 'institution_already_requested');
    });

    it('lists waiting requests only for moderators', async ({ owner, moderator }) => {
      const request = await owner.call('requestInstitution', { body });
      const query = { scope: 'waiting' as const };
      expect((await moderator.call('listInstitutions', { query })).items).toContainEqual(request);
      await expectRefusal(owner.call('listInstitutions', { query }), 'forbidden');
    });

    it('lets verified staff publish as Official', async ({ moderator, createVerifiedUser }) => {
      const staff = await createVerifiedUser();
      const { id } = await staff.call('requestInstitution', { body });
      await moderator.call('verifyInstitution', { params: { id } });

      expect(await publishSample(staff, { official: true })).toMatchObject({
        official: true,
        institutionId: id,
        creatorName: body.name,
      });
    });

    it('gives the evidence and only the domain of the address', async ({ owner }) => {
      const request = await owner.call('requestInstitution', { body });
      expect(request).toMatchObject({
        evidence: body.evidence,
        requesterEmailDomain: 'example.com',
      });
    });

    it('shows the requester why a request was declined', async ({
      moderator,
      createVerifiedUser,
    }) => {
      const staff = await createVerifiedUser();
      const { id } = await staff.call('requestInstitution', { body });
      await moderator.call('declineInstitution', { params: { id }, body: { note: 'Not listed.' } });
      const { items } = await staff.call('listInstitutions', { query: {} });
      expect(items).toMatchObject([{ state: 'declined', declineNote: 'Not listed.' }]);
    });

    it('refuses to verify a declined request', async ({ moderator }) => {
      const params = { id: (await moderator.call('requestInstitution', { body })).id };
      await moderator.call('declineInstitution', { params });
      await expectRefusal(moderator.call('verifyInstitution', { params }), 'invalid_status_change');
    });
  });
}
