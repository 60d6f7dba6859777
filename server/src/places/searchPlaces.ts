import { foldPlaceName, type Place } from '@cobbletale/domain';
import { and, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { experiences, isPublished } from '../experiences/tables';
import { getPrefixUpperBound } from '../search/bytewiseText';
import { findPrefixMatch } from '../search/textMatch';
import { ensureCitiesImported } from './importCities';
import { cities, cityNames } from './tables';

const MAX_PLACE_COUNT = 10;
const MAX_NAMESAKE_COUNT = 100;
const MAX_AREA_WORD_COUNT = 3;
const MAX_VENUE_ROWS = 200;
/** A complete name outranks a half-typed one, unless that place is this many times larger. */
const COMPLETE_NAME_BOOST = 20;
/** A venue ranks as a city of this population would. */
const VENUE_WEIGHT = 200_000;

type RankedPlace = Place & { score: number };

async function findCities(
  db: Database,
  foldedQuery: string,
  condition: SQL,
  limit: number,
): Promise<RankedPlace[]> {
  const score = sql`max(${cityNames.weight}::float8 *
    case when ${cityNames.foldedName} = ${foldedQuery} then ${COMPLETE_NAME_BOOST} else 1 end)`;
  const best = db
    .select({ cityId: cityNames.cityId, score: score.mapWith(Number).as('score') })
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
    })
    .from(best)
    .innerJoin(cities, eq(cities.id, best.cityId));
  return rows.map((row) => ({ kind: 'city', ...row }));
}

function findCitiesByPrefix(db: Database, foldedQuery: string): Promise<RankedPlace[]> {
  const hasPrefix = between(cityNames.foldedName, foldedQuery, getPrefixUpperBound(foldedQuery));
  return findCities(db, foldedQuery, hasPrefix, MAX_PLACE_COUNT);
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

/** Cities by the start of any of their names, and published venues by the start of any word. */
export async function searchPlaces(db: Database, query: string): Promise<Place[]> {
  const foldedQuery = foldPlaceName(query);
  if (foldedQuery === '') return [];
  await ensureCitiesImported(db);
  const byName = (
    await Promise.all([findCitiesByPrefix(db, foldedQuery), findVenues(db, query)])
  ).flat();
  const places = byName.length > 0 ? byName : await findCitiesByNameAndArea(db, foldedQuery);
  return places
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PLACE_COUNT)
    .map(({ kind, name, area, lat, lng }) => ({ kind, name, area, lat, lng }));
}
