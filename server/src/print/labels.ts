import {
  getLabelNumber,
  getStopPath,
  LABEL_GRID,
  LABELS_PER_SHEET,
  type Stop,
} from '@cobbletale/domain';

import { drawHeadphonesBadge, drawQrCode, drawWordmark } from './graphics';
import type { DrawingStep, PrintJob } from './printJob';
import { getHeadingStyle, getNoteStyle, PRINT_COLORS } from './printTheme';
import type { Box } from './typesetter';

const POINTS_PER_MM = 72 / 25.4;
/** The same on both papers, and at least 14 mm from each edge, where office printers put no ink. */
const LABEL_SIZE = { width: 90 * POINTS_PER_MM, height: 125 * POINTS_PER_MM };
const PADDING = 22;
const BADGE_SIZE = 42;
const QR_CODE_SIZE = 116;
const QR_CODE_GAP = 17;
const CUT_LINE_OVERHANG = 12;

/** The top left corner of a cell of the grid, which is centred on the page. */
function getGridPoint(
  { document: { page } }: PrintJob,
  column: number,
  row: number,
): Pick<Box, 'x' | 'y'> {
  return {
    x: page.width / 2 + (column - LABEL_GRID.columnCount / 2) * LABEL_SIZE.width,
    y: page.height / 2 + (row - LABEL_GRID.rowCount / 2) * LABEL_SIZE.height,
  };
}

function addSheet(job: PrintJob): void {
  const document = job.document.addPage().save();
  const start = getGridPoint(job, 0, 0);
  const end = getGridPoint(job, LABEL_GRID.columnCount, LABEL_GRID.rowCount);
  for (let column = 0; column <= LABEL_GRID.columnCount; column++) {
    const { x } = getGridPoint(job, column, 0);
    document.moveTo(x, start.y - CUT_LINE_OVERHANG).lineTo(x, end.y + CUT_LINE_OVERHANG);
  }
  for (let row = 0; row <= LABEL_GRID.rowCount; row++) {
    const { y } = getGridPoint(job, 0, row);
    document.moveTo(start.x - CUT_LINE_OVERHANG, y).lineTo(end.x + CUT_LINE_OVERHANG, y);
  }
  document.lineWidth(0.4).dash(3, { space: 3 }).stroke(PRINT_COLORS.rule).restore();
}

function drawLabel(job: PrintJob, stop: Stop, cellIndex: number): void {
  const { typesetter, experience, text } = job;
  const corner = getGridPoint(
    job,
    cellIndex % LABEL_GRID.columnCount,
    Math.floor(cellIndex / LABEL_GRID.columnCount),
  );
  const x = corner.x + PADDING;
  const y = corner.y + PADDING;
  const width = LABEL_SIZE.width - 2 * PADDING;
  const bottom = corner.y + LABEL_SIZE.height - PADDING;

  typesetter.drawText(String(getLabelNumber(stop)), getHeadingStyle(84), {
    x: x - 2,
    y: y - 18,
    width,
    height: 100,
  });
  drawHeadphonesBadge(job, { x: x + width - BADGE_SIZE, y, size: BADGE_SIZE });
  const titleBottom = typesetter.drawText(stop.title, getHeadingStyle(24), {
    x,
    y: y + 76,
    width,
    height: 74,
  });
  typesetter.drawText(experience.title, getNoteStyle(11), {
    x,
    y: titleBottom + 3,
    width,
    height: 29,
  });

  const codeY = bottom - QR_CODE_SIZE;
  const column = { x: x + QR_CODE_SIZE + QR_CODE_GAP, width: width - QR_CODE_SIZE - QR_CODE_GAP };
  drawQrCode(job, getStopPath(experience.id, stop), { x, y: codeY, size: QR_CODE_SIZE });
  const promptBottom = typesetter.drawText(text.scanToListen, getHeadingStyle(16), {
    ...column,
    y: codeY - 3,
    height: 40,
  });
  typesetter.drawText(text.noAppNeeded, getNoteStyle(10.5), {
    ...column,
    y: promptBottom + 4,
    height: 28,
  });
  drawWordmark(job, { x: column.x, y: bottom - 17, size: 17 });
}

export function listLabelSteps(job: PrintJob): DrawingStep[] {
  return job.experience.stops.map((stop, index) => () => {
    const cellIndex = index % LABELS_PER_SHEET;
    if (cellIndex === 0) addSheet(job);
    drawLabel(job, stop, cellIndex);
  });
}
