import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createRecordingSession } from './recordingSession';

const TARGET = { draftId: 'draft', stopId: 'stop' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture({ isAllowed = true, freeBytes = Infinity } = {}) {
  const status = { isCapturing: true, durationSec: 42, levelDb: -20 };
  const recording = {
    getStatus: () => status,
    pause: () => void (status.isCapturing = false),
    resume: () => void (status.isCapturing = true),
    stop: vi.fn(async () => ({ uri: 'take', extension: 'm4a', durationSec: status.durationSec })),
  };
  const recorder = { requestAccess: async () => isAllowed, start: vi.fn(async () => recording) };
  const importTake = vi.fn(async () => undefined);
  const session = createRecordingSession({
    recorder,
    files: { getFreeBytes: async () => freeBytes },
    importTake,
  });
  return { session, status, recorder, recording, importTake };
}

describe('a recording session', () => {
  it.each([
    ['limit_reached', { durationSec: 1199.05 }],
    ['interrupted', { isCapturing: false }],
  ])('stops itself and keeps the take: %s', async (code, change) => {
    const { session, status, importTake } = createFixture();
    await session.start(TARGET);
    Object.assign(status, change);
    await vi.advanceTimersByTimeAsync(500);
    expect(importTake).toHaveBeenCalledExactlyOnceWith(
      TARGET,
      expect.objectContaining({ durationSec: status.durationSec }),
    );
    expect(session.getState()).toMatchObject({ phase: 'idle', notice: { code } });
  });

  it.each([
    ['microphone_denied', { isAllowed: false }],
    ['storage_full', { freeBytes: 1_000_000 }],
  ])('does not start: %s', async (code, options) => {
    const { session, recorder } = createFixture(options);
    await session.start(TARGET);
    expect(recorder.start).not.toHaveBeenCalled();
    expect(session.getState().notice?.code).toBe(code);
  });

  it('stays paused when the system restarts the recorder', async () => {
    const { session, status } = createFixture();
    await session.start(TARGET);
    session.pause();
    status.isCapturing = true;
    await vi.advanceTimersByTimeAsync(500);
    expect([session.getState().phase, status.isCapturing]).toEqual(['paused', false]);
  });

  it('retries a take that could not be stored', async () => {
    const { session, importTake } = createFixture();
    importTake.mockRejectedValueOnce(new Error('No space left'));
    await session.start(TARGET);
    await session.finish();
    expect(session.getState().notice?.code).toBe('save_failed');

    await session.finish();
    expect(importTake).toHaveBeenCalledTimes(2);
    expect(session.getState().notice).toBeNull();
  });

  it('releases the microphone when it is closed while starting', async () => {
    const { session, recorder, recording } = createFixture();
    recorder.start.mockImplementation(() => session.close().then(() => recording));
    await session.start(TARGET);
    expect(recording.stop).toHaveBeenCalledOnce();
  });
});
