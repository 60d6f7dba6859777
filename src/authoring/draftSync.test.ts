import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findMedia } from './localDraft';
import {
  launchPhone,
  launchWithDraft,
  OWNER,
  pickFile,
  relaunchPhone,
  waitForSync,
} from './test/testPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('saving to the server', () => {
  it('leaves out a draft that was never edited', async () => {
    const phone = await launchPhone();
    phone.createDraft('route', 'en');
    await waitForSync();
    expect(phone.server.drafts.size).toBe(0);
  });

  it('resumes on reconnecting', async () => {
    const { phone, server, id } = await launchWithDraft();
    server.faults.isOffline = true;
    phone.setTitle(id, 'Offline');
    await vi.advanceTimersByTimeAsync(3_600_000);
    server.faults.isOffline = false;
    phone.connectivity.setOnline(true);
    await waitForSync();
    expect(server.drafts.get(id)?.title).toBe('Offline');
  });

  it('resumes on signing in after a 401', async () => {
    const { phone, server, id } = await launchWithDraft();
    server.faults.isTokenExpired = true;
    phone.setTitle(id, 'Expired');
    await waitForSync();
    server.faults.isTokenExpired = false;
    await phone.session.start({ token: 'new', user: OWNER });
    await waitForSync();
    expect(server.drafts.get(id)?.title).toBe('Expired');
  });

  it('sends later edits without a conflict after a lost reply and a kill', async () => {
    const { phone, server, id } = await launchWithDraft();
    server.faults.lostReplyCount = 1;
    phone.setTitle(id, 'Unanswered');
    await waitForSync();
    phone.setTitle(id, 'Later');
    await relaunchPhone(phone);
    await waitForSync();
    expect(server.drafts.get(id)).toMatchObject({ title: 'Later', revision: 3 });
  });

  it('keeps text past its limit on the phone, and reports the refusal', async () => {
    const { phone, id } = await launchWithDraft();
    phone.setTitle(id, 'x'.repeat(81));
    await waitForSync();
    await phone.refreshDraft(id);
    expect(phone.sync.getState()[id]).toMatchObject({ error: { code: 'invalid_input' } });
    expect(phone.getDraft(id).content.title).toHaveLength(81);
  });
});

describe('uploads', () => {
  it('save the text when a file fails, and send the file on retry', async () => {
    const { phone, server, id } = await launchWithDraft();
    server.faults.isUploadFailing = true;
    phone.setTitle(id, 'Second');
    await phone.importAudio(id, 'story.mp3');
    await waitForSync();
    expect(phone.uploader.getState()[id]?.kind).toBe('failed');
    expect(server.drafts.get(id)?.title).toBe('Second');

    server.faults.isUploadFailing = false;
    await phone.retrySync(id);
    expect(server.drafts.get(id)?.stops[0]?.audioUrl).toBe('/media/1');
  });

  it('leave the earlier audio on the server until its replacement arrives', async () => {
    const { phone, server, id } = await launchWithDraft();
    await phone.importAudio(id, 'earlier.mp3');
    await waitForSync();
    server.faults.isUploadFailing = true;
    await phone.importAudio(id, 'later.mp3');
    await waitForSync();
    expect(server.drafts.get(id)?.stops[0]?.audioUrl).toBe('/media/1');
  });

  it('send a file again when the server no longer has it', async () => {
    const { phone, server, id } = await launchWithDraft();
    await phone.importAudio(id, 'story.mp3');
    await waitForSync();
    server.fileByUrl.clear();
    phone.setTitle(id, 'A week later');
    await waitForSync();
    expect(server.fileByUrl.get(server.drafts.get(id)!.stops[0]!.audioUrl!)).toBe(
      'picked/story.mp3',
    );
  });

  it.each([
    ['master.wav', 1000, 'audio_format_unsupported'],
    ['portrait.jpg', 1000, 'not_audio'],
    ['empty.mp3', 0, 'file_empty'],
    ['huge.mp3', 25_000_001, 'audio_too_large'],
  ])('keep the earlier audio when %s is refused', async (name, size, code) => {
    const { phone, id } = await launchWithDraft();
    await phone.importAudio(id, 'earlier.mp3');
    await phone.importAudio(id, name, size);
    await waitForSync();
    const draft = phone.getDraft(id);
    expect(draft.refusals).toMatchObject([{ name, code }]);
    expect(findMedia(draft, draft.content.stops[0]!.audioUrl)?.name).toBe('earlier.mp3');
  });

  it('keep the stop of a refused file when it has a photo', async () => {
    const { phone, id } = await launchWithDraft();
    await phone.importer.importAsStops(id, [
      pickFile('2 Bare.wav'),
      pickFile('3 Pictured.wav'),
      pickFile('3.jpg'),
    ]);
    await waitForSync();
    expect(phone.getDraft(id).content.stops.slice(1)).toMatchObject([
      { title: 'Pictured', audioUrl: null },
    ]);
  });
});

