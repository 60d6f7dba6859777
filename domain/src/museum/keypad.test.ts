import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchKeypadEntry, normaliseKeypadEntry } from './keypad';

describe('normaliseKeypadEntry', () => {
  it.each([
    ['012', '12'],
    ['000', '0'],
    [' 1 2 ', '12'],
    ['１２', '12'],
    ['3057', '7'],
    ['abc', ''],
  ])('reads "%s" as "%s"', (text, expected) => {
    expect(normaliseKeypadEntry(text)).toBe(expected);
  });
});

describe('matchKeypadEntry', () => {
  const stops = [{ number: 1 }, { number: 12 }, { number: 305 }];

  it.each([
    ['', { kind: 'empty' }],
    ['0', { kind: 'empty' }],
    ['1', { kind: 'found', stop: stops[0], isUnambiguous: false }],
    ['12', { kind: 'found', stop: stops[1], isUnambiguous: true }],
    ['30', { kind: 'incomplete' }],
    ['99', { kind: 'missing' }],
  ])('matches "%s"', (entry, expected) => {
    expect(matchKeypadEntry(stops, entry)).toEqual(expected);
  });

  it('never reports a prefix of a stop number as missing or unambiguous', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 1, max: 999 }), { maxLength: 200, size: 'max' }),
        (numbers) => {
          const numberedStops = numbers.map((number) => ({ number }));
          for (const number of numbers) {
            const match = matchKeypadEntry(numberedStops, String(number).slice(0, -1));
            expect(
              match.kind === 'missing' || (match.kind === 'found' && match.isUnambiguous),
            ).toBe(false);
          }
        },
      ),
    );
  });
});
