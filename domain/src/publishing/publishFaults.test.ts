import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findPublishFaults, type CheckableDraft, type CheckableStop } from './publishFaults';
import { assertPublishable } from './publishRefusal';

const QUIZ = { question: 'When?', options: ['1755', '1906'], answerIndex: 0, explanation: '' };

function createStop(index: number, overrides: Partial<CheckableStop> = {}): CheckableStop {
  return {
    id: `stop-${index}`,
    title: 'The arch',
    number: index + 1,
    lat: 0,
    lng: 0,
    audioUrl: 'story.mp3',
    quiz: null,
    ...overrides,
  };
}

function createDraft(overrides: Partial<CheckableDraft> = {}): CheckableDraft {
  return {
    type: 'route',
    title: 'Old town',
    coverUrl: 'cover.webp',
    stops: [createStop(0), createStop(1)],
    ...overrides,
  };
}

function findCodes(overrides: Partial<CheckableDraft>) {
  return findPublishFaults(createDraft(overrides)).map(({ code }) => code);
}

describe('findPublishFaults', () => {
  it('lists all faults of an empty draft', () => {
    expect(findCodes({ title: ' ab ', coverUrl: null, stops: [] })).toEqual([
      'title_too_short',
      'cover_missing',
      'too_few_stops',
    ]);
  });

  it('names the stop at fault', () => {
    const stops = [createStop(0), createStop(1, { audioUrl: null })];
    expect(findPublishFaults(createDraft({ stops }))).toEqual([
      { code: 'stop_audio_missing', stopId: 'stop-1', stopIndex: 1, stopTitle: 'The arch' },
    ]);
  });

  it.each<[CheckableDraft['type'], Partial<CheckableStop>, string[]]>([
    ['route', { title: ' ' }, ['stop_title_missing']],
    ['route', { lng: null }, ['stop_position_missing']],
    ['route', { number: null }, []],
    ['route', { audioSec: 4 }, ['stop_audio_too_short']],
    ['route', { audioSec: 5 }, []],
    ['route', { audioSec: 1200 }, []],
    ['route', { audioSec: 1201 }, ['stop_audio_too_long']],
    ['route', { quiz: QUIZ }, []],
    ['route', { quiz: { ...QUIZ, question: '', options: ['', ''] } }, []],
    ['route', { quiz: { ...QUIZ, question: '' } }, ['stop_quiz_incomplete']],
    ['route', { quiz: { ...QUIZ, options: ['1755', ''] } }, ['stop_quiz_incomplete']],
    ['route', { quiz: { ...QUIZ, answerIndex: 2 } }, ['stop_quiz_incomplete']],
    ['guided_tour', { lat: null }, ['stop_position_missing']],
    ['museum_guide', { lat: null, number: 999 }, []],
    ['museum_guide', { number: null }, ['stop_number_missing']],
    ['museum_guide', { number: 0 }, ['stop_number_out_of_range']],
    ['museum_guide', { number: 1000 }, ['stop_number_out_of_range']],
  ])('in a %s, finds for a stop with %j: %j', (type, overrides, expectedCodes) => {
    expect(findCodes({ type, stops: [createStop(0), createStop(1, overrides)] })).toEqual(
      expectedCodes,
    );
  });

  it.each<[CheckableDraft['type'], number, string[]]>([
    ['route', 200, []],
    ['route', 201, ['too_many_stops']],
    ['guided_tour', 201, ['too_many_stops']],
    ['museum_guide', 999, []],
  ])('in a %s of %d stops finds %j', (type, length, expectedCodes) => {
    expect(
      findCodes({ type, stops: Array.from({ length }, (_, index) => createStop(index)) }),
    ).toEqual(expectedCodes);
  });

  it('reports each repeat of a museum number', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 2 }), (numbers) => {
        const stops = numbers.map((number, index) => createStop(index, { number }));
        const repeatCount = numbers.length - new Set(numbers).size;
        expect(findCodes({ type: 'museum_guide', stops })).toEqual(
          Array(repeatCount).fill('stop_number_duplicate'),
        );
      }),
    );
  });
});

describe('assertPublishable', () => {
  it('names the stop in its message', () => {
    const stops = [createStop(0), createStop(1, { audioUrl: null })];
    expect(() => assertPublishable(createDraft({ stops }))).toThrow(
      'Stop 2 "The arch" has no audio',
    );
  });
});
