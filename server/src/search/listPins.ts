import {
  isWithinBounds,
  type Bounds,
  type Endpoints,
  type LatLng,
  type ParsedEndpointInput,
  type Pin,
} from '@cobbletale/domain';
import { and, between, eq, or, sql, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { prepareOnce } from '../experiences/preparedStatements';
import { summaryColumns, toSummary, type SummaryRow } from '../experiences/summaries';
import { experiences, isPublished } from '../experiences/tables';
import { listActiveFilters, matchesFilters, matchesText, type ColumnFilters } from './criteria';
import {
  chooseGridLevel,
  getRowRange,
  GRID_LEVELS,
  listColumns,
  MAX_CELL_COUNT,
  selectCellIndexes,
  splitAtAntimeridian,
} from './mapGrid';
import { mapCells } from './tables';
import { searchByText } from './textMatch';

/** A view with no more starts than this is sent unmerged, for the app to cluster. */
const MAX_UNMERGED_STARTS = 20;

type MapView = {
  bounds: Bounds;
  level: number;
  filters: ColumnFilters;
  tsquery: string | undefined;
};

/** `lat` and `lng` are the mean of the cell's starts. `serialNumber` applies while `count` is 1. */
type Cell = LatLng & { count: number; serialNumber: number };

function isInView({ bounds, filters, tsquery }: MapView): SQL | undefined {
  const boxes = splitAtAntimeridian(bounds).map(
    ({ west, south, east, north }) =>
      sql`point(start_lng, start_lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return and(
    matchesFilters(filters),
    or(...boxes),
    tsquery === undefined ? undefined : matchesText,
  );
}

function readStoredCells(db: Database, { bounds, level }: MapView): Promise<Cell[]> {
  return prepareOnce(db, 'map cells', () =>
    db
      .select({
        lat: sql<number>`${mapCells.latSum} / ${mapCells.startCount}`,
        lng: sql<number>`${mapCells.lngSum} / ${mapCells.startCount}`,
        count: mapCells.startCount,
        serialNumber: mapCells.serialNumberSum,
      })
      .from(mapCells)
      .where(
        and(
          eq(mapCells.level, sql.placeholder('level')),
          sql`${mapCells.cellX} = any(${sql.placeholder('columns')})`,
          between(mapCells.cellY, sql.placeholder('first'), sql.placeholder('last')),
        ),
      ),
  ).execute({ level, columns: listColumns(bounds, level), ...getRowRange(bounds, level) });
}

function computeCells(db: Database, view: MapView): Promise<Cell[]> {
  return db
    .select({
      lat: sql<number>`avg(${experiences.startLat})`,
      lng: sql<number>`avg(${experiences.startLng})`,
      count: sql<number>`count(*)::int`,
      serialNumber: sql<number>`min(${experiences.serialNumber})`,
    })
    .from(experiences)
    .where(isInView(view))
    .groupBy(selectCellIndexes(sql`${view.level}`))
    .execute({ ...view.filters, tsquery: view.tsquery });
}

/** The best rated come first, should a few streets hold more than `MAX_CELL_COUNT` starts. */
function listStartsInView(db: Database, view: MapView): Promise<SummaryRow[]> {
  return db
    .select(summaryColumns)
    .from(experiences)
    .where(isInView(view))
    .orderBy(experiences.ratingRank, experiences.id)
    .limit(MAX_CELL_COUNT)
    .execute({ ...view.filters, tsquery: view.tsquery });
}

async function listSingleStarts(db: Database, cells: Cell[]): Promise<SummaryRow[]> {
  if (cells.length === 0) return [];
  return prepareOnce(db, 'single starts', () =>
    db
      .select(summaryColumns)
      .from(experiences)
      .where(
        and(
          isPublished,
          sql`${experiences.serialNumber} = any(${sql.placeholder('serialNumbers')})`,
        ),
      ),
  ).execute({ serialNumbers: cells.map(({ serialNumber }) => serialNumber) });
}

function toSinglePins(publicUrl: string, rows: SummaryRow[]): Pin[] {
  return rows.flatMap((row) => {
    const { startLat: lat, startLng: lng } = row;
    return lat === null || lng === null
      ? []
      : { lat, lng, count: 1, experience: toSummary(publicUrl, row) };
  });
}

async function listPinsInView({ db, publicUrl }: ServerContext, view: MapView): Promise<Pin[]> {
  if (view.level > GRID_LEVELS.max)
    return toSinglePins(publicUrl, await listStartsInView(db, view));

  const isFiltered = view.tsquery !== undefined || listActiveFilters(view.filters).length > 0;
  const cells = await (isFiltered ? computeCells(db, view) : readStoredCells(db, view));
  const mergedCells = cells.filter(({ count }) => count > 1);
  const startCount = cells.reduce((total, { count }) => total + count, 0);
  if (mergedCells.length > 0 && startCount <= MAX_UNMERGED_STARTS) {
    return toSinglePins(publicUrl, await listStartsInView(db, view));
  }

  const singleCells = cells.filter((cell) => cell.count === 1 && isWithinBounds(cell, view.bounds));
  return [
    ...mergedCells.map(({ lat, lng, count }) => ({ lat, lng, count, experience: null })),
    ...toSinglePins(publicUrl, await listSingleStarts(db, singleCells)),
  ];
}

/** At most `MAX_CELL_COUNT` pins. A merged pin at the edge can count starts just outside `bbox`. */
export function listPins(
  context: ServerContext,
  { bbox, zoom, query, ...filters }: ParsedEndpointInput<Endpoints['listPins']>['query'],
): Promise<Pin[]> {
  const level = chooseGridLevel(bbox, zoom);
  return searchByText(context.db, query, (match) =>
    listPinsInView(context, { bounds: bbox, level, filters, tsquery: match?.tsquery }),
  );
}
