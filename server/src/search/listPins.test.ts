import { isWithinBounds, type Pin } from '@cobbletale/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { insertPublishedRows } from '../../test/experienceRows';
import { startTestServer } from '../../test/testServer';
import { MAX_CELL_COUNT } from './mapGrid';

const server = await startTestServer();
afterAll(server.close);

const WORLD = '-180,-90,180,90';

const starts = [
  { title: 'Suva', startLat: -18.14, startLng: 178.44 },
  { title: 'Taveuni', startLat: -16.8, startLng: 180 },
  { title: 'Apia', startLat: -13.83, startLng: -171.76 },
  { title: 'South Pole', startLat: -90, startLng: -180 },
  ...Array.from({ length: 60 }, () => ({
    title: 'Pantheon',
    type: 'museum_guide' as const,
    startLat: 41.8986,
    startLng: 12.4769,
  })),
  ...Array.from({ length: 900 }, (_, index) => ({
    title: 'Prairie',
    startLat: 30 + (index % 30) / 2,
    startLng: -110 + Math.floor(index / 30),
  })),
];
await insertPublishedRows(server.db, [...starts, { title: 'No position' }]);

async function listPins(bbox: string, zoom: number, filters = {}) {
  return (await server.call('listPins', { query: { bbox, zoom, ...filters } })).items;
}

function sumCounts(pins: Pin[]) {
  return pins.reduce((total, { count }) => total + count, 0);
}

describe('pins', () => {
  it('count every start once at world zoom', async () => {
    expect(sumCounts(await listPins(WORLD, 0))).toBe(starts.length);
  });

  it('give a lone start its summary at world zoom', async () => {
    const pins = await listPins(WORLD, 1);
    expect(pins.find(({ experience }) => experience?.title === 'Apia')).toMatchObject({
      lat: -13.83,
      lng: -171.76,
      count: 1,
    });
  });

  it.each([{}, { type: 'route' }])(
    'come from both sides of the antimeridian with the filters %o',
    async (filters) => {
      const pins = await listPins('170,-30,-165,0', 4, filters);
      expect(pins.map(({ experience }) => experience?.title).sort()).toEqual([
        'Apia',
        'Suva',
        'Taveuni',
      ]);
    },
  );

  it('merge starts that share a spot when far out', async () => {
    expect(await listPins('12,41,13,43', 8)).toEqual([
      {
        lat: expect.closeTo(41.8986, 6),
        lng: expect.closeTo(12.4769, 6),
        count: 60,
        experience: null,
      },
    ]);
  });

  it('list starts that share a spot individually when close', async () => {
    const pins = await listPins('12.472,41.892,12.481,41.905', 16);
    expect(new Set(pins.map(({ experience }) => experience?.id)).size).toBe(60);
  });

  it.each([{ type: 'museum_guide' }, { query: 'panthoen' }])(
    'follow the filter %o',
    async (filters) => {
      expect(sumCounts(await listPins(WORLD, 0, filters))).toBe(60);
    },
  );

  it('are bounded in number and miss no start, for any view', async () => {
    const latitude = fc.integer({ min: -90, max: 90 });
    const longitude = fc.integer({ min: -180, max: 180 });
    const boundsArbitrary = fc
      .tuple(longitude, longitude, latitude, latitude)
      .map(([west, east, ...lats]) => ({
        west,
        south: Math.min(...lats),
        east,
        north: Math.max(...lats),
      }));
    await fc.assert(
      fc.asyncProperty(boundsArbitrary, fc.integer({ min: 0, max: 22 }), async (bounds, zoom) => {
        const pins = await listPins(Object.values(bounds).join(), zoom);
        const startsInView = starts.filter(({ startLat: lat, startLng: lng }) =>
          isWithinBounds({ lat, lng }, bounds),
        );
        expect(pins.length).toBeLessThanOrEqual(MAX_CELL_COUNT);
        expect(sumCounts(pins)).toBeGreaterThanOrEqual(startsInView.length);
      }),
    );
  });

  it('are refused for a box whose south is above its north', async () => {
    const refusal = await server.getRefusal('listPins', {
      query: { bbox: '-180,50,180,40', zoom: 15 },
    });
    expect(refusal).toMatchObject({ status: 422, details: [{ field: 'bbox' }] });
  });
});
