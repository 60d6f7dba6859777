import { endpoints } from '@cobbletale/domain';

import { computeBackoffMs } from './backoff';
import type { OfflineDependencies } from './dependencies';

const MAX_PROBE_DELAY_MS = 30_000;
/** A shorter spell online continues the backoff, so a flapping connection causes no request storm. */
const STABLE_CONNECTION_MS = 30_000;

type ConnectivityMonitor = {
  start: () => void;
  /** Asks the server now. The API client reports the outcome to `connectivity`. */
  probeServer: () => Promise<void>;
};

export function createConnectivityMonitor({
  api,
  connectivity,
}: Pick<OfflineDependencies, 'api' | 'connectivity'>): ConnectivityMonitor {
  let failureCount = 0;
  let onlineSinceMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeProbe: AbortController | undefined;

  function scheduleProbe(): void {
    clearTimeout(timer);
    timer = setTimeout(probeServer, computeBackoffMs(++failureCount, MAX_PROBE_DELAY_MS));
  }

  async function probeServer(): Promise<void> {
    // A probe that hangs on the previous network must not time out against the new one.
    activeProbe?.abort();
    activeProbe = new AbortController();
    const { signal } = activeProbe;
    try {
      await api.call(endpoints.getHealth, { signal });
    } catch {
      if (!signal.aborted && !connectivity.getState().isOnline) scheduleProbe();
    }
  }

  function handleChange({ isOnline }: { isOnline: boolean }): void {
    if (isOnline) {
      clearTimeout(timer);
      onlineSinceMs = Date.now();
      return;
    }
    if (Date.now() - onlineSinceMs >= STABLE_CONNECTION_MS) failureCount = 0;
    scheduleProbe();
  }

  return {
    start() {
      connectivity.subscribe(handleChange);
      void probeServer();
    },
    probeServer,
  };
}
