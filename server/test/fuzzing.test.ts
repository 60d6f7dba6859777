import { endpoints, type Endpoint, type EndpointName } from '@cobbletale/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { encodeCursor } from '../src/http/cursor';
import type { RawInput } from './apiClient';
import { createUploadBody, publishTestExperience } from './catalogue';
import { createImage, createMp3 } from './mediaFixtures';
import { createScenario } from './routeExamples';
import { startTestServer } from './testServer';
import type { TestUser } from './testUsers';

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);
const UNKNOWN_ID = '3f2b8c1e-9d4a-4e6b-8a7c-5d1e2f3a4b5c';

const BOUNDARY_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  5e-324,
  1e-200,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];
const boundaryNumber = fc.constantFrom(...BOUNDARY_NUMBERS);
const boundaryText = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '🙂'.repeat(80),
    '\uFDFA'.repeat(80),
    'e\u0301'.repeat(40),
    'a'.repeat(3000),
  ],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '_',
    '{a,b}',
    "a:* & !(b | ')",
    'a\r\nb',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    'Infinity',
  ],
  ...[
    '90,180',
    '-90,-180',
    '5e-324,1e-200',
    '180,90,-180,-90',
    '0,0,0,0',
    '0000-01-01T00:00:00Z',
    UNKNOWN_ID,
  ],
);
const fuzzedValue = fc.oneof(
  { weight: 5, arbitrary: boundaryText },
  { weight: 3, arbitrary: boundaryNumber },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.tuple(boundaryNumber, fc.constant(UNKNOWN_ID)).map(encodeCursor),
);

const server = await startTestServer();
afterAll(server.close);

const reviewedExperience = await publishTestExperience(server, await server.createUser());

function listFields(
  container: unknown,
  parentPath: string[] = [],
): { path: string[]; value: unknown }[] {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

function replaceAtPath(container: unknown, [key, ...path]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(Array.isArray(container) ? [] : {}, container) as Record<
    string,
    unknown
  >;
  copy[key] = replaceAtPath(copy[key], path, value);
  return copy;
}

/** Checks `input` with one parameter, query value or body field at a time replaced. */
async function fuzzFields(
  createInput: () => Promise<RawInput>,
  check: (input: RawInput) => Promise<unknown>,
) {
  const fields = listFields(await createInput()).filter(
    ({ path }) => path.length > 1 || path[0] === 'body',
  );
  const paths = fields.map(({ path }) => path);
  const examples = fields
    .filter(({ value }) => typeof value === 'number')
    .flatMap(({ path }) => BOUNDARY_NUMBERS.map((number): [string[], unknown] => [path, number]));
  const property = fc.asyncProperty(
    fc.noBias(fc.constantFrom(...paths)),
    fc.noBias(fuzzedValue),
    async (path, value) => {
      const urlValue = (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
      await check(
        replaceAtPath(await createInput(), path, path[0] === 'body' ? value : urlValue) as RawInput,
      );
    },
  );
  await fc.assert(property, {
    examples,
    numRuns: examples.length + RUNS_PER_FIELD * paths.length,
    endOnFailure: true,
  });
}

async function expectNoServerError(name: EndpointName, input: RawInput, user: TestUser) {
  const response = await server.send(name, input, user);
  await response.arrayBuffer();
  expect(
    response.status,
    server.logLines.findLast((line) => line.includes('Request failed')),
  ).toBeLessThan(500);
  return response;
}

const routesWithFields = (Object.entries(endpoints) as [EndpointName, Endpoint][]).filter(
  ([, { params, query, body }]) => params ?? query ?? body,
);

describe('fuzzed input causes no server error', { timeout: 30_000 * RUNS_PER_FIELD }, () => {
  it.each(routesWithFields)('%s', async (name, { access }) => {
    const { owner, createInput } = await createScenario(server, reviewedExperience.id);
    const callerByRoute: Partial<Record<EndpointName, TestUser>> = {
      saveReview: await server.createUser(),
    };
    const caller =
      access === 'moderator'
        ? await server.createUser({ role: 'moderator' })
        : (callerByRoute[name] ?? owner);
    await fuzzFields(
      () => createInput(name),
      async (input) => {
        const { ok } = await expectNoServerError(name, input, caller);
        // Most of a draft reaches typed columns and search indexes only when it is published.
        if (ok && name === 'saveDraft') {
          await expectNoServerError(
            'publishExperience',
            await createInput('publishExperience'),
            owner,
          );
        }
      },
    );
  });

  it('uploadMedia', async () => {
    const user = await server.createUser();
    const files = [
      createMp3(6),
      await createImage().png().toBuffer(),
      await createImage().jpeg().toBuffer(),
    ];
    const damagedFile = fc
      .tuple(
        fc.constantFrom(...files),
        fc.nat(600),
        fc.uint8Array({ maxLength: 64 }),
        fc.nat(40_000),
      )
      .map(([file, offset, noise, end]) =>
        createUploadBody(
          Buffer.concat([file.subarray(0, offset), noise, file.subarray(offset, end)]),
        ),
      );
    const property = fc.asyncProperty(
      fc.oneof({ weight: 4, arbitrary: damagedFile }, fuzzedValue),
      async (body) => {
        await expectNoServerError('uploadMedia', { body }, user);
      },
    );
    await fc.assert(property, { numRuns: 5 * RUNS_PER_FIELD, endOnFailure: true });
  });
});
