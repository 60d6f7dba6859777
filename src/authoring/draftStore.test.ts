import { randomUUID } from 'node:crypto';

import {
  appendStop,
  moveStop,
  removeStop,
  updateStop,
  type DraftContent,
} from '@cobbletale/domain';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { launchWithDraft, OWNER, relaunchPhone, STOP_ID, waitForSync } from './test/testPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const addStop = (content: DraftContent) => appendStop(content, randomUUID(), null);

describe('stored drafts', () => {
  it('are unchanged by a kill after any sequence of edits', async () => {
    const edit = fc.oneof(
      fc.constant(addStop),
      fc.constant((content: DraftContent) => removeStop(content, STOP_ID)),
      fc.nat(3).map((index) => (content: DraftContent) => moveStop(content, STOP_ID, index)),
      fc.string().map((title) => (content: DraftContent) => ({ ...content, title })),
      fc.string().map((text) => (content: DraftContent) => updateStop(content, STOP_ID, { text })),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit), async (edits) => {
        const { phone, id } = await launchWithDraft();
        for (const change of edits) phone.editContent(id, change);
        expect((await relaunchPhone(phone)).getDraft(id)).toEqual(phone.getDraft(id));
      }),
      { numRuns: 30 },
    );
  });

  it('keep earlier typing when a kill interrupts a snapshot write', async () => {
    const { phone, id } = await launchWithDraft();
    phone.setTitle(id, 'Typed');
    vi.spyOn(phone.files, 'writeText').mockReturnValueOnce(new Promise(() => undefined));
    phone.editContent(id, addStop);
    phone.setTitle(id, 'Typed more');
    expect((await relaunchPhone(phone)).getDraft(id).content.title).toBe('Typed');
  });

  it('write no file for a keystroke', async () => {
    const { phone, id } = await launchWithDraft();
    const writeText = vi.spyOn(phone.files, 'writeText');
    phone.editContent(id, (content) => updateStop(content, STOP_ID, { text: 'a' }));
    await waitForSync();
    expect(writeText).not.toHaveBeenCalled();
  });

  it('keep a huge pasted text, outside key-value storage', async () => {
    const { phone, id } = await launchWithDraft();
    phone.setTitle(id, 'x'.repeat(3_000_000));
    expect((await relaunchPhone(phone)).getDraft(id).content.title).toHaveLength(3_000_000);
    expect([...phone.records.values()].join('').length).toBeLessThan(30_000);
  });

  it('report a full disk, and store everything at the next change', async () => {
    const { phone, id } = await launchWithDraft();
    phone.files.disk.capacityBytes = 0;
    phone.editContent(id, addStop);
    await waitForSync();
    expect(phone.drafts.writeStates.getState()[id]).toBe('failed');

    phone.files.disk.capacityBytes = Infinity;
    phone.setTitle(id, 'Second');
    expect((await relaunchPhone(phone)).getDraft(id).content).toEqual(phone.getDraft(id).content);
  });

  it('are hidden from another account, and return with their owner', async () => {
    const { phone, id } = await launchWithDraft();
    phone.setTitle(id, 'Unsent');
    await phone.session.end();
    await phone.session.start({ token: 'other', user: { ...OWNER, id: randomUUID() } });
    expect(phone.drafts.getState()).toEqual({});

    await phone.session.start({ token: 'again', user: OWNER });
    expect(phone.getDraft(id).content.title).toBe('Unsent');
  });

  it('are erased with their files when the account is deleted', async () => {
    const { phone, id } = await launchWithDraft();
    await phone.importAudio(id, 'story.mp3');
    phone.setTitle(id, 'Private');
    await phone.session.eraseAccount();
    await waitForSync();
    expect([...phone.files.contents.keys(), ...phone.records.keys()]).toEqual([]);
  });

  it('lose only their unused files at launch', async () => {
    const { phone, id } = await launchWithDraft();
    await phone.importAudio(id, 'old.mp3');
    await phone.importAudio(id, 'accepted.mp3');
    await waitForSync();
    await phone.importAudio(id, 'unchecked.mp3');
    await phone.recording.start({ draftId: id, stopId: STOP_ID });
    await phone.recording.finish();
    expect((await relaunchPhone(phone)).listMediaFiles()).toEqual([
      'picked/accepted.mp3',
      'picked/unchecked.mp3',
      'take',
    ]);
  });
});
