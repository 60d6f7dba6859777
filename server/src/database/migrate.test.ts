import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../../dev/postgres/databases';
import drizzleConfig from '../../drizzle.config';
import { runProgram } from '../../test/productionBundle';
import { startTestServer } from '../../test/testServer';
import { TEST_PASSWORD } from '../../test/testUsers';
import { MIGRATIONS_DIRECTORY } from '../assets';
import { connectDatabase } from './connection';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

async function startServerOnSample(fileName: string) {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const { $client: pool } = connectDatabase(database.url, console.error);
  await pool.query(await readFile(join(SERVER_DIRECTORY, 'test/samples', fileName), 'utf8'));
  await pool.end();
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(server.close);
  return server;
}

describe('the migrations', () => {
  it('match the tables; `npm run migration -w server` writes a missing one', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'cobbletale-migrations-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const options = Object.entries({
      ...drizzleConfig,
      out: relative(SERVER_DIRECTORY, directory),
    });

    const { stdout } = await runProgram(
      'npm',
      ['run', 'migration', '--', ...options.map(([name, value]) => `--${name}=${value}`)],
      { cwd: SERVER_DIRECTORY },
    );

    expect(stdout).toContain('No schema changes');
  });

  it('open a database written by version 1.0', async () => {
    const server = await startServerOnSample('database-1.0.sql');
    const session = await server.call('signIn', {
      body: { email: 'ana@example.com', password: TEST_PASSWORD },
    });
    const { items } = await server.call('searchExperiences', { query: { query: 'harbour' } });
    const params = { id: items[0]!.id };

    expect(await server.call('getExperience', { params })).toMatchObject({
      ratingAvg: 4,
      stops: [{ title: 'The fountain' }, { title: 'The arch' }],
    });
    expect(await server.call('getDraft', { params }, session)).toMatchObject({
      title: 'Harbour lights',
    });
    expect((await server.call('listReviews', { params, query: {} })).items).toMatchObject([
      { text: 'Lovely' },
    ]);
    expect((await server.call('listProgress', {}, session)).items).toMatchObject([
      { positionSec: 3 },
    ]);
  });

  it('open a database written by version 1.1', async () => {
    const server = await startServerOnSample('database-1.1.sql');
    const session = await server.call('signIn', {
      body: { email: 'ana@example.com', password: TEST_PASSWORD },
    });

    expect((await server.call('listCreations', {}, session)).items).toMatchObject([
      {
        hiddenNote: 'Check the cover.',
        hasOpenAppeal: true,
        labelChanges: [{ oldNumber: 2, newNumber: 7 }],
      },
    ]);
    expect((await server.call('listInstitutions', { query: {} }, session)).items).toMatchObject([
      { evidence: 'tiles.example', declineNote: 'No staff page.' },
    ]);
  });
});
