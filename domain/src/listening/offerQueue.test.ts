import { describe, expect, it } from 'vitest';

import { getNextStopId } from './nextStop';
import { getOfferKind } from './offerQueue';
import { createPoint, createTourDriver, HOUR_MS } from './test/tourDriver';
import { startNextRound } from './tourProgress';

describe('an offer', () => {
  it('loads its stop paused', () => {
    expect(createTourDriver().standAt(20)).toContainEqual({
      kind: 'set_audio',
      target: { stopId: 'a', isPlaying: false },
      startSec: 0,
    });
  });

  it('is accepted by Play on a headset', () => {
    const tour = createTourDriver();
    tour.standAt(0);
    tour.send({ type: 'audio_resumed', stopId: 'a' });
    expect(tour.state).toMatchObject({ offer: null, playback: { kind: 'playing', stopId: 'a' } });
  });

  it('is made for any stop, in any order', () => {
    const tour = createTourDriver();
    tour.standAt(400);
    tour.standAt(200);
    expect(tour.listAlerts()).toEqual(['arrived c', 'arrived b']);
  });

  it('is not made for a heard stop', () => {
    const tour = createTourDriver();
    tour.playToEnd('a');
    tour.standAt(0);
    expect(tour.listAlerts()).toEqual([]);
  });

  it('is not made for the stop that is playing', () => {
    const tour = createTourDriver();
    tour.send({ type: 'play', stopId: 'a' });
    tour.standAt(0);
    tour.send({ type: 'pause' });
    expect(tour.listAlerts()).toEqual([]);
  });

  it('is made again on another day when the app was frozen but not restarted', () => {
    const tour = createTourDriver();
    tour.standAt(0);
    tour.send({ type: 'dismiss_offer' });
    tour.nowMs += 24 * HOUR_MS;
    tour.sendFix(-500);
    tour.standAt(0);
    expect(tour.listAlerts()).toEqual(['arrived a', 'arrived a']);
  });

  it('is followed by an overlapping stop once it is dismissed', () => {
    const tour = createTourDriver({ eastMByStopId: { a: 0, b: 20 } });
    tour.standAt(15);
    expect(tour.listAlerts()).toEqual(['arrived a']);
    tour.send({ type: 'dismiss_offer' });
    expect(tour.listAlerts()).toEqual(['arrived a', 'arrived b']);
  });
});

describe('after a restart', () => {
  function countOffersAcrossRestart(
    tour: ReturnType<typeof createTourDriver>,
    changeState: () => void = () => {},
  ) {
    tour.standAt(0);
    changeState();
    tour.restartApp();
    tour.standAt(0);
    return tour.listAlerts().length;
  }

  it('a stop is not offered again', () => {
    expect(countOffersAcrossRestart(createTourDriver())).toBe(1);
  });

  it('a stop is offered again on another day', () => {
    const tour = createTourDriver();
    expect(countOffersAcrossRestart(tour, () => (tour.nowMs += 24 * HOUR_MS))).toBe(2);
  });

  it('crossing midnight during a walk is not another day', () => {
    const tour = createTourDriver({ startHour: 23 });
    expect(countOffersAcrossRestart(tour, () => (tour.nowMs += 1.5 * HOUR_MS))).toBe(1);
  });

  it('a stop is offered again in a new round', () => {
    const tour = createTourDriver();
    expect(
      countOffersAcrossRestart(
        tour,
        () => (tour.saved.progress = startNextRound(tour.saved.progress, tour.nowMs)),
      ),
    ).toBe(2);
  });

  it('an arrival that was still queued is offered', () => {
    const tour = createTourDriver();
    tour.send({ type: 'play', stopId: 'c' });
    expect(countOffersAcrossRestart(tour)).toBe(1);
  });
});

