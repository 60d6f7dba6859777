import { randomUUID } from 'node:crypto';

import type { DiagnosticEvent } from '@cobbletale/domain';
import { describe, expect } from 'vitest';

import { expectRefusal, it } from './contractContext';
import { publishSample } from './sampleContent';

export function describeDiagnostics() {
  describe('diagnostics', () => {
    it('counts the events of known experiences', async ({ owner, guest }) => {
      const { id, stops } = await publishSample(owner);
      const events: DiagnosticEvent[] = [
        { kind: 'started', experienceId: id },
        { kind: 'started', experienceId: id },
        { kind: 'stop_heard', experienceId: id, stopId: stops[0]!.id },
        { kind: 'finished', experienceId: randomUUID() },
      ];
      await guest.call('sendDiagnostics', { body: { events } });

      expect(await owner.call('getListeningCounts', { params: { id } })).toMatchObject({
        startedCount: 2,
        finishedCount: 0,
        stops: [{ heardCount: 1 }, { heardCount: 0 }],
      });
    });

    it('gives counts only to the owner', async ({ owner, listener }) => {
      const params = { id: (await publishSample(owner)).id };
      await expectRefusal(listener.call('getListeningCounts', { params }), 'not_found');
    });

    it('reports its health', async ({ guest }) => {
      expect(await guest.call('getHealth', {})).toEqual({ status: 'ok' });
    });
  });
}
