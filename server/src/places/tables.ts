import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { bytewiseText } from '../search/bytewiseText';

export const cities = pgTable('cities', {
  /** The GeoNames id. */
  id: integer().primaryKey(),
  name: text().notNull(),
  area: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

/** Each name of each city. Both tables are written once and together, so `cityId` has no constraint. */
export const cityNames = pgTable(
  'city_names',
  {
    foldedName: bytewiseText().notNull(),
    cityId: integer().notNull(),
    /** The population, reduced for any name but the city's main one. */
    weight: integer().notNull(),
  },
  (table) => [index('city_names_index').on(table.foldedName, table.weight, table.cityId)],
);
