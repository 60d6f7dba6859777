import type { DemoExperience } from '../demoTypes';

const YEAR_PATTERN = /\b(1[1-9]|20)(\d)(\d)(s?)\b/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const DECADE_NAMES = [
  'hundreds',
  'tens',
  'twenties',
  'thirties',
  'forties',
  'fifties',
  'sixties',
  'seventies',
  'eighties',
  'nineties',
];

function spellYear(
  year: string,
  century: string,
  tens: string,
  units: string,
  plural: string,
): string {
  if (plural) return `${century} ${DECADE_NAMES[Number(tens)]}`;
  if (tens !== '0') return `${century} ${tens}${units}`;
  if (century === '20') return year;
  return units === '0' ? `${century} hundred` : `${century} oh ${units}`;
}

/** Rewrites a transcript as synthesiser input: respelled names, years in pairs, ASCII quotes. */
export function toSpokenText(
  transcript: string,
  { language, pronunciations = {} }: Pick<DemoExperience, 'language' | 'pronunciations'>,
): string {
  const respellings = new Map(Object.entries(pronunciations));
  const text = transcript
    .replace(WORD_PATTERN, (word) => respellings.get(word) ?? word)
    .replace(/[‘’]/g, "'")
    .replace(/[“”«»]/g, '')
    .replace(/\s*[–—]\s*/g, ', ');
  if (language !== 'en') return text;
  return text.replace(YEAR_PATTERN, spellYear).normalize('NFD').replace(/\p{M}/gu, '');
}
