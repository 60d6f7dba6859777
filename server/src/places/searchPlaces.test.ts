import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const owner = await server.createUser();
afterAll(server.close);

async function searchPlaces(q: string) {
  return (await server.call('searchPlaces', { query: { q } })).items;
}

function publishGuide(venue: string) {
  const stops = [1, 2].map((number) => ({ id: randomUUID(), title: 'Room', number }));
  return publishTestExperience(server, owner, {
    type: 'museum_guide',
    venue,
    startLat: 38.725,
    startLng: -9.113,
    stops,
  });
}

// The first search imports the cities.
beforeAll(async () => void (await searchPlaces('a')));

describe('a place search on a new server', () => {
  it.each([
    ['Roma', 'Rome', 'Italy'],
    ['München', 'Munich', 'Germany'],
    ['Kiev', 'Kyiv', 'Ukraine'],
    ['東京', 'Tokyo', 'Japan'],
    ['МОСКВА', 'Moscow', 'Russia'],
    ['  sao   PAULO ', 'São Paulo', 'Brazil'],
    ['san fran', 'San Francisco', 'CA, United States'],
    ['Córdoba, Spain', 'Córdoba', 'Spain'],
    ['paris tx', 'Paris', 'TX, United States'],
    ['Roma, Italia', 'Rome', 'Italy'],
    ['Positano', 'Positano', 'Italy'],
  ])('for %s finds %s (%s) first', async (query, name, area) => {
    expect((await searchPlaces(query))[0]).toMatchObject({ kind: 'city', name, area });
  });

  it('omits a city whose longer alternate name merely starts with the query', async () => {
    expect((await searchPlaces('San Fran')).map(({ name }) => name)).not.toContain('Quito');
  });

  it('finds a city by a half-typed alternate name', async () => {
    expect((await searchPlaces('Nueva Yo'))[0]).toMatchObject({ name: 'New York City' });
  });

  it('lists namesakes in one area once', async () => {
    expect(await searchPlaces('Castro, Italy')).toHaveLength(1);
  });

  it("gives the city's position", async () => {
    expect((await searchPlaces('Rome'))[0]).toMatchObject({
      lat: expect.closeTo(41.9, 1),
      lng: expect.closeTo(12.5, 1),
    });
  });

  it.each(['', '%', '_', 'qqqqzzzz'])('finds nothing for "%s"', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });
});

describe('a venue', () => {
  it('is found once by any of its words, however many guides it has', async () => {
    await publishGuide('Museu Nacional do Azulejo');
    await publishGuide('Museu Nacional do Azulejo');
    expect(await searchPlaces('azulej')).toEqual([
      {
        kind: 'venue',
        name: 'Museu Nacional do Azulejo',
        area: 'Lisbon',
        lat: 38.725,
        lng: -9.113,
      },
    ]);
  });

  it('ranks below the city whose name it contains', async () => {
    await publishGuide('Museo di Roma');
    expect((await searchPlaces('Roma'))[0]).toMatchObject({ kind: 'city' });
  });

  it('is not found once its guide is withdrawn', async () => {
    const params = await publishGuide('Clockmakers Hall');
    await server.call('unpublishExperience', { params }, owner);
    expect(await searchPlaces('clockmakers')).toEqual([]);
  });
});
