import {
  isCorrectable,
  isCorrection,
  isUnspaced,
  listInflections,
  splitQuery,
} from '@cobbletale/domain';
import { and, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { prepareOnce } from '../experiences/preparedStatements';
import { experiences, isPublished } from '../experiences/tables';
import { getPrefixUpperBound } from './bytewiseText';
import { matchesText } from './criteria';
import { quoteLexeme, quotePrefix } from './lexemes';
import { searchWords } from './tables';
import { selectDeletionVariants } from './typos';

/** GIN skips through the entries of listed words, but reads every entry of a prefix. */
const MAX_LISTED_COMPLETIONS = 24;

export type TextMatch = {
  tsquery: string;
  /** An upper bound of the number of experiences that match `tsquery`. */
  maxMatchCount: number;
};

/** A word of the query. The last may be half typed. */
type Term = { text: string; isPrefix: boolean };
type KnownWord = { termIndex: number; word: string; experienceCount: number };

const knownWordColumns = {
  termIndex: sql<number>`term.ordinality::int - 1`,
  word: sql<string>`known.word`,
  experienceCount: sql<number>`known.experience_count`,
};

function findTypedWords(db: Database, terms: Term[]): Promise<KnownWord[]> {
  return prepareOnce(db, 'typed words', () =>
    db.select(knownWordColumns).from(sql`
      unnest(${sql.placeholder('firstWords')}::text[], ${sql.placeholder('lastWords')}::text[])
        with ordinality term (first_word, last_word),
      lateral (
        select word, experience_count from ${searchWords}
        where word between term.first_word and term.last_word
        order by word limit ${sql.raw(String(MAX_LISTED_COMPLETIONS + 1))}
      ) known`),
  ).execute({
    firstWords: terms.map(({ text }) => text),
    lastWords: terms.map(({ text, isPrefix }) => (isPrefix ? getPrefixUpperBound(text) : text)),
  });
}

async function findCorrections(db: Database, terms: Term[]): Promise<KnownWord[]> {
  const words = terms.map(({ text }) => (isCorrectable(text) ? text : null));
  const candidates = await prepareOnce(db, 'corrections', () =>
    db.select(knownWordColumns).from(sql`
      unnest(${sql.placeholder('words')}::text[], ${sql.placeholder('inflections')}::text[])
        with ordinality term (word, inflections)
      join ${searchWords} known on known.variants &&
        (${selectDeletionVariants(sql`term.word`)} || string_to_array(term.inflections, ' '))`),
  ).execute({ words, inflections: words.map((word) => word && listInflections(word).join(' ')) });
  return candidates.filter(({ termIndex, word }) => isCorrection(words[termIndex] ?? '', word));
}

function toTermMatch(term: Term, words: KnownWord[]): TextMatch {
  const completions = words.filter(({ word }) => term.isPrefix && word.startsWith(term.text));
  if (completions.length > MAX_LISTED_COMPLETIONS) {
    const corrections = words.filter((word) => !completions.includes(word));
    const alternatives = [
      quotePrefix(term.text),
      ...corrections.map(({ word }) => quoteLexeme(word)),
    ];
    return { tsquery: alternatives.join(' | '), maxMatchCount: Infinity };
  }
  return {
    tsquery: words.map(({ word }) => quoteLexeme(word)).join(' | '),
    maxMatchCount: words.reduce((total, { experienceCount }) => total + experienceCount, 0),
  };
}

/** Requires one of each term's words. Null when a term has none. */
function toTextMatch(terms: Term[], words: KnownWord[]): TextMatch | null {
  const matches = terms.map((term, index) =>
    toTermMatch(
      term,
      words.filter(({ termIndex }) => termIndex === index),
    ),
  );
  const maxMatchCount = Math.min(...matches.map((match) => match.maxMatchCount));
  if (maxMatchCount === 0) return null;
  return { tsquery: matches.map(({ tsquery }) => `(${tsquery})`).join(' & '), maxMatchCount };
}

async function hasAnyMatch(db: Database, { tsquery }: TextMatch): Promise<boolean> {
  const rows = await db
    .select({ id: experiences.id })
    .from(experiences)
    .where(and(isPublished, matchesText))
    .limit(1)
    .execute({ tsquery });
  return rows.length > 0;
}

function toTerms(query: string): Term[] {
  // A lone character of an unspaced script is indexed as the start of a pair.
  return splitQuery(query).map((text, index, texts) => ({
    text,
    isPrefix: index === texts.length - 1 || isUnspaced(text),
  }));
}

/** Lets every word of `query` be half typed. Null when no experience can match. */
export async function findPrefixMatch(db: Database, query: string): Promise<TextMatch | null> {
  const terms = splitQuery(query).map((text) => ({ text, isPrefix: true }));
  return terms.length > 0 ? toTextMatch(terms, await findTypedWords(db, terms)) : null;
}

/** Lets each suspect term be a typo, another inflection or the start of a word. */
async function findLenientMatch(
  db: Database,
  terms: Term[],
  isSuspect: (termIndex: number) => boolean,
): Promise<TextMatch | null> {
  const lenientTerms = terms.map(({ text, isPrefix }, index) => ({
    text,
    isPrefix: isPrefix || isSuspect(index),
  }));
  const [completions, corrections] = await Promise.all([
    findTypedWords(db, lenientTerms),
    findCorrections(db, terms),
  ]);
  return toTextMatch(lenientTerms, [
    ...completions,
    ...corrections.filter(({ termIndex }) => isSuspect(termIndex)),
  ]);
}

/**
 * Runs `search` for `query` as typed, or with null for a blank query. Typos are corrected only when
 * no experience at all matches what was typed, so filters, paging and the map never change what a
 * query means. Unknown words are corrected, or every word when all are known.
 */
export async function searchByText<Result>(
  db: Database,
  query: string | undefined,
  search: (match: TextMatch | null) => Promise<Result[]>,
): Promise<Result[]> {
  const terms = toTerms(query ?? '');
  if (terms.length === 0) return search(null);

  const typedWords = await findTypedWords(db, terms);
  const typedMatch = toTextMatch(terms, typedWords);
  if (typedMatch) {
    const results = await search(typedMatch);
    if (results.length > 0 || terms.length === 1 || (await hasAnyMatch(db, typedMatch))) {
      return results;
    }
  }

  const knownTermIndexes = new Set(typedWords.map(({ termIndex }) => termIndex));
  const isSuspect = (termIndex: number): boolean =>
    typedMatch !== null || !knownTermIndexes.has(termIndex);
  const lenientMatch = await findLenientMatch(db, terms, isSuspect);
  return lenientMatch ? search(lenientMatch) : [];
}
