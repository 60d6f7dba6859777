import { computeDistanceM, toLatLng, type LatLng } from '../geo';
import { listStopIdsBehind } from './offerQueue';
import { findStop, getCurrentStopId, type TourState, type TourStop } from './tourState';

/** The first of `stops` when there is no `position`. */
function findNearestStop(stops: TourStop[], position: LatLng | null): TourStop | undefined {
  function measureDistanceM(stop: TourStop): number {
    const centre = toLatLng(stop);
    return position && centre ? computeDistanceM(position, centre) : Infinity;
  }
  const distancesM = stops.map(measureDistanceM);
  return stops[distancesM.indexOf(Math.min(...distancesM))];
}

/**
 * The listener's chosen stop, else the first unheard stop from the last one played, else the nearest
 * unheard one. The stop in the player is never next, and a stop left behind comes last.
 */
export function getNextStopId(state: TourState): string | null {
  const { stops, progress, chosenStopId, skippedStopIds, lastActivity } = state;
  const excludedIds = new Set([...progress.completedStopIds, getCurrentStopId(state)]);
  const behindIds = new Set([...skippedStopIds, ...listStopIdsBehind(state)]);
  const isUnheard = ({ id }: TourStop): boolean => !excludedIds.has(id);
  const isCandidate = (stop: TourStop): boolean => isUnheard(stop) && !behindIds.has(stop.id);
  const lastIndex = stops.findIndex(({ id }) => id === progress.lastStopId);

  const nextStop =
    findStop(stops.filter(isUnheard), chosenStopId) ??
    stops.slice(Math.max(0, lastIndex)).find(isCandidate) ??
    findNearestStop(stops.filter(isCandidate), lastActivity.position) ??
    findNearestStop(stops.filter(isUnheard), lastActivity.position);
  return nextStop?.id ?? null;
}
