import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { createTimestampColumn } from '../database/columns';

export const media = pgTable(
  'media',
  {
    /** The random file name, with its extension. */
    key: text().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: ['audio', 'photo'] }).notNull(),
    bytes: integer().notNull(),
    /** 0 for audio. */
    thumbnailBytes: integer().notNull().default(0),
    /** Null for a photo. */
    audioSec: integer(),
    /** When the file was uploaded or a use of it last ended, whichever is later. */
    releasedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('media_owner_index').on(table.ownerId)],
);

export type MediaRow = typeof media.$inferSelect;

/** What refers to each file. The foreign key stops a file in use from being deleted. */
export const mediaUses = pgTable(
  'media_uses',
  {
    holderId: uuid().notNull(),
    holderKind: text({ enum: ['draft', 'published', 'avatar'] }).notNull(),
    mediaKey: text()
      .notNull()
      .references(() => media.key),
  },
  (table) => [
    primaryKey({ columns: [table.holderId, table.holderKind, table.mediaKey] }),
    index('media_uses_key_index').on(table.mediaKey),
  ],
);
