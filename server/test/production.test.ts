import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createScratchDatabase } from '../../dev/postgres/databases';
import { publishTestExperience } from './catalogue';
import { terminateConnections } from './databaseFaults';
import { getMailedCode, startMailServer } from './mailServer';
import { startMixedLoad, type Visit } from './mixedLoad';
import { decodeLabel } from './pdfReader';
import { buildProductionBundle, runProgram, type ServerProcess } from './productionBundle';
import { generateEmail, TEST_PASSWORD } from './testUsers';

const bundle = await buildProductionBundle();
const directory = await mkdtemp(join(tmpdir(), 'cobbletale-production-'));
const database = await createScratchDatabase();
const restoredDatabase = await createScratchDatabase();
const mail = await startMailServer();
const environment = {
  DATABASE_URL: database.url,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://walks.example.com',
  MEDIA_DIR: join(directory, 'media'),
  SMTP_URL: mail.url,
  MAIL_FROM: 'hello@example.com',
  LOG_LEVEL: 'info',
};

let firstServer: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  [firstServer, secondServer] = await Promise.all([
    bundle.startServer(environment),
    bundle.startServer(environment),
  ]);
});

afterAll(async () => {
  await bundle.remove();
  await Promise.all([
    mail.stop(),
    database.drop(),
    restoredDatabase.drop(),
    rm(directory, { recursive: true }),
  ]);
});

async function signUpVerified(server: ServerProcess) {
  const email = generateEmail();
  const { token } = await server.call('signUp', {
    body: { email, password: TEST_PASSWORD, displayName: 'Ana' },
  });
  await server.call('verifyEmail', {
    body: { code: getMailedCode(await mail.waitForMail(email)) },
  });
  return { email, token };
}

async function countServedBytes(server: ServerProcess, publicUrl: string) {
  const response = await fetch(server.url + new URL(publicUrl).pathname);
  return (await response.arrayBuffer()).byteLength;
}

async function runSql(statement: string) {
  const { stdout } = await runProgram('psql', [
    '--no-psqlrc',
    '-At',
    '-c',
    statement,
    database.url,
  ]);
  return stdout.trim();
}

describe('two production servers started together on an empty database', () => {
  it('apply each migration once', async () => {
    expect(
      await runSql('SELECT DISTINCT count(*) FROM drizzle.__drizzle_migrations GROUP BY hash'),
    ).toBe('1');
  });

  it('have no default account', async () => {
    expect(await runSql('SELECT count(*) FROM users')).toBe('0');
  });

  it('render pages from the bundle', async () => {
    expect(await (await fetch(`${secondServer.url}/verify`)).text()).toContain(
      'This link no longer works',
    );
  });

  it("print a label whose code opens the stop's page", async () => {
    const owner = await signUpVerified(firstServer);
    const { id } = await publishTestExperience(firstServer, owner, { title: 'Прогулка' });
    const labels = await fetch(`${secondServer.url}/experiences/${id}/print/labels`, {
      headers: { Authorization: `Bearer ${owner.token}` },
    });
    const link = await decodeLabel(new Uint8Array(await labels.arrayBuffer()), 1);
    const page = await fetch(link!.replace(environment.PUBLIC_URL, firstServer.url));
    expect(await page.text()).toContain('>The arch</h1>');
  });

  it('honour a role that the staff command grants', async () => {
    const user = await signUpVerified(firstServer);
    await bundle.runStaff(environment, 'grant', user.email);
    expect((await secondServer.call('getAccount', {}, user)).role).toBe('moderator');
  });
});

describe('a dump and a copy of the media', () => {
  it('restore to a working server', async () => {
    const owner = await signUpVerified(firstServer);
    const experience = await publishTestExperience(firstServer, owner, { title: 'Harbour lights' });
    const dumpPath = join(directory, 'database.dump');
    const mediaCopy = join(directory, 'restored-media');

    await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, database.url]);
    await cp(environment.MEDIA_DIR, mediaCopy, { recursive: true });
    await runProgram('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      '--dbname',
      restoredDatabase.url,
      dumpPath,
    ]);
    const restored = await bundle.startServer({
      ...environment,
      DATABASE_URL: restoredDatabase.url,
      MEDIA_DIR: mediaCopy,
    });

    const { items } = await restored.call('searchExperiences', {
      query: { query: 'harbour', near: '38.7,-9.1' },
    });
    expect(items).toMatchObject([{ id: experience.id }]);
    for (const { url, bytes } of experience.files)
      expect(await countServedBytes(restored, url)).toBe(bytes);
    expect(await publishTestExperience(restored, owner)).toMatchObject({ status: 'published' });
    expect(await restored.call('getAccount', {}, await signUpVerified(restored))).toMatchObject({
      emailVerified: true,
    });
  });
});

describe('after SMTP stops, a server is killed and connections are cut under load', () => {
  let params: { id: string };
  let visits: Visit[];
  let statuses: Set<number>;

  beforeAll(async () => {
    params = {
      id: (await publishTestExperience(secondServer, await signUpVerified(secondServer))).id,
    };
    const load = startMixedLoad([firstServer, secondServer], params.id);
    const cutConnections = async () =>
      expect(await terminateConnections(database)).toBeGreaterThan(0);
    try {
      for (const injectFault of [
        mail.stop,
        cutConnections,
        () => secondServer.stop('SIGKILL'),
        cutConnections,
        mail.restart,
      ]) {
        await load.waitForVisits(5);
        await injectFault();
      }
      await load.waitForVisits(8);
    } finally {
      ({ visits, statuses } = await load.stop());
    }
  });

  it('no request got a 500', () => {
    expect(statuses).not.toContain(500);
  });

  it('no acknowledged write is lost', async () => {
    for (const visit of visits) {
      const { stars, isFavourite, completedStopIds, upload } = visit;
      const { items: progress } = await firstServer.call('listProgress', {}, visit);
      expect(progress[0]?.completedStopIds ?? []).toEqual(expect.arrayContaining(completedStopIds));
      if (isFavourite)
        expect((await firstServer.call('listFavourites', {}, visit)).items).toHaveLength(1);
      if (stars)
        expect(
          (await firstServer.call('listReviews', { params, query: {} }, visit)).ownReview?.stars,
        ).toBe(stars);
      if (upload) expect(await countServedBytes(firstServer, upload.url)).toBe(upload.bytes);
    }
  });

  it('the rating equals a recount', async () => {
    const { ratingCount, ratingAvg } = await firstServer.call('getExperience', { params });
    expect(await runSql('SELECT count(*), sum(stars) FROM reviews')).toBe(
      `${ratingCount}|${Math.round(ratingAvg * ratingCount)}`,
    );
  });

  it('every sign-up gets its mail', async () => {
    // Backdating skips the retry backoff, and the 90 s after which an interrupted job is retried.
    await runSql(`UPDATE pgboss.job
      SET start_after = start_after - interval '90 s', started_on = started_on - interval '90 s'`);
    const mails = await Promise.all(visits.map(({ email }) => mail.waitForMail(email)));
    expect(new Set(mails.map(getMailedCode)).size).toBe(visits.length);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in flight, then exits with 0', async () => {
    const signUp = request(`${firstServer.url}/auth/signup`, {
      method: 'POST',
      headers: { Expect: '100-continue' },
    });
    await once(signUp, 'continue');

    const stopping = firstServer.waitForLog('Server stopping');
    const exitCode = firstServer.stop('SIGTERM');
    await stopping;
    signUp.end(
      JSON.stringify({ email: generateEmail(), password: TEST_PASSWORD, displayName: 'Ana' }),
    );
    const [response] = await once(signUp, 'response');

    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
