import { extractSearchWords } from '@cobbletale/domain';

/** A `tsvector` or `tsquery` literal of `word`. Literals bypass PostgreSQL's locale-dependent parser. */
export function quoteLexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

export function quotePrefix(prefix: string): string {
  return `${quoteLexeme(prefix)}:*`;
}

export function toTsvector(text: string): string {
  return extractSearchWords(text).map(quoteLexeme).join(' ');
}
