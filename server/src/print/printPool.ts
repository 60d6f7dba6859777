import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

import type { PrintChoice } from '@cobbletale/domain';
import { Piscina } from 'piscina';

import { IS_BUNDLED, resolveAssetPath } from '../assets';
import type { PrintSource, PrintTask } from './printJob';

/** One thread draws all PDFs, so printing takes at most one core and never blocks a request. */
const pool = new Piscina<PrintTask, void>({
  filename: resolveAssetPath(IS_BUNDLED ? 'printWorker.js' : '../sourcePrintWorker.mjs'),
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  concurrentTasksPerWorker: 8,
  // With atomics, an idle thread blocks before it has finished closing its last task's port.
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 512 },
  idleTimeout: 60_000,
});

pool.on('error', (error: Error) => process.emitWarning(error));

/** Streams a PDF from the print thread. Drawing stops when `destination` closes. */
export async function streamPdf(
  source: PrintSource,
  choice: PrintChoice,
  destination: Writable,
): Promise<void> {
  if (destination.destroyed) return;
  const { port1: receiver, port2: port } = new MessageChannel();
  receiver.on('message', (chunk: Uint8Array) => destination.write(chunk));
  destination.once('close', () => receiver.close());
  await Promise.all([
    pool.run({ source, choice, port }, { transferList: [port] }),
    once(receiver, 'close'),
  ]);
  destination.end();
}
