import { create as createQrCode } from 'qrcode';
import sharp from 'sharp';

import { resolveAssetPath } from '../assets';
import type { PrintJob } from './printJob';
import { getHeadingStyle, PRINT_COLORS } from './printTheme';
import type { Box } from './typesetter';

/** 216 dots per inch. */
const PIXELS_PER_POINT = 3;
const COVER_CORNER_RADIUS = 18;

type Square = { x: number; y: number; size: number };

/** Encodes `path` on the public server. The caller keeps a ninth of `size` blank on each side. */
export function drawQrCode(
  { document, publicUrl }: PrintJob,
  path: string,
  { x, y, size }: Square,
): void {
  const { modules } = createQrCode(publicUrl + path, { errorCorrectionLevel: 'M' });
  // One string of PDF rectangle operators is far cheaper than a call to `rect` for each module.
  const rectangles: string[] = [];
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) rectangles.push(`${column} ${row} 1 1 re`);
    }
  }
  document
    .save()
    .translate(x, y)
    .scale(size / modules.size);
  document.addContent(rectangles.join('\n')).fill('black').restore();
}

export function drawHeadphonesBadge({ document }: PrintJob, { x, y, size }: Square): void {
  document
    .save()
    .translate(x, y)
    .scale(size / 40);
  document.circle(20, 20, 20).fill(PRINT_COLORS.accent);
  document.path('M11 25v-6a9 9 0 0 1 18 0v6').lineWidth(2.2).stroke(PRINT_COLORS.ink);
  document.roundedRect(9.9, 20.5, 6, 9, 2.4).roundedRect(24.1, 20.5, 6, 9, 2.4);
  document.fill(PRINT_COLORS.ink).restore();
}

/** The width of the logo and name, as a multiple of the logo's size. */
export const WORDMARK_ASPECT_RATIO = 4.5;

export function drawWordmark({ document, typesetter }: PrintJob, { x, y, size }: Square): void {
  document.image(resolveAssetPath('html/logo.png'), x, y, { width: size });
  const lines = typesetter.wrapText('Cobbletale', getHeadingStyle(size * 0.62), Infinity);
  typesetter.drawLines(lines, x + size * 1.3, y + size * 0.14);
}

export async function drawCover(
  { document, coverPath }: PrintJob,
  { x, y, width, height }: Box,
): Promise<void> {
  const jpeg = await sharp(coverPath)
    .resize(Math.round(width * PIXELS_PER_POINT), Math.round(height * PIXELS_PER_POINT))
    .jpeg({ quality: 85 })
    .toBuffer();
  document.save().roundedRect(x, y, width, height, COVER_CORNER_RADIUS).clip();
  document.image(jpeg, x, y, { width, height }).restore();
}
