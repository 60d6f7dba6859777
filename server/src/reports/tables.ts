import { REPORT_REASONS, type Report, type ReportTarget } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { createTimestampColumn } from '../database/columns';
import { experiences } from '../experiences/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: text().$type<ReportTarget['targetType']>().notNull(),
    targetId: uuid().notNull(),
    /** The reported experience, or the one that the reported review is about. */
    experienceId: uuid()
      .notNull()
      .references(() => experiences.id, { onDelete: 'cascade' }),
    /** Who wrote the target. Names are joined when read, so a snapshot never holds one. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    /** An appeal's reporter is the owner. Any decision dismisses it; it is never `actioned`. */
    isAppeal: boolean().notNull().default(false),
    /** `actioned` lasts while the target is hidden; a restore makes it `dismissed`. */
    state: text().$type<Report['state']>().notNull().default('open'),
    snapshotTitle: text().notNull(),
    snapshotText: text().notNull(),
    snapshotStars: smallint(),
    snapshotCoverKey: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.reporterId, table.targetType, table.targetId)
      .where(sql`state = 'open'`),
    index('reports_queue_index').on(table.state, table.createdAt, table.id),
    index('reports_target_index').on(table.targetId, table.state, table.createdAt, table.id),
    index().on(table.experienceId),
    index().on(table.authorId),
    index().on(table.reporterId),
    index().on(table.snapshotCoverKey),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

export type ModerationAction = 'hide' | 'dismiss' | 'restore';

/** The audit log: who did what to which target. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The report that the moderator acted on. */
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    action: text().$type<ModerationAction>().notNull(),
    /** For the owner of an experience that this entry hid. */
    note: text().notNull().default(''),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.reportId), index().on(table.actorId)],
);
