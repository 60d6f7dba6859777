import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';
import { RATE_LIMITS } from '../rateLimits/limits';

const server = await startTestServer();
afterAll(server.close);

const user = await server.createUser();

async function getRefusal(path: string, init?: RequestInit) {
  const response = await fetch(server.url + path, init);
  return { status: response.status, ...(await response.json()).error };
}

describe('an unreadable request', () => {
  it.each([
    ['malformed JSON', { body: '{"email":' }, 400, /not a valid JSON/],
    ['a JSON string', { body: '"text"' }, 400, /not a valid JSON object/],
    ['a JSON array', { body: '[]' }, 422, /expected object/],
    ['no body', {}, 422, /email/],
    ['a body over 64 kB', { body: `{"a":"${'a'.repeat(64_000)}"}` }, 413, /64000 bytes/],
    [
      'a body that inflates past 64 kB',
      { body: gzipSync(' '.repeat(1e6)), headers: { 'Content-Encoding': 'gzip' } },
      413,
      /64000 bytes/,
    ],
    ['corrupt gzip', { body: '{}', headers: { 'Content-Encoding': 'gzip' } }, 400, /unreadable/],
    [
      'an unknown charset',
      { body: '{}', headers: { 'Content-Type': 'application/json; charset=klingon' } },
      400,
      /charset/,
    ],
  ])('names the cause: %s', async (_description, init, status, message) => {
    expect(await getRefusal('/auth/signin', { method: 'POST', ...init })).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });

  it.each([
    ['/experiences/%E0%A4%A/reviews', 400, /percent-encoding/],
    ['/experiences/12/reviews', 422, /^id: /],
    [`/experiences/${randomUUID()}/reviews?cursor=abc`, 422, /^cursor: /],
    ['/nowhere', 404, /No GET route/],
  ])('names the cause: %s', async (path, status, message) => {
    expect(await getRefusal(path)).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });
});

describe("a draft's body limit", () => {
  it.each([
    [7_900_000, 200],
    [8_100_000, 413],
  ])('answers %i bytes with %i', async (byteCount, expectedStatus) => {
    const body = {
      type: 'route',
      revision: 0,
      writeId: randomUUID(),
      padding: ' '.repeat(byteCount),
    };
    const response = await server.send('saveDraft', { params: { id: randomUUID() }, body }, user);
    expect(response.status).toBe(expectedStatus);
  });
});

describe('a browser on another origin', () => {
  it('may send a token', async () => {
    const { headers } = await fetch(`${server.url}/account`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'PATCH',
        'Access-Control-Request-Headers': 'authorization',
      },
    });
    expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
    expect(headers.get('Access-Control-Allow-Methods')).toContain('PATCH');
  });

  it('may read a refusal', async () => {
    const { status, headers } = await server.send('getAccount');
    expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([401, '*']);
  });
});

describe('without TRUST_PROXY', () => {
  it('a forged X-Forwarded-For evades no limit, and is reported once', async () => {
    const body = JSON.stringify({ email: user.email, password: 'wrong password' });
    const refusals = await Promise.all(
      Array.from({ length: RATE_LIMITS.failedSignIns.points + 1 }, (_, index) =>
        getRefusal('/auth/signin', {
          method: 'POST',
          body,
          headers: { 'X-Forwarded-For': `192.0.2.${index}` },
        }),
      ),
    );
    expect(refusals.map(({ code }) => code)).toContain('rate_limited');
    expect(server.logLines.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(1);
  });
});