describe('two devices', () => {
  async function launchTwoDevices() {
    const { phone, server, id } = await launchWithDraft();
    const tablet = await launchPhone(server);
    await tablet.refreshDraft(id);
    tablet.setTitle(id, 'Tablet');
    await waitForSync();
    return { phone, tablet, server, id };
  }

  it('share an edit when only one of them changed the draft', async () => {
    const { phone, id } = await launchTwoDevices();
    await phone.refreshDraft(id);
    expect(phone.getDraft(id).content.title).toBe('Tablet');
  });

  it('overwrite neither version before the creator chooses', async () => {
    const { phone, server, id } = await launchTwoDevices();
    phone.setTitle(id, 'Phone');
    await waitForSync();
    await phone.refreshDraft(id);
    expect([phone.getDraft(id).content.title, server.drafts.get(id)?.title]).toEqual([
      'Phone',
      'Tablet',
    ]);
  });

  it.each([
    ['local', ['Phone']],
    ['server', ['Tablet']],
    ['both', ['Phone', 'Tablet']],
  ] as const)('agree after the choice %s', async (choice, expectedTitles) => {
    const { phone, server, id } = await launchTwoDevices();
    phone.setTitle(id, 'Phone');
    await waitForSync();
    await phone.sync.resolveConflict(id, choice);
    await waitForSync();
    expect([...server.drafts.values()].map(({ title }) => title)).toEqual(expectedTitles);
    expect(Object.values(phone.drafts.getState()).map(({ content }) => content.title)).toEqual(
      expectedTitles,
    );
  });

  it('do not publish an edit that the creator has not seen', async () => {
    const { phone, id } = await launchTwoDevices();
    await expect(phone.publish(id)).rejects.toMatchObject({ code: 'revision_conflict' });
    expect(phone.getDraft(id).content.title).toBe('Tablet');
  });

  it('can keep work on a draft that the other deleted', async () => {
    const { phone, tablet, server, id } = await launchTwoDevices();
    await tablet.deleteCreation(id);
    await phone.importAudio(id, 'story.mp3');
    await waitForSync();
    expect(phone.sync.getState()[id]).toEqual({ kind: 'deleted' });

    await phone.recreateDraft(id);
    await waitForSync();
    expect([...server.drafts.values()]).toMatchObject([{ stops: [{ audioUrl: '/media/1' }] }]);
  });
});

describe('publishing', () => {
  it('uploads what is waiting, then releases the phone’s copies', async () => {
    const { phone, server, id } = await launchWithDraft();
    await phone.importAudio(id, 'story.mp3');
    expect(await phone.publish(id)).toBe('submitted');
    expect([...server.fileByUrl.values()]).toEqual(['picked/story.mp3']);
    expect(phone.listMediaFiles()).toEqual([]);
  });

  it('stops when a file is refused on the way', async () => {
    const { phone, id } = await launchWithDraft();
    await phone.importAudio(id, 'master.wav');
    expect(await phone.publish(id)).toBe('needs_review');
  });
});

describe('deleting', () => {
  it('keeps the draft when the server is unreachable', async () => {
    const { phone, server, id } = await launchWithDraft();
    server.faults.isOffline = true;
    await expect(phone.deleteCreation(id)).rejects.toThrow('got no response');
    expect(phone.getDraft(id).content.title).toBe('First');
  });
});
