import { LIMITS } from '../limits';

export type ParsedFileName = { number: number | null; title: string };

/** Also matches the doubled extension that Windows leaves when it hides extensions. */
const EXTENSIONS = /(\.(mp3|m4a|aac|wav|jpe?g|png|txt))?\.[a-z][a-z\d]{1,3}$/i;
const COPY_PREFIX = /^(copy of|copia de|copie de) (?=\S*\d)/i;
/** `_FINAL`, ` v2`, `_EN` and ` (1)`, but not the end of `Cup final` or `German V2`. */
const WORKING_SUFFIXES = /([\s_-]+(FINAL|v\d{1,2})|_(V\d{1,2}|EN|ES|FR|DE|IT)| \(\d\))+$/;
const LANGUAGE_PREFIX = /^(EN|ES|FR|DE|IT)_/;
const NUMBER_LABEL =
  /^(?:(?:stop|track|parada|pista|[ée]tape|piste|audiogu(?:ide|[ií]a)|n[or°º]?)[\s._-]*|[#([])(?=\d)/i;
const ROOM_LABEL = /^(?:room|gallery|sala|salle)[\s_]*\d+[\s_–-]+(?=\d{1,3}(?![\p{L}\d]))/iu;
const LEADING_DATE = /^\d{1,2}[-._]\d{1,2}[-._]\d{2,4}(?!\d)/;
/** Accepts `12`, `012`, `12b` and `12Astrolabe`, but not `1906`, `18th` or `3D`. */
const LEADING_NUMBER = /^0*(\d{1,3})(?:[a-d]?(?![\p{L}\d])|(?=\p{Lu}\p{Ll}|\p{Lo}))/u;
const LEADING_SEPARATORS = /^[\s._:,)\]–—-]+/;
const TRAILING_SEPARATORS = /[\s.:;,–—-]+$/;
const TEXT_BEFORE_NUMBER = /^\D+(?=\d)/;
const MIN_SERIES_LENGTH = 3;

/** `fileName` without its extension, and without the marks that copying it leaves. */
export function getFileStem(fileName: string): string {
  return fileName
    .normalize('NFC')
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(/%20/g, ' ')
    .trim()
    .replace(EXTENSIONS, '')
    .replace(COPY_PREFIX, '');
}

/** In a name written in capitals, such as `EL JUICIO FINAL`, a mark is part of the title. */
function removeWorkingMarks(text: string): string {
  const shortenedText = text.replace(WORKING_SUFFIXES, '').replace(LANGUAGE_PREFIX, '');
  return shortenedText === shortenedText.toUpperCase() ? text : shortenedText;
}

/** Truncates `title` to the limit of a stop title, at a word boundary if it has one. */
function truncateTitle(title: string): string {
  const characters = Array.from(title);
  const { max } = LIMITS.stopTitle;
  if (characters.length <= max) return title;
  const spaceIndex = characters.lastIndexOf(' ', max - 1);
  const keptText = characters.slice(0, spaceIndex === -1 ? max - 1 : spaceIndex).join('');
  return `${keptText.replace(TRAILING_SEPARATORS, '')}…`;
}

function toTitle(rawText: string): string {
  const text = removeWorkingMarks(rawText);
  const isSlug = !/[\s_]/.test(text) && text === text.toLowerCase();
  const title = text.replace(isSlug ? /-+/g : /[\s_]+/g, ' ').trim();
  return truncateTitle(
    title === title.toLowerCase() ? title.charAt(0).toUpperCase() + title.slice(1) : title,
  );
}

function parseStem(stem: string): ParsedFileName {
  const unlabelledStem = stem.replace(ROOM_LABEL, '').replace(NUMBER_LABEL, '');
  const match = LEADING_DATE.test(unlabelledStem) ? null : LEADING_NUMBER.exec(unlabelledStem);
  if (!match) return { number: null, title: toTitle(stem) };
  const remainder = unlabelledStem.slice(match[0].length).replace(LEADING_SEPARATORS, '');
  return { number: Number(match[1]), title: toTitle(remainder) };
}

function splitPrefix(stem: string): { prefix: string; remainder: string } {
  const prefix = TEXT_BEFORE_NUMBER.exec(stem)?.[0] ?? '';
  return { prefix: prefix.toLowerCase(), remainder: stem.slice(prefix.length) };
}

/**
 * The prefixes that name a series and not a stop, such as `mm_` in `MM_008_Figurehead.mp3`. One
 * counts when a number and a title follow it, and either that number has a leading zero or most of
 * `fileNames` share it. So `Apollo 11 capsule.mp3` keeps its title.
 */
export function findSeriesPrefixes(fileNames: readonly string[]): Set<string> {
  const candidates = fileNames
    .map((fileName) => splitPrefix(getFileStem(fileName)))
    .filter(({ prefix, remainder }) => {
      const { number, title } = parseStem(remainder);
      return prefix !== '' && number !== null && /\p{L}/u.test(title);
    });
  const isSharedByMost = (prefix: string): boolean => {
    const fileCount = candidates.filter((candidate) => candidate.prefix === prefix).length;
    return fileCount >= MIN_SERIES_LENGTH && fileCount > fileNames.length / 2;
  };
  return new Set(
    candidates
      .filter(({ prefix, remainder }) => remainder.startsWith('0') || isSharedByMost(prefix))
      .map(({ prefix }) => prefix),
  );
}

/** Reads a stop's number and title from a name such as `12 - Astrolabe.mp3`. */
export function parseFileName(
  fileName: string,
  seriesPrefixes: ReadonlySet<string> = new Set(),
): ParsedFileName {
  const stem = getFileStem(fileName);
  const { prefix, remainder } = splitPrefix(stem);
  const parsed = parseStem(stem);
  return parsed.number === null && seriesPrefixes.has(prefix) ? parseStem(remainder) : parsed;
}
