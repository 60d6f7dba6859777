import { foldPlaceName, type Place } from '@cobbletale/domain';
import { and, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { experiences, isPublished } from '../experiences/tables';
import { getPrefixUpperBound } from '../search/bytewiseText';
import { findPrefixMatch } from '../search/textMatch';
import { ensureCitiesImported } from './importCities';
import { cities, cityNames } from './tables';

const MAX_PLACE_COUNT = 10;
/** Leaves enough after dropping duplicates and barely typed alternate names. */
const MAX_PREFIX_MATCH_COUNT = 30;
const MAX_NAMESAKE_COUNT = 100;
const MAX_AREA_WORD_COUNT = 3;
const MAX_VENUE_ROWS = 200;
/** A complete name outranks a half-typed one, unless that place is this many times larger. */
const COMPLETE_NAME_BOOST = 20;
/** A venue ranks as a city of this population would. */
const VENUE_WEIGHT = 200_000;

type RankedPlace = Place & { score: number };
/** `isLastWordTyped` is true when the query reaches the last word of one of the city's names. */
type RankedCity = RankedPlace & { isLastWordTyped: boolean };

async function findCities(
  db: Database,
  foldedQuery: string,
  condition: SQL,
  limit: number,
): Promise<RankedCity[]> {
  const score = sql`max(${cityNames.weight}::float8 *
    case when ${cityNames.foldedName} = ${foldedQuery} then ${COMPLETE_NAME_BOOST} else 1 end)`;
  const isLastWordTyped = sql<boolean>`bool_or(
    substr(${cityNames.foldedName}, length(${foldedQuery}) + 1) not like '% %')`;
  const best = db
    .select({
      cityId: cityNames.cityId,
      score: score.mapWith(Number).as('score'),
      isLastWordTyped: isLastWordTyped.as('is_last_word_typed'),
    })
    .from(cityNames)
    .where(condition)
    .groupBy(cityNames.cityId)
    .orderBy(desc(sql`score`), cityNames.cityId)
    .limit(limit)
    .as('best');
  const rows = await db
    .select({
      name: cities.name,
      area: cities.area,
      lat: cities.lat,
      lng: cities.lng,
      score: best.score,
      isLastWordTyped: best.isLastWordTyped,
    })
    .from(best)
    .innerJoin(cities, eq(cities.id, best.cityId));
  return rows.map((row) => ({ kind: 'city', ...row }));
}

/** An alternate name counts from its last word, so "san fran" omits San Francisco de Quito. */
async function findCitiesByPrefix(db: Database, foldedQuery: string): Promise<RankedPlace[]> {
  const hasPrefix = between(cityNames.foldedName, foldedQuery, getPrefixUpperBound(foldedQuery));
  const matches = await findCities(db, foldedQuery, hasPrefix, MAX_PREFIX_MATCH_COUNT);
  return matches.filter(
    ({ name, isLastWordTyped }) => isLastWordTyped || foldPlaceName(name).startsWith(foldedQuery),
  );
}

/** Reads a query such as "cordoba spain" or "portland me" as a city's name, then part of its area. */
async function findCitiesByNameAndArea(db: Database, foldedQuery: string): Promise<RankedPlace[]> {
  const words = foldedQuery.split(' ');
  for (
    let areaWordCount = 1;
    areaWordCount <= MAX_AREA_WORD_COUNT && areaWordCount < words.length;
    areaWordCount++
  ) {
    const name = words.slice(0, -areaWordCount).join(' ');
    const areaPrefix = words.slice(-areaWordCount).join(' ');
    const namesakes = await findCities(
      db,
      name,
      eq(cityNames.foldedName, name),
      MAX_NAMESAKE_COUNT,
    );
    const inArea = namesakes.filter(({ area }) =>
      ` ${foldPlaceName(area)}`.includes(` ${areaPrefix}`),
    );
    // Areas are stored in English only, so "roma italia" falls back on every Roma.
    if (namesakes.length > 0) return inArea.length > 0 ? inArea : namesakes;
  }
  return [];
}

async function findVenues(db: Database, query: string): Promise<RankedPlace[]> {
  const match = await findPrefixMatch(db, query);
  if (!match) return [];
  const rows = await db
    .select({
      name: experiences.venue,
      area: experiences.city,
      lat: sql<number>`${experiences.startLat}`,
      lng: sql<number>`${experiences.startLng}`,
    })
    .from(experiences)
    .where(
      and(
        isPublished,
        sql`${experiences.venue} <> ''`,
        isNotNull(experiences.startLat),
        sql`${experiences.venueWords} @@ ${match.tsquery}::tsquery`,
      ),
    )
    .orderBy(desc(experiences.official), experiences.ratingRank, experiences.id)
    .limit(MAX_VENUE_ROWS);

  // Guides share a venue. The official or best rated one gives its spelling and position.
  const venueByKey = new Map<string, RankedPlace>();
  for (const row of rows) {
    const foldedName = foldPlaceName(row.name);
    const key = `${foldedName},${foldPlaceName(row.area)}`;
    const score = VENUE_WEIGHT * (foldedName === foldPlaceName(query) ? COMPLETE_NAME_BOOST : 1);
    if (!venueByKey.has(key)) venueByKey.set(key, { kind: 'venue', ...row, score });
  }
  return [...venueByKey.values()];
}

/** Keeps the first of the places that have one name and area, which a user cannot tell apart. */
function removeDuplicates(places: Place[]): Place[] {
  return places.filter(
    (place) =>
      place === places.find(({ name, area }) => name === place.name && area === place.area),
  );
}

/** Cities by the start of any of their names, and published venues by the start of any word. */
export async function searchPlaces(db: Database, query: string): Promise<Place[]> {
  const foldedQuery = foldPlaceName(query);
  if (foldedQuery === '') return [];
  await ensureCitiesImported(db);
  const byName = (
    await Promise.all([findCitiesByPrefix(db, foldedQuery), findVenues(db, query)])
  ).flat();
  const places = byName.length > 0 ? byName : await findCitiesByNameAndArea(db, foldedQuery);
  return removeDuplicates(places.sort((first, second) => second.score - first.score))
    .slice(0, MAX_PLACE_COUNT)
    .map(({ kind, name, area, lat, lng }) => ({ kind, name, area, lat, lng }));
}
