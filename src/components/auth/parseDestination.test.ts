import { describe, expect, it } from 'vitest';

import { parseDestination } from './parseDestination';

describe('parseDestination', () => {
  it.each(['/', '/create', '/experience/1/report?reviewId=2'])('accepts %s', (path) => {
    expect(parseDestination(path)).toBe(path);
  });

  it.each(['https://example.com', '//example.com', '/\\example.com', 'tel:123', '', undefined])(
    'rejects %s',
    (value) => {
      expect(parseDestination(value)).toBeNull();
    },
  );
});
