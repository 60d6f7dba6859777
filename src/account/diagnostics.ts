import {
  diagnosticEventSchema,
  endpoints,
  MAX_DIAGNOSTIC_BATCH_SIZE,
  type DiagnosticEvent,
} from '@cobbletale/domain';
import { z } from 'zod';

import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';
import type { ConnectivityStore } from '@/store/connectivityStore';
import type { RecordStorage } from '@/store/recordStorage';
import type { SettingsStore } from '@/store/settingsStore';
import { createValueStore } from '@/store/valueStore';

import { createCrashEvent, type BuildInfo } from './crashEvent';

export const BATCH_DELAY_MS = 5000;
export const RETRY_DELAY_MS = 60_000;
export const MAX_STORED_EVENT_COUNT = 1000;

const queueSchema = z.object({ events: z.array(diagnosticEventSchema) });

export type Diagnostics = {
  /** Call after the settings have loaded. Earlier events are ignored, as the opt-out is unknown. */
  load: () => Promise<void>;
  /** Resolves once the event is stored, and never rejects. */
  recordEvent: (event: DiagnosticEvent) => Promise<void>;
  recordCrash: (error: unknown) => Promise<void>;
};

export type DiagnosticsDependencies = {
  api: ApiClient;
  storage: RecordStorage;
  settings: SettingsStore;
  connectivity: ConnectivityStore;
  build: BuildInfo;
};

/** Stores anonymous events on the phone and sends them in batches, with no session token. */
export function createDiagnostics({
  api,
  storage,
  settings,
  connectivity,
  build,
}: DiagnosticsDependencies): Diagnostics {
  const queue = createValueStore(
    storage,
    { name: 'diagnostics', version: 1, schema: queueSchema },
    { events: [] },
  );
  let isLoaded = false;
  let isSending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const getEvents = (): DiagnosticEvent[] => queue.getState().events;

  /** `storage` reports a failed write, and the events stay in memory. */
  function storeEvents(events: DiagnosticEvent[]): Promise<void> {
    return queue.update({ events }).catch(() => undefined);
  }

  async function sendBatch(): Promise<void> {
    const events = getEvents().slice(0, MAX_DIAGNOSTIC_BATCH_SIZE);
    try {
      await api.call(endpoints.sendDiagnostics, { body: { events } });
    } catch (error) {
      // A batch that the server finds invalid is dropped, or it would block every later one.
      if (!(error instanceof ApiError && error.code === 'invalid_input')) throw error;
    }
    await storeEvents(getEvents().filter((event) => !events.includes(event)));
  }

  async function sendEvents(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (isSending || !connectivity.getState().isOnline) return;
    isSending = true;
    try {
      while (getEvents().length > 0) await sendBatch();
    } catch {
      scheduleSend(RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  function scheduleSend(delayMs: number): void {
    if (getEvents().length > 0) timer ??= setTimeout(sendEvents, delayMs);
  }

  function applyOptOut(): void {
    if (!settings.getState().sendDiagnostics && getEvents().length > 0) void storeEvents([]);
  }

  async function recordEvent(event: DiagnosticEvent): Promise<void> {
    if (!isLoaded || !settings.getState().sendDiagnostics) return;
    // Parsing strips every field that the contract does not name.
    const { data: anonymousEvent } = diagnosticEventSchema.safeParse(event);
    if (!anonymousEvent) return;
    await storeEvents([...getEvents(), anonymousEvent].slice(-MAX_STORED_EVENT_COUNT));
    scheduleSend(BATCH_DELAY_MS);
  }

  return {
    async load() {
      await queue.load();
      isLoaded = true;
      applyOptOut();
      settings.subscribe(applyOptOut);
      connectivity.subscribe(() => scheduleSend(BATCH_DELAY_MS));
      scheduleSend(BATCH_DELAY_MS);
    },
    recordEvent,
    recordCrash: (error) => recordEvent(createCrashEvent(error, build)),
  };
}
