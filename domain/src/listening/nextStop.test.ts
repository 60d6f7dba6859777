import { describe, expect, it } from 'vitest';

import { getNextStopId } from './nextStop';
import { createTourDriver } from './test/tourDriver';

const createTour = () =>
  createTourDriver({ eastMByStopId: { a: 0, b: 200, c: 400, d: 600, e: 800 } });

describe('after the last stop of the route', () => {
  it.each([
    { eastM: 800, expected: 'd' },
    { eastM: 290, expected: 'b' },
  ])('the next is $expected, the nearest unheard to $eastM m', ({ eastM, expected }) => {
    const tour = createTour();
    tour.playToEnd('e');
    tour.sendFix(eastM);
    expect(getNextStopId(tour.state)).toBe(expected);
  });

  it('GPS error halfway between two stops does not change the next', () => {
    const tour = createTour();
    tour.playToEnd('e');
    tour.sendFix(295);
    tour.sendFix(305);
    expect(getNextStopId(tour.state)).toBe('b');
  });
});

describe('after passing two stops', () => {
  function passTwoStops() {
    const tour = createTour();
    tour.sendFix(-100);
    tour.sendFix(300);
    return tour;
  }

  function declineTwoStops() {
    const tour = passTwoStops();
    tour.send({ type: 'dismiss_offer' });
    tour.send({ type: 'dismiss_offer' });
    return tour;
  }

  it('the next is ahead while their prompts are unanswered', () => {
    expect(getNextStopId(passTwoStops().state)).toBe('c');
  });

  it('the next is ahead once both are declined', () => {
    expect(getNextStopId(declineTwoStops().state)).toBe('c');
  });

  it.each([
    { playedStopId: 'd', expected: 'e' },
    { playedStopId: 'a', expected: 'b' },
  ])('playing $playedStopId makes $expected next', ({ playedStopId, expected }) => {
    const tour = declineTwoStops();
    tour.playToEnd(playedStopId);
    expect(getNextStopId(tour.state)).toBe(expected);
  });
});
