import { describe, expect, it } from 'vitest';

import { countCharacters, createTextSchema } from './text';

describe('countCharacters', () => {
  it.each([
    ['🙂', 1],
    ['e\u0301', 1],
    ['東京', 2],
  ])('counts "%s" as %d', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 2, max: 3 });

  it('trims before it counts', () => {
    expect(schema.parse('  🙂🙂🙂 ')).toBe('🙂🙂🙂');
  });

  it.each(['a', 'abcd', 'a\0', 'a\ud800'])('refuses %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
