import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Transport } from '@/services/transport';

import { createScratchDatabase } from '../../dev/postgres/databases';
import { nodeTransport } from '../../dev/stack/httpClient';
import { getMailedLink, startMailServer } from '../../server/test/mailServer';
import { buildProductionBundle } from '../../server/test/productionBundle';
import { API_URL, createEmptyFake } from '../nodeFake';

/** An implementation of the API, with the two operations that have no endpoint. */
export type Backend = {
  transport: Transport;
  readMailedCode: (email: string, purpose: 'verify' | 'reset') => Promise<string>;
  grantModerator: (email: string) => Promise<unknown>;
};

/** Registers a function that releases a resource after the suite. */
export type AddTeardown = (teardown: () => Promise<unknown>) => void;

export async function startFake(): Promise<Backend> {
  const { state, transport } = createEmptyFake();
  return {
    transport,
    readMailedCode: async (email, purpose) =>
      state.mails.findLast((mail) => mail.email === email && mail.purpose === purpose)!.code,
    async grantModerator(email) {
      state.accounts.find((account) => account.email === email)!.role = 'moderator';
    },
  };
}

/** Two production servers on one database and media directory. Requests alternate between them. */
export async function startServerPair(addTeardown: AddTeardown): Promise<Backend> {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'cobbletale-contract-'));
  addTeardown(() => rm(mediaDirectory, { recursive: true }));
  const database = await createScratchDatabase();
  addTeardown(database.drop);
  const mailServer = await startMailServer();
  addTeardown(mailServer.stop);
  const bundle = await buildProductionBundle();
  addTeardown(bundle.remove);

  const environment = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'contract@example.com',
    PUBLIC_URL: API_URL,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const servers = await Promise.all([
    bundle.startServer(environment),
    bundle.startServer(environment),
  ]);

  let requestCount = 0;
  function routeToNextServer<Request extends { url: string }>(request: Request): Request {
    const server = servers[requestCount++ % servers.length]!;
    return { ...request, url: request.url.replace(API_URL, server.url) };
  }

  return {
    transport: {
      send: (request) => nodeTransport.send(routeToNextServer(request)),
      upload: (request) => nodeTransport.upload(routeToNextServer(request)),
    },
    async readMailedCode(email, purpose) {
      for (;;) {
        const link = getMailedLink(await mailServer.waitForMail(email));
        if (link.pathname === `/${purpose}`) return link.searchParams.get('code')!;
      }
    },
    grantModerator: (email) => bundle.runStaff(environment, 'grant', email),
  };
}
