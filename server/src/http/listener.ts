import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { RefusalError } from '@cobbletale/domain';

import type { Settings } from '../settings';

const LOOPBACK_ADDRESS = '127.0.0.1';
/** Above the 60 s idle timeout of common proxies, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** A slow upload may take hours. A stalled request is ended by the inactivity timeout instead. */
const REQUEST_TIMEOUT_MS = 6 * 60 * 60_000;
const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

type Listener = {
  url: string;
  /** Until this is called, every request gets a 503. */
  serve: (app: RequestListener) => void;
  /** Stops accepting connections and waits for requests in flight. */
  close: () => Promise<void>;
};

const refuseWhileStarting: RequestListener = (_request, response) => {
  const refusal = new RefusalError('unavailable', 'The server is starting');
  response.writeHead(refusal.status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(refusal.toBody()));
};

function formatUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://${LOOPBACK_ADDRESS}:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function openListener({ port, host = LOOPBACK_ADDRESS }: Settings): Promise<Listener> {
  let handleRequest = refuseWhileStarting;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => handleRequest(request, response),
  );
  server.setTimeout(INACTIVITY_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  return {
    url: formatUrl(server.address() as AddressInfo),
    serve(app) {
      handleRequest = app;
    },
    async close() {
      // A keep-alive connection whose request finishes after `server.close()` would stay open.
      const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleSweep);
      clearTimeout(drainTimeout);
    },
  };
}
