import { resolveFontPath, type FontFamily, type FontWeight } from './fonts';
import { wrapParagraph } from './lineWrapping';
import { toPrintableLine } from './printableText';
import { getTextDirection, splitRuns, type TextDirection } from './textRuns';

/** Half the height of a capital, as a fraction of the font size. */
const HALF_CAP_HEIGHT = 0.35;
const SHRINK_FACTOR = 0.92;

export type Box = { x: number; y: number; width: number; height: number };

/** `size` is in points, and `leading` is the line height as a multiple of it. */
export type TextStyle = {
  size: number;
  leading: number;
  weight: FontWeight;
  color: string;
  align?: 'left' | 'center' | 'right';
};

export type TextLine = {
  text: string;
  direction: TextDirection;
  style: TextStyle;
  width: number;
  height: number;
};

/** Sets text with font fallback and in both directions, which PDFKit's own layout does not. */
export type Typesetter = {
  wrapText: (text: string, style: TextStyle, width: number) => TextLine[];
  /** Wraps `text` at the largest size, up to the style's own, at which all of it fits. */
  fitText: (text: string, style: TextStyle, bounds: Pick<Box, 'width' | 'height'>) => TextLine[];
  /** Returns the y coordinate below the last line. */
  drawLines: (lines: TextLine[], x: number, y: number) => number;
  /** Fits `text` in `box` and draws it from the top. Returns the y coordinate below it. */
  drawText: (text: string, style: TextStyle, box: Box) => number;
};

export function sumHeights(items: { height: number }[]): number {
  return items.reduce((total, { height }) => total + height, 0);
}

export function createTypesetter(document: PDFKit.PDFDocument, language: string): Typesetter {
  const registeredFontNames = new Set<string>();

  function selectFont(family: FontFamily, { weight, size }: TextStyle): PDFKit.PDFDocument {
    const name = `${family} ${weight}`;
    if (!registeredFontNames.has(name))
      document.registerFont(name, resolveFontPath(family, weight));
    registeredFontNames.add(name);
    return document.font(name, size);
  }

  function measureWidth(text: string, style: TextStyle): number {
    return splitRuns(text, language, 'ltr').reduce(
      (total, run) => total + selectFont(run.family, style).widthOfString(run.text),
      0,
    );
  }

  function drawLine(
    { text, direction, style, width, height }: TextLine,
    x: number,
    y: number,
  ): void {
    const align = style.align ?? (direction === 'rtl' ? 'right' : 'left');
    const freeWidth = align === 'left' ? 0 : width - measureWidth(text, style);
    const baseline = y + height / 2 + style.size * HALF_CAP_HEIGHT;
    let runX = x + (align === 'center' ? freeWidth / 2 : freeWidth);
    document.fillColor(style.color);
    for (const run of splitRuns(text, language, direction)) {
      selectFont(run.family, style).text(run.text, runX, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      runX += document.widthOfString(run.text);
    }
  }

  const wrapText: Typesetter['wrapText'] = (text, style, width) => {
    const paragraph = toPrintableLine(text);
    const direction = getTextDirection(paragraph);
    const height = style.size * style.leading;
    const lines = wrapParagraph(paragraph, width, (segment) => measureWidth(segment, style));
    return lines.map((line) => ({ text: line, direction, style, width, height }));
  };

  const fitText: Typesetter['fitText'] = (text, style, bounds) => {
    const lines = wrapText(text, style, bounds.width);
    if (sumHeights(lines) <= bounds.height) return lines;
    return fitText(text, { ...style, size: style.size * SHRINK_FACTOR }, bounds);
  };

  const drawLines: Typesetter['drawLines'] = (lines, x, y) => {
    let lineY = y;
    for (const line of lines) {
      drawLine(line, x, lineY);
      lineY += line.height;
    }
    return lineY;
  };

  return {
    wrapText,
    fitText,
    drawLines,
    drawText: (text, style, box) => drawLines(fitText(text, style, box), box.x, box.y),
  };
}
