import { foldPlaceName } from '@cobbletale/domain';
import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/connection';
import { readCityBatches, type GeoNamesCity } from './geoNames';
import { cities, cityNames } from './tables';

const IMPORT_LOCK_KEY = 0xc171e5;
const BATCH_SIZE = 1000;
/** Smaller places are found by their main name only, which keeps the import short. */
const MIN_POPULATION_FOR_OTHER_NAMES = 15_000;
const OTHER_NAME_WEIGHT = 0.25;

const importByDatabase = new WeakMap<Database, Promise<void>>();

function listNames({
  id,
  name,
  otherNames,
  population,
}: GeoNamesCity): (typeof cityNames.$inferInsert)[] {
  const mainName = foldPlaceName(name);
  const indexedNames = population >= MIN_POPULATION_FOR_OTHER_NAMES ? otherNames : [];
  return [...new Set([mainName, ...indexedNames.map(foldPlaceName)])].map((foldedName) => ({
    foldedName,
    cityId: id,
    weight: foldedName === mainName ? population : Math.round(population * OTHER_NAME_WEIGHT),
  }));
}

/** Sends rows as one JSON parameter, which is several times faster than a parameter for each value. */
async function insertBatch(tx: Transaction, batch: GeoNamesCity[]): Promise<void> {
  const cityRows = batch.map(({ id, name, area, lat, lng }) => ({ id, name, area, lat, lng }));
  await tx.insert(cities).select(sql`
    select * from json_to_recordset(${JSON.stringify(cityRows)})
      as batch (id int, name text, area text, lat float8, lng float8)`);
  await tx.insert(cityNames).select(sql`
    select * from json_to_recordset(${JSON.stringify(batch.flatMap(listNames))})
      as batch ("foldedName" text, "cityId" int, weight int)`);
}

async function importIfEmpty(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK_KEY})`);
  const [anyCity] = await tx.select({ id: cities.id }).from(cities).limit(1);
  if (anyCity) return;
  for await (const batch of readCityBatches(BATCH_SIZE)) await insertBatch(tx, batch);
  await tx.execute(sql`analyze ${cities}, ${cityNames}`);
}

/** Resolves once the world's cities are in `db`. They are imported once for all server copies. */
export function ensureCitiesImported(db: Database): Promise<void> {
  const cityImport =
    importByDatabase.get(db) ??
    db.transaction(importIfEmpty).catch((error: unknown) => {
      importByDatabase.delete(db);
      throw error;
    });
  importByDatabase.set(db, cityImport);
  return cityImport;
}
