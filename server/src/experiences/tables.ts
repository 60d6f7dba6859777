import {
  EXPERIENCE_TYPES,
  RATING_PRIOR,
  REPORT_REASONS,
  type ExperienceStatus,
  type LabelChange,
  type MediaFile,
  type Stop,
  type Visibility,
} from '@cobbletale/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { institutions, users } from '../accounts/tables';
import { createTimestampColumn } from '../database/columns';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });
const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * The start on the unit sphere, where Euclidean order is great-circle order. An experience without
 * a start is placed off the sphere, farther from every position than any start is.
 */
const START_VECTOR = sql`case when start_lat is null then cube(array[0, 0, 10]::float8[]) else cube(array[
  cosd(start_lat) * cosd(start_lng), cosd(start_lat) * sind(start_lng), sind(start_lat)]) end`;

/** The negated `computeRatingScore`, so that both search orders ascend. */
const RATING_RANK = sql.raw(
  `-(rating_avg * rating_count + ${RATING_PRIOR.stars * RATING_PRIOR.reviewCount}) / (rating_count + ${RATING_PRIOR.reviewCount})`,
);

const PUBLISHED_ROWS = sql`status = 'published'`;

/** The row exists from the first save. Its content columns are blank until `version` is 1. */
export const experiences = pgTable(
  'experiences',
  {
    id: uuid().primaryKey(),
    /** A short key that `map_cells` can sum. Posters print it in an address, so it must never change. */
    serialNumber: integer().generatedAlwaysAsIdentity().unique(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The verified institution that the experience is published through. */
    institutionId: uuid().references(() => institutions.id, {
      onDelete: 'set null',
    }),

    type: text({ enum: EXPERIENCE_TYPES }).notNull(),
    title: text().notNull().default(''),
    description: text().notNull().default(''),
    language: text().notNull().default('en'),
    coverKey: text().notNull().default(''),
    city: text().notNull().default(''),
    venue: text().notNull().default(''),
    startLat: doublePrecision(),
    startLng: doublePrecision(),
    distanceM: bigint({ mode: 'number' }).notNull().default(0),
    durationMin: integer().notNull().default(0),
    stopCount: integer().notNull().default(0),
    official: boolean()
      .notNull()
      .generatedAlwaysAs(sql`institution_id is not null`),
    exclusive: boolean().notNull().default(false),
    version: integer().notNull().default(0),
    /** The draft's `contentHash` when it was last published. */
    contentHash: text(),
    /** From the latest version that changed any label. */
    labelChanges: jsonb().$type<LabelChange[]>().notNull().default([]),
    updatedAt: createTimestampColumn().notNull().defaultNow(),

    /** Written only within `withSearchCounts`, as are the start and `words`. */
    status: text().$type<ExperienceStatus>().notNull().default('draft'),
    ownerStatus: text().$type<Visibility['ownerStatus']>().notNull().default('draft'),
    hiddenReason: text({ enum: REPORT_REASONS }),

    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** Visible reviews per star value; index 0 is 1 star. */
    ratingHistogram: integer().array().notNull().default([0, 0, 0, 0, 0]),

    ratingRank: doublePrecision().notNull().generatedAlwaysAs(RATING_RANK),
    startVector: cube().notNull().generatedAlwaysAs(START_VECTOR),
    words: tsvector().notNull().default(''),
    venueWords: tsvector().notNull().default(''),
  },
  (table) => [
    index('experiences_owner_index').on(table.ownerId),
    // Both order indexes hold the filter columns, so a scan skips a filtered row without reading it.
    index('experiences_rating_index')
      .on(
        table.ratingRank,
        table.id,
        table.type,
        table.language,
        table.official,
        table.durationMin,
        table.ratingAvg,
      )
      .where(PUBLISHED_ROWS),
    index('experiences_nearest_index')
      .using(
        'gist',
        table.startVector,
        table.type,
        table.language,
        table.official,
        table.durationMin,
        table.ratingAvg,
      )
      .where(PUBLISHED_ROWS),
    index('experiences_start_point_index')
      .using('gist', sql`point(start_lng, start_lat)`)
      .where(PUBLISHED_ROWS),
    // With fastupdate, each search would also scan a list of the entries not yet merged.
    index('experiences_words_index')
      .using('gin', table.words)
      .with({ fastupdate: false })
      .where(PUBLISHED_ROWS),
    // For a word that many venues share, reading this order beats sorting all of its matches.
    index('experiences_venue_order_index')
      .on(table.official.desc().nullsFirst(), table.ratingRank, table.id)
      .where(sql`${PUBLISHED_ROWS} and venue <> ''`),
    index('experiences_venue_words_index')
      .using('gin', table.venueWords)
      .with({ fastupdate: false })
      .where(PUBLISHED_ROWS),
  ],
);

export type ExperienceRow = typeof experiences.$inferSelect;

/** A literal, not a parameter, so that a prepared statement can use the partial indexes. */
export const isPublished = sql`${experiences.status} = 'published'`;

/** The bulk of the published version, kept out of the rows that search reads. URL fields hold keys. */
export const publishedVersions = pgTable('published_versions', {
  experienceId: uuid()
    .primaryKey()
    .references(() => experiences.id, { onDelete: 'cascade' }),
  stops: jsonb().$type<Stop[]>().notNull(),
  /** Repeats the ids in `stops`, so that checking one does not read every transcript. */
  stopIds: text().array().notNull(),
  files: jsonb().$type<MediaFile[]>().notNull(),
});

/** Prevents a device that was offline during a deletion from recreating the experience. */
export const deletedExperiences = pgTable('deleted_experiences', {
  id: uuid().primaryKey(),
});
