import { z } from 'zod';

import { idSchema } from '../api/common';

export const PRINT_ITEMS = ['labels', 'poster', 'booklet'] as const;
export type PrintItem = (typeof PRINT_ITEMS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const LABEL_SIZES = ['large', 'small'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

export type LabelGrid = {
  widthMm: number;
  heightMm: number;
  columnCount: number;
  rowCount: number;
};

/** The same on both papers, and at least 14 mm from each edge, where office printers put no ink. */
export const LABEL_GRIDS: Record<LabelSize, LabelGrid> = {
  large: { widthMm: 90, heightMm: 125, columnCount: 2, rowCount: 2 },
  small: { widthMm: 60, heightMm: 50, columnCount: 3, rowCount: 5 },
};

export function countLabelsPerSheet(size: LabelSize): number {
  return LABEL_GRIDS[size].columnCount * LABEL_GRIDS[size].rowCount;
}

/** It replies with a PDF, so it is not among the JSON `endpoints`. */
export const PRINT_ROUTE = '/experiences/:id/print/:item';

/** The server sends pages as it draws them, and the largest booklet has thousands. */
export const PRINT_TIMEOUT_MS = 300_000;

export const printRequestSchema = z.object({
  id: idSchema,
  item: z.enum(PRINT_ITEMS),
  paper: z.string().trim().toLowerCase().pipe(z.enum(PAPER_SIZES)).default('a4'),
  /** For labels. Large when absent. */
  size: z.enum(LABEL_SIZES).optional(),
  /** For labels: the label numbers to print, such as `4,12`. Every stop when absent. */
  stops: z
    .string()
    .regex(/^\d{1,3}(,\d{1,3})*$/, 'Must be label numbers separated by commas')
    .transform((list) => list.split(',').map(Number))
    .optional(),
});
export type PrintRequest = z.output<typeof printRequestSchema>;
export type PrintChoice = Omit<PrintRequest, 'id'>;

export function getPrintPath({ id, item, paper, size, stops }: PrintRequest): string {
  const parameters = [`paper=${paper}`];
  if (size) parameters.push(`size=${size}`);
  if (stops) parameters.push(`stops=${stops.join(',')}`);
  return `${PRINT_ROUTE.replace(':id', id).replace(':item', item)}?${parameters.join('&')}`;
}

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

/** At up to four bytes each, the whole name stays within a file system's 255 bytes. */
const MAX_NAME_CHARACTER_COUNT = 50;

/** Keeps only the letters and digits of `title`, so the name is safe in a path and in a header. */
export function createPrintFileName(title: string, { item, paper }: PrintChoice): string {
  const start = Array.from(title).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const words = start.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Cobbletale'];
  return `${[...words, item, paper].join('-')}.pdf`;
}
