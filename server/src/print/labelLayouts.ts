import { getLabelNumber, getStopPath, type LabelSize, type Stop } from '@cobbletale/domain';

import { drawHeadphonesBadge, drawQrCode, drawWordmark } from './graphics';
import type { PrintJob } from './printJob';
import { getHeadingStyle, getNoteStyle } from './printTheme';
import { sumHeights, type Box } from './typesetter';

const LARGE = { padding: 22, badgeSize: 42, codeSize: 116, codeGap: 17 };
const SMALL = { padding: 11, badgeSize: 17, codeSize: 68, codeGap: 9 };

function insetBox({ x, y, width, height }: Box, padding: number): Box {
  return {
    x: x + padding,
    y: y + padding,
    width: width - 2 * padding,
    height: height - 2 * padding,
  };
}

/** The venue, which a route lacks, and the experience's title, without a repeat. */
function listCredits({ experience: { venue, title } }: PrintJob): string[] {
  return [...new Set([venue, title])].filter((credit) => credit !== '');
}

function drawLargeLabel(job: PrintJob, stop: Stop, cell: Box): void {
  const { typesetter, experience, text } = job;
  const { padding, badgeSize, codeSize, codeGap } = LARGE;
  const { x, y, width, height } = insetBox(cell, padding);
  const bottom = y + height;

  typesetter.drawText(String(getLabelNumber(stop)), getHeadingStyle(84), {
    x: x - 2,
    y: y - 18,
    width,
    height: 100,
  });
  drawHeadphonesBadge(job, { x: x + width - badgeSize, y, size: badgeSize });
  const titleBottom = typesetter.drawText(stop.title, getHeadingStyle(24), {
    x,
    y: y + 76,
    width,
    height: 74,
  });
  typesetter.drawText(listCredits(job).join(' · '), getNoteStyle(11), {
    x,
    y: titleBottom + 3,
    width,
    height: 29,
  });

  const codeY = bottom - codeSize;
  const column = { x: x + codeSize + codeGap, width: width - codeSize - codeGap };
  drawQrCode(job, getStopPath(experience.id, stop), { x, y: codeY, size: codeSize });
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

/** The number and the prompt beside the code, above the title and one credit. */
function drawSmallLabel(job: PrintJob, stop: Stop, cell: Box): void {
  const { typesetter, experience, text } = job;
  const { padding, badgeSize, codeSize, codeGap } = SMALL;
  const { x, y, width, height } = insetBox(cell, padding);
  const columnWidth = width - codeSize - codeGap;
  const badgeY = y + codeSize - badgeSize;
  const promptIndent = badgeSize + 4;

  typesetter.drawText(String(getLabelNumber(stop)), getHeadingStyle(36), {
    x: x - 1,
    y: y - 8,
    width,
    height: 44,
  });
  drawQrCode(job, getStopPath(experience.id, stop), { x: x + width - codeSize, y, size: codeSize });
  drawHeadphonesBadge(job, { x, y: badgeY, size: badgeSize });
  const promptLines = typesetter.wrapText(
    text.scanToListen,
    getHeadingStyle(8.5),
    columnWidth - promptIndent,
  );
  typesetter.drawLines(
    promptLines,
    x + promptIndent,
    badgeY + (badgeSize - sumHeights(promptLines)) / 2,
  );

  const titleBottom = typesetter.drawText(stop.title, getHeadingStyle(13), {
    x,
    y: y + codeSize + codeGap - 1,
    width,
    height: 31,
  });
  typesetter.drawText(experience.venue || experience.title, getNoteStyle(8.5), {
    x,
    y: titleBottom + 1,
    width,
    height: y + height - titleBottom + 3,
  });
}

export const LABEL_LAYOUTS: Record<LabelSize, (job: PrintJob, stop: Stop, cell: Box) => void> = {
  large: drawLargeLabel,
  small: drawSmallLabel,
};
