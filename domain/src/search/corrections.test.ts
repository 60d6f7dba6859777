import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isCorrection, isWithinOneEdit } from './corrections';

const ALPHABET = ['a', 'b', 'c'];

function listOneEditVariants(word: string) {
  return Array.from({ length: word.length + 1 }, (_, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

describe('isWithinOneEdit', () => {
  it('agrees with listing every edit', () => {
    const word = fc.string({ unit: fc.constantFrom(...ALPHABET), maxLength: 4 });
    fc.assert(
      fc.property(word, word, (first, second) => {
        expect(isWithinOneEdit(first, second)).toBe(listOneEditVariants(first).includes(second));
      }),
      { numRuns: 2000 },
    );
  });
});

describe('isCorrection', () => {
  it.each([
    ['lady', 'ladies'],
    ['church', 'churches'],
    ['luz', 'luces'],
    ['canal', 'canaux'],
  ])('relates %s and %s in both directions', (singular, plural) => {
    expect([isCorrection(singular, plural), isCorrection(plural, singular)]).toEqual([true, true]);
  });

  it.each([
    ['1907', '1906'],
    ['at', 'it'],
    ['lady', 'ladder'],
  ])('does not correct %s to %s', (typedWord, knownWord) => {
    expect(isCorrection(typedWord, knownWord)).toBe(false);
  });
});
