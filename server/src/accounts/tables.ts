import type { AppLanguage, Institution, Role } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Trimmed and lower case. */
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    avatarKey: text(),
    emailVerified: boolean().notNull().default(false),
    role: text().$type<Role>().notNull().default('listener'),
    /** Set only when a moderator verifies the institution. */
    institutionId: uuid().references((): AnyPgColumn => institutions.id, { onDelete: 'set null' }),
    language: text().$type<AppLanguage>().notNull().default('en'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index()
      .on(table.avatarKey)
      .where(sql`avatar_key IS NOT NULL`),
    index()
      .on(table.institutionId)
      .where(sql`institution_id IS NOT NULL`),
  ],
);

/** Declared beside `users` because each table references the other. */
export const institutions = pgTable(
  'institutions',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    kind: text().$type<Institution['kind']>().notNull(),
    city: text().notNull(),
    evidence: text().notNull().default(''),
    state: text().$type<Institution['state']>().notNull().default('waiting'),
    declineNote: text().notNull().default(''),
    decidedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.requestedBy),
    index().on(table.decidedBy),
    index()
      .on(table.createdAt)
      .where(sql`state = 'waiting'`),
    uniqueIndex('institutions_active_request_index')
      .on(table.requestedBy)
      .where(sql`state <> 'declined'`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export type CodePurpose = 'verify' | 'reset';

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    codeHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text().$type<CodePurpose>().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
