import { findStop, getCurrentStopId, type TourState } from './tourState';

/** The stop in the player is never next. */
function getExcludedStopIds(state: TourState): Set<string | null> {
  return new Set([...state.progress.completedStopIds, getCurrentStopId(state)]);
}

/** The first unheard stop at or after `startIndex`, wrapping round to skipped ones. */
export function findUnheardStopId(state: TourState, startIndex: number): string | null {
  const excludedIds = getExcludedStopIds(state);
  const searchOrder = [...state.stops.slice(startIndex), ...state.stops.slice(0, startIndex)];
  return searchOrder.find((stop) => !excludedIds.has(stop.id))?.id ?? null;
}

/** The listener's chosen stop, else the first unheard stop from the last one played. */
export function getNextStopId(state: TourState): string | null {
  const { stops, progress, chosenStopId } = state;
  const chosenStop = findStop(stops, chosenStopId);
  if (chosenStop && !getExcludedStopIds(state).has(chosenStop.id)) return chosenStop.id;
  const lastIndex = stops.findIndex((stop) => stop.id === progress.lastStopId);
  return findUnheardStopId(state, Math.max(0, lastIndex));
}
