import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { bytewiseText } from './bytewiseText';

/** Each word of a published experience. */
export const searchWords = pgTable(
  'search_words',
  {
    word: bytewiseText().primaryKey(),
    experienceCount: integer().notNull(),
    /** See `selectDeletionVariants`. */
    variants: text().array().notNull(),
  },
  (table) => [
    index('search_words_variants_index').using('gin', table.variants).with({ fastupdate: false }),
  ],
);

/** Sums over the published starts in each occupied cell of each grid level. */
export const mapCells = pgTable(
  'map_cells',
  {
    level: integer().notNull(),
    cellX: integer().notNull(),
    cellY: integer().notNull(),
    startCount: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lngSum: doublePrecision().notNull(),
    /** Identifies the experience while `startCount` is 1. */
    serialNumberSum: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.level, table.cellX, table.cellY] })],
);
