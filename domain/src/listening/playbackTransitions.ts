import { recordCompletion, recordPosition } from './tourProgress';
import { findStop, getCurrentStopId, type TourContext, type TourState } from './tourState';

const SAVE_INTERVAL_SEC = 5;
/** A seek stops short of the end, where players differ on whether they report finishing. */
const SEEK_END_MARGIN_SEC = 1;

function savePosition(state: TourState, nowMs: number): TourState {
  const stopId = getCurrentStopId(state);
  if (stopId === null) return state;
  return { ...state, progress: recordPosition(state.progress, stopId, state.positionSec, nowMs) };
}

export function withdrawOffers(state: TourState, stopId: string): TourState {
  return {
    ...state,
    offer: state.offer?.stopId === stopId ? null : state.offer,
    queuedOffers: state.queuedOffers.filter((offer) => offer.stopId !== stopId),
  };
}

/** Where `stopId` would start playing now. */
export function getStartPositionSec(state: TourState, stopId: string): number {
  if (stopId === getCurrentStopId(state)) return state.positionSec;
  const { lastStopId, positionSec, positions } = state.progress;
  return stopId === lastStopId ? positionSec : (positions[stopId] ?? 0);
}

/** Plays `stopId` from its kept position. An offer of another stop returns to the queue. */
export function playStop(state: TourState, stopId: string, nowMs: number): TourState {
  if (!findStop(state.stops, stopId)) return state;
  const saved = withdrawOffers(savePosition(state, nowMs), stopId);
  const playing: TourState = {
    ...saved,
    playback: { kind: 'playing', stopId },
    positionSec: getStartPositionSec(state, stopId),
    offer: null,
    queuedOffers: saved.offer ? [...saved.queuedOffers, saved.offer] : saved.queuedOffers,
    chosenStopId: state.chosenStopId === stopId ? null : state.chosenStopId,
    skippedStopIds: stopId === state.progress.lastStopId ? state.skippedStopIds : [],
    quizStopId: null,
    isReading: false,
  };
  return savePosition(playing, nowMs);
}

export function pausePlayback(
  state: TourState,
  pausedBy: 'listener' | 'system',
  nowMs: number,
): TourState {
  if (state.playback.kind !== 'playing') return state;
  return savePosition(
    { ...state, playback: { kind: 'paused', stopId: state.playback.stopId, pausedBy } },
    nowMs,
  );
}

export function seekPlayback(state: TourState, targetSec: number, nowMs: number): TourState {
  const stop = findStop(state.stops, getCurrentStopId(state));
  if (!stop) return state;
  const positionSec = Math.max(0, Math.min(targetSec, stop.audioSec - SEEK_END_MARGIN_SEC));
  return savePosition({ ...state, positionSec }, nowMs);
}

export function advancePosition(state: TourState, positionSec: number, nowMs: number): TourState {
  const advanced = { ...state, positionSec: Math.max(0, positionSec) };
  const isSaveDue = Math.abs(positionSec - state.progress.positionSec) >= SAVE_INTERVAL_SEC;
  return isSaveDue ? savePosition(advanced, nowMs) : advanced;
}

export function failPlayback(state: TourState, stopId: string, nowMs: number): TourState {
  return savePosition({ ...state, playback: { kind: 'failed', stopId } }, nowMs);
}

/** Completes `stopId` by reading. Another stop's story keeps playing; a paused one is put away. */
export function markStopRead(state: TourState, stopId: string, nowMs: number): TourState {
  if (!findStop(state.stops, stopId)) return state;
  const saved = withdrawOffers(savePosition(state, nowMs), stopId);
  const completed = {
    ...saved,
    progress: recordCompletion(saved.progress, state.stops, stopId, nowMs),
    skippedStopIds: [],
  };
  const isOtherStopPlaying = state.playback.kind === 'playing' && state.playback.stopId !== stopId;
  if (isOtherStopPlaying) return savePosition(completed, nowMs);
  return {
    ...completed,
    playback: { kind: 'idle' },
    positionSec: 0,
    isReading: state.playback.kind !== 'playing',
  };
}

export function finishStory(
  state: TourState,
  stopId: string,
  { nowMs, familyMode }: TourContext,
): TourState {
  return {
    ...withdrawOffers(state, stopId),
    progress: recordCompletion(state.progress, state.stops, stopId, nowMs),
    playback: { kind: 'idle' },
    positionSec: 0,
    quizStopId: familyMode && findStop(state.stops, stopId)?.quiz ? stopId : null,
  };
}
