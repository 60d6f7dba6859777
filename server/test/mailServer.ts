import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type MailServer = {
  url: string;
  /** Removes and returns the oldest unread mail to `address`, waiting for one if needed. */
  waitForMail: (address: string) => Promise<ParsedMail>;
  countUnreadMails: (address: string) => number;
  stop: () => Promise<void>;
  /** Listens again on the same port after `stop`. */
  restart: () => Promise<void>;
};

/** The link of a verification or reset mail. */
export function getMailedLink(mail: ParsedMail): URL {
  return new URL(/https?:\/\/\S+/.exec(mail.text ?? '')?.[0] ?? '');
}

export function getMailedCode(mail: ParsedMail): string {
  return getMailedLink(mail).searchParams.get('code') ?? '';
}

/** An SMTP server on a free loopback port. */
export async function startMailServer(): Promise<MailServer> {
  const unreadMails = new Map<string, ParsedMail[]>();
  const deliveries = new EventEmitter();

  async function listenOnPort(port: number): Promise<SMTPServer> {
    const smtpServer = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, acknowledge) {
        simpleParser(stream).then((mail) => {
          for (const { address } of envelope.rcptTo) {
            unreadMails.set(address, [...(unreadMails.get(address) ?? []), mail]);
            deliveries.emit(address);
          }
          acknowledge();
        }, acknowledge);
      },
    });
    // A server under test that is killed resets its connections.
    smtpServer.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
    });
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    return smtpServer;
  }

  let smtpServer = await listenOnPort(0);
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    async waitForMail(address) {
      for (;;) {
        const mail = unreadMails.get(address)?.shift();
        if (mail) return mail;
        await once(deliveries, address);
      }
    },
    countUnreadMails: (address) => unreadMails.get(address)?.length ?? 0,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
    async restart() {
      smtpServer = await listenOnPort(port);
    },
  };
}
