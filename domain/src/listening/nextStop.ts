import { findStop, getCurrentStopId, type TourState } from './tourState';

/**
 * The listener's chosen stop, else the first unheard stop after the last one played, wrapping round
 * to skipped ones. The stop in the player is never next.
 */
export function getNextStopId(state: TourState): string | null {
  const { stops, progress, chosenStopId } = state;
  const excludedIds = new Set([...progress.completedStopIds, getCurrentStopId(state)]);
  const chosenStop = findStop(stops, chosenStopId);
  if (chosenStop && !excludedIds.has(chosenStop.id)) return chosenStop.id;

  const lastIndex = Math.max(
    0,
    stops.findIndex((stop) => stop.id === progress.lastStopId),
  );
  const searchOrder = [...stops.slice(lastIndex), ...stops.slice(0, lastIndex)];
  return searchOrder.find((stop) => !excludedIds.has(stop.id))?.id ?? null;
}
