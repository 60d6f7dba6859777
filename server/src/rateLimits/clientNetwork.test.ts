import { describe, expect, it } from 'vitest';

import { getClientNetwork } from './clientNetwork';

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['2001:db8:1:2::9', '2001:db8:1:2'],
    ['2001:db8::3:4:5:6', '2001:db8:0:0'],
    ['::1', '0:0:0:0'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork({ ip })).toBe(expectedNetwork);
  });
});
