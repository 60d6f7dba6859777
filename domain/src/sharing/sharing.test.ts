import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findLinkedStop, getStopPath, parseLabelNumber } from './links';
import { createPrintFileName, getRegionPaperSize } from './printKit';
import { findStaleLabels, listLabelChanges } from './staleLabels';

function createStops(numbers: (number | null)[]) {
  return numbers.map((number, order) => ({
    id: `stop-${order}`,
    order,
    number,
    title: `Title ${order}`,
  }));
}

const stopNumbers = fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 2 });

describe('stop links', () => {
  it('lead back to their stop', () => {
    fc.assert(
      fc.property(fc.oneof(stopNumbers, fc.array(fc.constant(null))), (numbers) => {
        const stops = createStops(numbers);
        const stopKeys = stops.map((stop) => getStopPath('id', stop).replace('/e/id/', ''));
        expect(stopKeys.map((stopKey) => findLinkedStop(stops, stopKey))).toEqual(stops);
      }),
    );
  });

  it("do not match a museum's stop by its position", () => {
    expect(findLinkedStop(createStops([12, 4]), '1')).toBeUndefined();
  });

  it.each([
    [' 012 ', 12],
    ['１２', 12],
    ['0', 0],
    ['1 2', null],
    ['-12', null],
    ['1e2', null],
    ['', null],
  ])('read "%s" as %s', (text, expected) => {
    expect(parseLabelNumber(text)).toBe(expected);
  });
});

describe('findStaleLabels', () => {
  it('names renumbered and removed stops in number order', () => {
    const stops = createStops([12, 4, 7]);
    const draftStops = [{ ...stops[0]!, number: 13 }, stops[2]!];
    expect(findStaleLabels({ stops }, { type: 'museum_guide', stops: draftStops })).toEqual([
      { stopId: 'stop-1', title: 'Title 1', printedNumber: 4, newNumber: null },
      { stopId: 'stop-0', title: 'Title 0', printedNumber: 12, newNumber: 13 },
    ]);
  });

  it.each([
    ['Loom', [{ printedNumber: 12, newNumber: 12 }]],
    [' Title 0 ', []],
  ])('compares the title "%s" as it will be published', (title, expected) => {
    const stops = createStops([12]);
    const draftStops = [{ ...stops[0]!, title }];
    expect(findStaleLabels({ stops }, { type: 'museum_guide', stops: draftStops })).toMatchObject(
      expected,
    );
  });

  it('ignores reordered and added stops in a museum', () => {
    const draftStops = createStops([12, 4, 7]).reverse();
    expect(
      findStaleLabels({ stops: createStops([12, 4]) }, { type: 'museum_guide', stops: draftStops }),
    ).toEqual([]);
  });

  it('names the stops that move along a route, whatever numbers its draft holds', () => {
    const published = { stops: createStops([null, null, null]) };
    const labels = findStaleLabels(published, {
      type: 'route',
      stops: createStops([7, 8, 9]).reverse(),
    });
    expect(labels).toMatchObject([
      { printedNumber: 1, newNumber: 3 },
      { printedNumber: 3, newNumber: 1 },
    ]);
  });

  it('names exactly the museum labels whose code no longer opens their stop', () => {
    fc.assert(
      fc.property(stopNumbers, stopNumbers, (oldNumbers, newNumbers) => {
        const oldStops = createStops(oldNumbers);
        const newStops = createStops(newNumbers);
        const misdirected = oldStops.filter(
          ({ id, number }) => findLinkedStop(newStops, String(number))?.id !== id,
        );
        const labels = findStaleLabels(
          { stops: oldStops },
          { type: 'museum_guide', stops: newStops },
        );
        expect(new Set(labels.map(({ stopId }) => stopId))).toEqual(
          new Set(misdirected.map(({ id }) => id)),
        );
      }),
    );
  });
});

describe('listLabelChanges', () => {
  it('turns the old set of labels into the new one', () => {
    fc.assert(
      fc.property(stopNumbers, stopNumbers, (oldNumbers, newNumbers) => {
        const changes = listLabelChanges(
          { stops: createStops(oldNumbers) },
          { type: 'museum_guide', stops: createStops(newNumbers) },
        );
        const kept = oldNumbers.filter(
          (number) => !changes.some(({ oldNumber }) => oldNumber === number),
        );
        const printed = changes.flatMap(({ newNumber }) => newNumber ?? []);
        expect([...kept, ...printed].sort()).toEqual([...newNumbers].sort());
      }),
    );
  });
});

describe('createPrintFileName', () => {
  const choice = { item: 'booklet', paper: 'letter' } as const;

  it.each([
    ['Musée d’Orsay: 1/2', 'Musée-d-Orsay-1-2-booklet-letter.pdf'],
    ['神奈川', '神奈川-booklet-letter.pdf'],
    ['❤️ ../..', 'Cobbletale-booklet-letter.pdf'],
  ])('turns "%s" into %s', (title, expected) => {
    expect(createPrintFileName(title, choice)).toBe(expected);
  });

  it('keeps no character that means something in a path or a header', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (title) =>
        /^[a-z\d][a-z\d-]*\.pdf$/i.test(createPrintFileName(title, choice)),
      ),
    );
  });

  it('stays within 255 bytes', () => {
    expect(
      new TextEncoder().encode(createPrintFileName('𠮷'.repeat(80), choice)).length,
    ).toBeLessThanOrEqual(255);
  });
});

describe('getRegionPaperSize', () => {
  it.each([
    ['US', 'letter'],
    ['MX', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('gives %s %s', (regionCode, expected) => {
    expect(getRegionPaperSize(regionCode)).toBe(expected);
  });
});
