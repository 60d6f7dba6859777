import type { ExperienceSummary, Pin } from '@cobbletale/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { groupPins } from './pinGroups';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const ROME = { west: 12, south: 41, east: 13, north: 43 };

function createPin(id: string, lat: number, lng: number): Pin {
  return { lat, lng, count: 1, experience: { id } as ExperienceSummary };
}

describe('groupPins', () => {
  const neighbours = [
    createPin('pantheon', 41.8986, 12.4769),
    createPin('trevi', 41.9009, 12.4833),
  ];

  it('counts every start once, at any zoom', () => {
    const pinArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
      count: fc.integer({ min: 2, max: 999 }),
      experience: fc.constant(null),
    });
    const sumCounts = (items: { count: number }[]) =>
      items.reduce((sum, { count }) => sum + count, 0);
    fc.assert(
      fc.property(fc.array(pinArbitrary), fc.integer({ min: 0, max: 20 }), (pins, zoom) => {
        expect(sumCounts(groupPins(pins, { bounds: WORLD, zoom }))).toBe(sumCounts(pins));
      }),
    );
  });

  it('gives a cluster the zoom at which its members separate', () => {
    expect(groupPins(neighbours, { bounds: ROME, zoom: 10 })).toMatchObject([
      { kind: 'cluster', count: 2, expansionZoom: 14 },
    ]);
    expect(groupPins(neighbours, { bounds: ROME, zoom: 14 })).toMatchObject([
      { kind: 'single' },
      { kind: 'single' },
    ]);
  });

  it('separates pins between whole zoom levels', () => {
    expect(groupPins(neighbours, { bounds: ROME, zoom: 13.8 })).toHaveLength(2);
  });

  it.each([2, 20])('lists the members of one spot at zoom %i', (zoom) => {
    const pins = [createPin('adults', 41.8986, 12.4769), createPin('children', 41.8986, 12.4769)];
    expect(groupPins(pins, { bounds: ROME, zoom })).toMatchObject([
      { kind: 'sameSpot', members: [{ id: 'adults' }, { id: 'children' }] },
    ]);
  });

  it('zooms in on a pin that the server merged', () => {
    const pins = [{ lat: 41.9, lng: 12.48, count: 60, experience: null }];
    expect(groupPins(pins, { bounds: ROME, zoom: 8.5 })).toMatchObject([
      { kind: 'cluster', expansionZoom: 10.5 },
    ]);
  });

  it('merges neighbours across the antimeridian', () => {
    const pins = [createPin('west', -16.8, 179.8), createPin('east', -16.8, -179.6)];
    const bounds = { west: 170, south: -30, east: -165, north: 0 };
    expect(groupPins(pins, { bounds, zoom: 4 })).toMatchObject([
      { count: 2, position: { lng: expect.closeTo(-179.9) } },
    ]);
  });

  it('keeps the id of a cluster when the view pans', () => {
    const [before] = groupPins(neighbours, { bounds: ROME, zoom: 10 });
    const [after] = groupPins(neighbours, { bounds: { ...ROME, east: 14 }, zoom: 10 });
    expect(after!.id).toBe(before!.id);
  });

  it('leaves out the pins of an earlier view', () => {
    expect(groupPins([createPin('lisbon', 38.7, -9.1)], { bounds: ROME, zoom: 10 })).toEqual([]);
  });
});
