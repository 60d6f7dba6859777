import { Piscina } from 'piscina';
import type { ResizeOptions } from 'sharp';

import { resolveAssetPath } from '../assets';

const TASK_TIMEOUT_MS = 120_000;

/** The thread exits when idle, which returns the memory that a decoded photo or a long recording took. */
const pool = new Piscina({
  filename: resolveAssetPath('media/mediaWorker.mjs'),
  // The worker is plain JavaScript, and starts faster without an inherited TypeScript loader.
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  // V8 collects garbage sooner in a small heap. Pixels and file contents are outside it.
  resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 160 },
  // Requests get the CPU first. Only Linux sets priority for a thread rather than its process.
  niceIncrement: process.platform === 'linux' ? 5 : 0,
  idleTimeout: 10_000,
});

// A thread that fails between tasks is replaced. With no listener, its error would end the process.
pool.on('error', (error: Error) => process.emitWarning(error));

type Paths = { inputPath: string; outputPath: string };

export type Tracks = { container: string; audioCodec: string | null; hasVideo: boolean };

function runTask<Result>(name: string, task: unknown): Promise<Result> {
  return pool.run(task, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
}

/** Null when the file is in no known audio or video container. */
export function identifyTracks(path: string): Promise<Tracks | null> {
  return runTask('identifyTracks', path);
}

/**
 * Copies AAC packets into a new M4A, or MP3 frames into a new MP3, without tags or pictures.
 * `durationSec` is the length of what was copied; copying ends once it passes `maxDurationSec`.
 */
export function remuxAudio(
  task: Paths & { maxDurationSec: number },
): Promise<{ durationSec: number; declaredSec: number | null }> {
  return runTask('remuxAudio', task);
}

/** Writes the HEIC's upright pixels as a PNG. */
export function decodeHeic(task: Paths & { resizeOptions: ResizeOptions }): Promise<void> {
  return runTask('decodeHeic', task);
}
