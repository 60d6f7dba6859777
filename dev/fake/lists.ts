import { parseOrRefuse } from '@cobbletale/domain';
import { z } from 'zod';

const PAGE_SIZE = 20;

/** The fake's cursor is the offset of the page's first item. */
const offsetQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

type List<Item> = { items: Item[]; nextCursor: string | null };

export function toList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

export function toPage<Item>(items: Item[], query: { cursor?: string }): List<Item> {
  const startIndex = parseOrRefuse(offsetQuerySchema, query).cursor;
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
