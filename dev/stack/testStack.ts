import { seedDemoContent } from '../seed/seedDemoContent';
import { startMailCatcher } from './mailCatcher';
import { startScratchBackend } from './scratchBackend';
import { serveWebExport } from './webExport';

/**
 * Starts the web app, a seeded server and a mail catcher, and publishes their addresses as
 * `E2E_APP_URL`, `E2E_API_URL` and `E2E_INBOX_URL`. When those are already set, the stack that they
 * name is used instead. Returns the function that stops what was started.
 */
export async function startTestStack(): Promise<() => Promise<void>> {
  if (process.env.E2E_APP_URL) return () => Promise.resolve();

  const mail = await startMailCatcher();
  const backend = await startScratchBackend(mail.smtpUrl);
  async function stopBackend(): Promise<void> {
    await backend.close();
    await mail.close();
  }

  try {
    await seedDemoContent(backend);
    const app = await serveWebExport();
    Object.assign(process.env, {
      E2E_APP_URL: app.url,
      E2E_API_URL: backend.url,
      E2E_INBOX_URL: mail.inboxUrl,
    });
    return () => app.close().then(stopBackend);
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
