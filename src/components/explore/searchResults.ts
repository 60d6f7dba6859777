import {
  computeDistanceM,
  toLatLng,
  type ExperienceSummary,
  type LatLng,
} from '@cobbletale/domain';

import type { ExperienceSearch } from '@/api/searchQueries';
import { countActiveFilters } from '@/store/browseStore';

export const NEARBY_RADIUS_M = 50_000;

/** `items` are nearest first when `search` has an origin. With `isOffline`, they are downloads. */
export type SearchResults = {
  search: ExperienceSearch;
  items: ExperienceSummary[];
  isOffline: boolean;
};

export type ResultNoticeKind =
  'nothingHere' | 'noMatch' | 'noMatchNearby' | 'noDownloads' | 'furtherAway';

export type ResultRow =
  { kind: 'experience'; experience: ExperienceSummary } | { kind: ResultNoticeKind };

export function getStart({ startLat, startLng }: ExperienceSummary): LatLng | null {
  return toLatLng({ lat: startLat, lng: startLng });
}

export function isNearby(experience: ExperienceSummary, origin: LatLng): boolean {
  const start = getStart(experience);
  return start !== null && computeDistanceM(origin, start) <= NEARBY_RADIUS_M;
}

/** Lists each experience once: a rating that changes between two requests can put it on both pages. */
export function mergePages(pages: { items: ExperienceSummary[] }[]): ExperienceSummary[] {
  const experiences = pages.flatMap(({ items }) => items);
  return [...new Map(experiences.map((experience) => [experience.id, experience])).values()];
}

export function buildResultRows({
  search: { filters, origin },
  items,
  isOffline,
}: SearchResults): ResultRow[] {
  const isFiltered = countActiveFilters(filters) > 0;
  if (items.length === 0) {
    if (isFiltered) return [{ kind: 'noMatch' }];
    return [{ kind: isOffline ? 'noDownloads' : 'nothingHere' }];
  }

  const rows = items.map((experience): ResultRow => ({ kind: 'experience', experience }));
  if (!origin || isOffline) return rows;
  const firstFarIndex = items.findIndex((experience) => !isNearby(experience, origin));
  if (firstFarIndex >= 0) rows.splice(firstFarIndex, 0, { kind: 'furtherAway' });
  if (firstFarIndex === 0) rows.unshift({ kind: isFiltered ? 'noMatchNearby' : 'nothingHere' });
  return rows;
}
