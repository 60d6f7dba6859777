import { ASIDE_INDENT, type BookletBlock } from './bookletBlocks';
import type { PrintJob } from './printJob';
import { getHeadingStyle, getNoteStyle, PRINT_COLORS } from './printTheme';
import { sumHeights, type Box } from './typesetter';

const MARGIN = 52;
const FOOTER_HEIGHT = 26;
const PAGE_NUMBER_WIDTH = 70;
const BLOCK_GAP = 13;
const ASIDE_BAR_WIDTH = 4;
/** A block of at most this many lines is never split between pages. */
const MAX_UNBROKEN_LINE_COUNT = 10;

/** Places content from top to bottom, adding numbered pages as it needs them. */
export type BookletFlow = {
  column: Pick<Box, 'x' | 'width'>;
  addPage: () => void;
  addGap: (height: number) => void;
  /** Takes the next `height` points, on a new page unless `requiredHeight` is left. Returns their top. */
  allocateHeight: (height: number, requiredHeight?: number) => number;
  drawBlock: (block: BookletBlock) => void;
};

export function measureBlocks(blocks: BookletBlock[]): number {
  return blocks.reduce((total, { lines }) => total + sumHeights(lines) + BLOCK_GAP, 0);
}

/** Adds the first page, which has no footer. */
export function startBookletFlow({ document, typesetter, experience }: PrintJob): BookletFlow {
  const { page } = document.addPage();
  const x = MARGIN;
  const width = page.width - 2 * MARGIN;
  const bottom = page.height - MARGIN - FOOTER_HEIGHT;
  const footerLines = typesetter.fitText(experience.title, getNoteStyle(14), {
    width: width - PAGE_NUMBER_WIDTH,
    height: FOOTER_HEIGHT,
  });
  let pageNumber = 1;
  let y = MARGIN;

  function addPage(): void {
    document.addPage();
    pageNumber += 1;
    y = MARGIN;
    const footerY = bottom + 18;
    typesetter.drawLines(footerLines, x, footerY);
    typesetter.drawText(
      String(pageNumber),
      { ...getHeadingStyle(16), align: 'right' },
      { x, y: footerY, width, height: FOOTER_HEIGHT },
    );
  }

  function addGap(height: number): void {
    y += height;
  }

  function allocateHeight(height: number, requiredHeight: number = height): number {
    if (y > MARGIN && y + requiredHeight > bottom) addPage();
    y += height;
    return y - height;
  }

  function drawBlock({ lines, isAside }: BookletBlock): void {
    const unbrokenLines = lines.length <= MAX_UNBROKEN_LINE_COUNT ? lines : lines.slice(0, 2);
    allocateHeight(0, sumHeights(unbrokenLines));
    for (const line of lines) {
      const lineY = allocateHeight(line.height);
      // The extra half point overlaps the next line's bar, so that no seam shows.
      if (isAside)
        document.rect(x, lineY, ASIDE_BAR_WIDTH, line.height + 0.5).fill(PRINT_COLORS.accent);
      typesetter.drawLines([line], isAside ? x + ASIDE_INDENT : x, lineY);
    }
    addGap(BLOCK_GAP);
  }

  return { column: { x, width }, addPage, addGap, allocateHeight, drawBlock };
}
