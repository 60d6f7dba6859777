import { describe, expect } from 'vitest';

import { expectRefusal, it } from './contractContext';
import { publishSample, saveReview, saveSampleDraft } from './sampleContent';

export function describeReviews() {
  describe('reviews', () => {
    it('lists the newest first, with a summary', async ({ owner, listener, moderator }) => {
      const { id } = await publishSample(owner);
      const older = await saveReview(listener, id, 5);
      // Timestamps have millisecond precision, and ties sort by id.
      await expect.poll(Date.now).toBeGreaterThan(Date.parse(older.createdAt));
      const newer = await saveReview(moderator, id, 2);

      expect(await listener.call('listReviews', { params: { id }, query: {} })).toEqual({
        items: [newer, older],
        nextCursor: null,
        summary: { ratingAvg: 3.5, ratingCount: 2, histogram: [0, 1, 0, 0, 1] },
        ownReview: older,
      });
    });

    it("replaces the caller's review", async ({ owner, listener }) => {
      const { id } = await publishSample(owner);
      const original = await saveReview(listener, id, 5);

      expect(await saveReview(listener, id, 3)).toMatchObject({
        id: original.id,
        editedAt: expect.any(String),
      });
      expect(await owner.call('getExperience', { params: { id } })).toMatchObject({
        ratingAvg: 3,
        ratingCount: 1,
      });
    });

    it('does not count a repeat as an edit', async ({ owner, listener }) => {
      const { id } = await publishSample(owner);
      const original = await saveReview(listener, id, 5);
      expect(await saveReview(listener, id, 5)).toEqual(original);
    });

    it('refuses the owner', async ({ owner }) => {
      const { id } = await publishSample(owner);
      await expectRefusal(saveReview(owner, id, 5), 'own_experience');
    });

    it('refuses a review of a draft', async ({ owner, listener }) => {
      const { id } = await saveSampleDraft(owner);
      await expectRefusal(saveReview(listener, id, 5), 'not_found');
    });

    it('deletes a review, and accepts a repeat', async ({ owner, listener }) => {
      const { id } = await publishSample(owner);
      const params = { id: (await saveReview(listener, id, 5)).id };
      await listener.call('deleteReview', { params });
      await listener.call('deleteReview', { params });

      expect(await listener.call('listReviews', { params: { id }, query: {} })).toMatchObject({
        items: [],
        ownReview: null,
      });
    });

    it("refuses to delete another user's review", async ({ owner, listener }) => {
      const { id } = await saveReview(listener, (await publishSample(owner)).id, 1);
      await expectRefusal(owner.call('deleteReview', { params: { id } }), 'forbidden');
    });
  });
}
