import { Writable } from 'node:stream';

import type { PrintTask } from './print/printJob';
import { writePdf } from './print/writePdf';

/** The print thread's entry point. It posts the PDF to `port` in chunks, until either end closes it. */
export default async function runPrintTask({ source, choice, port }: PrintTask): Promise<void> {
  const destination = new Writable({
    write(chunk: Uint8Array, _encoding, onWritten): void {
      // A copy, because posting a view would clone the whole buffer behind it.
      port.postMessage(new Uint8Array(chunk));
      onWritten();
    },
  });
  port.once('close', () => destination.destroy());
  try {
    await writePdf(source, choice, destination);
  } finally {
    port.close();
  }
}
