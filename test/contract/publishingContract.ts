import { randomUUID } from 'node:crypto';

import { getThumbnailUrl } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import { expectRefusal, it } from './contractContext';
import {
  editDraft,
  getSampleMedia,
  publishDraft,
  publishSample,
  saveSampleDraft,
} from './sampleContent';

export function describePublishing() {
  describe('publishing', () => {
    it('computes the first version', async ({ owner }) => {
      const experience = await publishSample(owner);
      const durationMin = Math.ceil(556 / 75 + (2 * experience.stops[0]!.audioSec) / 60);
      expect(experience).toMatchObject({
        status: 'published',
        version: 1,
        distanceM: 556,
        durationMin,
        startLat: 10,
        creatorName: 'Olga',
        official: false,
      });
    });

    it('makes the owner a creator', async ({ owner }) => {
      await publishSample(owner);
      expect((await owner.call('getAccount', {})).role).toBe('creator');
    });

    it('gives guests the published version', async ({ owner, guest }) => {
      const experience = await publishSample(owner);
      const params = { id: experience.id };
      expect(await guest.call('getExperience', { params })).toEqual(experience);
      expect((await guest.call('listStops', { params })).items).toEqual(experience.stops);
    });

    it('lists each file and thumbnail once', async ({ owner }) => {
      const { audioUrl, photoUrl } = await getSampleMedia(owner);
      const { files } = await publishSample(owner);
      expect(files.map(({ url }) => url)).toEqual([photoUrl, getThumbnailUrl(photoUrl), audioUrl]);
    });

    it('refuses an unverified owner', async ({ listener }) => {
      await expectRefusal(publishSample(listener), 'email_unverified');
    });

    it('refuses Official without an institution', async ({ owner }) => {
      await expectRefusal(publishSample(owner, { official: true }), 'institution_unverified');
    });

    it('names the stop that has no audio', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      const stops = [draft.stops[0]!, { ...draft.stops[1]!, audioUrl: null }];
      const incompleteDraft = await editDraft(owner, draft, { stops });
      await expectRefusal(publishDraft(owner, incompleteDraft), 'publish_checks_failed', [
        { code: 'stop_audio_missing', stopTitle: 'Pier' },
      ]);
    });

    it('refuses a stale revision', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      await editDraft(owner, draft, { title: 'Edited' });
      await expectRefusal(publishDraft(owner, draft), 'revision_conflict');
    });

    it('keeps an unpublished edit from listeners', async ({ owner, guest }) => {
      const draft = await saveSampleDraft(owner);
      const { id, title } = await publishDraft(owner, draft);
      await editDraft(owner, draft, { title: 'Edited' });

      expect((await guest.call('getExperience', { params: { id } })).title).toBe(title);
      expect((await owner.call('listCreations', {})).items[0]).toMatchObject({
        title: 'Edited',
        hasUnpublishedChanges: true,
      });
    });

    it('raises the version only for changed content', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      await publishDraft(owner, draft);
      const unchangedDraft = await editDraft(owner, draft, {});
      expect((await publishDraft(owner, unchangedDraft)).version).toBe(1);
      const changedDraft = await editDraft(owner, unchangedDraft, { title: 'Edited' });
      expect((await publishDraft(owner, changedDraft)).version).toBe(2);
    });
  });

  describe('unpublishing', () => {
    it('hides the experience from guests but not its owner', async ({ owner, guest }) => {
      const params = { id: (await publishSample(owner)).id };
      await owner.call('unpublishExperience', { params });

      await expectRefusal(guest.call('getExperience', { params }), 'not_found');
      expect((await owner.call('getExperience', { params })).status).toBe('unpublished');
    });

    it('makes the listed version null', async ({ owner, guest }) => {
      const published = await publishSample(owner);
      const withdrawn = await publishSample(owner);
      await owner.call('unpublishExperience', { params: { id: withdrawn.id } });

      const query = { ids: `${published.id},${withdrawn.id}` };
      expect((await guest.call('listExperienceVersions', { query })).items).toEqual([
        { id: published.id, version: 1 },
        { id: withdrawn.id, version: null },
      ]);
    });

    it('refuses a draft', async ({ owner }) => {
      const params = { id: (await saveSampleDraft(owner)).id };
      await expectRefusal(owner.call('unpublishExperience', { params }), 'invalid_status_change');
    });

    it('lists the labels of the latest version that changed any', async ({ owner }) => {
      const params = { id: (await publishDraft(owner, await saveSampleDraft(owner))).id };
      for (const description of ['Renames a stop.', 'Changes no label.']) {
        const draft = await owner.call('getDraft', { params });
        const stops = [draft.stops[0]!, { ...draft.stops[1]!, title: 'Renamed' }];
        const body = { ...draft, description, stops, writeId: randomUUID() };
        await publishDraft(owner, await owner.call('saveDraft', { params, body }));
      }
      const { items } = await owner.call('listCreations', {});
      expect(items.find(({ id }) => id === params.id)?.labelChanges).toEqual([
        { oldNumber: 2, newNumber: 2 },
      ]);
    });
  });
}
