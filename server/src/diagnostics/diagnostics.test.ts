import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_CRASH_FRAME_COUNT, type DiagnosticEvent } from '@cobbletale/domain';
import { inArray } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';
import { crashCounts, listeningCounts } from './tables';

const server = await startTestServer();
afterAll(server.close);

const owner = await server.createUser();

function sendEvents(events: DiagnosticEvent[]) {
  return server.call('sendDiagnostics', { body: { events } });
}

describe('listening counts', () => {
  it('add up concurrent batches, stop by stop', async () => {
    const { id, stops } = await publishTestExperience(server, owner);
    const events: DiagnosticEvent[] = [
      { kind: 'started', experienceId: id },
      { kind: 'started', experienceId: id },
      { kind: 'stop_heard', experienceId: id, stopId: stops[1]!.id },
      { kind: 'finished', experienceId: id },
    ];
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        sendEvents(index % 2 === 0 ? events : events.toReversed()),
      ),
    );
    expect(await server.call('getListeningCounts', { params: { id } }, owner)).toMatchObject({
      startedCount: 40,
      finishedCount: 20,
      stops: [
        { title: stops[0]!.title, heardCount: 0 },
        { title: stops[1]!.title, heardCount: 20 },
      ],
    });
  });

  it('store nothing for an unknown experience or stop', async () => {
    const { id } = await publishTestExperience(server, owner);
    const unknownId = randomUUID();
    await sendEvents([
      { kind: 'started', experienceId: unknownId },
      { kind: 'stop_heard', experienceId: id, stopId: unknownId },
    ]);
    expect(
      await server.db.$count(
        listeningCounts,
        inArray(listeningCounts.experienceId, [id, unknownId]),
      ),
    ).toBe(0);
  });
});

describe('crashes', () => {
  it('are counted per day and stack, at the longest stack allowed', async () => {
    const frames = Array.from({ length: MAX_CRASH_FRAME_COUNT }, () =>
      randomBytes(40).toString('hex'),
    );
    const crash = { errorName: 'TypeError', frames, platform: 'ios', appVersion: '1.0.0' };
    await sendEvents([
      { kind: 'crash', ...crash },
      { kind: 'crash', ...crash },
    ]);
    expect(await server.db.select().from(crashCounts)).toEqual([
      { ...crash, day: expect.any(String), count: 2 },
    ]);
  });
});
