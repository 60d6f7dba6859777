import { REPORT_REASONS } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { createTimestampColumn } from '../database/columns';
import { experiences } from '../experiences/tables';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    experienceId: uuid()
      .notNull()
      .references(() => experiences.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    text: text().notNull(),
    /** Null unless a moderator has hidden the review. */
    hiddenReason: text({ enum: REPORT_REASONS }),
    /** A deleted review keeps an emptied row, so that a rewrite inherits its reports and its hide. */
    isDeleted: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    editedAt: createTimestampColumn(),
  },
  (table) => [
    unique('reviews_author_unique').on(table.experienceId, table.userId),
    index().on(table.userId),
    index('reviews_visible_index')
      .on(table.experienceId, table.createdAt, table.id)
      .where(sql`hidden_reason IS NULL AND NOT is_deleted`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
