import { getLabelNumber, getStopPath, type Stop } from '@cobbletale/domain';

import { layOutParagraphs, layOutStop } from './bookletBlocks';
import { measureBlocks, startBookletFlow, type BookletFlow } from './bookletFlow';
import { drawQrCode } from './graphics';
import { drawMasthead } from './masthead';
import type { DrawingStep, PrintJob } from './printJob';
import { getHeadingStyle, PRINT_COLORS } from './printTheme';
import { sumHeights } from './typesetter';

const MASTHEAD_HEIGHT = 410;
const HEADING_HEIGHT = 68;
const GAP = 18;

async function drawTitlePage(job: PrintJob, flow: BookletFlow): Promise<void> {
  const { x, width } = flow.column;
  const y = flow.allocateHeight(MASTHEAD_HEIGHT + GAP);
  await drawMasthead(job, job.text.largePrint, { x, y, width, height: MASTHEAD_HEIGHT });
  layOutParagraphs(job, job.experience.description, width).forEach(flow.drawBlock);
  flow.addPage();
}

/** The stop's number on a tile, its title and its QR code, in one row. */
function drawStopHeading(
  job: PrintJob,
  { x, width }: BookletFlow['column'],
  stop: Stop,
  y: number,
): void {
  const { document, typesetter, experience } = job;
  const size = HEADING_HEIGHT;
  const numberLines = typesetter.wrapText(
    String(getLabelNumber(stop)),
    { ...getHeadingStyle(30), align: 'center' },
    size,
  );
  const titleLines = typesetter.fitText(stop.title, getHeadingStyle(28), {
    width: width - 2 * (size + GAP),
    height: size,
  });
  document.roundedRect(x, y, size, size, 16).fill(PRINT_COLORS.accent);
  typesetter.drawLines(numberLines, x, y + (size - sumHeights(numberLines)) / 2);
  typesetter.drawLines(titleLines, x + size + GAP, y + (size - sumHeights(titleLines)) / 2);
  drawQrCode(job, getStopPath(experience.id, stop), { x: x + width - size, y, size });
}

/** A stop shares a page with the previous one only when all of it fits there. */
function drawStop(job: PrintJob, flow: BookletFlow, stop: Stop): void {
  const blocks = layOutStop(job, stop, flow.column.width);
  const headingHeight = HEADING_HEIGHT + GAP;
  const y = flow.allocateHeight(headingHeight, headingHeight + measureBlocks(blocks));
  drawStopHeading(job, flow.column, stop, y);
  blocks.forEach(flow.drawBlock);
  flow.addGap(GAP);
}

export function listBookletSteps(job: PrintJob): DrawingStep[] {
  const flow = startBookletFlow(job);
  return [
    () => drawTitlePage(job, flow),
    ...job.experience.stops.map((stop) => () => drawStop(job, flow, stop)),
  ];
}
