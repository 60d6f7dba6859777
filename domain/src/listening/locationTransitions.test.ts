import { describe, expect, it } from 'vitest';

import { createTourDriver, HOUR_MS } from './test/tourDriver';

function waitOneHour() {
  const tour = createTourDriver();
  tour.sendFix(-500);
  tour.nowMs += HOUR_MS;
  return tour;
}

describe('after an hour', () => {
  it('location is suspended when the position has only drifted', () => {
    expect(waitOneHour().sendFix(-490)).toEqual([{ kind: 'suspend_location' }]);
  });

  it('location is suspended when no fix has come', () => {
    expect(waitOneHour().send({ type: 'fixes', fixes: [] })).toEqual([
      { kind: 'suspend_location' },
    ]);
  });

  it('location continues when the listener has moved', () => {
    expect(waitOneHour().sendFix(-400)).toEqual([]);
  });

  it('location continues when the listener has listened', () => {
    const tour = waitOneHour();
    tour.playToEnd('a');
    expect(tour.sendFix(-500)).toEqual([]);
  });

  it('resuming restarts location and arrivals', () => {
    const tour = waitOneHour();
    tour.sendFix(-500);
    expect(tour.send({ type: 'resume_location' })).toEqual([{ kind: 'resume_location' }]);
    tour.standAt(400);
    expect(tour.listAlerts()).toEqual(['arrived c']);
  });
});
