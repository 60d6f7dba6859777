import { inflateSync } from 'node:zlib';

import { LABEL_GRIDS, type LabelSize } from '@cobbletale/domain';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

/** A part of a page, in fractions of its width and height. */
type Region = { left: number; top: number; width: number; height: number };

const WHOLE_PAGE: Region = { left: 0, top: 0, width: 1, height: 1 };
const RENDER_SCALE = 2.5;
const POINTS_PER_MM = 72 / 25.4;

let library: Promise<PDFiumLibrary> | undefined;

async function withDocument<Result>(pdf: Uint8Array, read: (document: PDFiumDocument) => Result) {
  library ??= PDFiumLibrary.init();
  const document = await (await library).loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** Each page's size in whole points, and its text with white space collapsed. */
export function readPdfPages(pdf: Uint8Array) {
  return withDocument(pdf, (document) =>
    Array.from(document.pages(), (page) => {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      return {
        width: Math.round(originalWidth),
        height: Math.round(originalHeight),
        text: page.getText().replace(/\s+/g, ' '),
      };
    }),
  );
}

export async function readPdfText(pdf: Uint8Array) {
  return (await readPdfPages(pdf)).map(({ text }) => text).join(' ');
}

/** Renders a page with PDFium and reads the QR code in `region` with jsQR. */
export async function decodeQrCode(pdf: Uint8Array, pageIndex: number, region = WHOLE_PAGE) {
  const { data, width, height } = await withDocument(pdf, (document) =>
    document.getPage(pageIndex).render({ scale: RENDER_SCALE, render: 'bitmap' }),
  );
  const crop = {
    left: Math.floor(region.left * width),
    top: Math.floor(region.top * height),
    width: Math.floor(region.width * width),
    height: Math.floor(region.height * height),
  };
  const pixels = await sharp(data, { raw: { width, height, channels: 4 } })
    .extract(crop)
    .toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), crop.width, crop.height)?.data;
}

/** Reads the QR code of one label, as cut from a grid that is centred on its sheet. */
export async function decodeLabel(pdf: Uint8Array, labelIndex: number, size: LabelSize = 'large') {
  const { widthMm, heightMm, columnCount, rowCount } = LABEL_GRIDS[size];
  const pageIndex = Math.floor(labelIndex / (columnCount * rowCount));
  const page = (await readPdfPages(pdf))[pageIndex]!;
  const width = (widthMm * POINTS_PER_MM) / page.width;
  const height = (heightMm * POINTS_PER_MM) / page.height;
  const left = 0.5 + ((labelIndex % columnCount) - columnCount / 2) * width;
  const top = 0.5 + ((Math.floor(labelIndex / columnCount) % rowCount) - rowCount / 2) * height;
  return decodeQrCode(pdf, pageIndex, { left, top, width, height });
}

/** Counts the uses of glyph 0, the empty box that a font draws for a character it lacks. */
export function countMissingGlyphs(pdf: Buffer) {
  const streams = pdf.toString('latin1').matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs);
  const operators = Array.from(streams, ([, data]) =>
    inflateSync(Buffer.from(data!, 'latin1')).toString('latin1'),
  ).join('\n');
  const glyphIds = Array.from(operators.matchAll(/^\[.*\] TJ$/gm))
    .flatMap(([operator]) => operator.match(/(?<=<)[\da-f]+/g) ?? [])
    .flatMap((hexadecimal) => hexadecimal.match(/.{4}/g) ?? []);
  return glyphIds.filter((id) => id === '0000').length;
}
