import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer, type RunningServer } from '@cobbletale/server';

import { createScratchDatabase } from '../postgres/databases';

export const MAIL_FROM = 'Cobbletale <hello@example.com>';
/** For a server on which nobody signs up. */
const UNUSED_SMTP_URL = 'smtp://mail.invalid';

/** The real server on an empty database and media directory of its own, which `close` removes. */
export async function startScratchBackend(
  smtpUrl: string = UNUSED_SMTP_URL,
): Promise<RunningServer> {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'cobbletale-media-'));
  const server = await startServer({
    databaseUrl: database.url,
    port: 0,
    mediaDir,
    smtpUrl,
    mailFrom: MAIL_FROM,
    logLevel: 'warn',
  });
  return {
    ...server,
    async close() {
      await server.close();
      await database.drop();
      await rm(mediaDir, { recursive: true });
    },
  };
}
