import { createHash } from 'node:crypto';
import { userInfo } from 'node:os';
import { join } from 'node:path';

import { startServer, type RunningServer } from '@cobbletale/server';
import { sql } from 'drizzle-orm';

import { ensureDatabase } from '../postgres/databases';
import { seedDemoContent } from '../seed/seedDemoContent';
import { REPOSITORY_ROOT } from '../stack/expoCli';
import { startMailCatcher } from '../stack/mailCatcher';
import { MAIL_FROM } from '../stack/scratchBackend';

const DEFAULT_API_PORT = 4000;
const INBOX_PORT = 1080;

export type DevBackend = { apiUrl: string; inboxUrl: string; close: () => Promise<void> };

/** Each checkout has its own media directory, so by default it has its own database too. */
function getDatabaseName(): string {
  const namedDatabase =
    process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1);
  const checkoutHash = createHash('sha256').update(REPOSITORY_ROOT).digest('hex').slice(0, 6);
  return namedDatabase ? decodeURIComponent(namedDatabase) : `cobbletale_dev_${checkoutHash}`;
}

function describeDatabaseFailure(error: unknown): string {
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  return [
    `PostgreSQL could not be used: ${cause instanceof Error ? cause.message : String(cause)}`,
    '',
    '  Start the server:     sudo service postgresql start   (macOS: brew services start postgresql)',
    `  Create your role:     sudo -u postgres createuser --createdb ${userInfo().username}`,
    '  Or name a server:     DATABASE_URL=postgresql://user:password@host/cobbletale npm run dev',
    '  Or use no database:   npm run dev:fake',
  ].join('\n');
}

/** Seeds once per database. The marker table is created last, so an interrupted seed runs again. */
async function seedOnce(server: RunningServer): Promise<void> {
  const { rows } = await server.db.execute(sql`SELECT to_regclass('demo_seeded') AS marker`);
  if (rows[0]?.marker) return;
  console.log('Seeding the demo content…');
  await seedDemoContent(server);
  await server.db.execute(sql`CREATE TABLE demo_seeded ()`);
}

export async function startDevBackend(): Promise<DevBackend> {
  const databaseName = getDatabaseName();
  const databaseUrl = await ensureDatabase(databaseName).catch((error: unknown) => {
    throw new Error(describeDatabaseFailure(error));
  });
  const mail = await startMailCatcher(INBOX_PORT);
  const server = await startServer({
    databaseUrl,
    port: Number(process.env.PORT ?? DEFAULT_API_PORT),
    host: process.env.HOST,
    publicUrl: process.env.PUBLIC_URL,
    mediaDir: process.env.MEDIA_DIR ?? join(REPOSITORY_ROOT, '.data', databaseName),
    smtpUrl: mail.smtpUrl,
    mailFrom: MAIL_FROM,
    logLevel: 'warn',
  });
  await seedOnce(server);
  return {
    apiUrl: process.env.PUBLIC_URL ?? server.url,
    inboxUrl: mail.inboxUrl,
    close: () => server.close().then(mail.close),
  };
}
