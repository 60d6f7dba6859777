import { runCommand } from './runCommand';
import { readSettings } from './settings';
import { startServer } from './startServer';

await runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  // `on`, not `once`: npm forwards the terminal's SIGINT, so the process receives it twice.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  server.context.logger.info('Server stopping');
  await server.close();
});
