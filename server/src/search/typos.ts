import { sql, type SQL } from 'drizzle-orm';

/**
 * An array of `word` and of `word` without each one of its characters. Two words that are one
 * edit apart share a variant in any alphabet, so an index on variants finds corrections.
 */
export function selectDeletionVariants(word: SQL): SQL {
  return sql`array(
    select overlay(${word} placing '' from character_index for 1)
    from generate_series(1, length(${word}) + 1) character_index)`;
}
