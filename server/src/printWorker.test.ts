import { MessageChannel } from 'node:worker_threads';

import { describe, expect, it, vi } from 'vitest';

import type { PrintSource } from './print/printJob';
import runPrintTask from './printWorker';

const drawLabel = vi.hoisted(() => vi.fn());
vi.mock('./print/labels', () => ({ listLabelSteps: () => Array(999).fill(drawLabel) }));

describe('runPrintTask', () => {
  it('stops drawing once the receiver closes its port', async () => {
    const { port1: receiver, port2: port } = new MessageChannel();
    const source = {
      experience: { title: 'Tiles', language: 'en', stops: [] },
    } as unknown as PrintSource;
    drawLabel.mockImplementationOnce(() => receiver.close());

    await runPrintTask({ source, choice: { item: 'labels', paper: 'a4' }, port });

    expect(drawLabel.mock.calls.length).toBeLessThan(10);
  });
});
