import { foldText } from './foldText';

/** Keeps an index entry small. A longer word is indexed and searched by its start. */
const MAX_WORD_LENGTH = 40;

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const SYMBOL = /[\p{P}\p{S}]/gu;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, where spaces do not delimit every word. */
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]+)/u;

type RunSplitter = (characters: string[]) => string[];

/** Each character with its successor, and the last alone, so that each one starts some word. */
function splitIndexedRun(characters: string[]): string[] {
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

function splitQueriedRun(characters: string[]): string[] {
  return characters.length === 1 ? characters : splitIndexedRun(characters).slice(0, -1);
}

function splitWords(foldedText: string, splitRun: RunSplitter): string[] {
  return (foldedText.match(WORD) ?? [])
    .flatMap((word) => word.split(UNSPACED_RUN))
    .filter((part) => part !== '')
    .flatMap((part) => {
      const characters = Array.from(part);
      return isUnspaced(part)
        ? splitRun(characters)
        : characters.slice(0, MAX_WORD_LENGTH).join('');
    });
}

export function isUnspaced(word: string): boolean {
  return UNSPACED_RUN.test(word);
}

/**
 * The distinct words under which `text` is indexed. "L'Orangerie" yields `l`, `orangerie` and
 * `lorangerie`. Unspaced scripts yield character pairs, and each symbol is a word of its own.
 */
export function extractSearchWords(text: string): string[] {
  const folded = foldText(text);
  const spellings = folded.includes("'") ? `${folded} ${folded.replaceAll("'", '')}` : folded;
  return [...new Set([...splitWords(spellings, splitIndexedRun), ...(folded.match(SYMBOL) ?? [])])];
}

/** The folded words of `query`, in order. Symbols count only in a query that has nothing else. */
export function splitQuery(query: string): string[] {
  const folded = foldText(query);
  const words = splitWords(folded.replaceAll("'", ''), splitQueriedRun);
  return words.length > 0 ? words : (folded.match(SYMBOL) ?? []);
}

/** A place name as one comparable string: "St. John's" and "st johns" give the same result. */
export function foldPlaceName(name: string): string {
  return (foldText(name).replaceAll("'", '').match(WORD) ?? []).join(' ');
}
