import type { ExperienceSummary } from '../api/experiences';
import type { Bounds, SearchFilters } from '../api/search';
import { computeDistanceM, toLatLng, type LatLng } from '../geo';
import { foldText } from './foldText';
import { computeRatingScore } from './ratingScore';
import { splitQuery } from './searchWords';

/** A summary has no `description` or `stops`; a full experience does. */
export type SearchableText = Pick<ExperienceSummary, 'title' | 'city' | 'venue'> & {
  description?: string;
  stops?: readonly { title: string }[];
};

export function joinSearchableText(experience: SearchableText): string {
  const { title, city, venue, description = '', stops = [] } = experience;
  return [title, city, venue, description, ...stops.map((stop) => stop.title)].join('\n');
}

/** True when each word of `query` is a substring of `text` after folding. A blank query matches. */
export function matchesQuery(text: string, query: string): boolean {
  const folded = foldText(text);
  const unelided = folded.replaceAll("'", '');
  return splitQuery(query).every((word) => folded.includes(word) || unelided.includes(word));
}

/** The server's filters for a list held in memory. Unlike the server, it corrects no typos. */
export function matchesSearchFilters(
  experience: ExperienceSummary & SearchableText,
  { query, type, duration, rating, official, language }: SearchFilters,
): boolean {
  return (
    (type === undefined || experience.type === type) &&
    (duration === undefined || experience.durationMin <= duration) &&
    (rating === undefined || experience.ratingAvg >= rating) &&
    (official === undefined || experience.official === official) &&
    (language === undefined || experience.language === language) &&
    (query === undefined || matchesQuery(joinSearchableText(experience), query))
  );
}

function computeSortKey(experience: ExperienceSummary, near: LatLng | null | undefined): number {
  if (!near) return -computeRatingScore(experience);
  const start = toLatLng({ lat: experience.startLat, lng: experience.startLng });
  return start ? computeDistanceM(near, start) : Number.MAX_VALUE;
}

/** Nearest to `near` first, with those that have no start last; best rated first without `near`. */
export function sortSearchResults<Item extends ExperienceSummary>(
  experiences: readonly Item[],
  near?: LatLng | null,
): Item[] {
  return experiences
    .map((experience) => ({ experience, id: experience.id, key: computeSortKey(experience, near) }))
    .sort((first, second) => first.key - second.key || (first.id < second.id ? -1 : 1))
    .map(({ experience }) => experience);
}

export function isWithinBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  const hasLongitude = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return hasLongitude && lat >= south && lat <= north;
}
