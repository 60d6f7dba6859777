import { computeDestination } from '@cobbletale/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { omitCoveredMarkers, omitDistantMarkers } from './markerCulling';

/** 200 stops along the equator, 100 m apart. */
const ROUTE = Array.from({ length: 200 }, (_, index) => ({
  position: computeDestination({ lat: 0, lng: 0 }, 90, index * 100),
  zIndex: 2,
}));

it('keeps every stop at street zoom', () => {
  expect(omitCoveredMarkers(ROUTE, 16)).toEqual(ROUTE);
});

it('keeps every seventh stop where 18 points are 690 m', () => {
  expect(omitCoveredMarkers(ROUTE, 12)).toEqual(ROUTE.filter((_, index) => index % 7 === 0));
});

it('always keeps a marker with a z-index of its own, such as the next stop', () => {
  fc.assert(
    fc.property(fc.nat(199), fc.nat(20), (nextIndex, zoom) => {
      const markers = ROUTE.map((marker, index) =>
        index === nextIndex ? { ...marker, zIndex: 4 } : marker,
      );
      expect(omitCoveredMarkers(markers, zoom)).toContain(markers[nextIndex]);
    }),
  );
});

it('keeps the stops within one and a half widths of the centre, which is 1,430 m', () => {
  const frame = { width: 400, height: 800, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
  const pose = { centre: { lat: 0, lng: 0 }, zoom: 16 };
  expect(omitDistantMarkers(ROUTE, pose, frame)).toEqual(ROUTE.slice(0, 15));
});
