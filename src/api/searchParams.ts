import type { Bounds, LatLng, SearchFilters } from '@cobbletale/domain';

/** Three decimals of a degree are about 100 m. */
const POSITION_DECIMALS = 3;
/** The server merges no pins from this zoom on, and half a tile is still about 150 m. */
const MAX_PIN_ZOOM = 17;

type FilterParams = Omit<SearchFilters, 'official'> & { official?: string };

export function toFilterParams({ official, query, ...filters }: SearchFilters): FilterParams {
  return { ...filters, query: query || undefined, official: official?.toString() };
}

/** The server never learns the listener's exact position. */
export function toNearParam({ lat, lng }: LatLng): string {
  return `${lat.toFixed(POSITION_DECIMALS)},${lng.toFixed(POSITION_DECIMALS)}`;
}

export type PinArea = { bounds: Bounds; zoom: number };

/**
 * Widens a view to a grid of half tiles. Small pans then reuse one reply, and the centre of the
 * box does not reveal the position of a listener on whom the map is centred.
 */
export function toPinArea({ bounds, zoom }: PinArea): PinArea {
  const wholeZoom = Math.min(MAX_PIN_ZOOM, Math.floor(zoom));
  const stepDeg = 180 / 2 ** wholeZoom;
  const west = Math.floor(bounds.west / stepDeg) * stepDeg;
  const east = Math.ceil(bounds.east / stepDeg) * stepDeg;
  const coversEveryLongitude = bounds.west > bounds.east && west <= east;
  return {
    zoom: wholeZoom,
    bounds: {
      west: coversEveryLongitude ? -180 : west,
      south: Math.max(-90, Math.floor(bounds.south / stepDeg) * stepDeg),
      east: coversEveryLongitude ? 180 : east,
      north: Math.min(90, Math.ceil(bounds.north / stepDeg) * stepDeg),
    },
  };
}
