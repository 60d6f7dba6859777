import type { ExperienceSummary } from '../api/experiences';
import type { Bounds, SearchFilters } from '../api/search';
import { computeDistanceM, toLatLng, type LatLng } from '../geo';
import { isCorrection } from './corrections';
import { foldText } from './foldText';
import { computeRatingScore } from './ratingScore';
import { extractSearchWords, splitQuery } from './searchWords';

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

function matchesCorrectedQuery(text: string, query: string): boolean {
  const knownWords = extractSearchWords(text);
  return splitQuery(query).every((typedWord) =>
    knownWords.some((word) => word.startsWith(typedWord) || isCorrection(typedWord, word)),
  );
}

function matchesFilters(
  experience: ExperienceSummary,
  { type, duration, rating, official, language }: Omit<SearchFilters, 'query'>,
): boolean {
  return (
    (type === undefined || experience.type === type) &&
    (duration === undefined || experience.durationMin <= duration) &&
    (rating === undefined || experience.ratingAvg >= rating) &&
    (official === undefined || experience.official === official) &&
    (language === undefined || experience.language === language)
  );
}

/** The server's search for a list in memory. `query` is corrected only when nothing matches it. */
export function filterExperiences<Item extends ExperienceSummary & SearchableText>(
  experiences: readonly Item[],
  { query = '', ...filters }: SearchFilters,
): Item[] {
  const listMatches = (matchesText: typeof matchesQuery): Item[] =>
    experiences.filter((experience) => matchesText(joinSearchableText(experience), query));
  const typedMatches = listMatches(matchesQuery);
  const matches = typedMatches.length > 0 ? typedMatches : listMatches(matchesCorrectedQuery);
  return matches.filter((experience) => matchesFilters(experience, filters));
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
