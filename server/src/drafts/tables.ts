import type { Draft } from '@cobbletale/domain';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';
import { experiences } from '../experiences/tables';

/** A draft as stored: each of its URL fields holds a media key. */
export type StoredDraft = Omit<Draft, 'id' | 'revision' | 'updatedAt'>;

export const drafts = pgTable('drafts', {
  experienceId: uuid()
    .primaryKey()
    .references(() => experiences.id, { onDelete: 'cascade' }),
  /** Apart from `stops`, so that My creations does not read megabytes of transcripts. */
  fields: jsonb().$type<Omit<StoredDraft, 'stops'>>().notNull(),
  stops: jsonb().$type<StoredDraft['stops']>().notNull(),
  stopCount: integer().notNull(),
  /** A digest of what publishing this draft would give listeners. */
  contentHash: text().notNull(),
  revision: integer().notNull(),
  /** The `writeId` of the save that produced `revision`. */
  writeId: uuid().notNull(),
  updatedAt: createTimestampColumn().notNull(),
});

export type DraftRow = typeof drafts.$inferSelect;
