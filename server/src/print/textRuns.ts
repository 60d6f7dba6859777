import createBidi from 'bidi-js';

import { BRAND_FAMILY, findFamily, hasGlyphs, type FontFamily } from './fonts';
import { splitGraphemes } from './printableText';

const bidi = createBidi();

export type TextDirection = 'ltr' | 'rtl';

/** Text that one font draws in one direction. */
type TextRun = { text: string; family: FontFamily };

/** `level` is the Unicode bidirectional embedding level, which is odd for right to left. */
type LogicalRun = TextRun & { startIndex: number; level: number };

export function getTextDirection(paragraph: string): TextDirection {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

function startsWithLetter(text: string): boolean {
  return /^\p{L}/u.test(text);
}

/** PDFKit reverses a right-to-left word but not a sentence, so above level 0 only letters join. */
function canJoinRuns(first: LogicalRun, second: LogicalRun): boolean {
  if (first.family !== second.family || first.level !== second.level) return false;
  return first.level === 0 || (startsWithLetter(first.text) && startsWithLetter(second.text));
}

/** A space continues the run before it, except in the emoji font, where it is as wide as an emoji. */
function selectFamily(grapheme: string, language: string, previousRun?: TextRun): FontFamily {
  if (grapheme === ' ' && previousRun && previousRun.family !== 'NotoEmoji')
    return previousRun.family;
  return findFamily(grapheme, language) ?? BRAND_FAMILY;
}

/** Splits a printable `line` into runs, ordered from left to right. */
export function splitRuns(line: string, language: string, direction: TextDirection): TextRun[] {
  if (direction === 'ltr' && hasGlyphs(BRAND_FAMILY, line))
    return [{ text: line, family: BRAND_FAMILY }];

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: LogicalRun[] = [];
  let startIndex = 0;
  for (const grapheme of splitGraphemes(line)) {
    const previousRun = runs.at(-1);
    const level = embedding.levels[startIndex] ?? 0;
    const mirrored = level % 2 === 1 ? bidi.getMirroredCharacter(grapheme) : null;
    const text = mirrored && findFamily(mirrored) ? mirrored : grapheme;
    const run = { text, family: selectFamily(text, language, previousRun), startIndex, level };
    if (previousRun && canJoinRuns(previousRun, run)) previousRun.text += text;
    else runs.push(run);
    startIndex += grapheme.length;
  }

  const runByStartIndex = new Map(runs.map((run) => [run.startIndex, run]));
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => runByStartIndex.get(index) ?? []);
}
