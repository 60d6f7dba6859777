import { endpoints, type EndpointName } from '@cobbletale/domain';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { crashCounts, listeningCounts } from '../src/diagnostics/tables';
import { publishTestExperience } from './catalogue';
import { findTablesContaining } from './databaseSearch';
import { getMailedCode, getMailedLink } from './mailServer';
import { createScenario } from './routeExamples';
import { startTestServer } from './testServer';
import { generateEmail, TEST_PASSWORD } from './testUsers';

const CLIENT_ADDRESS = '127.0.0.1';
/** Parts of what `routeExamples.ts` searches for. */
const SEARCHED_VALUES = ['38.71391', '38.61391', 'test+wal'];
const DESTRUCTIVE_ROUTES = ['signOut', 'deleteAccount', 'unpublishExperience', 'deleteExperience'];

const server = await startTestServer({ logLevel: 'debug' });
afterAll(server.close);

const secrets = [TEST_PASSWORD];
const identifiers: string[] = [];
const replyByRoute = new Map<EndpointName, string>();

/** Signs up while SMTP is down, verifies by the mailed link, and resets the password. */
async function runAccountJourney() {
  const email = generateEmail();
  await server.mail.stop();
  const firstSession = await server.call('signUp', {
    body: { email, password: TEST_PASSWORD, displayName: 'Zelda' },
  });
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('Job failed')), 30_000);
  await server.mail.restart();

  const verificationMail = await server.mail.waitForMail(email);
  await fetch(getMailedLink(verificationMail));
  await server.call('requestPasswordReset', { body: { email } });
  const code = getMailedCode(await server.mail.waitForMail(email));
  const { token, user } = await server.call('resetPassword', {
    body: { code, password: TEST_PASSWORD },
  });
  await fetch(`${server.url}/${email}?token=${token}`);

  secrets.push(firstSession.token, token, getMailedCode(verificationMail), code);
  identifiers.push(email, user.id, user.displayName);
}

/** Calls the routes as a moderator, then as the owner. */
async function runRouteJourney() {
  const moderator = await server.createUser({ role: 'moderator' });
  const { owner, createInput } = await createScenario(
    server,
    (await publishTestExperience(server, moderator)).id,
  );
  const routes = (Object.keys(endpoints) as EndpointName[]).filter(
    (name) => !DESTRUCTIVE_ROUTES.includes(name),
  );
  // Twice, so that each list is also read after the write that fills it.
  for (const name of [...routes, ...routes]) {
    for (const caller of [moderator, owner]) {
      const response = await server.send(name, await createInput(name), caller);
      replyByRoute.set(name, `${replyByRoute.get(name) ?? ''}${await response.text()}`);
    }
  }
  secrets.push(moderator.token, owner.token);
  identifiers.push(moderator.id, moderator.email, owner.id, owner.email);

  const crash = { kind: 'crash', errorName: 'Error', frames: [], platform: 'ios', appVersion: '1' };
  await server.send(
    'sendDiagnostics',
    { body: { events: [{ ...crash, userId: owner.id, message: owner.email }] } },
    owner,
  );
  await server.call('signOut', {}, moderator);
  await server.call(
    'deleteAccount',
    { body: { password: TEST_PASSWORD, experiences: 'unpublish' } },
    owner,
  );
}

function findLeaks(text: string) {
  return [...secrets, ...identifiers, ...SEARCHED_VALUES, CLIENT_ADDRESS].filter((value) =>
    text.includes(value),
  );
}

beforeAll(async () => {
  await runAccountJourney();
  await runRouteJourney();
});

describe('after a full journey', () => {
  it('the logs hold no token, code, address, user or position', () => {
    expect(server.logLines.length).toBeGreaterThan(100);
    expect(findLeaks(server.logLines.join())).toEqual([]);
  });

  it.each([
    ['listening counts', listeningCounts],
    ['crash counts', crashCounts],
  ])('the %s hold nothing personal', async (_description, table) => {
    const rows = await server.db.select().from(table);
    expect(rows).not.toHaveLength(0);
    expect(findLeaks(JSON.stringify(rows))).toEqual([]);
  });

  it('no table holds a password, token, code, IP address or searched position', async () => {
    expect(
      await findTablesContaining(server.db, [...secrets, ...SEARCHED_VALUES, CLIENT_ADDRESS]),
    ).toEqual([]);
  });

  it("only the caller's own account replies with an e-mail address", () => {
    const routes = [...replyByRoute]
      .filter(([, reply]) => reply.includes('@example.com'))
      .map(([name]) => name);
    expect(routes).toEqual(['signUp', 'signIn', 'resetPassword', 'getAccount', 'updateAccount']);
  });
});
