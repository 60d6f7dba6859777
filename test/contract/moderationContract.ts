import { randomUUID } from 'node:crypto';

import type { ReportTarget } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import type { ContractClient } from './contractClient';
import { expectRefusal, it } from './contractContext';
import { publishDraft, publishSample, saveReview, saveSampleDraft } from './sampleContent';

type TargetType = ReportTarget['targetType'];

function reportTarget(reporter: ContractClient, targetType: TargetType, targetId: string) {
  return reporter.call('createReport', { body: { targetType, targetId, reason: 'offensive' } });
}

/** Returns the report's id. */
async function hideTarget(moderator: ContractClient, targetType: TargetType, targetId: string) {
  const { id } = await reportTarget(moderator, targetType, targetId);
  await moderator.call('hideReported', { params: { id }, body: { note: 'See stop 2.' } });
  return id;
}

async function listCases(moderator: ContractClient, state: 'open' | 'actioned', targetId: string) {
  const { items } = await moderator.call('listModerationCases', { query: { state } });
  return items.filter((item) => item.targetId === targetId);
}

async function createHiddenExperience(owner: ContractClient, moderator: ContractClient) {
  const params = { id: (await publishSample(owner)).id };
  const reportId = await hideTarget(moderator, 'experience', params.id);
  return {
    params,
    reportId,
    restore: () => moderator.call('restoreReported', { params: { id: reportId } }),
    async saveTitle(title: string) {
      const draft = await owner.call('getDraft', { params });
      await owner.call('saveDraft', { params, body: { ...draft, title, writeId: randomUUID() } });
    },
    async appeal() {
      const { revision } = await owner.call('getDraft', { params });
      await owner.call('appealExperience', { params, body: { revision, message: 'Corrected.' } });
    },
    async getCreation() {
      return (await owner.call('listCreations', {})).items.find(({ id }) => id === params.id);
    },
  };
}

