import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { DraftContent } from '../api/drafts';
import { createBlankContent, createBlankStop } from './draftEdits';
import { isInNumberOrder, renumberStop, restoreStopOrder, sortStopsByNumber } from './stopOrder';

const stopNumber = fc.integer({ min: 1, max: 999 });

function createGuide(numbers: number[]) {
  const stops = numbers.map((number, index) => ({ ...createBlankStop(`stop${index}`), number }));
  return { ...createBlankContent('museum_guide', 'en'), stops };
}

describe('renumberStop', () => {
  it('keeps a guide in number order through any keystrokes', () => {
    fc.assert(
      fc.property(fc.array(fc.option(stopNumber)), (typedNumbers) => {
        const guide = typedNumbers.reduce<DraftContent>(
          (content, number) => renumberStop(content, 'stop1', number),
          createGuide([10, 20, 300, 700]),
        );
        expect(isInNumberOrder(guide)).toBe(true);
      }),
    );
  });

  it('moves the stop to the index of its new number', () => {
    const { stops } = renumberStop(createGuide([1, 2, 3]), 'stop1', 41);
    expect(stops.map(({ number }) => number)).toEqual([1, 3, 41]);
  });

  it('keeps an order that the creator chose', () => {
    const { stops } = renumberStop(createGuide([3, 2, 1]), 'stop1', 41);
    expect(stops.map(({ number }) => number)).toEqual([3, 41, 1]);
  });
});

it('restoreStopOrder undoes sortStopsByNumber', () => {
  fc.assert(
    fc.property(fc.array(stopNumber).map(createGuide), (guide) => {
      expect(restoreStopOrder(guide, sortStopsByNumber(guide))).toEqual(guide);
    }),
  );
});
