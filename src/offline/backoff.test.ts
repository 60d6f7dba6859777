import { afterEach, describe, expect, it, vi } from 'vitest';

import { computeBackoffMs } from './backoff';

afterEach(() => void vi.restoreAllMocks());

describe('computeBackoffMs', () => {
  it('doubles up to the maximum', () => {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    const delaysMs = [1, 2, 3, 4, 2000].map((count) => computeBackoffMs(count, 10_000));
    expect(delaysMs).toEqual([2000, 4000, 8000, 10_000, 10_000]);
  });

  it('takes off up to half at random', () => {
    vi.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(0.5);
    expect([computeBackoffMs(3), computeBackoffMs(3)]).toEqual([4000, 6000]);
  });
});
