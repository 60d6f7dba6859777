import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Progress } from './api/library';
import {
  computeNextStamp,
  createEmptyProgress,
  includesProgress,
  listUnfinishedProgress,
  mergeProgress,
} from './progress';

const STOP_IDS = ['a', 'b', 'c', 'd'];

// Small ranges, so that equal rounds and stamps are common.
const progressArbitrary: fc.Arbitrary<Progress> = fc.record({
  experienceId: fc.constant('experience'),
  lastStopId: fc.constantFrom(null, ...STOP_IDS),
  positionSec: fc.nat(3),
  positions: fc.dictionary(fc.constantFrom(...STOP_IDS), fc.nat(3), { maxKeys: 2 }),
  completedStopIds: fc.subarray(STOP_IDS),
  finishedAt: fc.constantFrom(null, '2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
  round: fc.nat(1),
  stamp: fc.nat(3),
});

function createProgress(fields: Partial<Progress>): Progress {
  return { ...createEmptyProgress('experience'), ...fields };
}

describe('mergeProgress', () => {
  it('is commutative', () => {
    fc.assert(
      fc.property(progressArbitrary, progressArbitrary, (first, second) => {
        expect(mergeProgress(first, second)).toEqual(mergeProgress(second, first));
      }),
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(
        progressArbitrary,
        progressArbitrary,
        progressArbitrary,
        (first, second, third) => {
          expect(mergeProgress(mergeProgress(first, second), third)).toEqual(
            mergeProgress(first, mergeProgress(second, third)),
          );
        },
      ),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(progressArbitrary, (progress) => {
        expect(mergeProgress(progress, progress)).toEqual(progress);
      }),
    );
  });

  it('gives the same result for any order and repetition of deliveries', () => {
    const deliveriesArbitrary = fc
      .array(progressArbitrary, { minLength: 1, maxLength: 6 })
      .chain((records) => {
        const repeated = [...records, ...records];
        return fc.tuple(
          fc.constant(records),
          fc.shuffledSubarray(repeated, { minLength: repeated.length }),
        );
      });
    fc.assert(
      fc.property(deliveriesArbitrary, ([records, deliveries]) => {
        expect(deliveries.reduce(mergeProgress)).toEqual(records.reduce(mergeProgress));
      }),
    );
  });

  it('unites the completed stops of one round', () => {
    fc.assert(
      fc.property(progressArbitrary, progressArbitrary, (first, second) => {
        const merged = mergeProgress(first, { ...second, round: first.round });
        expect(new Set(merged.completedStopIds)).toEqual(
          new Set([...first.completedStopIds, ...second.completedStopIds]),
        );
      }),
    );
  });

  it('lets the higher round win whole', () => {
    fc.assert(
      fc.property(progressArbitrary, progressArbitrary, (older, other) => {
        const newer = { ...other, round: older.round + 1 };
        expect(mergeProgress(older, newer)).toEqual(newer);
      }),
    );
  });

  it('takes the newer position, even when it is earlier in the story', () => {
    const older = createProgress({ positionSec: 90, stamp: 1 });
    const newer = createProgress({ positionSec: 10, stamp: 2 });
    expect(mergeProgress(older, newer).positionSec).toBe(10);
  });
});

describe('includesProgress', () => {
  it('holds for each input of a merge', () => {
    fc.assert(
      fc.property(progressArbitrary, progressArbitrary, (first, second) => {
        expect(includesProgress(mergeProgress(first, second), second)).toBe(true);
      }),
    );
  });

  it('holds only when merging changes nothing', () => {
    fc.assert(
      fc.property(progressArbitrary, progressArbitrary, (first, second) => {
        fc.pre(includesProgress(first, second));
        expect(mergeProgress(first, second)).toEqual(first);
      }),
    );
  });
});

describe('computeNextStamp', () => {
  it('exceeds the last stamp seen, whatever the clock says', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (lastSeenStamp, nowMs) => {
        expect(computeNextStamp(lastSeenStamp, nowMs)).toBeGreaterThan(lastSeenStamp);
      }),
    );
  });
});

describe('listUnfinishedProgress', () => {
  it('lists begun, unfinished tours, most recent first', () => {
    const earlier = createProgress({ lastStopId: 'a', stamp: 1 });
    const later = createProgress({ completedStopIds: ['a'], stamp: 2 });
    const finished = createProgress({ lastStopId: 'a', finishedAt: '2027-01-01T00:00:00.000Z' });
    const unstarted = createProgress({ round: 1 });
    expect(listUnfinishedProgress([earlier, finished, unstarted, later])).toEqual([later, earlier]);
  });
});
