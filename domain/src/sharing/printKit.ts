import { z } from 'zod';

import { idSchema } from '../api/common';

export const PRINT_ITEMS = ['labels', 'poster', 'booklet'] as const;
export type PrintItem = (typeof PRINT_ITEMS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const LABEL_GRID = { columnCount: 2, rowCount: 2 } as const;
export const LABELS_PER_SHEET = LABEL_GRID.columnCount * LABEL_GRID.rowCount;

/** It replies with a PDF, so it is not among the JSON `endpoints`. */
export const PRINT_ROUTE = '/experiences/:id/print/:item';

/** The server sends pages as it draws them, and the largest booklet has thousands. */
export const PRINT_TIMEOUT_MS = 300_000;

export const printRequestSchema = z.object({
  id: idSchema,
  item: z.enum(PRINT_ITEMS),
  paper: z.string().trim().toLowerCase().pipe(z.enum(PAPER_SIZES)).default('a4'),
});
export type PrintRequest = z.output<typeof printRequestSchema>;
export type PrintChoice = Omit<PrintRequest, 'id'>;

export function getPrintPath({ id, item, paper }: PrintRequest): string {
  return `${PRINT_ROUTE.replace(':id', id).replace(':item', item)}?paper=${paper}`;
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
