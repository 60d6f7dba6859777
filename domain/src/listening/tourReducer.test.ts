import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTourDriver } from './test/tourDriver';
import type { AudioTarget } from './tourEffects';
import type { TourState } from './tourState';

const stopId = fc.constantFrom('a', 'b', 'c', 'd');

const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('fix', 'stand'),
      eastM: fc.integer({ min: -80, max: 400 }),
      accuracyM: fc.integer({ min: 3, max: 90 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'tick',
        'audio_finished',
        'audio_paused',
        'audio_resumed',
        'audio_failed',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('play', 'arrive_manually', 'mark_read', 'choose_next'),
      stopId,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('tick', 'pause', 'dismiss_offer', 'close_quiz', 'restart'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('seek'), positionSec: fc.nat(130) }) },
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Driver = ReturnType<typeof createTourDriver>;
type Step = { tour: Driver; before: TourState; action: Action; audio: AudioTarget | null };

/** Applies `action`, and returns what the simulated audio player holds afterwards. */
function applyAction(tour: Driver, action: Action, audio: AudioTarget | null) {
  const firstEffectIndex = tour.effects.length;
  switch (action.type) {
    case 'restart':
      tour.restartApp();
      return null;
    case 'fix':
      tour.sendFix(action.eastM, action.accuracyM);
      break;
    case 'stand':
      tour.standAt(action.eastM);
      break;
    case 'tick':
      if (audio?.isPlaying)
        tour.send({
          type: 'audio_position',
          stopId: audio.stopId,
          positionSec: tour.state.positionSec + 2,
        });
      break;
    case 'audio_finished':
    case 'audio_paused':
    case 'audio_resumed':
    case 'audio_failed':
      if (audio) tour.send({ type: action.type, stopId: audio.stopId });
      break;
    default:
      tour.send(action);
  }
  const audioEffect = tour.effects
    .slice(firstEffectIndex)
    .findLast(({ kind }) => kind === 'set_audio' || kind === 'stop_audio');
  if (!audioEffect) return audio;
  return audioEffect.kind === 'set_audio' ? audioEffect.target : null;
}

function checkEveryStep(assertStep: (step: Step) => void) {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(actionsArbitrary, fc.boolean(), fc.boolean(), (actions, autoPlay, familyMode) => {
      const tour = createTourDriver({
        eastMByStopId: { a: 0, b: 40, c: 180, d: 320 },
        autoPlay,
        familyMode,
      });
      let audio: AudioTarget | null = null;
      for (const action of actions) {
        const before = tour.state;
        audio = applyAction(tour, action, audio);
        assertStep({ tour, before, action, audio });
      }
    }),
    { numRuns: 200 },
  );
}

describe('over random fixes, taps, interruptions and restarts', () => {
  it('the player sounds exactly the one story that the state names', () => {
    checkEveryStep(({ tour: { state }, audio }) => {
      expect(audio?.isPlaying ? audio.stopId : null).toBe(
        state.playback.kind === 'playing' ? state.playback.stopId : null,
      );
    });
  });

  it('a fix never changes a playing or paused story', () => {
    checkEveryStep(({ tour, before, action }) => {
      const hasStory = before.playback.kind === 'playing' || before.playback.kind === 'paused';
      if (hasStory && 'eastM' in action) expect(tour.state.playback).toEqual(before.playback);
    });
  });

  it('no alert is repeated', () => {
    checkEveryStep(({ tour }) => {
      expect(new Set(tour.listAlerts()).size).toBe(tour.listAlerts().length);
    });
  });

  it('a stop is disarmed only once it is offered, queued or heard', () => {
    checkEveryStep(({ tour: { state } }) => {
      const accountedStopIds = new Set([
        ...state.detector.armedStops.map(({ geofence }) => geofence.stopId),
        ...state.queuedOffers.map((offer) => offer.stopId),
        ...state.offerHistory.arrivedStopIds,
        ...state.progress.completedStopIds,
        ...Object.keys(state.progress.positions),
      ]);
      expect(accountedStopIds.size).toBe(state.stops.length);
    });
  });

  it('a heard stop stays heard in storage', () => {
    checkEveryStep(({ tour, before }) => {
      expect(tour.saved.progress.completedStopIds).toEqual(
        expect.arrayContaining(before.progress.completedStopIds),
      );
    });
  });

  it('the stored position is within 5 s of the live one', () => {
    checkEveryStep(({ tour: { state, saved } }) => {
      if (state.playback.kind === 'idle') return;
      expect(
        Math.abs(state.positionSec - saved.progress.positions[state.playback.stopId]!),
      ).toBeLessThan(5);
    });
  });
});
