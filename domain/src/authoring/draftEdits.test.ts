import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createBlankContent,
  createBlankStop,
  getInstitutionFields,
  insertStop,
  moveStop,
  removeStop,
  suggestStopNumber,
} from './draftEdits';
import { mapDraftMedia } from './draftMedia';
import { classifyPinFix } from './pinFix';
import { findTextFaults } from './textFaults';

const stops = Array.from({ length: 6 }, () => createBlankStop(randomUUID()));
const content = { ...createBlankContent('route', 'en'), stops };
const stopIndex = fc.nat(stops.length - 1);

describe('stop edits', () => {
  it('moves one stop and keeps the order of the others', () => {
    fc.assert(
      fc.property(stopIndex, stopIndex, (sourceIndex, targetIndex) => {
        const { id } = stops[sourceIndex]!;
        const moved = moveStop(content, id, targetIndex);
        expect(moved.stops[targetIndex]!.id).toBe(id);
        expect(removeStop(moved, id)).toEqual(removeStop(content, id));
      }),
    );
  });

  it('restores a removed stop', () => {
    expect(insertStop(removeStop(content, stops[2]!.id), stops[2]!, 2)).toEqual(content);
  });

  it('drops the caption of a dropped photo', () => {
    const stop = { ...stops[0]!, photoUrls: ['a', 'b'], photoCaptions: ['First', 'Second'] };
    const mapped = mapDraftMedia({ ...content, stops: [stop] }, (url) =>
      url === 'a' ? null : url,
    );
    expect(mapped.stops[0]).toMatchObject({ photoUrls: ['b'], photoCaptions: ['Second'] });
  });
});

describe('suggestStopNumber', () => {
  it.each([
    [[], 1],
    [[101, null, 12], 102],
    [[1, 999], 2],
  ])('follows %j with %i', (usedNumbers, expected) => {
    expect(suggestStopNumber(usedNumbers)).toBe(expected);
  });
});

describe('findTextFaults', () => {
  it('locates each text that is past its limit', () => {
    const longStop = { ...stops[1]!, photoCaptions: ['x'.repeat(141)] };
    expect(
      findTextFaults({ ...content, title: 'x'.repeat(81), stops: [stops[0]!, longStop] }),
    ).toMatchObject([
      { field: 'title', stopIndex: null, detail: { limit: 80 } },
      { field: 'photoCaptions', stopIndex: 1, detail: { limit: 140 } },
    ]);
  });
});

describe('classifyPinFix', () => {
  it.each([
    [20, 0, 'precise'],
    [21, 0, 'imprecise'],
    [null, 0, 'unusable'],
    [5, -60_000, 'unusable'],
  ])('rates accuracy %j at %i ms as %s', (accuracyM, timestampMs, expected) => {
    expect(classifyPinFix({ lat: 0, lng: 0, accuracyM, timestampMs }, 0)).toBe(expected);
  });
});

describe('getInstitutionFields', () => {
  it.each([
    ['museum_guide', 'verified', { venue: 'Navy Museum', city: 'Brest', official: true }],
    ['museum_guide', 'waiting', { venue: 'Navy Museum', city: 'Brest', official: false }],
    ['museum_guide', 'declined', {}],
    ['route', 'verified', {}],
  ] as const)('gives a %s of a %s institution %j', (type, state, expected) => {
    expect(getInstitutionFields(type, { name: 'Navy Museum', city: 'Brest', state })).toEqual(
      expected,
    );
  });
});
