import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { foldText } from './foldText';
import { isWithinBounds, matchesQuery } from './localSearch';
import { computeRatingScore } from './ratingScore';
import { extractSearchWords, foldPlaceName, splitQuery } from './searchWords';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."aÉß1 ’'%-Яё東京レ"),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});

describe('foldText', () => {
  it.each([
    ['  São \n PAULO ', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['İSTANBUL Sarayı', 'istanbul sarayi'],
    ['GROẞE Straße', 'grosse strasse'],
    ['ОРЁЛ', 'орел'],
    ['ΡΌΔΟΣ', 'ροδοσ'],
    ['ﾚﾝｶﾞ', 'れんが'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('gives one result for composed and decomposed text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      }),
    );
  });
});

describe('search words', () => {
  it('index a text under every word that it yields as a query', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(extractSearchWords(text)).toEqual(expect.arrayContaining(splitQuery(text)));
      }),
    );
  });

  it('ignore the punctuation of a place name', () => {
    expect(foldPlaceName('St. John’s')).toBe('st johns');
  });
});

describe('matchesQuery', () => {
  it('finds any text by itself', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(matchesQuery(text, text)).toBe(true);
      }),
    );
  });

  it.each([
    ['', true],
    ['ORANG musee', true],
    ['lorangerie', true],
    ['musee louvre', false],
    ['%', false],
  ])('for %j is %s', (query, expected) => {
    expect(matchesQuery('Musée de l’Orangerie', query)).toBe(expected);
  });
});

describe('computeRatingScore', () => {
  it('ranks fifty reviews at 4.8 above one at 5', () => {
    expect(computeRatingScore({ ratingAvg: 4.8, ratingCount: 50 })).toBeGreaterThan(
      computeRatingScore({ ratingAvg: 5, ratingCount: 1 }),
    );
  });
});

describe('isWithinBounds', () => {
  it.each([
    [175, true],
    [-175, true],
    [0, false],
  ])('across the antimeridian, for longitude %d is %s', (lng, expected) => {
    expect(isWithinBounds({ lat: 0, lng }, { west: 170, south: -10, east: -170, north: 10 })).toBe(
      expected,
    );
  });
});
