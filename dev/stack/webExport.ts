import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import express from 'express';

import { REPOSITORY_ROOT, runExpoExport } from './expoCli';

const EXPORT_DIRECTORY = join(REPOSITORY_ROOT, 'dev', 'dist');

export type WebApp = { url: string; close: () => Promise<void> };

/** Exports the dev entry for the browser, and serves it on a free loopback port. */
export async function serveWebExport(): Promise<WebApp> {
  await runExpoExport(['dev', '--platform', 'web']);

  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
