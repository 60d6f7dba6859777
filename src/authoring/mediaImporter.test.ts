import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { PickedFile } from './fileCopier';
import { listAttachedMedia } from './localDraft';
import { launchPhone, launchWithDraft, pickFile, waitForSync } from './test/testPhone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function importIntoNewGuide(pickedFiles: PickedFile[]) {
  const phone = await launchPhone();
  const id = phone.createDraft('museum_guide', 'en');
  const summary = await phone.importer.importAsStops(id, pickedFiles);
  return { phone, id, summary, draft: phone.getDraft(id) };
}

/** The in-memory file store takes a picked file's URI as its content. */
function pickScript(name: string, text: string) {
  return { uri: text, name, size: text.length };
}

describe('importing many files', () => {
  it('ignores the files that an operating system leaves in a directory', async () => {
    const names = ['1 Log.mp3', '._1 Log.mp3', '.DS_Store', 'Thumbs.db'];
    const { draft } = await importIntoNewGuide(names.map((name) => pickFile(name)));
    expect(draft).toMatchObject({ content: { stops: [{ title: 'Log' }] }, refusals: [] });
  });

  it('refuses a document without making a stop of it', async () => {
    const { draft } = await importIntoNewGuide([pickFile('1 Log.docx')]);
    expect(draft).toMatchObject({
      content: { stops: [] },
      refusals: [{ code: 'script_unreadable' }],
    });
  });

  it('adds only the new files when a directory is picked again', async () => {
    const pickedFiles = [pickFile('1 Log.mp3'), pickFile('1.jpg')];
    const { phone, id } = await importIntoNewGuide(pickedFiles);
    const summary = await phone.importer.importAsStops(id, [...pickedFiles, pickFile('2 Oar.mp3')]);
    expect(summary).toMatchObject({ newStopCount: 1, duplicateCount: 2 });
    expect(phone.listMediaFiles()).toHaveLength(3);
  });

  it('counts the stops whose number it chose', async () => {
    const { summary } = await importIntoNewGuide([pickFile('1 Log.mp3'), pickFile('Oar.mp3')]);
    expect(summary.autoNumberedCount).toBe(1);
  });

  it('counts only the refusals of the latest import', async () => {
    const { phone, id } = await importIntoNewGuide([pickFile('7.jpg')]);
    const summary = await phone.importer.importAsStops(id, [pickFile('8.jpg'), pickFile('1.docx')]);
    expect(summary.refusedCount).toBe(2);
  });

  it('replaces audio once the creator accepts', async () => {
    const { phone, id } = await importIntoNewGuide([pickFile('1 Log.mp3')]);
    const { replacements } = await phone.importer.importAsStops(id, [pickFile('1 Log new.mp3')]);
    await phone.importer.replaceAudio(id, replacements);
    expect(listAttachedMedia(phone.getDraft(id))).toMatchObject([{ name: '1 Log new.mp3' }]);
  });

  it('reports one upload progress for all files', async () => {
    const { phone, id } = await importIntoNewGuide([pickFile('1.mp3'), pickFile('2.mp3')]);
    const listener = vi.fn();
    phone.uploader.subscribe((uploads) => listener(uploads[id]));
    await waitForSync();
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ fraction: 0.5 }));
  });
});

describe('importing scripts', () => {
  it('reads a text file as Windows saves it', async () => {
    const script = pickScript('1.txt', '\uFEFFÉté.\r\n\r\nHiver.\r\n');
    const { draft } = await importIntoNewGuide([script, pickFile('1 Log.mp3')]);
    expect(draft.content.stops).toMatchObject([{ text: 'Été.\n\nHiver.' }]);
  });

  it('keeps no copy of the file', async () => {
    const { phone } = await importIntoNewGuide([pickScript('1.txt', 'Text')]);
    expect(phone.listMediaFiles()).toEqual([]);
  });

  it.each([
    ['script_not_utf8', 'Caf\uFFFD'],
    ['script_too_large', 'x'.repeat(5001)],
    ['file_empty', ' \n'],
  ])('refuses with %s', async (code, text) => {
    const { draft } = await importIntoNewGuide([pickFile('1.mp3'), pickScript('1.txt', text)]);
    expect(draft.refusals).toEqual([{ name: '1.txt', code }]);
  });
});

describe('a refusal', () => {
  it('is removed when its stop gets other audio', async () => {
    const { phone, id } = await launchWithDraft();
    await phone.importAudio(id, 'bell.wav');
    await waitForSync();
    expect(phone.getDraft(id).refusals).toHaveLength(1);
    await phone.importAudio(id, 'take two.mp3');
    expect(phone.getDraft(id).refusals).toEqual([]);
  });

  it('is removed when the converted file is imported', async () => {
    const { phone, id } = await importIntoNewGuide([pickFile('1 Log.wav'), pickFile('2 Oar.wav')]);
    await waitForSync();
    await phone.importer.importAsStops(id, [pickFile('1 Log.mp3')]);
    expect(phone.getDraft(id).refusals).toMatchObject([{ name: '2 Oar.wav' }]);
  });
});
