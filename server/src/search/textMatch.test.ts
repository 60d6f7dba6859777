import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { publishTestExperience } from '../../test/catalogue';
import { insertPublishedRows } from '../../test/experienceRows';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(server.close);

await publishTestExperience(server, await server.createUser(), {
  type: 'museum_guide',
  title: 'Museum highlights',
  city: 'São Paulo',
  venue: 'Pinacoteca',
  description: 'Paintings and sculpture',
  stops: [
    { id: randomUUID(), number: 1, title: 'The astrolabe' },
    { id: randomUUID(), number: 2, title: 'The globe' },
  ],
});
await insertPublishedRows(server.db, [
  ...[
    'Große Straße',
    'Прогулка по Москве',
    '東京駅の歴史とレンガ',
    '京都の寺',
    'Fisherman’s Wharf',
    '100% chocolate',
    'Salt & pepper',
    'Golden gate',
    'A date with 1906',
    'Home of jazz',
    'Painted Ladies',
  ].map((title) => ({ title })),
  { title: 'Rome at dusk', language: 'it' },
  ...Array.from({ length: 30 }, (_, index) => ({
    title: `Zone${index + 10}`,
    durationMin: 60 - index,
  })),
]);

async function searchTitles(query: string, filters = {}) {
  const { items } = await server.call('searchExperiences', { query: { query, ...filters } });
  return items.map(({ title }) => title);
}

describe('a text search', () => {
  it.each([
    ['the title, in any case and spacing', '  MUSEUM   highlights ', 'Museum highlights'],
    ['the city, without its accent', 'sao paulo', 'Museum highlights'],
    ['the venue', 'pinacoteca', 'Museum highlights'],
    ['the description', 'sculpture', 'Museum highlights'],
    ['a stop title', 'astrolabe', 'Museum highlights'],
    ['a half-typed word', 'museum highl', 'Museum highlights'],
    ['swapped letters', 'musuem', 'Museum highlights'],
    ['a missing letter', 'musem', 'Museum highlights'],
    ['an extra letter', 'museeum', 'Museum highlights'],
    ['a wrong letter before a half-typed word', 'nuseum high', 'Museum highlights'],
    ['a typo that is a word elsewhere', 'golden date', 'Golden gate'],
    ['the singular of a plural', 'painted lady', 'Painted Ladies'],
    ['a misspelt plural', 'painted ladys', 'Painted Ladies'],
    ['ß typed as ss', 'GROSSE STRASSE', 'Große Straße'],
    ['Cyrillic in upper case', 'ПРОГУЛКА', 'Прогулка по Москве'],
    ['Cyrillic with another ending', 'москва', 'Прогулка по Москве'],
    ['a word inside Japanese text', '歴史', '東京駅の歴史とレンガ'],
    ['a Japanese name that shares a character', '東京', '東京駅の歴史とレンガ'],
    ['one Japanese character', '寺', '京都の寺'],
    ['one Japanese character before another word', '駅 歴史', '東京駅の歴史とレンガ'],
    ['a half-typed first word', 'gold gate', 'Golden gate'],
    ['katakana typed as hiragana', 'れんが', '東京駅の歴史とレンガ'],
    ['a straight apostrophe', "fisherman's wharf", 'Fisherman’s Wharf'],
    ['no apostrophe', 'fishermans wharf', 'Fisherman’s Wharf'],
    ['a percent sign', '%', '100% chocolate'],
    ['an ampersand', '&', 'Salt & pepper'],
    ['words among operators', '"salt" | !pepper:*', 'Salt & pepper'],
  ])('finds by %s', async (_name, query, expectedTitle) => {
    expect(await searchTitles(query)).toEqual([expectedTitle]);
  });

  it.each(['_', '"', '|', '!', ':*', '\\', 'salt | chocolate', '1907', 'xylophone'])(
    'finds nothing for %s',
    async (query) => {
      expect(await searchTitles(query)).toEqual([]);
    },
  );

  it('does not correct a word that only a filter excludes', async () => {
    expect(await searchTitles('rome', { language: 'en' })).toEqual([]);
  });

  it('finds the last of many completions', async () => {
    expect(await searchTitles('zon', { duration: 31 })).toEqual(['Zone39']);
  });

  it('answers any printable query', async () => {
    const queryArbitrary = fc.oneof(
      fc.string({ maxLength: 4 }),
      fc.string({ unit: 'grapheme', maxLength: 10 }),
    );
    await fc.assert(
      fc.asyncProperty(queryArbitrary, async (query) => {
        expect((await server.send('searchExperiences', { query: { query } })).status).toBe(200);
      }),
    );
  });
});
