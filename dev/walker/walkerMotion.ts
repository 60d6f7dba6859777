import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  toLatLng,
  WALKING_M_PER_MIN,
  type Experience,
  type LatLng,
  type Stop,
} from '@cobbletale/domain';

import type { Listening } from '@/listening/createListening';
import { getNextStop } from '@/listening/guidanceText';
import type { ActiveTour } from '@/listening/listeningTypes';

import { devSettings } from '../browser/devSettings';
import { WALKING_LEGS } from '../demo/walkingPaths';
import { walkerState } from './walkerSource';

const STEP_INTERVAL_MS = 1000;
/** How far from its first stop the walker appears when a tour starts. */
const APPROACH_DISTANCE_M = 45;
/** After this many steps at a stop that does not play, the walker goes on to the following one. */
const MAX_IDLE_STEP_COUNT = 4;

/** Moves `distanceM` along `path`, and returns the rest of it, beginning at the new position. */
function advanceAlongPath([position, waypoint, ...rest]: LatLng[], distanceM: number): LatLng[] {
  if (!position || !waypoint) return position ? [position] : [];
  const legM = computeDistanceM(position, waypoint);
  if (legM <= distanceM) return advanceAlongPath([waypoint, ...rest], distanceM - legM);
  return [
    computeDestination(position, computeBearingDeg(position, waypoint), distanceM),
    waypoint,
    ...rest,
  ];
}

/** The walk's street path where the demo content has one, else straight lines between its stops. */
function listRoutePoints({ id, stops }: Experience): LatLng[] {
  return WALKING_LEGS[id]?.flat() ?? stops.flatMap((stop) => toLatLng(stop) ?? []);
}

function findNearestIndex(points: LatLng[], position: LatLng): number {
  const distancesM = points.map((point) => computeDistanceM(point, position));
  return distancesM.indexOf(Math.min(...distancesM));
}

function planPath(experience: Experience, from: LatLng, to: LatLng): LatLng[] {
  const points = listRoutePoints(experience);
  const fromIndex = findNearestIndex(points, from);
  const toIndex = findNearestIndex(points, to);
  const waypoints =
    fromIndex <= toIndex
      ? points.slice(fromIndex, toIndex)
      : points.slice(toIndex, fromIndex + 1).reverse();
  return [from, ...waypoints, to];
}

/** A point on the route a short way from `stop`, on the side from which a listener would come. */
function findApproachPoint(experience: Experience, stop: Stop): LatLng | undefined {
  const neighbour = experience.stops[stop.order - 1] ?? experience.stops[stop.order + 1] ?? stop;
  const [from, to] = [toLatLng(stop), toLatLng(neighbour)];
  return from && to
    ? advanceAlongPath(planPath(experience, from, to), APPROACH_DISTANCE_M)[0]
    : undefined;
}

function shouldLinger({ state }: ActiveTour): boolean {
  return state.playback.kind !== 'idle' || state.offer !== null || state.quizStopId !== null;
}

/** Without fixes the walker would wander off unseen, so it waits at its stop instead. */
function isWalkerTracked({ signal }: ActiveTour): boolean {
  const { locationSource, gpsQuality } = devSettings.getState();
  return (
    locationSource === 'walker' && gpsQuality !== 'none' && (signal === 'good' || signal === 'weak')
  );
}

/** `nextStop`, or the unheard stop that comes `skippedCount` after it. */
function findDestinationStop(
  { experience, state }: ActiveTour,
  nextStop: Stop,
  skippedCount: number,
): Stop | undefined {
  return experience.stops
    .slice(nextStop.order)
    .filter(({ id }) => !state.progress.completedStopIds.includes(id))[skippedCount];
}

/** Changes with another experience, and with "Start over". */
function getTourKey(tour: ActiveTour | null): string | null {
  return tour && `${tour.experience.id}/${tour.state.progress.round}`;
}

/** Walks to each next stop of whatever tour is running, and lingers while a story is on. */
export function startWalker({ store }: Pick<Listening, 'store'>): void {
  let plan: { stopId: string; path: LatLng[]; idleStepCount: number } | null = null;
  let skippedCount = 0;

  function takeStep(): void {
    const { tour } = store.getState();
    const { position, isPaused, restUntilMs } = walkerState.getState();
    if (!tour || isPaused || shouldLinger(tour) || Date.now() < restUntilMs) return;
    const nextStop = getNextStop(tour);
    const stop = nextStop && findDestinationStop(tour, nextStop, skippedCount);
    const destination = stop && toLatLng(stop);
    if (!destination) return;

    if (plan?.stopId !== stop.id || plan.path[0] !== position) {
      const path = planPath(tour.experience, position, destination);
      plan = { stopId: stop.id, path, idleStepCount: 0 };
    }
    const stepM =
      (WALKING_M_PER_MIN / 60_000) * STEP_INTERVAL_MS * devSettings.getState().paceFactor;
    plan.path = advanceAlongPath(plan.path, stepM);
    walkerState.setState({ position: plan.path[0] });

    if (plan.path.length === 1 && isWalkerTracked(tour)) plan.idleStepCount += 1;
    if (plan.idleStepCount > MAX_IDLE_STEP_COUNT) {
      skippedCount += 1;
      plan = null;
    }
  }

  store.subscribe(({ tour }, previous) => {
    const nextStop = tour && getNextStop(tour);
    if (nextStop !== (previous.tour && getNextStop(previous.tour))) skippedCount = 0;
    if (!nextStop || getTourKey(tour) === getTourKey(previous.tour)) return;
    const position = findApproachPoint(tour.experience, nextStop);
    if (position) walkerState.setState({ position, isPaused: false });
  });
  setInterval(takeStep, STEP_INTERVAL_MS);
}
