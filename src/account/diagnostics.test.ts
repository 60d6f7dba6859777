import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { KeyValueStorage } from '@/store/recordStorage';

import {
  createAccountHarness,
  createRefusal,
  EXPERIENCE_ID,
  USER,
} from '../../test/account/accountHarness';
import {
  BATCH_DELAY_MS,
  createDiagnostics,
  MAX_STORED_EVENT_COUNT,
  RETRY_DELAY_MS,
} from './diagnostics';

const STARTED = { kind: 'started', experienceId: EXPERIENCE_ID } as const;
const FINISHED = { kind: 'finished', experienceId: EXPERIENCE_ID } as const;

async function startDiagnostics(backend?: KeyValueStorage) {
  const harness = await createAccountHarness(backend);
  const diagnostics = createDiagnostics({
    ...harness,
    build: { platform: 'ios', appVersion: '1.0.0' },
  });
  await diagnostics.load();
  const listBatches = (): unknown[][] =>
    harness.send.mock.calls.map(([{ body }]) => JSON.parse(body!).events);
  return { ...harness, diagnostics, listBatches };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('diagnostics', () => {
  it('sends close events in one request', async () => {
    const { diagnostics, listBatches } = await startDiagnostics();
    await diagnostics.recordEvent(STARTED);
    await diagnostics.recordEvent(FINISHED);
    await vi.runAllTimersAsync();
    expect(listBatches()).toEqual([[STARTED, FINISHED]]);
  });

  it("sends no token with a signed-in user's events", async () => {
    const { diagnostics, send } = await startDiagnostics();
    await diagnostics.recordEvent(STARTED);
    await vi.runAllTimersAsync();
    expect(send.mock.lastCall?.[0].headers).toEqual({ 'Content-Type': 'application/json' });
  });

  it('strips fields that the contract does not name', async () => {
    const { diagnostics, listBatches } = await startDiagnostics();
    const personalEvent = { ...STARTED, userId: USER.id, lat: 37.77 };
    await diagnostics.recordEvent(personalEvent);
    await vi.runAllTimersAsync();
    expect(listBatches()).toEqual([[STARTED]]);
  });

  it('sends an event that failed offline after reconnecting', async () => {
    const { diagnostics, connectivity, send, listBatches } = await startDiagnostics();
    send.mockRejectedValueOnce(new Error('No connection'));
    await diagnostics.recordEvent(STARTED);
    await vi.runAllTimersAsync();
    send.mockClear();

    connectivity.setOnline(true);
    await vi.runAllTimersAsync();
    expect(listBatches()).toEqual([[STARTED]]);
  });

  it('sends stored events after a restart', async () => {
    const first = await startDiagnostics();
    first.connectivity.setOnline(false);
    await first.diagnostics.recordEvent(STARTED);

    const second = await startDiagnostics(first.backend);
    await vi.runAllTimersAsync();
    expect(second.listBatches()).toEqual([[STARTED]]);
  });

  it('keeps an equal event that is recorded while a batch is in flight', async () => {
    const { diagnostics, send, listBatches } = await startDiagnostics();
    send.mockImplementationOnce(async () => {
      await diagnostics.recordEvent(STARTED);
      return { status: 204, body: '' };
    });
    await diagnostics.recordEvent(STARTED);
    await vi.runAllTimersAsync();
    expect(listBatches()).toEqual([[STARTED], [STARTED]]);
  });

  it('drops the oldest events past the storage limit', async () => {
    const { diagnostics, listBatches } = await startDiagnostics();
    const newestEvents = Array.from({ length: MAX_STORED_EVENT_COUNT }, () => FINISHED);
    await Promise.all([STARTED, ...newestEvents].map(diagnostics.recordEvent));
    await vi.runAllTimersAsync();
    expect(listBatches().flat()).toEqual(newestEvents);
  });

  it('splits a backlog into batches that the server accepts', async () => {
    const { diagnostics, listBatches } = await startDiagnostics();
    await Promise.all(Array.from({ length: 120 }, () => diagnostics.recordEvent(STARTED)));
    await vi.runAllTimersAsync();
    expect(listBatches().map(({ length }) => length)).toEqual([50, 50, 20]);
  });

  it.each([
    { code: 'rate_limited', requestCount: 2 },
    { code: 'invalid_input', requestCount: 1 },
  ] as const)(
    'makes $requestCount requests when the first gets $code',
    async ({ code, requestCount }) => {
      const { diagnostics, send } = await startDiagnostics();
      send.mockResolvedValueOnce(createRefusal(code));
      await diagnostics.recordEvent(STARTED);
      await vi.advanceTimersByTimeAsync(BATCH_DELAY_MS + RETRY_DELAY_MS);
      expect(send).toHaveBeenCalledTimes(requestCount);
    },
  );

  it('records nothing while switched off', async () => {
    const { diagnostics, settings, send } = await startDiagnostics();
    await settings.update({ sendDiagnostics: false });
    await diagnostics.recordCrash(new Error('Crash'));
    await settings.update({ sendDiagnostics: true });
    await vi.runAllTimersAsync();
    expect(send).not.toHaveBeenCalled();
  });

  it('erases waiting events when switched off', async () => {
    const { diagnostics, settings, send } = await startDiagnostics();
    await diagnostics.recordEvent(STARTED);
    await settings.update({ sendDiagnostics: false });
    await vi.runAllTimersAsync();
    expect(send).not.toHaveBeenCalled();
  });
});