export function describeModeration() {
  describe('appeals', () => {
    it('leave the experience hidden', async ({ owner, guest, moderator }) => {
      const { params, appeal } = await createHiddenExperience(owner, moderator);
      await appeal();
      await expectRefusal(guest.call('getExperience', { params }), 'not_found');
    });

    it('reach the open queue once, however often they are sent', async ({ owner, moderator }) => {
      const { params, appeal } = await createHiddenExperience(owner, moderator);
      await appeal();
      await appeal();
      expect(await listCases(moderator, 'open', params.id)).toMatchObject([
        {
          hiddenNote: 'See stop 2.',
          reports: [{ isAppeal: true, reason: 'offensive', note: 'Corrected.' }],
        },
      ]);
    });

    it('make a restore publish the appealed draft and no later edit', async ({
      owner,
      guest,
      moderator,
    }) => {
      const { params, appeal, saveTitle, restore } = await createHiddenExperience(owner, moderator);
      await saveTitle('Corrected');
      await appeal();
      await saveTitle('Unfinished');
      await restore();
      expect((await guest.call('getExperience', { params })).title).toBe('Corrected');
    });

    it('do not make a restore publish what the owner withdrew', async ({ owner, moderator }) => {
      const { params, appeal, restore, getCreation } = await createHiddenExperience(
        owner,
        moderator,
      );
      await owner.call('unpublishExperience', { params });
      await appeal();
      await restore();
      expect((await getCreation())?.status).toBe('unpublished');
    });

    it('are settled by a restore', async ({ owner, moderator }) => {
      const { appeal, restore, getCreation } = await createHiddenExperience(owner, moderator);
      await appeal();
      await restore();
      expect(await getCreation()).toMatchObject({ hiddenNote: '', hasOpenAppeal: false });
    });

    for (const [note, expectedNote] of [
      ['Stop 1 too.', 'Stop 1 too.'],
      ['', 'See stop 2.'],
    ]) {
      it(`refused with the note "${note}" show the owner "${expectedNote}"`, async ({
        owner,
        moderator,
      }) => {
        const { params, appeal, getCreation } = await createHiddenExperience(owner, moderator);
        await appeal();
        const [appealCase] = await listCases(moderator, 'open', params.id);
        await moderator.call('hideReported', { params: { id: appealCase!.id }, body: { note } });
        expect(await getCreation()).toMatchObject({
          status: 'hidden',
          hiddenNote: expectedNote,
          hasOpenAppeal: false,
        });
      });
    }

    for (const action of ['hideReported', 'dismissReports'] as const) {
      it(`stay open after ${action} on a report that is already decided`, async ({
        owner,
        moderator,
      }) => {
        const { reportId, appeal, getCreation } = await createHiddenExperience(owner, moderator);
        await appeal();
        await moderator.call(action, { params: { id: reportId } });
        expect((await getCreation())?.hasOpenAppeal).toBe(true);
      });
    }

    it('are refused for an experience that is not hidden', async ({ owner, moderator }) => {
      const { appeal, restore } = await createHiddenExperience(owner, moderator);
      await restore();
      await expectRefusal(appeal(), 'invalid_status_change');
    });
  });

  describe('moderation', () => {
    it('groups one report per reporter into a case', async ({ owner, listener, moderator }) => {
      const { id, title, coverUrl } = await publishSample(owner);
      for (const reporter of [listener, listener, moderator]) {
        await reportTarget(reporter, 'experience', id);
      }
      expect(await listCases(moderator, 'open', id)).toMatchObject([
        { reportCount: 2, authorName: 'Olga', actorName: null, snapshot: { title, coverUrl } },
      ]);
    });

    it('refuses a report on an unknown target', async ({ listener }) => {
      await expectRefusal(reportTarget(listener, 'review', randomUUID()), 'not_found');
    });

    it('closes a dismissed case', async ({ owner, listener, moderator }) => {
      const { id } = await publishSample(owner);
      const report = await reportTarget(listener, 'experience', id);
      await moderator.call('dismissReports', { params: { id: report.id } });
      expect(await listCases(moderator, 'open', id)).toEqual([]);
    });

    it('shows a hidden review only to its author', async ({ owner, listener, moderator }) => {
      const { id } = await publishSample(owner);
      await hideTarget(moderator, 'review', (await saveReview(listener, id, 1)).id);

      expect(await listener.call('listReviews', { params: { id }, query: {} })).toMatchObject({
        items: [],
        summary: { ratingCount: 0 },
        ownReview: { status: 'hidden', hiddenReason: 'offensive' },
      });
    });

    it('keeps a rewritten review hidden', async ({ owner, listener, moderator }) => {
      const { id } = await publishSample(owner);
      const review = await saveReview(listener, id, 1);
      await hideTarget(moderator, 'review', review.id);
      await listener.call('deleteReview', { params: { id: review.id } });
      expect((await saveReview(listener, id, 2)).status).toBe('hidden');
    });

    it('records who hid a target', async ({ owner, moderator }) => {
      const { id } = await publishSample(owner);
      await hideTarget(moderator, 'experience', id);
      expect(await listCases(moderator, 'actioned', id)).toMatchObject([{ actorName: 'Max' }]);
    });

    it('refuses to publish a hidden experience', async ({ owner, moderator }) => {
      const draft = await saveSampleDraft(owner);
      await publishDraft(owner, draft);
      await hideTarget(moderator, 'experience', draft.id);
      await expectRefusal(publishDraft(owner, draft), 'experience_hidden');
    });

    it('hides an experience until it is restored', async ({ owner, guest, moderator }) => {
      const params = { id: (await publishSample(owner)).id };
      const reportId = await hideTarget(moderator, 'experience', params.id);
      await expectRefusal(guest.call('getExperience', { params }), 'not_found');

      await moderator.call('restoreReported', { params: { id: reportId } });
      expect((await guest.call('getExperience', { params })).status).toBe('published');
    });

    it('sets the Exclusive badge', async ({ owner, guest, moderator }) => {
      const params = { id: (await publishSample(owner)).id };
      await moderator.call('setExclusive', { params, body: { exclusive: true } });
      expect((await guest.call('getExperience', { params })).exclusive).toBe(true);
    });
  });
}
