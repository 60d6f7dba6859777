import { existsSync } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { getThumbnailUrl } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import {
  createDraftEdit,
  publishTestDraft,
  publishTestExperience,
  saveTestDraft,
  uploadPhoto,
} from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { lockOwnMedia } from './mediaUses';
import { sweepMedia } from './sweepMedia';
import { media } from './tables';

const server = await startTestServer();
const owner = await server.createUser();
afterAll(server.close);

async function advanceDays(dayCount: number) {
  await server.db
    .update(media)
    .set({ releasedAt: sql`${media.releasedAt} - ${dayCount} * interval '24 hours'` });
}

async function sweepAfterDays(dayCount: number) {
  await advanceDays(dayCount);
  await sweepMedia(server.context);
}

async function isServed(url: string | null) {
  return (await fetch(String(url), { method: 'HEAD' })).ok;
}

describe('sweepMedia', () => {
  it('keeps an unused upload for a week', async () => {
    const url = await uploadPhoto(server, owner);
    await sweepAfterDays(6.99);
    expect(await isServed(url)).toBe(true);
  });

  it('then deletes it with its thumbnail', async () => {
    const url = await uploadPhoto(server, owner);
    await sweepAfterDays(7.01);
    expect([await isServed(url), await isServed(getThumbnailUrl(url))]).toEqual([false, false]);
  });

  it('keeps what a draft uses', async () => {
    const { coverUrl } = await saveTestDraft(server, owner);
    await sweepAfterDays(30);
    expect(await isServed(coverUrl)).toBe(true);
  });

  it('keeps what only the published version uses', async () => {
    const draft = await saveTestDraft(server, owner);
    await publishTestDraft(server, owner, draft);
    await server.call('saveDraft', createDraftEdit(draft, { coverUrl: null }), owner);
    await sweepAfterDays(30);
    expect(await isServed(draft.coverUrl)).toBe(true);
  });

  it('keeps an avatar', async () => {
    const avatarUrl = await uploadPhoto(server, owner);
    await server.call('updateAccount', { body: { avatarUrl } }, owner);
    await sweepAfterDays(30);
    expect(await isServed(avatarUrl)).toBe(true);
  });

  it('counts the week from the end of the last use', async () => {
    const { id, coverUrl } = await publishTestExperience(server, owner);
    await advanceDays(30);
    await server.call('deleteExperience', { params: { id } }, owner);
    await sweepAfterDays(6);
    expect(await isServed(coverUrl)).toBe(true);
    await sweepAfterDays(2);
    expect(await isServed(coverUrl)).toBe(false);
  });

  it('skips a file that is being attached', async () => {
    const url = await uploadPhoto(server, owner);
    await advanceDays(30);
    await server.db.transaction(async (tx) => {
      await lockOwnMedia(tx, owner.id, [{ field: 'coverUrl', url, kind: 'photo' }]);
      await sweepMedia(server.context);
    });
    expect(await isServed(url)).toBe(true);
  });

  it("deletes a crashed upload's directory but not a running one's", async () => {
    const crashed = join(server.mediaDir, 'incoming', 'crashed');
    const running = join(server.mediaDir, 'incoming', 'running');
    await mkdir(crashed, { recursive: true });
    await mkdir(running);
    await utimes(crashed, 0, 0);
    await sweepMedia(server.context);
    expect([existsSync(crashed), existsSync(running)]).toEqual([false, true]);
  });
});
