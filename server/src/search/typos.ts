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

/** True for equal words, and across one insertion, deletion, substitution or transposition. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const firstRest = first.slice(index);
  const secondRest = second.slice(index);
  const isTransposed = firstRest[0] === secondRest[1] && firstRest[1] === secondRest[0];
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    (isTransposed && firstRest.slice(2) === secondRest.slice(2))
  );
}
