import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';
import MailDev from 'maildev';

const HOST = '127.0.0.1';

export type MailCatcher = { smtpUrl: string; inboxUrl: string; close: () => Promise<void> };

/**
 * Starts a local SMTP server with a web inbox, on `preferredInboxPort` when that port is free.
 * MailDev keeps its servers in module state, so a process can run only one.
 */
export async function startMailCatcher(preferredInboxPort?: number): Promise<MailCatcher> {
  const smtpPort = await getPort({ host: HOST });
  const inboxPort = await getPort({ host: HOST, port: preferredInboxPort });
  const mailDirectory = await mkdtemp(join(tmpdir(), 'cobbletale-mail-'));
  const options = { ip: HOST, smtp: smtpPort, web: inboxPort, mailDirectory, silent: true };
  const mailDev = new MailDev(options);
  await promisify(mailDev.listen)();
  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}?ignoreTLS=true`,
    inboxUrl: `http://${HOST}:${inboxPort}`,
    async close() {
      await promisify(mailDev.close)();
      await rm(mailDirectory, { recursive: true });
    },
  };
}
