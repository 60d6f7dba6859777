import { isWithinBounds, wrapLongitude } from '@cobbletale/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeMoveDurationMs, MIN_ZOOM, resolveCamera } from './mapCamera';
import { computeBounds, toScreenPoint } from './mapProjection';

const frame = { width: 390, height: 844, padding: { top: 100, right: 0, bottom: 360, left: 0 } };
const alamoSquare = { lat: 37.7764, lng: -122.4346 };

const createRange = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
const routeArbitrary = fc
  .tuple(
    createRange(70),
    fc.oneof(createRange(180), fc.constant(180)),
    fc.array(fc.tuple(createRange(1), createRange(1)), { minLength: 1 }),
  )
  .map(([lat, lng, offsets]) =>
    offsets.map(([north, east]) => ({ lat: lat + north, lng: wrapLongitude(lng + east) })),
  );

describe('a fit camera', () => {
  it('puts every point inside the padding, on either side of the antimeridian', () => {
    fc.assert(
      fc.property(routeArbitrary, (points) => {
        const pose = resolveCamera({ kind: 'fit', points }, frame);
        return points
          .map((point) => toScreenPoint(point, pose, frame))
          .every(({ x, y }) => x > 0 && x < 390 && y > 100 && y < 484);
      }),
    );
  });

  it('stops at maxZoom for a single point', () => {
    expect(resolveCamera({ kind: 'fit', points: [alamoSquare], maxZoom: 15 }, frame).zoom).toBe(15);
  });

  it('shows the world when it has no points', () => {
    expect(resolveCamera({ kind: 'fit', points: [] }, frame).zoom).toBe(MIN_ZOOM);
  });

  it('has a zoom even when the padding covers the whole map', () => {
    const points = [alamoSquare, { lat: 37.77, lng: -122.44 }];
    expect(
      resolveCamera({ kind: 'fit', points }, { ...frame, height: 300 }).zoom,
    ).toBeGreaterThanOrEqual(MIN_ZOOM);
  });
});

describe('the bounds of a view', () => {
  it('contain the fitted points', () => {
    fc.assert(
      fc.property(routeArbitrary, (points) => {
        const bounds = computeBounds(resolveCamera({ kind: 'fit', points }, frame), frame);
        return points.every((point) => isWithinBounds(point, bounds));
      }),
    );
  });

  it('cover every longitude when the map is wider than the world', () => {
    expect(
      computeBounds({ centre: alamoSquare, zoom: 2 }, { ...frame, width: 1366 }),
    ).toMatchObject({ west: -180, east: 180 });
  });
});

describe('a camera move', () => {
  const from = { centre: alamoSquare, zoom: 17 };

  it('is not animated for one step of a walker', () => {
    const to = { centre: { ...alamoSquare, lat: alamoSquare.lat + 0.00001 }, zoom: 17 };
    expect(computeMoveDurationMs(from, to, false)).toBe(0);
  });

  it('is animated for a new zoom', () => {
    expect(computeMoveDurationMs(from, { ...from, zoom: 15 }, false)).toBeGreaterThan(0);
  });

  it('obeys "reduce motion"', () => {
    expect(computeMoveDurationMs(from, { ...from, zoom: 15 }, true)).toBe(0);
  });
});
