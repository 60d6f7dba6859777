import { LineBreaker } from 'linebreak';

import { splitGraphemes } from './printableText';

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function splitAtBreakOpportunities(text: string): string[] {
  return Array.from(new LineBreaker(text), ({ substring }) => substring);
}

/** Uses a dictionary for scripts without spaces, such as Thai. */
function splitWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment);
}

/** Breaks `paragraph` into lines of at most `maxWidth`, within a word only when it is too wide. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const isTooWide = (text: string): boolean => measureWidth(text.trimEnd()) > maxWidth;
  const segments = splitAtBreakOpportunities(paragraph).flatMap((segment) =>
    isTooWide(segment)
      ? splitWords(segment).flatMap((word) => (isTooWide(word) ? splitGraphemes(word) : word))
      : segment,
  );

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + measureWidth(segment.trimEnd()) > maxWidth) {
      lines.push(line.trim());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }
  return line === '' ? lines : [...lines, line.trim()];
}
