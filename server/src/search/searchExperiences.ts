import {
  idSchema,
  toRadians,
  type EndpointOutput,
  type Endpoints,
  type LatLng,
  type ParsedEndpointInput,
} from '@cobbletale/domain';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { prepareOnce } from '../experiences/preparedStatements';
import { summaryColumns, toSummary, type SummaryRow } from '../experiences/summaries';
import { experiences } from '../experiences/tables';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { listActiveFilters, matchesFilters, matchesText, type ColumnFilters } from './criteria';
import { searchByText, type TextMatch } from './textMatch';

const PAGE_SIZE = 20;
/** The most rows that are read to sort a text's matches, or to find them in sort order. */
export const MAX_SCANNED_ROWS = 1000;

/** The extra row shows whether another page follows. */
const PAGE_LIMIT = sql.raw(String(PAGE_SIZE + 1));
const SCAN_LIMIT = sql.raw(String(MAX_SCANNED_ROWS));
const BEFORE_FIRST_ROW = { afterKey: -Infinity, afterId: '00000000-0000-0000-0000-000000000000' };

const ORDERS = {
  nearest: {
    sortKey: sql`start_vector <-> ${sql.placeholder('nearVector')}::cube`,
    // GiST cannot order ties by id, so a scan takes all ties and the outer query sorts them.
    indexOrder: sql`sort_key`,
  },
  rating: { sortKey: sql`rating_rank`, indexOrder: sql`sort_key, id` },
};

type Search = {
  order: keyof typeof ORDERS;
  filters: ColumnFilters;
  near: LatLng | undefined;
  position: typeof BEFORE_FIRST_ROW;
};

/**
 * - `scan`: no text; reads the order's index.
 * - `scanForText`: looks for the text in the next `MAX_SCANNED_ROWS` of the order's index.
 * - `sortMatches`: reads all of the text's matches from its index, and sorts them.
 */
type Plan = 'scan' | 'scanForText' | 'sortMatches';

type ResultRow = { summary: SummaryRow; sortKey: number };

/** A `cube` literal in the space of `experiences.startVector`. */
function toUnitVector(point: LatLng): string {
  const lat = toRadians(point.lat);
  const lng = toRadians(point.lng);
  return `(${Math.cos(lat) * Math.cos(lng)}, ${Math.cos(lat) * Math.sin(lng)}, ${Math.sin(lat)})`;
}

/** Selects the `id` and `sort_key` of at least the rows of the page. */
function selectPageKeys({ order, filters }: Search, plan: Plan): SQL {
  const { sortKey, indexOrder } = ORDERS[order];
  const candidates = sql`
    select id, ${sortKey} as sort_key ${plan === 'scanForText' ? sql`, words` : sql``}
    from ${experiences}
    where ${matchesFilters(filters)}
      and (${sortKey}, id) > (${sql.placeholder('afterKey')}, ${sql.placeholder('afterId')})`;
  const takeFirst = (limit: SQL): SQL =>
    sql`order by ${indexOrder} fetch first ${limit} rows with ties`;
  switch (plan) {
    case 'scan':
      return sql`${candidates} ${takeFirst(PAGE_LIMIT)}`;
    case 'scanForText':
      return sql`
        select id, sort_key from (${candidates} ${takeFirst(SCAN_LIMIT)}) scanned
        where ${matchesText} ${takeFirst(PAGE_LIMIT)}`;
    case 'sortMatches':
      // `offset 0` hides the outer sort from the planner, which could scan the order's whole index.
      return sql`${candidates} and ${matchesText} offset 0`;
  }
}

function runPlan(db: Database, search: Search, plan: Plan, tsquery?: string): Promise<ResultRow[]> {
  const { order, filters, near, position } = search;
  return prepareOnce(db, ['search', order, plan, ...listActiveFilters(filters)].join(), () =>
    db
      .select({ summary: summaryColumns, sortKey: sql<number>`page.sort_key` })
      .from(experiences)
      .innerJoin(
        sql`(select * from (${selectPageKeys(search, plan)}) keys order by sort_key, id limit ${PAGE_LIMIT}) page`,
        sql`page.id = ${experiences.id}`,
      )
      .orderBy(sql`page.sort_key, page.id`),
  ).execute({ ...filters, ...position, nearVector: near && toUnitVector(near), tsquery });
}

async function findPage(
  db: Database,
  search: Search,
  match: TextMatch | null,
): Promise<ResultRow[]> {
  if (!match) return runPlan(db, search, 'scan');
  if (match.maxMatchCount > MAX_SCANNED_ROWS) {
    const rows = await runPlan(db, search, 'scanForText', match.tsquery);
    if (rows.length > PAGE_SIZE) return rows;
  }
  return runPlan(db, search, 'sortMatches', match.tsquery);
}

function parsePosition(order: Search['order'], cursor: string | undefined): Search['position'] {
  if (cursor === undefined) return BEFORE_FIRST_ROW;
  const [, afterKey, afterId] = decodeCursor(
    z.tuple([z.literal(order), z.number(), idSchema]),
    cursor,
  );
  return { afterKey, afterId };
}

/** One page in `(sort key, id)` order. The cursor holds that pair of the page's last row. */
export async function searchExperiences(
  { db, publicUrl }: ServerContext,
  { query, near, cursor, ...filters }: ParsedEndpointInput<Endpoints['searchExperiences']>['query'],
): Promise<EndpointOutput<Endpoints['searchExperiences']>> {
  const order = near ? 'nearest' : 'rating';
  const search: Search = { order, filters, near, position: parsePosition(order, cursor) };
  const rows = await searchByText(db, query, (match) => findPage(db, search, match));
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ summary }) => toSummary(publicUrl, summary)),
    nextCursor: lastRow ? encodeCursor([order, lastRow.sortKey, lastRow.summary.id]) : null,
  };
}
