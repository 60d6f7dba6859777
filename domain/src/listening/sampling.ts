import { z } from 'zod';

import type { Progress } from '../api/library';
import { isNearStop } from './geofence';
import { applyFixes } from './locationTransitions';
import { startNextRound } from './tourProgress';
import { createTourState, findStop, type TourState } from './tourState';

/** Someone who plays more stops than this is listening to the walk, not sampling it. */
const MAX_SAMPLED_STOP_COUNT = 3;
/** A story was heard on site when a fix at its stop follows within this time. */
const MAX_ON_SITE_DELAY_MS = 3 * 60_000;
const STOP_MARGIN_M = 60;
/** A sample can be heard this near the route, so only after a long gap does it mean a visit. */
const APPROACH = { marginM: 500, minDelayMs: 60 * 60_000 };

/** The stops that were played one by one, in `round`, before the walk was started. */
export const sampleSchema = z.object({ round: z.int(), stopIds: z.array(z.string()) });
export type Sample = z.infer<typeof sampleSchema>;

/** True when `progress` holds nothing but `sample`, so that the walk is still to be started. */
export function isSampleOnly(progress: Progress, sample: Sample | null): sample is Sample {
  const { round, finishedAt, completedStopIds, positions } = progress;
  return (
    sample?.round === round &&
    sample.stopIds.length <= MAX_SAMPLED_STOP_COUNT &&
    finishedAt === null &&
    [...completedStopIds, ...Object.keys(positions)].every((id) => sample.stopIds.includes(id))
  );
}

/** The sample after `stopId` is played by itself, or null when the walk has been started. */
export function extendSample(
  progress: Progress,
  sample: Sample | null,
  stopId: string,
): Sample | null {
  if (progress.lastStopId === null) return { round: progress.round, stopIds: [stopId] };
  if (!isSampleOnly(progress, sample)) return null;
  return { ...sample, stopIds: [...new Set([...sample.stopIds, stopId])] };
}

/**
 * What the listener's position says about progress that is only a sample: `keep` when it was heard on
 * site, `discard` when they have come to the route since, and null while it says neither.
 */
export function resolveSample(
  { stops, progress, playback, detector: { lastTrackFix } }: TourState,
  nowMs: number,
): 'keep' | 'discard' | null {
  const delayMs = nowMs - progress.stamp;
  if (playback.kind === 'playing' || delayMs <= MAX_ON_SITE_DELAY_MS) {
    const lastStop = findStop(stops, progress.lastStopId);
    return isNearStop(lastStop, lastTrackFix, STOP_MARGIN_M) ? 'keep' : null;
  }
  const marginM = delayMs >= APPROACH.minDelayMs ? APPROACH.marginM : STOP_MARGIN_M;
  return stops.some((stop) => isNearStop(stop, lastTrackFix, marginM)) ? 'discard' : null;
}

/** Begins the next round, with every stop armed, from the listener's current position. */
export function discardSample({ stops, progress, detector }: TourState, nowMs: number): TourState {
  const state = createTourState({ stops, progress: startNextRound(progress, nowMs), nowMs });
  return applyFixes(state, detector.lastFix ? [detector.lastFix] : [], nowMs);
}
