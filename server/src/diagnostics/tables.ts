import { bigint, date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { experiences } from '../experiences/tables';

// Counters only: with no row or time per event, nothing can be matched to a user's requests.

export const listeningCounts = pgTable(
  'listening_counts',
  {
    experienceId: uuid()
      .notNull()
      .references(() => experiences.id, { onDelete: 'cascade' }),
    /** `started`, `finished`, the id of a stop that was heard, or `opened:STOP_ID` for its page. */
    counter: text().notNull(),
    count: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.experienceId, table.counter] })],
);

export const crashCounts = pgTable(
  'crash_counts',
  {
    day: date().notNull().defaultNow(),
    appVersion: text().notNull(),
    platform: text().notNull(),
    errorName: text().notNull(),
    frames: text().array().notNull(),
    count: bigint({ mode: 'number' }).notNull().default(1),
  },
  (table) => [
    primaryKey({
      name: 'crash_counts_pk',
      columns: [table.day, table.appVersion, table.platform, table.errorName, table.frames],
    }),
  ],
);
