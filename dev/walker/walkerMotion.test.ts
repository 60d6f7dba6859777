import {
  computeDestination,
  computeDistanceM,
  createEmptyProgress,
  createTourState,
  type LatLng,
  type Signal,
} from '@cobbletale/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import type { ActiveTour, ListeningState } from '@/listening/listeningTypes';

import { createExperience } from '../../test/offline/experiences';
import { startWalker } from './walkerMotion';
import { walkerState } from './walkerSource';

const PORTO = { lat: 41.14, lng: -8.61 };
const ROME = { lat: 41.9, lng: 12.48 };
const LEG_M = 200;
const MINUTE_MS = 60_000;

/** A two-stop route that runs east from `start`. */
function createTour(start: LatLng, signal: Signal = 'good'): ActiveTour {
  const template = createExperience({ stopCount: 2 });
  const stops = template.stops.map((stop) => ({
    ...stop,
    ...computeDestination(start, 90, stop.order * LEG_M),
  }));
  return {
    experience: { ...template, type: 'route', stops },
    state: createTourState({ stops, progress: createEmptyProgress(template.id), nowMs: 0 }),
    signal,
    isRehearsal: false,
    isAudioLoading: false,
  };
}

function startWalking(tour: ActiveTour) {
  const store = createStore<ListeningState>(() => ({ tour: null, recap: null }));
  startWalker({ store });
  store.setState({ tour });
  return store;
}

function getWalkerDistanceM(origin: LatLng) {
  return Math.round(computeDistanceM(walkerState.getState().position, origin));
}

describe('the walker', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('appears near the first stop of a tour that replaces another', () => {
    startWalking(createTour(PORTO)).setState({ tour: createTour(ROME) });
    expect(getWalkerDistanceM(ROME)).toBe(45);
  });

  it('goes past a stop that weak GPS does not trigger', () => {
    startWalking(createTour(PORTO, 'weak'));
    vi.advanceTimersByTime(MINUTE_MS);
    expect(getWalkerDistanceM(PORTO)).toBe(LEG_M);
  });

  it('waits at the next stop while location is denied', () => {
    startWalking(createTour(PORTO, 'denied'));
    vi.advanceTimersByTime(MINUTE_MS);
    expect(getWalkerDistanceM(PORTO)).toBe(0);
  });

  it('stands still while paused', () => {
    startWalking(createTour(PORTO));
    walkerState.setState({ isPaused: true });
    vi.advanceTimersByTime(MINUTE_MS);
    expect(getWalkerDistanceM(PORTO)).toBe(45);
  });
});
