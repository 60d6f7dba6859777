import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectRefusal, it } from './contractContext';
import {
  AUDIO_FILE,
  editDraft,
  getSampleMedia,
  PHOTO_FILE,
  saveSampleDraft,
} from './sampleContent';

export function describeDrafts() {
  describe('media', () => {
    it('gives an upload a URL with its true extension', async ({ listener }) => {
      expect((await listener.upload(AUDIO_FILE)).url).toMatch(/^https:.+\.mp3$/);
    });

    it("returns a photo's dimensions", async ({ listener }) => {
      expect(await listener.upload(PHOTO_FILE)).toMatchObject({ width: 1200, height: 900 });
    });

    it('refuses a file that is not media', async ({ listener }) => {
      await expectRefusal(listener.upload('castro/durations.json'), 'file_unrecognised', [
        { field: 'file' },
      ]);
    });
  });

  describe('drafts', () => {
    it('returns the draft that was saved', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      expect(draft).toMatchObject({ title: 'Harbour walk', revision: 1 });
      expect(await owner.call('getDraft', { params: { id: draft.id } })).toEqual(draft);
    });

    it("takes a stop's length from its upload", async ({ owner }) => {
      const upload = await owner.upload(AUDIO_FILE);
      const { stops } = await saveSampleDraft(owner, {
        stops: [{ id: randomUUID(), audioUrl: upload.url }],
      });
      expect(upload).toMatchObject({ kind: 'audio', audioSec: stops[0]!.audioSec });
    });

    it('refuses a stale revision', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      await editDraft(owner, draft, { title: 'First edit' });
      await expectRefusal(editDraft(owner, draft, { title: 'Second edit' }), 'revision_conflict');
    });

    it('returns the first result for a repeated writeId', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      const edit = { title: 'Edited', writeId: randomUUID() };
      const firstResult = await editDraft(owner, draft, edit);
      expect(await editDraft(owner, draft, edit)).toEqual(firstResult);
    });

    it('names a media URL of the wrong kind', async ({ owner }) => {
      const { audioUrl } = await getSampleMedia(owner);
      const stops = [{ id: randomUUID(), photoUrls: [audioUrl] }];
      await expectRefusal(saveSampleDraft(owner, { stops }), 'media_missing', [
        { field: 'stops.0.photoUrls.0', value: audioUrl },
      ]);
    });

    it("treats another user's draft as absent", async ({ owner, moderator }) => {
      const draft = await saveSampleDraft(owner);
      const params = { id: draft.id };
      await expectRefusal(moderator.call('getDraft', { params }), 'not_found');
      await expectRefusal(moderator.call('getExperience', { params }), 'not_found');
      await expectRefusal(editDraft(moderator, draft, {}), 'not_found');
      await expectRefusal(moderator.call('deleteExperience', { params }), 'not_found');
    });

    it('lists the last edited creation first', async ({ owner }) => {
      const { id } = await saveSampleDraft(owner);
      const { items } = await owner.call('listCreations', {});
      expect(items[0]).toMatchObject({ id, status: 'draft', version: 0, stopCount: 2 });
    });

    it('accepts a repeated deletion', async ({ owner }) => {
      const params = { id: (await saveSampleDraft(owner)).id };
      await owner.call('deleteExperience', { params });
      await expect(owner.call('deleteExperience', { params })).resolves.toBeUndefined();
    });

    it('never recreates a deleted id', async ({ owner }) => {
      const draft = await saveSampleDraft(owner);
      await owner.call('deleteExperience', { params: { id: draft.id } });
      await expectRefusal(editDraft(owner, draft, { revision: 0 }), 'experience_deleted');
    });
  });
}
