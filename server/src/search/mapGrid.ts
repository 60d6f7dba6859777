import type { Bounds } from '@cobbletale/domain';
import { sql, type SQL } from 'drizzle-orm';

/** A cell of level `n` is 360 / 2^n degrees square: 90° at the first level, about 300 m at the last. */
export const GRID_LEVELS = { min: 2, max: 17 } as const;
export const MAX_CELL_COUNT = 500;

/** A cell two levels finer than the map's zoom is 64 points wide on the screen. */
const LEVELS_ABOVE_ZOOM = 2;

type IndexRange = { first: number; last: number };

/** The `cell_x, cell_y` of an experience's start. It must agree with `getIndexRange`. */
export function selectCellIndexes(level: SQL): SQL {
  return sql`floor(start_lng / (360 / 2 ^ ${level}))::int, floor(start_lat / (360 / 2 ^ ${level}))::int`;
}

function getIndexRange(fromDeg: number, toDeg: number, level: number): IndexRange {
  const cellSizeDeg = 360 / 2 ** level;
  return { first: Math.floor(fromDeg / cellSizeDeg), last: Math.floor(toDeg / cellSizeDeg) };
}

function countIndexes({ first, last }: IndexRange): number {
  return last - first + 1;
}

export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

function getColumnRanges(bounds: Bounds, level: number): IndexRange[] {
  return splitAtAntimeridian(bounds).map(({ west, east }) => getIndexRange(west, east, level));
}

export function getRowRange({ south, north }: Bounds, level: number): IndexRange {
  return getIndexRange(south, north, level);
}

export function listColumns(bounds: Bounds, level: number): number[] {
  return getColumnRanges(bounds, level).flatMap((range) =>
    Array.from({ length: countIndexes(range) }, (_, offset) => range.first + offset),
  );
}

function countCells(bounds: Bounds, level: number): number {
  const columnCount = getColumnRanges(bounds, level).reduce(
    (total, range) => total + countIndexes(range),
    0,
  );
  return columnCount * countIndexes(getRowRange(bounds, level));
}

/**
 * The level that suits `zoom`, made coarser until `bounds` covers at most `MAX_CELL_COUNT` cells.
 * It is above `GRID_LEVELS.max` for a view of a few streets.
 */
export function chooseGridLevel(bounds: Bounds, zoom: number): number {
  let level = Math.floor(zoom) + LEVELS_ABOVE_ZOOM;
  while (countCells(bounds, level) > MAX_CELL_COUNT) level--;
  return level;
}
