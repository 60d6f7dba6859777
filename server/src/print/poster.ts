import { getExperiencePath } from '@cobbletale/domain';

import { drawQrCode } from './graphics';
import { drawMasthead } from './masthead';
import type { DrawingStep, PrintJob } from './printJob';
import { getBodyStyle, getHeadingStyle, PRINT_COLORS } from './printTheme';
import { sumHeights, type Box } from './typesetter';

const MARGIN = 42;
const ADDRESS_HEIGHT = 22;
const ADDRESS_GAP = 16;
const FRAME_SIZE = 212;
const FRAME_PADDING = 22;
const GAP = 26;
const BULLET_SIZE = 30;
const INSTRUCTION_HEIGHT = 55;

function drawInstructions(
  { document, typesetter, experience, text }: PrintJob,
  { x, y, width, height }: Box,
): void {
  const instructions = [
    text.scanStep,
    experience.type === 'museum_guide' ? text.numberStep : text.chooseStep,
    text.playStep,
  ];
  const textIndent = BULLET_SIZE + 12;
  typesetter.drawText(text.posterHeading, getHeadingStyle(24), { x, y: y + 6, width, height: 30 });
  instructions.forEach((instruction, index) => {
    const centreY = y + height - (instructions.length - index - 0.5) * INSTRUCTION_HEIGHT;
    const numberLines = typesetter.wrapText(
      String(index + 1),
      { ...getHeadingStyle(16), align: 'center' },
      BULLET_SIZE,
    );
    const lines = typesetter.wrapText(
      instruction,
      { ...getBodyStyle(18), leading: 1.2 },
      width - textIndent,
    );
    document.circle(x + BULLET_SIZE / 2, centreY, BULLET_SIZE / 2).fill(PRINT_COLORS.accent);
    typesetter.drawLines(numberLines, x, centreY - sumHeights(numberLines) / 2);
    typesetter.drawLines(lines, x + textIndent, centreY - sumHeights(lines) / 2);
  });
}

async function drawPoster(job: PrintJob): Promise<void> {
  const { document, typesetter, experience, publicUrl, shortPath, text } = job;
  const { page } = document.addPage();
  const path = getExperiencePath(experience.id);
  const x = MARGIN;
  const width = page.width - 2 * MARGIN;
  const frameY = page.height - MARGIN - ADDRESS_HEIGHT - ADDRESS_GAP - FRAME_SIZE;

  await drawMasthead(job, text.audioGuide, { x, y: MARGIN, width, height: frameY - GAP - MARGIN });
  document
    .roundedRect(x + 2, frameY, FRAME_SIZE, FRAME_SIZE, 20)
    .lineWidth(4)
    .stroke(PRINT_COLORS.accent);
  drawQrCode(job, path, {
    x: x + 2 + FRAME_PADDING,
    y: frameY + FRAME_PADDING,
    size: FRAME_SIZE - 2 * FRAME_PADDING,
  });
  drawInstructions(job, {
    x: x + FRAME_SIZE + GAP,
    y: frameY,
    width: width - FRAME_SIZE - GAP,
    height: FRAME_SIZE,
  });
  const address = publicUrl.replace(/^https?:\/\//, '') + shortPath;
  typesetter.drawText(`${text.typeAddress} ${address}`, getHeadingStyle(18), {
    x,
    y: page.height - MARGIN - ADDRESS_HEIGHT,
    width,
    height: ADDRESS_HEIGHT,
  });
}

export function listPosterSteps(job: PrintJob): DrawingStep[] {
  return [() => drawPoster(job)];
}
