import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { isPublished } from '../experiences/tables';
import { GRID_LEVELS, selectCellIndexes } from './mapGrid';
import { mapCells, searchWords } from './tables';
import { selectDeletionVariants } from './typos';

const SEARCH_COUNTS_LOCK_KEY = 0x5ea2c4;

type Sign = 1 | -1;

function selectWordCounts(scope: SQL): SQL {
  return sql`(
    select word, count(*)
    from experiences, unnest(tsvector_to_array(words)) word
    where ${isPublished} and ${scope}
    group by word
  ) counted (word, experience_count)`;
}

function selectCellSums(scope: SQL): SQL {
  return sql`(
    select level, ${selectCellIndexes(sql`level`)},
      count(*), sum(start_lat), sum(start_lng), sum(serial_number)
    from experiences, generate_series(${GRID_LEVELS.min}::int, ${GRID_LEVELS.max}::int) level
    where ${isPublished} and start_lat is not null and ${scope}
    group by 1, 2, 3
  ) counted (level, cell_x, cell_y, start_count, lat_sum, lng_sum, serial_number_sum)`;
}

async function applyCounts(tx: Transaction, scope: SQL, sign: Sign): Promise<void> {
  await tx.execute(sql`
    insert into ${searchWords} (word, experience_count, variants)
    select word, ${sign} * experience_count, ${selectDeletionVariants(sql`word`)}
    from ${selectWordCounts(scope)}
    on conflict (word) do update
    set experience_count = search_words.experience_count + excluded.experience_count`);
  await tx.execute(sql`
    insert into ${mapCells} (level, cell_x, cell_y, start_count, lat_sum, lng_sum, serial_number_sum)
    select level, cell_x, cell_y,
      ${sign} * start_count, ${sign} * lat_sum, ${sign} * lng_sum, ${sign} * serial_number_sum
    from ${selectCellSums(scope)}
    on conflict (level, cell_x, cell_y) do update
    set start_count = map_cells.start_count + excluded.start_count,
      lat_sum = map_cells.lat_sum + excluded.lat_sum,
      lng_sum = map_cells.lng_sum + excluded.lng_sum,
      serial_number_sum = map_cells.serial_number_sum + excluded.serial_number_sum`);
}

async function deleteZeroCounts(tx: Transaction, scope: SQL): Promise<void> {
  await tx.execute(sql`
    delete from ${searchWords}
    where experience_count = 0 and word in (select word from ${selectWordCounts(scope)})`);
  await tx.execute(sql`
    delete from ${mapCells}
    where start_count = 0
      and (level, cell_x, cell_y) in (select level, cell_x, cell_y from ${selectCellSums(scope)})`);
}

/**
 * Runs `change` on the experiences that match `scope`, and updates `search_words` and `map_cells`
 * to match. It holds a global lock until `tx` ends, so `tx` must lock its experience rows first.
 */
export async function withSearchCounts(
  tx: Transaction,
  scope: SQL,
  change: () => PromiseLike<unknown>,
): Promise<void> {
  // All experiences share their commonest words and coarsest cells, so row locks would deadlock.
  await tx.execute(sql`select pg_advisory_xact_lock(${SEARCH_COUNTS_LOCK_KEY})`);
  await applyCounts(tx, scope, -1);
  await deleteZeroCounts(tx, scope);
  await change();
  await applyCounts(tx, scope, 1);
}
