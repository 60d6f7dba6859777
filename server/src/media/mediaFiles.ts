import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getThumbnailUrl } from '@cobbletale/domain';

/** Within `mediaDir`, so that a finished file is stored by an atomic rename. */
const INCOMING_DIRECTORY = 'incoming';

/** The path of a stored file within `mediaDir`. 256 subdirectories keep each one small. */
export function getStoredPath(fileName: string): string {
  return join(fileName.slice(0, 2), fileName);
}

/** Resolves once the file is on disk, so that a power cut cannot truncate an acknowledged upload. */
export async function storeFile(
  mediaDir: string,
  sourcePath: string,
  fileName: string,
): Promise<void> {
  const storedPath = join(mediaDir, getStoredPath(fileName));
  await mkdir(dirname(storedPath), { recursive: true });
  await rename(sourcePath, storedPath);
  const file = await open(storedPath, 'r+');
  await file.sync().finally(() => file.close());
}

export async function deleteStoredFiles(mediaDir: string, key: string): Promise<void> {
  for (const fileName of new Set([key, getThumbnailUrl(key)])) {
    await rm(join(mediaDir, getStoredPath(fileName)), { force: true });
  }
}

async function ensureIncomingDirectory(mediaDir: string): Promise<string> {
  const incomingDirectory = join(mediaDir, INCOMING_DIRECTORY);
  await mkdir(incomingDirectory, { recursive: true });
  return incomingDirectory;
}

/** Runs `work` with a new directory, which is deleted afterwards whatever the outcome. */
export async function withWorkDirectory<Result>(
  mediaDir: string,
  work: (workDirectory: string) => Promise<Result>,
): Promise<Result> {
  const workDirectory = await mkdtemp(join(await ensureIncomingDirectory(mediaDir), 'upload-'));
  try {
    return await work(workDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Deletes the work directories that a crashed server left behind. */
export async function deleteWorkDirectoriesBefore(mediaDir: string, cutoff: Date): Promise<void> {
  const incomingDirectory = await ensureIncomingDirectory(mediaDir);
  for (const name of await readdir(incomingDirectory)) {
    const path = join(incomingDirectory, name);
    // An upload that finishes meanwhile deletes its own directory.
    const stats = await stat(path).catch(() => null);
    if (stats && stats.mtime < cutoff) await rm(path, { recursive: true, force: true });
  }
}
