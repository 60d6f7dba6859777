import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isWithinOneEdit } from './typos';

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
