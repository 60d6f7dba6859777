import { describe, expect, it } from 'vitest';

import { getNextStopId } from './nextStop';
import { createTourDriver } from './test/tourDriver';

function playUntil(positionSec: number) {
  const tour = createTourDriver();
  tour.send({ type: 'play', stopId: 'a' });
  tour.send({ type: 'audio_position', stopId: 'a', positionSec });
  return tour;
}

describe('progress', () => {
  it.each([
    { type: 'pause' },
    { type: 'play', stopId: 'b' },
    { type: 'audio_failed', stopId: 'a' },
    { type: 'end' },
  ] as const)('is saved on $type', (event) => {
    const tour = playUntil(3.5);
    tour.send(event);
    expect(tour.saved.progress.positions.a).toBe(3);
  });

  it('is saved on a seek', () => {
    const tour = playUntil(0);
    tour.send({ type: 'seek', positionSec: 90 });
    expect(tour.saved.progress).toMatchObject({ lastStopId: 'a', positionSec: 90 });
  });

  it.each([
    [4.5, 0],
    [5, 5],
  ])('after %d s of play holds %d s', (positionSec, expectedSec) => {
    expect(playUntil(positionSec).saved.progress.positionSec).toBe(expectedSec);
  });

  it('records the finish when the last stop is heard', () => {
    const tour = createTourDriver();
    tour.playToEnd('c');
    tour.playToEnd('a');
    expect(tour.saved.progress.finishedAt).toBeNull();
    tour.send({ type: 'mark_read', stopId: 'b' });
    expect(tour.saved.progress.finishedAt).toBe(new Date(tour.nowMs).toISOString());
  });
});

describe('a stop', () => {
  it('keeps its position while another plays', () => {
    const tour = playUntil(42);
    tour.send({ type: 'play', stopId: 'b' });
    expect(tour.send({ type: 'play', stopId: 'a' })).toContainEqual(
      expect.objectContaining({ kind: 'set_audio', startSec: 42 }),
    );
  });

  it('keeps its position for a retry after a failure', () => {
    const tour = playUntil(42);
    tour.send({ type: 'audio_failed', stopId: 'a' });
    expect(tour.send({ type: 'play', stopId: 'a' })).toContainEqual(
      expect.objectContaining({ kind: 'set_audio', startSec: 42 }),
    );
  });

  it('restarts at 0:00 once finished', () => {
    const tour = playUntil(118);
    tour.send({ type: 'audio_finished', stopId: 'a' });
    expect(tour.send({ type: 'play', stopId: 'a' })).toContainEqual(
      expect.objectContaining({ kind: 'set_audio', startSec: 0 }),
    );
  });

  it.each([
    [-15, 0],
    [150, 119],
  ])('clamps a skip of %d s to %d s', (offsetSec, expectedSec) => {
    expect(playUntil(10).send({ type: 'skip', offsetSec })).toContainEqual({
      kind: 'seek_audio',
      stopId: 'a',
      positionSec: expectedSec,
    });
  });

  it('is not completed by a late report after the listener has moved on', () => {
    const tour = playUntil(10);
    tour.send({ type: 'play', stopId: 'b' });
    expect(tour.send({ type: 'audio_finished', stopId: 'a' })).toEqual([]);
  });

  it('is completed by an end report that arrives just after a pause', () => {
    const tour = playUntil(119);
    tour.send({ type: 'pause' });
    tour.send({ type: 'audio_finished', stopId: 'a' });
    expect(tour.saved.progress.completedStopIds).toEqual(['a']);
  });

  it('keeps playing when another is marked as read', () => {
    const tour = playUntil(10);
    tour.send({ type: 'mark_read', stopId: 'b' });
    expect(tour.state).toMatchObject({
      playback: { kind: 'playing' },
      progress: { lastStopId: 'a', positionSec: 10, completedStopIds: ['b'] },
    });
  });

  it.each([
    [true, 'a'],
    [false, null],
  ])('with family mode %s ends with quiz %s', (familyMode, expectedStopId) => {
    const tour = createTourDriver({ familyMode });
    tour.playToEnd('a');
    expect(tour.state.quizStopId).toBe(expectedStopId);
  });
});

describe('the next stop', () => {
  it.each([
    { heard: [], expected: 'a' },
    { heard: ['b'], expected: 'c' },
    { heard: ['b', 'c'], expected: 'a' },
    { heard: ['b', 'a'], expected: 'c' },
    { heard: ['a', 'b', 'c'], expected: null },
  ])('after $heard is $expected', ({ heard, expected }) => {
    const tour = createTourDriver();
    heard.forEach((stopId) => tour.playToEnd(stopId));
    expect(getNextStopId(tour.state)).toBe(expected);
  });

  it("is the listener's choice when there is one", () => {
    const tour = createTourDriver();
    tour.send({ type: 'choose_next', stopId: 'c' });
    expect(getNextStopId(tour.state)).toBe('c');
  });
});
