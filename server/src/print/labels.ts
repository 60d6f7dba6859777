import {
  countLabelsPerSheet,
  getLabelNumber,
  LABEL_GRIDS,
  type LabelGrid,
} from '@cobbletale/domain';

import { LABEL_LAYOUTS } from './labelLayouts';
import type { DrawingStep, PrintJob } from './printJob';
import { PRINT_COLORS } from './printTheme';
import type { Box } from './typesetter';

const POINTS_PER_MM = 72 / 25.4;
const CUT_LINE_OVERHANG = 12;

/** A cell of `grid`, which is centred on the page. */
function getCell(
  { document: { page } }: PrintJob,
  grid: LabelGrid,
  column: number,
  row: number,
): Box {
  const width = grid.widthMm * POINTS_PER_MM;
  const height = grid.heightMm * POINTS_PER_MM;
  return {
    x: page.width / 2 + (column - grid.columnCount / 2) * width,
    y: page.height / 2 + (row - grid.rowCount / 2) * height,
    width,
    height,
  };
}

function addSheet(job: PrintJob, grid: LabelGrid): void {
  const document = job.document.addPage().save();
  const start = getCell(job, grid, 0, 0);
  const end = getCell(job, grid, grid.columnCount, grid.rowCount);
  for (let column = 0; column <= grid.columnCount; column++) {
    const { x } = getCell(job, grid, column, 0);
    document.moveTo(x, start.y - CUT_LINE_OVERHANG).lineTo(x, end.y + CUT_LINE_OVERHANG);
  }
  for (let row = 0; row <= grid.rowCount; row++) {
    const { y } = getCell(job, grid, 0, row);
    document.moveTo(start.x - CUT_LINE_OVERHANG, y).lineTo(end.x + CUT_LINE_OVERHANG, y);
  }
  document.lineWidth(0.4).dash(3, { space: 3 }).stroke(PRINT_COLORS.rule).restore();
}

export function listLabelSteps(job: PrintJob): DrawingStep[] {
  const { size = 'large', stops: chosenNumbers } = job.choice;
  const grid = LABEL_GRIDS[size];
  const drawLabel = LABEL_LAYOUTS[size];
  const stops = job.experience.stops.filter(
    (stop) => !chosenNumbers || chosenNumbers.includes(getLabelNumber(stop)),
  );
  return stops.map((stop, index) => () => {
    const cellIndex = index % countLabelsPerSheet(size);
    if (cellIndex === 0) addSheet(job, grid);
    const row = Math.floor(cellIndex / grid.columnCount);
    drawLabel(job, stop, getCell(job, grid, cellIndex % grid.columnCount, row));
  });
}
