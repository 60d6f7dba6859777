import { drawCover, drawHeadphonesBadge, drawWordmark, WORDMARK_ASPECT_RATIO } from './graphics';
import type { PrintJob } from './printJob';
import { getHeadingStyle, getNoteStyle } from './printTheme';
import { sumHeights, type Box } from './typesetter';

const BADGE_SIZE = 40;
const LOGO_SIZE = 24;
const GAP = 18;

/** Fills `box` with `heading`, the cover and the title. The cover takes the height that is left. */
export async function drawMasthead(
  job: PrintJob,
  heading: string,
  { x, y, width, height }: Box,
): Promise<void> {
  const { typesetter, experience } = job;
  const wordmarkX = x + width - LOGO_SIZE * WORDMARK_ASPECT_RATIO;
  const headingX = x + BADGE_SIZE + 12;
  const headingLines = typesetter.fitText(heading, getHeadingStyle(26), {
    width: wordmarkX - headingX - GAP,
    height: BADGE_SIZE,
  });
  drawHeadphonesBadge(job, { x, y, size: BADGE_SIZE });
  typesetter.drawLines(headingLines, headingX, y + (BADGE_SIZE - sumHeights(headingLines)) / 2);
  drawWordmark(job, { x: wordmarkX, y: y + (BADGE_SIZE - LOGO_SIZE) / 2, size: LOGO_SIZE });

  const titleLines = [
    ...typesetter.fitText(experience.title, getHeadingStyle(42), { width, height: 92 }),
    ...typesetter.fitText(experience.venue || experience.creatorName, getNoteStyle(20), {
      width,
      height: 52,
    }),
  ];
  const coverY = y + BADGE_SIZE + GAP;
  const titleY = y + height - sumHeights(titleLines);
  await drawCover(job, { x, y: coverY, width, height: titleY - GAP - coverY });
  typesetter.drawLines(titleLines, x, titleY);
}
