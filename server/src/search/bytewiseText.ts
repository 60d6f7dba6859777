import { customType } from 'drizzle-orm/pg-core';

/** Sorted by code point in any database locale, so that a prefix is one range of a B-tree. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** The upper bound of the `bytewiseText` values that start with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}
