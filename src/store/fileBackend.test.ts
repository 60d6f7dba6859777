import { describe, expect, it } from 'vitest';

import { createMemoryFiles } from '../../test/memoryFiles';
import { createFileBackend } from './fileBackend';

describe('createFileBackend', () => {
  it('lists and reads a key with slashes after a restart', async () => {
    const files = createMemoryFiles();
    await createFileBackend(files, 'records').setItem('draft/guest/1', 'text');
    const backend = createFileBackend(files, 'records');
    expect(await backend.getAllKeys()).toEqual(['draft/guest/1']);
    expect(await backend.getItem('draft/guest/1')).toBe('text');
  });

  it('applies a removal after a slower write that was called first', async () => {
    const files = createMemoryFiles();
    async function writeSlowly(path: string, text: string) {
      await new Promise((resolve) => setImmediate(resolve));
      await files.writeText(path, text);
    }
    const backend = createFileBackend({ ...files, writeText: writeSlowly }, 'records');
    await Promise.all([backend.setItem('key', 'text'), backend.removeItem('key')]);
    expect(await backend.getItem('key')).toBeNull();
  });

  it('keeps the old value, and keeps working, after a failed write', async () => {
    const files = createMemoryFiles();
    const backend = createFileBackend(files, 'records');
    files.disk.capacityBytes = 3;
    await backend.setItem('key', 'old');
    await expect(backend.setItem('key', 'too long')).rejects.toThrow('No space');
    expect(await backend.getItem('key')).toBe('old');
  });
});
