import { mkdtemp, open, rm, stat, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { storeFile } from './mediaFiles';

it('flushes a stored file to disk', async () => {
  const mediaDir = await mkdtemp(join(tmpdir(), 'media-'));
  onTestFinished(() => rm(mediaDir, { recursive: true }));
  const source = await open(join(mediaDir, 'source'), 'w');
  await source.close();
  const flushedInodes: number[] = [];
  vi.spyOn(Object.getPrototypeOf(source), 'sync').mockImplementation(async function (
    this: FileHandle,
  ) {
    flushedInodes.push((await this.stat()).ino);
  });

  await storeFile(mediaDir, join(mediaDir, 'source'), 'abc.mp3');

  expect(flushedInodes).toEqual([(await stat(join(mediaDir, 'ab/abc.mp3'))).ino]);
});
