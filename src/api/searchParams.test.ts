import { isWithinBounds } from '@cobbletale/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toFilterParams, toNearParam, toPinArea } from './searchParams';

describe('search parameters', () => {
  it('round the position to three decimals', () => {
    expect(toNearParam({ lat: 37.77589, lng: -122.43111 })).toBe('37.776,-122.431');
  });

  it('keep "community only" and drop blank text', () => {
    expect(toFilterParams({ query: '', official: false })).toEqual({ official: 'false' });
  });
});

describe('the area of a pins request', () => {
  it('contains everything in the view', () => {
    const latitude = fc.integer({ min: -850, max: 850 }).map((tenths) => tenths / 10);
    const longitude = fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10);
    const boundsArbitrary = fc
      .tuple(longitude, longitude, latitude, latitude)
      .map(([west, east, ...lats]) => ({
        west,
        east,
        south: Math.min(...lats),
        north: Math.max(...lats),
      }));
    fc.assert(
      fc.property(
        boundsArbitrary,
        fc.integer({ min: 2, max: 20 }),
        latitude,
        longitude,
        (bounds, zoom, lat, lng) => {
          fc.pre(isWithinBounds({ lat, lng }, bounds));
          return isWithinBounds({ lat, lng }, toPinArea({ bounds, zoom }).bounds);
        },
      ),
    );
  });

  it('is the whole world when a view wraps almost all the way round', () => {
    const bounds = { west: 20, south: -60, east: 10, north: 60 };
    expect(toPinArea({ bounds, zoom: 2 }).bounds).toMatchObject({ west: -180, east: 180 });
  });

  it('is no finer than about 100 m, however close the view', () => {
    const view = { west: -122.43112, south: 37.77588, east: -122.4311, north: 37.7759 };
    const { bounds } = toPinArea({ bounds: view, zoom: 20 });
    expect(bounds.north - bounds.south).toBeGreaterThan(0.001);
  });
});
