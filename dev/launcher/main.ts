import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { TEST_LOGINS } from '../demo/testLogins';
import { spawnExpo } from '../stack/expoCli';
import { startDevBackend, type DevBackend } from './devBackend';

const APP_PORT = 8081;
const POLL_INTERVAL_MS = 500;

/** Resolves once Metro serves the page and has built its bundle. */
async function waitForBundle(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page?.ok) {
    await sleep(POLL_INTERVAL_MS);
    page = await fetch(appUrl).catch(() => undefined);
  }
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(new URL(bundlePath, appUrl));
  await bundle.arrayBuffer();
}

function printAddresses(appUrl: string, backend: DevBackend | null): void {
  console.log(`\nCobbletale is ready.\n\n  App   ${appUrl}`);
  console.log(
    backend ? `  API   ${backend.apiUrl}\n  Mail  ${backend.inboxUrl}` : '  API   in-memory fake',
  );
  console.log('\nTest logins, also in the dev panel:');
  for (const { email, password } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(30)}${password}`);
  console.log('\nPress Ctrl-C to stop.');
}

async function runDevStack(): Promise<void> {
  const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
  const backend = values.fake ? null : await startDevBackend();
  const appPort = await getPort({ port: APP_PORT });
  const appUrl = `http://localhost:${appPort}`;

  const expo = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_API_URL: backend?.apiUrl ?? 'fake',
    EXPO_PUBLIC_INBOX_URL: backend?.inboxUrl ?? '',
    // One bundle, so that the whole app is built by the time it is reported ready.
    EXPO_NO_METRO_LAZY: '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill('SIGINT'));
  void waitForBundle(appUrl).then(() => printAddresses(appUrl, backend), console.error);

  const [exitCode] = await once(expo, 'exit');
  await backend?.close();
  process.exit(exitCode ?? 0);
}

await runDevStack().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
