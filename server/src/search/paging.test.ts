import {
  EXPERIENCE_TYPES,
  filterExperiences,
  sortSearchResults,
  type LatLng,
  type SearchFilters,
} from '@cobbletale/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { insertPublishedRows } from '../../test/experienceRows';
import { startTestServer } from '../../test/testServer';
import { summaryColumns, toSummary } from '../experiences/summaries';
import { experiences } from '../experiences/tables';
import { encodeCursor } from '../http/cursor';
import { MAX_SCANNED_ROWS } from './searchExperiences';

const server = await startTestServer();
afterAll(server.close);

const curator = await server.createUser({ institutionName: 'Tile Museum' });
const { institutionId } = await server.call('getAccount', {}, curator);

const ROME = { lat: 41.8986, lng: 12.4769 };
const SUVA = { lat: -18.1416, lng: 178.4419 };

const pointArbitrary = fc.noBias(
  fc.record({
    lat: fc.integer({ min: -89_999, max: 89_999 }).map((value) => value / 1000),
    lng: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
  }),
);
// A third share one start and a third have none, so that ties span several pages.
const startArbitrary = fc.oneof(
  pointArbitrary,
  fc.constant(ROME),
  fc.constant({ lat: null, lng: null }),
);
const experienceArbitrary = fc.record({
  start: startArbitrary,
  title: fc.constantFrom('Harbour tales', 'Market tales', 'Castle'),
  type: fc.constantFrom(...EXPERIENCE_TYPES),
  language: fc.constantFrom('en', 'it'),
  durationMin: fc.constantFrom(30, 31, 90),
  ratingAvg: fc.constantFrom(2, 4, 4.5),
  ratingCount: fc.constantFrom(1, 50),
  institutionId: fc.constantFrom(institutionId, null),
});

await insertPublishedRows(
  server.db,
  fc
    .sample(experienceArbitrary, 150)
    .map(({ start, ...row }) => ({ ...row, startLat: start.lat, startLng: start.lng })),
);

async function readAllPages({ official, ...filters }: SearchFilters, near?: LatLng) {
  const query = {
    ...filters,
    official: official?.toString(),
    near: near && `${near.lat},${near.lng}`,
  };
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.call('searchExperiences', { query: { ...query, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

async function sortByBruteForce(filters: SearchFilters, near?: LatLng) {
  const rows = await server.db.select(summaryColumns).from(experiences);
  const matches = filterExperiences(
    rows.map((row) => toSummary('', row)),
    filters,
  );
  return sortSearchResults(matches, near).map(({ id }) => id);
}

describe('paging', () => {
  it.each([undefined, ROME, SUVA])(
    'returns every experience once, in order, near %o',
    async (near) => {
      expect(await readAllPages({}, near)).toEqual(await sortByBruteForce({}, near));
    },
  );

  it('agrees with a brute-force sort under any filters', async () => {
    const filtersArbitrary = fc.record(
      {
        query: fc.constantFrom('tales', 'harbour ta'),
        type: fc.constantFrom(...EXPERIENCE_TYPES),
        duration: fc.constantFrom(30, 60),
        rating: fc.constantFrom(4, 4.5),
        official: fc.boolean(),
        language: fc.constantFrom('en', 'it'),
      },
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(
        filtersArbitrary,
        fc.option(pointArbitrary, { nil: undefined }),
        async (filters, near) => {
          expect(await readAllPages(filters, near)).toEqual(await sortByBruteForce(filters, near));
        },
      ),
      { numRuns: 40 },
    );
  });

  it.each(['not-a-cursor', encodeCursor(['rating', 'high', 'id'])])(
    'refuses the forged cursor %s',
    async (cursor) => {
      expect(await server.getRefusal('searchExperiences', { query: { cursor } })).toMatchObject({
        status: 422,
      });
    },
  );

  it('refuses a cursor of the other order', async () => {
    const { nextCursor: cursor } = await server.call('searchExperiences', { query: {} });
    expect(
      await server.getRefusal('searchExperiences', { query: { cursor, near: '0,0' } }),
    ).toMatchObject({ status: 422 });
  });
});

describe('paging through a word with more matches than a scan reads', () => {
  function generateDistrict(title: string, centre: LatLng) {
    return Array.from({ length: MAX_SCANNED_ROWS + 10 }, (_, index) => ({
      title,
      startLat: centre.lat + (index % 300) / 10_000,
      startLng: centre.lng,
    }));
  }

  beforeAll(() =>
    insertPublishedRows(server.db, [
      ...generateDistrict('Forum', ROME),
      ...generateDistrict('Lagoon', SUVA),
    ]),
  );

  it.each([
    ['by rating', undefined],
    ['among the matches', SUVA],
    ['far from the matches', ROME],
  ])('agrees with a brute-force sort %s', async (_name, near) => {
    const filters = { query: 'lagoon' };
    expect(await readAllPages(filters, near)).toEqual(await sortByBruteForce(filters, near));
  });
});
