import type { Progress } from '../api/library';
import { LIMITS } from '../limits';
import { computeNextStamp, createEmptyProgress } from '../progress';

/** A player can report 89.999 after a seek to 90. */
const POSITION_TOLERANCE_SEC = 0.05;

type Identified = { id: string };

export function recordPosition(
  progress: Progress,
  stopId: string,
  exactPositionSec: number,
  nowMs: number,
): Progress {
  const positionSec = Math.min(
    LIMITS.audioSec.max,
    Math.floor(exactPositionSec + POSITION_TOLERANCE_SEC),
  );
  if (progress.lastStopId === stopId && progress.positions[stopId] === positionSec) return progress;
  return {
    ...progress,
    lastStopId: stopId,
    positionSec,
    positions: { ...progress.positions, [stopId]: positionSec },
    stamp: computeNextStamp(progress.stamp, nowMs),
  };
}

/** The heard ones among `stops`. Progress can also name stops that a later version removed. */
export function listHeardStops<S extends Identified>(
  stops: readonly S[],
  { completedStopIds }: Pick<Progress, 'completedStopIds'>,
): S[] {
  const heardIds = new Set(completedStopIds);
  return stops.filter((stop) => heardIds.has(stop.id));
}

/** Marks `stopId` as heard and forgets its position, so that it restarts at 0:00. */
export function recordCompletion(
  progress: Progress,
  stops: readonly Identified[],
  stopId: string,
  nowMs: number,
): Progress {
  const { [stopId]: _finishedPositionSec, ...positions } = progress.positions;
  const completedStopIds = [...new Set([...progress.completedStopIds, stopId])].sort();
  const isEveryStopHeard = listHeardStops(stops, { completedStopIds }).length === stops.length;
  return {
    ...progress,
    lastStopId: stopId,
    positionSec: 0,
    positions,
    completedStopIds,
    finishedAt: progress.finishedAt ?? (isEveryStopHeard ? new Date(nowMs).toISOString() : null),
    stamp: computeNextStamp(progress.stamp, nowMs),
  };
}

/** "Walk again": an empty record in the next round, which wins over every older device's. */
export function startNextRound({ experienceId, round, stamp }: Progress, nowMs: number): Progress {
  return {
    ...createEmptyProgress(experienceId),
    round: round + 1,
    stamp: computeNextStamp(stamp, nowMs),
  };
}

/** The stop that "Continue" resumes: the last one played, unless it was played to its end. */
export function findResumableStop<S extends Identified>(
  stops: readonly S[],
  { lastStopId, positionSec, completedStopIds }: Progress,
): S | undefined {
  const stop = stops.find(({ id }) => id === lastStopId);
  return stop && (positionSec > 0 || !completedStopIds.includes(stop.id)) ? stop : undefined;
}
