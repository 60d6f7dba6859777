import type { SearchFilters } from '@cobbletale/domain';
import { eq, gte, lte, sql, type SQL } from 'drizzle-orm';

import { experiences, isPublished } from '../experiences/tables';

export type ColumnFilters = Omit<SearchFilters, 'query'>;

const CONDITION_BY_FILTER: Record<keyof ColumnFilters, SQL> = {
  type: eq(experiences.type, sql.placeholder('type')),
  duration: lte(experiences.durationMin, sql.placeholder('duration')),
  rating: gte(experiences.ratingAvg, sql.placeholder('rating')),
  official: eq(experiences.official, sql.placeholder('official')),
  language: eq(experiences.language, sql.placeholder('language')),
};
const FILTER_NAMES = Object.keys(CONDITION_BY_FILTER) as (keyof ColumnFilters)[];

/** Takes the placeholder `tsquery`. */
export const matchesText = sql`words @@ ${sql.placeholder('tsquery')}::tsquery`;

export function listActiveFilters(filters: ColumnFilters): (keyof ColumnFilters)[] {
  return FILTER_NAMES.filter((name) => filters[name] !== undefined);
}

/** Selects published experiences. Each filter's value is a placeholder with the filter's name. */
export function matchesFilters(filters: ColumnFilters): SQL {
  const conditions = listActiveFilters(filters).map((name) => CONDITION_BY_FILTER[name]);
  return sql.join([isPublished, ...conditions], sql` and `);
}
