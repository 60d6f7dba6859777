import { idSchema } from '@cobbletale/domain';
import { z } from 'zod';

import { decodeCursor, encodeCursor } from './cursor';

export const PAGE_SIZE = 20;

const MAX_TIME_MS = Date.UTC(9999, 0);
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const cursorValuesSchema = z.tuple([z.int().min(0).max(MAX_TIME_MS), idSchema]);

/** The exclusive upper bound on `(createdAt, id)` of the page that `cursor` names. */
export function getPageBound(cursor: string | undefined): { createdAt: string; id: string } {
  const [timeMs, id] =
    cursor === undefined ? [MAX_TIME_MS, MAX_UUID] : decodeCursor(cursorValuesSchema, cursor);
  return { createdAt: new Date(timeMs).toISOString(), id };
}

/** Splits up to `PAGE_SIZE + 1` rows, newest first, into a page and the next page's cursor. */
export function toPage<Row extends { id: string; createdAt: Date }>(
  rows: Row[],
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? encodeCursor([lastRow.createdAt.getTime(), lastRow.id]) : null,
  };
}
