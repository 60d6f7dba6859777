import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase, type ScratchDatabase } from '../../dev/postgres/databases';
import type { Settings } from '../src/settings';
import { startServer, type RunningServer } from '../src/startServer';
import { createApiClient, type ApiClient } from './apiClient';
import { startMailServer, type MailServer } from './mailServer';
import { createTestUser, type TestUser, type TestUserOptions } from './testUsers';

export type TestServer = RunningServer &
  ApiClient & {
    database: ScratchDatabase;
    mediaDir: string;
    mail: MailServer;
    logLines: string[];
    createUser: (options?: TestUserOptions) => Promise<TestUser>;
    /** Like `close`, but keeps the database. */
    stop: () => Promise<void>;
  };

/** A real server with its own database, media directory and SMTP server; `close` removes all. */
export async function startTestServer(overrides: Partial<Settings> = {}): Promise<TestServer> {
  const database = await createScratchDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const mediaDir = await mkdtemp(join(tmpdir(), 'cobbletale-media-'));
  const mail = await startMailServer();
  const logLines: string[] = [];
  const settings: Settings = {
    databaseUrl: database.url,
    port: 0,
    mediaDir,
    smtpUrl: mail.url,
    mailFrom: 'Cobbletale <hello@example.com>',
    ...overrides,
  };

  async function releaseResources(): Promise<void> {
    await mail.stop();
    await rm(mediaDir, { recursive: true });
  }

  const server = await startServer(settings, { write: (line) => logLines.push(line) }).catch(
    async (error: unknown) => {
      await releaseResources();
      await database.drop();
      throw error;
    },
  );

  async function stopServer(): Promise<void> {
    await server.close();
    await releaseResources();
  }

  return {
    ...server,
    ...createApiClient(server.url),
    database,
    mediaDir,
    mail,
    logLines,
    createUser: (options) => createTestUser(server.db, options),
    stop: stopServer,
    async close() {
      await stopServer();
      await database.drop();
    },
  };
}