describe('auto-play', () => {
  function arriveDuringStory() {
    const tour = createTourDriver({ autoPlay: true });
    tour.standAt(0);
    tour.standAt(200);
    return tour;
  }

  it('does not interrupt a story', () => {
    expect(arriveDuringStory().state.playback).toEqual({ kind: 'playing', stopId: 'a' });
  });

  it('plays a queued arrival when the story ends', () => {
    const tour = arriveDuringStory();
    tour.send({ type: 'audio_finished', stopId: 'a' });
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'b' });
  });

  it('offers a queued arrival that is now far behind', () => {
    const tour = arriveDuringStory();
    tour.standAt(310);
    tour.send({ type: 'audio_finished', stopId: 'a' });
    expect(tour.state).toMatchObject({ playback: { kind: 'idle' }, offer: { stopId: 'b' } });
    expect(getOfferKind(tour.state)).toBe('passed');
  });

  it('alerts a queued arrival that is now far behind as behind', () => {
    const tour = arriveDuringStory();
    tour.standAt(310);
    expect(tour.send({ type: 'audio_finished', stopId: 'a' })).toContainEqual(
      expect.objectContaining({ kind: 'alert', isBehind: true }),
    );
  });

  it('plays the nearby stop before offering the one behind', () => {
    const tour = arriveDuringStory();
    tour.standAt(400);
    tour.send({ type: 'audio_finished', stopId: 'a' });
    tour.send({ type: 'audio_finished', stopId: 'c' });
    expect(tour.listAlerts()).toEqual(['arrived a', 'arrived c', 'arrived b']);
  });

  it.each([{ type: 'pause' }, { type: 'audio_paused', stopId: 'a' }] as const)(
    'does not override $type',
    (pause) => {
      const tour = createTourDriver({ autoPlay: true });
      tour.standAt(0);
      tour.send(pause);
      tour.standAt(200);
      expect(tour.state).toMatchObject({
        playback: { kind: 'paused', stopId: 'a' },
        offer: { stopId: 'b' },
      });
    },
  );

  it('continues at the next arrival after a failure', () => {
    const tour = createTourDriver({ autoPlay: true });
    tour.standAt(0);
    tour.send({ type: 'audio_failed', stopId: 'a' });
    tour.standAt(200);
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'b' });
  });

  it('offers a queued arrival when the last fix is too old to show that it is near', () => {
    const tour = arriveDuringStory();
    tour.nowMs += 120_000;
    tour.send({ type: 'audio_finished', stopId: 'a' });
    expect(tour.state).toMatchObject({ playback: { kind: 'idle' }, offer: { stopId: 'b' } });
  });

  it('keeps a story that a call paused in the player', () => {
    const tour = arriveDuringStory();
    expect(tour.send({ type: 'audio_paused', stopId: 'a' })).toContainEqual(
      expect.objectContaining({ target: { stopId: 'a', isPlaying: false } }),
    );
  });

  it('plays an arrival made during a call after the resumed story, with one alert', () => {
    const tour = arriveDuringStory();
    for (const type of ['audio_paused', 'audio_resumed', 'audio_finished'] as const)
      tour.send({ type, stopId: 'a' });
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'b' });
    expect(tour.listAlerts()).toEqual(['arrived a', 'arrived b']);
  });

  it('offers an arrival from a delayed, unordered batch of fixes', () => {
    const tour = createTourDriver({ autoPlay: true });
    tour.send({
      type: 'fixes',
      fixes: [60_000, 61_000].map((ageMs) => ({
        ...createPoint(0),
        accuracyM: 5,
        timestampMs: tour.nowMs - ageMs,
      })),
    });
    expect(tour.state).toMatchObject({ playback: { kind: 'idle' }, offer: { stopId: 'a' } });
  });

  it('stays silent for a listener who is reading', () => {
    const tour = createTourDriver({ autoPlay: true });
    tour.send({ type: 'mark_read', stopId: 'a' });
    expect(tour.standAt(200)).toContainEqual(
      expect.objectContaining({ kind: 'alert', isAutoPlaying: false, isSilent: true }),
    );
  });
});

describe('a passed stop', () => {
  function passFirstStop(autoPlay: boolean) {
    const tour = createTourDriver({ autoPlay });
    tour.sendFix(-70);
    tour.sendFix(70);
    return tour;
  }

  it('is never auto-played', () => {
    expect(passFirstStop(true).state).toMatchObject({
      playback: { kind: 'idle' },
      offer: { stopId: 'a', kind: 'passed' },
    });
  });

  it('has its prompt replaced by an arrival', () => {
    const tour = passFirstStop(false);
    tour.standAt(0);
    expect(tour.state).toMatchObject({ offer: { stopId: 'a', kind: 'arrived' }, queuedOffers: [] });
  });

  it('is no longer next once its prompt is dismissed', () => {
    const tour = passFirstStop(false);
    tour.send({ type: 'dismiss_offer' });
    expect(getNextStopId(tour.state)).toBe('b');
  });

  it('does not block the next arrival', () => {
    const tour = passFirstStop(true);
    tour.standAt(200);
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'b' });
  });
});

describe('a stop reached on weak GPS', () => {
  function dwellAtFirstStop() {
    const tour = createTourDriver({ autoPlay: true });
    tour.dwellOnWeakGps(0);
    return tour;
  }

  it('is asked about and never auto-played', () => {
    expect(dwellAtFirstStop().state).toMatchObject({
      playback: { kind: 'idle' },
      offer: { stopId: 'a', kind: 'nearby' },
    });
  });

  it('is asked about once, across a restart and a departure', () => {
    const tour = dwellAtFirstStop();
    tour.restartApp();
    tour.dwellOnWeakGps(0);
    tour.sendFix(120);
    expect(tour.listAlerts()).toEqual(['nearby a']);
  });

  it('stays armed for an arrival', () => {
    const tour = dwellAtFirstStop();
    tour.standAt(0);
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'a' });
  });

  it('keeps its unanswered question, as passed, once it is behind', () => {
    const tour = dwellAtFirstStop();
    tour.sendFix(120);
    expect(getOfferKind(tour.state)).toBe('passed');
  });
});

describe('a manual arrival', () => {
  it('needs no fix', () => {
    const tour = createTourDriver();
    tour.send({ type: 'arrive_manually', stopId: 'b' });
    expect(tour.state.offer?.stopId).toBe('b');
  });

  it('works for a stop whose offer was dismissed', () => {
    const tour = createTourDriver();
    tour.standAt(0);
    tour.send({ type: 'dismiss_offer' });
    tour.send({ type: 'arrive_manually', stopId: 'a' });
    expect(tour.state.offer?.stopId).toBe('a');
  });

  it('keeps its offer when poor fixes show that another stop was passed', () => {
    const tour = createTourDriver();
    tour.sendFix(0, 90);
    tour.send({ type: 'arrive_manually', stopId: 'b' });
    tour.sendFix(120, 90);
    expect(tour.state).toMatchObject({ offer: { stopId: 'b' }, queuedOffers: [{ stopId: 'a' }] });
  });

  it('plays at once with auto-play', () => {
    const tour = createTourDriver({ autoPlay: true });
    tour.send({ type: 'arrive_manually', stopId: 'b' });
    expect(tour.state.playback).toEqual({ kind: 'playing', stopId: 'b' });
  });
});
