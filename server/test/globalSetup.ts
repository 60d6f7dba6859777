import { startTestServer } from './testServer';

/** Migrates one database, which each test file then copies. Returns the teardown. */
export async function setup(): Promise<() => Promise<void>> {
  const { database, stop } = await startTestServer();
  await stop();
  process.env.TEMPLATE_DATABASE_NAME = database.name;
  return database.drop;
}
