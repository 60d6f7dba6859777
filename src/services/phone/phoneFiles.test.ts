import type { DownloadOptions } from 'expo-file-system';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { phoneFiles } from './phoneFiles';

const disk = vi.hoisted(() => ({
  contents: new Map<string, string>(),
  directories: new Set<string>(),
  /** How many more changes succeed before the simulated kill. */
  remainingChangeCount: Infinity,
}));

// As in the native module, a parent directory must exist, and overwriting deletes and then moves.
vi.mock('expo-file-system', async () => {
  const { basename, dirname } = await import('node:path/posix');

  function changeFile(uri: string, text: string | null) {
    if (disk.remainingChangeCount-- <= 0) throw new Error('The app was killed');
    if (!disk.directories.has(dirname(uri))) throw new Error(`No directory for ${uri}`);
    if (text === null) disk.contents.delete(uri);
    else disk.contents.set(uri, text);
  }

  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return disk.contents.has(this.uri) || disk.directories.has(this.uri);
    }
  }

  class Directory extends Entry {
    create() {
      disk.directories.add(this.uri);
    }
    list() {
      return [...disk.contents.keys()]
        .filter((uri) => dirname(uri) === this.uri)
        .map((uri) => new File(uri));
    }
  }

  class File extends Entry {
    static async downloadFileAsync(
      url: string,
      destination: File,
      { onProgress, signal }: DownloadOptions,
    ) {
      signal?.throwIfAborted();
      destination.write(url);
      onProgress?.({ bytesWritten: url.length, totalBytes: -1 });
    }
    get name() {
      return basename(this.uri);
    }
    get size() {
      return disk.contents.get(this.uri)?.length ?? 0;
    }
    get parentDirectory() {
      return new Directory(dirname(this.uri));
    }
    async text() {
      return disk.contents.get(this.uri);
    }
    create() {
      changeFile(this.uri, '');
    }
    write(text: string) {
      changeFile(this.uri, text.slice(0, 1));
      changeFile(this.uri, text);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      changeFile(this.uri, null);
    }
    copy(destination: File, options?: { overwrite: boolean }) {
      if (destination.exists && !options?.overwrite) throw new Error(`${destination.uri} exists`);
      if (destination.exists) destination.delete();
      changeFile(destination.uri, disk.contents.get(this.uri)!);
    }
    moveSync(destination: File, options?: { overwrite: boolean }) {
      this.copy(destination, options);
      disk.contents.delete(this.uri);
      this.uri = destination.uri;
    }
    move = this.moveSync;
  }

  return { Directory, File, Paths: { document: '/documents' } };
});

beforeEach(() => {
  disk.contents.clear();
  disk.directories = new Set(['/documents']);
  disk.remainingChangeCount = Infinity;
});

describe('phoneFiles', () => {
  it('reports a missing file and a missing directory', async () => {
    expect(phoneFiles.getSize('media/a.mp3')).toBeNull();
    expect(await phoneFiles.readText('media/a.mp3')).toBeNull();
    expect(phoneFiles.listFileNames('media')).toEqual([]);
  });

  it('ignores the removal of a missing file', async () => {
    await expect(phoneFiles.remove('media/a.mp3')).resolves.toBeUndefined();
  });

  it('replaces text and leaves one file', async () => {
    await phoneFiles.writeText('records/a.json', 'old');
    await phoneFiles.writeText('records/a.json', 'new');
    expect([...disk.contents]).toEqual([['/documents/records/a.json', 'new']]);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'has whole text after a kill %i steps into a write',
    async (stepCount) => {
      await phoneFiles.writeText('records/a.json', 'old');
      disk.remainingChangeCount = stepCount;
      await expect(phoneFiles.writeText('records/a.json', 'new')).rejects.toThrow('killed');
      expect(['old', 'new']).toContain(await phoneFiles.readText('records/a.json'));
      expect(phoneFiles.listFileNames('records')).toEqual(['a.json']);
    },
  );

  it('imports a file into a new directory', async () => {
    disk.contents.set('/cache/picked.mp3', 'audio');
    await phoneFiles.importFile('/cache/picked.mp3', 'drafts/a.mp3');
    expect(disk.contents.get(phoneFiles.getUri('drafts/a.mp3'))).toBe('audio');
  });

  it('moves a file over an existing one', async () => {
    await phoneFiles.writeText('partial/1', 'whole');
    await phoneFiles.writeText('media/a.mp3', 'cut');
    await phoneFiles.move('partial/1', 'media/a.mp3');
    expect([...disk.contents]).toEqual([['/documents/media/a.mp3', 'whole']]);
  });

  it('downloads into a new directory, and reports the bytes written', async () => {
    const onProgress = vi.fn();
    const { signal } = new AbortController();
    await phoneFiles.download({
      url: 'https://example.com/a',
      path: 'partial/1',
      onProgress,
      signal,
    });
    expect(onProgress).toHaveBeenCalledWith(phoneFiles.getSize('partial/1'));
  });

  it('passes on the abort signal of a download', async () => {
    const request = { url: 'https://example.com/a', path: 'partial/1', onProgress: vi.fn() };
    await expect(phoneFiles.download({ ...request, signal: AbortSignal.abort() })).rejects.toThrow(
      'aborted',
    );
  });
});
