import {
  endpoints,
  getPrintPath,
  PRINT_ITEMS,
  PRINT_ROUTE,
  type Endpoint,
  type EndpointName,
} from '@cobbletale/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { encodeCursor } from '../src/http/cursor';
import { buildUrl, type RawInput } from './apiClient';
import { createUploadBody, publishTestExperience, uploadPhoto } from './catalogue';
import { createImage, createMp3 } from './mediaFixtures';
import { createMuseumGuide } from './museumGuides';
import { countMissingGlyphs } from './pdfReader';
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

async function fetchPath(path: string, input: RawInput, { token }: TestUser) {
  const response = await fetch(buildUrl(server.url, { path }, input), {
    headers: { Authorization: `Bearer ${token}` },
  });
  return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
}

/** Publishes a guide that has `text` in every field that a page or a PDF shows. */
async function publishText(text: string) {
  const owner = await server.createUser();
  await server.call('updateAccount', { body: { displayName: text } }, owner);
  const guide = createMuseumGuide([1, 2], {
    title: text,
    text,
    directions: text,
    photoUrls: Array(2).fill(await uploadPhoto(server, owner)),
    photoCaptions: [text, ''],
    callouts: [{ kind: 'history', text }],
    quiz: { question: text, options: [text, 'Neither'], answerIndex: 0, explanation: text },
  });
  const { id } = await publishTestExperience(server, owner, {
    ...guide,
    title: text,
    description: text,
    city: text,
    venue: text,
  });
  return { id, owner };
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

  it.each([
    ['/e/:id', {}, { number: 1 }],
    ['/e/:id', {}, { page: 1 }],
    ['/e/:id/:stopKey', { stopKey: 1 }, {}],
    [PRINT_ROUTE, { item: 'labels' }, { paper: 'a4' }],
  ])('%s with %j and %j', async (path, params, query) => {
    const owner = await server.createUser();
    const { id } = await publishTestExperience(server, owner, createMuseumGuide([1, 2]));
    await fuzzFields(
      async () => ({ params: { id, ...params }, query }),
      async (input) => expect((await fetchPath(path, input, owner)).status).toBeLessThan(500),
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

describe('fuzzed published text', { timeout: 30_000 * RUNS_PER_FIELD }, () => {
  const publishedText = fc
    .string({ unit: 'binary' })
    .map((text) => `Te${text.replaceAll('\0', '')}xt`);
  const options = {
    examples: [['</title>"\'><i x="\r\n<%= 1 %>&lt;']] as [string][],
    numRuns: RUNS_PER_FIELD,
    endOnFailure: true,
  };

  /** Both pages' tags, with the attributes' values removed. */
  async function listPageTags(text: string) {
    const { id, owner } = await publishText(text);
    const pages = await Promise.all(
      [`/e/${id}`, `/e/${id}/1`].map((path) => fetchPath(path, {}, owner)),
    );
    return pages.flatMap(({ body }) =>
      String(body)
        .replace(/="[^"]*"/g, '')
        .match(/<[^>]*>/g),
    );
  }

  it('adds no tag or attribute to a page', async () => {
    const expectedTags = await listPageTags('Plain');
    expect(expectedTags).toContain('</audio>');
    const property = fc.asyncProperty(publishedText, async (text) => {
      expect(await listPageTags(text)).toEqual(expectedTags);
    });
    await fc.assert(property, options);
  });

  it('prints with no empty box', async () => {
    const property = fc.asyncProperty(publishedText, async (text) => {
      const { id, owner } = await publishText(text);
      for (const item of PRINT_ITEMS) {
        const { status, body } = await fetchPath(
          getPrintPath({ id, item, paper: 'a4' }),
          {},
          owner,
        );
        expect(status).toBe(200);
        expect(countMissingGlyphs(body)).toBe(0);
      }
    });
    await fc.assert(property, options);
  });
});
