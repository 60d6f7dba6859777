import { BRAND_FAMILY, findFamily, hasGlyphs } from './fonts';

/** Stands for words in a script that none of the fonts has. */
export const OMISSION_MARK = '[…]';

const CONSECUTIVE_MARKS = /\[…\](?:[ \p{P}]*?\[…\])+/gu;
const INVISIBLE_CHARACTERS = /(?![\s\u200C\u200D])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const LINE_BREAKS = /[\n\r\v\f\u2028\u2029]/;
const BREAKING_SPACES = /[^\S\u00A0]+/g;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function replaceMissingGlyph(grapheme: string): string {
  if (findFamily(grapheme)) return grapheme;
  return /[\p{L}\p{N}]/u.test(grapheme) ? OMISSION_MARK : '';
}

/** One line, with only characters that a font has. A symbol that none has is left out. */
export function toPrintableLine(text: string): string {
  const line = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll('\u202F', '\u00A0')
    .replace(BREAKING_SPACES, ' ')
    .trim();
  if (hasGlyphs(BRAND_FAMILY, line)) return line;
  return splitGraphemes(line)
    .map(replaceMissingGlyph)
    .join('')
    .replace(CONSECUTIVE_MARKS, OMISSION_MARK)
    .trim();
}

export function splitParagraphs(text: string): string[] {
  return text.split(LINE_BREAKS).filter((paragraph) => paragraph.trim() !== '');
}
