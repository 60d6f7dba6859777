import { computeDistanceM } from '../geo';
import { updateCourse } from './course';
import { getAccuracyM, type Fix } from './fix';
import { isAnotherDay } from './offerHistory';
import { enqueueOffer } from './offerQueue';
import { updateSignalQuality } from './signal';
import { detectStops } from './stopDetector';
import { createTourState, type TourState } from './tourState';

const MAX_FRESH_FIX_AGE_MS = 15_000;
const MIN_MOVEMENT_M = 40;
const INACTIVITY_TIMEOUT_MS = 60 * 60 * 1000;

function recordMovement(state: TourState, nowMs: number): TourState {
  const {
    lastActivity,
    detector: { lastTrackFix: fix },
  } = state;
  if (!fix) return state;
  if (!lastActivity.position) return { ...state, lastActivity: { ...lastActivity, position: fix } };
  const hasMoved =
    computeDistanceM(lastActivity.position, fix) > MIN_MOVEMENT_M + getAccuracyM(fix);
  return hasMoved ? { ...state, lastActivity: { atMs: nowMs, position: fix } } : state;
}

/** Applies a batch of fixes, which a phone can deliver late, repeated and out of order. */
export function applyFixes(initial: TourState, fixes: readonly Fix[], nowMs: number): TourState {
  if (initial.isLocationSuspended) return initial;
  // A frozen app can reach another day without ever suspending location.
  let state = isAnotherDay(initial.offerHistory.updatedAtMs, nowMs)
    ? restartDetection(initial, nowMs)
    : initial;
  for (const fix of [...fixes].sort((first, second) => first.timestampMs - second.timestampMs)) {
    const { detector, detections } = detectStops(state.detector, fix);
    if (detector.lastFix !== fix) continue;
    const signalQuality = updateSignalQuality(state.signalQuality, fix);
    const course = updateCourse(state.course, fix);
    const source = nowMs - fix.timestampMs > MAX_FRESH_FIX_AGE_MS ? 'delayed_fix' : 'fix';
    state = recordMovement({ ...state, detector, signalQuality, course }, nowMs);
    for (const detection of detections)
      state = enqueueOffer(state, { ...detection, source }, nowMs);
  }
  return state;
}

export function suspendIfInactive(state: TourState, nowMs: number): TourState {
  const isInactive = nowMs - state.lastActivity.atMs >= INACTIVITY_TIMEOUT_MS;
  return isInactive && !state.isLocationSuspended ? { ...state, isLocationSuspended: true } : state;
}

/** Arms the stops again as a restart would, so no track segment spans the time without fixes. */
export function restartDetection(state: TourState, nowMs: number): TourState {
  const { offerHistory, detector, lastActivity } = createTourState({ ...state, nowMs });
  return { ...state, offerHistory, detector, lastActivity, isLocationSuspended: false };
}
