import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { describe, expect, it } from 'vitest';

import { countMissingGlyphs, readPdfText } from '../../test/pdfReader';
import { resolveFontPath } from './fonts';
import { wrapParagraph } from './lineWrapping';
import { toPrintableLine } from './printableText';
import { getBodyStyle, getHeadingStyle } from './printTheme';
import { splitRuns } from './textRuns';
import { createTypesetter, sumHeights } from './typesetter';

const BOX = { x: 40, y: 40, width: 500, height: 100 };

/** Latin to Thai, punctuation and symbols, kana, Han, Hangul, presentation forms and emoji. */
const CODE_POINT_RANGES = [
  [0x1, 0x52f],
  [0x590, 0x5ff],
  [0x600, 0x6ff],
  [0x900, 0x97f],
  [0xe00, 0xe7f],
  [0x2000, 0x27ff],
  [0x3000, 0x30ff],
  [0x4e00, 0x9fff],
  [0xac00, 0xd7a3],
  [0xfb00, 0xffff],
  [0x1f1e6, 0x1f6ff],
] as const;

const mixedScriptText = fc
  .array(
    fc.oneof(
      ...CODE_POINT_RANGES.map(([min, max]) => fc.array(fc.noBias(fc.integer({ min, max })))),
    ),
  )
  .map((words) => words.map((codePoints) => String.fromCodePoint(...codePoints)).join(' '));

function printTexts(texts: string[], language = 'en') {
  const document = new PDFDocument();
  const typesetter = createTypesetter(document, language);
  texts.forEach((text, index) =>
    typesetter.drawText(text, index % 2 === 0 ? getHeadingStyle(20) : getBodyStyle(20), BOX),
  );
  document.end();
  return buffer(document);
}

describe('printed text', () => {
  it.each([
    ['fr', 'Église, Łódź, Ærø, İzmir'],
    ['vi', 'Nhà thờ Đức Bà'],
    ['ru', 'Чёрный квадрат'],
    ['el', 'Ο μηχανισμός των Αντικυθήρων'],
    ['ja', '神奈川沖浪裏のひみつ'],
    ['zh', '清明上河图'],
    ['ko', '훈민정음 해례본'],
  ])('in %s reads back as "%s"', async (language, text) => {
    expect(await readPdfText(await printTexts([text], language))).toBe(text);
  });

  it.each(['قناع توت', 'מגילות', 'พระแก้ว', 'ताज महल', '🦕👨‍👩‍👧'])('keeps all of "%s"', (text) => {
    expect(toPrintableLine(text)).toBe(text);
  });

  it('marks words in a script that has no font', () => {
    expect(toPrintableLine('Old ქართული, ანბანი script')).toBe('Old […] script');
  });

  it('drops control characters, direction overrides and unknown symbols', () => {
    expect(toPrintableLine('a\u0007b\u202Ec\uE000\uF8F0d')).toBe('abcd');
  });

  it('would have empty boxes in Figtree alone', async () => {
    const document = new PDFDocument().font(resolveFontPath('Figtree', 'bold')).text('A 浪裏');
    document.end();
    expect(countMissingGlyphs(await buffer(document))).toBe(2);
  });

  it('has no empty box, whatever the characters', async () => {
    const texts = fc.sample(fc.oneof(mixedScriptText, fc.string({ unit: 'binary' })), 200);
    expect(countMissingGlyphs(await printTexts(texts))).toBe(0);
  });
});

describe('splitRuns', () => {
  it('orders right-to-left words and brackets, but not digits, from the right', () => {
    const runs = splitRuns('ים המלח (47)', 'he', 'rtl');
    expect(runs.map(({ text }) => text)).toEqual(['(', '4', '7', ')', ' ', 'המלח', ' ', 'ים']);
  });
});

describe('wrapParagraph', () => {
  const countCharacters = (text: string) => text.length;
  const paragraphAndWidth = fc.tuple(
    fc.string({ size: 'medium' }),
    fc.integer({ min: 1, max: 30 }),
  );

  it('breaks between words', () => {
    expect(wrapParagraph('one two three', 9, countCharacters)).toEqual(['one two', 'three']);
  });

  it('makes no line too wide', () => {
    fc.assert(
      fc.property(paragraphAndWidth, ([paragraph, width]) =>
        wrapParagraph(paragraph, width, countCharacters).every((line) => line.length <= width),
      ),
    );
  });

  it('loses nothing but spaces', () => {
    fc.assert(
      fc.property(paragraphAndWidth, ([paragraph, width]) => {
        const lines = wrapParagraph(paragraph, width, countCharacters);
        expect(lines.join('').replaceAll(' ', '')).toBe(paragraph.replaceAll(' ', ''));
      }),
    );
  });
});

describe('fitText', () => {
  it('shrinks the widest title into its box without cutting it', () => {
    const title = 'W'.repeat(80);
    const lines = createTypesetter(new PDFDocument(), 'en').fitText(title, getHeadingStyle(24), {
      width: 200,
      height: 70,
    });
    expect(sumHeights(lines)).toBeLessThanOrEqual(70);
    expect(lines.map(({ text }) => text).join('')).toBe(title);
  });
});
