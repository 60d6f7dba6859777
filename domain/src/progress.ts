import type { Progress } from './api/library';

export function createEmptyProgress(experienceId: string): Progress {
  return {
    experienceId,
    lastStopId: null,
    positionSec: 0,
    positions: {},
    completedStopIds: [],
    finishedAt: null,
    round: 0,
    stamp: 0,
  };
}

/** A stamp greater than `lastSeenStamp`, even when this device's clock is behind. */
export function computeNextStamp(lastSeenStamp: number, nowMs: number): number {
  return Math.max(Math.floor(nowMs), lastSeenStamp + 1);
}

/** Serialises the playback fields canonically, to order two records that have the same stamp. */
function serialisePlayback({ lastStopId, positionSec, positions }: Progress): string {
  const entries = Object.keys(positions)
    .sort()
    .map((stopId) => [stopId, positions[stopId]]);
  return JSON.stringify([lastStopId, positionSec, entries]);
}

function selectLater(first: Progress, second: Progress): Progress {
  if (first.stamp !== second.stamp) return first.stamp > second.stamp ? first : second;
  return serialisePlayback(first) >= serialisePlayback(second) ? first : second;
}

/**
 * Merges two records of one experience. The higher `round` wins whole. Within a round, completed
 * stops unite, the earliest `finishedAt` stays and the later `stamp` supplies the positions.
 * The operation is commutative, associative and idempotent.
 */
export function mergeProgress(first: Progress, second: Progress): Progress {
  if (first.round !== second.round) return first.round > second.round ? first : second;
  const finishTimes = [first.finishedAt, second.finishedAt].filter((time) => time !== null);
  return {
    ...selectLater(first, second),
    completedStopIds: [...new Set([...first.completedStopIds, ...second.completedStopIds])].sort(),
    finishedAt: finishTimes.sort()[0] ?? null,
  };
}

/** True when merging `other` into `progress` would change nothing. */
export function includesProgress(progress: Progress, other: Progress): boolean {
  const merged = mergeProgress(progress, other);
  return (
    merged.round === progress.round &&
    merged.stamp === progress.stamp &&
    merged.finishedAt === progress.finishedAt &&
    new Set(merged.completedStopIds).size === new Set(progress.completedStopIds).size &&
    serialisePlayback(merged) === serialisePlayback(progress)
  );
}

/** The records of tours that were begun and not finished, most recently played first. */
export function listUnfinishedProgress(records: readonly Progress[]): Progress[] {
  return records
    .filter(({ finishedAt }) => finishedAt === null)
    .filter(
      ({ lastStopId, completedStopIds }) => lastStopId !== null || completedStopIds.length > 0,
    )
    .sort((first, second) => second.stamp - first.stamp);
}
