import { z } from 'zod';

import type { Progress } from '../api/library';
import { isNearStop } from './geofence';
import { applyFixes } from './locationTransitions';
import { startNextRound } from './tourProgress';
import { createTourState, findStop, type TourState } from './tourState';

/** Someone who plays more stops than this is listening to the walk, not sampling it. */
const MAX_SAMPLED_STOP_COUNT = 3;
/** A story was heard on site when a fix this soon after it is this near its stop's radius. */
const ON_SITE = { maxDelayMs: 3 * 60_000, marginM: 60 };
/** Within this margin of any stop, the listener has come to take the walk. */
const ROUTE_MARGIN_M = 500;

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
  if (playback.kind === 'playing' || nowMs - progress.stamp <= ON_SITE.maxDelayMs) {
    const lastStop = findStop(stops, progress.lastStopId);
    return isNearStop(lastStop, lastTrackFix, ON_SITE.marginM) ? 'keep' : null;
  }
  const isOnRoute = stops.some((stop) => isNearStop(stop, lastTrackFix, ROUTE_MARGIN_M));
  return isOnRoute && playback.kind === 'idle' ? 'discard' : null;
}

/** Begins the next round, with every stop armed, from the listener's current position. */
export function discardSample({ stops, progress, detector }: TourState, nowMs: number): TourState {
  const state = createTourState({ stops, progress: startNextRound(progress, nowMs), nowMs });
  return applyFixes(state, detector.lastFix ? [detector.lastFix] : [], nowMs);
}
