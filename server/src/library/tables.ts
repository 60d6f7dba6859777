import type { Progress } from '@cobbletale/domain';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { createTimestampColumn } from '../database/columns';

// `experienceId` has no foreign key: a deleted experience stays playable for those who hold it.

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    experienceId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.experienceId] })],
);

export const progressRecords = pgTable(
  'progress',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    experienceId: uuid().notNull(),
    progress: jsonb().$type<Progress>().notNull(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.experienceId] })],
);
