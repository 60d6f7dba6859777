import { computeDistanceM, toLatLng, type LatLng } from '../geo';
import { LIMITS } from '../limits';
import {
  createGeofences,
  createStopDetector,
  doGeofencesOverlap,
  type Geofence,
} from '../listening';
import type { PublishableDraft } from '../publishing';
import { simulateArrivalWaitSec, type PinnedStop } from './simulatedWalker';

/** A pin is remote beyond this multiple of the usual gap between stops, kept within the bounds below. */
const REMOTE_GAP_FACTOR = 5;
const REMOTE_DISTANCE_M = { min: 1000, max: 5000 };
/** A shorter wait is within the difference between two walkers' paces. */
const MIN_REPORTED_WAIT_SEC = 15;

export type StopAdvice = { stopId: string } & (
  | { code: 'circles_overlap'; otherStopId: string }
  | { code: 'story_outlasts_walk'; otherStopId: string; waitSec: number }
  | { code: 'radius_small'; radiusM: number }
  | { code: 'pin_remote'; distanceM: number }
  | { code: 'transcript_missing' }
);

export function isRadiusSmall(radiusM: number): boolean {
  return radiusM < LIMITS.triggerRadiusM.default;
}

/** True when no walk would lead from `neighbour` to `position`. */
export function isPinRemote(position: LatLng, neighbour: LatLng): boolean {
  return computeDistanceM(position, neighbour) > REMOTE_DISTANCE_M.max;
}

/** `position` with latitude and longitude exchanged, if that is valid and near `neighbour`. */
export function findSwappedPosition({ lat, lng }: LatLng, neighbour: LatLng): LatLng | null {
  const swapped = { lat: lng, lng: lat };
  return Math.abs(swapped.lat) <= 90 && !isPinRemote(swapped, neighbour) ? swapped : null;
}

function findOverlaps(geofences: Geofence[]): StopAdvice[] {
  // The listening rules hold back the last stop of a loop, so it may overlap the first.
  const loopEnd = createStopDetector(geofences).loopEnd?.geofence;
  return geofences.flatMap((geofence, index) => {
    const earlier = geofences.slice(geofence === loopEnd ? 1 : 0, index);
    const other = earlier.findLast((candidate) => doGeofencesOverlap(candidate, geofence));
    return other
      ? { code: 'circles_overlap', stopId: geofence.stopId, otherStopId: other.stopId }
      : [];
  });
}

function findLongStories({ stops }: PublishableDraft): StopAdvice[] {
  const pinnedStops = stops.flatMap((stop): PinnedStop[] => {
    const position = toLatLng(stop);
    return position ? [{ ...stop, ...position, audioSec: stop.audioSec ?? 0 }] : [];
  });
  return pinnedStops.flatMap((stop, index) => {
    const nextStop = pinnedStops[index + 1];
    if (!nextStop) return [];
    const waitSec = simulateArrivalWaitSec(stop, nextStop);
    return waitSec >= MIN_REPORTED_WAIT_SEC
      ? { code: 'story_outlasts_walk', stopId: stop.id, otherStopId: nextStop.id, waitSec }
      : [];
  });
}

function findSmallRadii(geofences: Geofence[]): StopAdvice[] {
  return geofences
    .filter(({ radiusM }) => isRadiusSmall(radiusM))
    .map(({ stopId, radiusM }) => ({ code: 'radius_small', stopId, radiusM }));
}

function findRemotePins(geofences: Geofence[]): StopAdvice[] {
  if (geofences.length < 2) return [];
  const gaps = geofences.map(({ stopId, centre }) => {
    const others = geofences.filter((other) => other.stopId !== stopId);
    return {
      stopId,
      distanceM: Math.min(...others.map((other) => computeDistanceM(centre, other.centre))),
    };
  });
  const sortedGapsM = gaps
    .map(({ distanceM }) => distanceM)
    .sort((first, second) => first - second);
  const medianGapM = sortedGapsM[Math.floor((gaps.length - 1) / 2)] ?? 0;
  const thresholdM = Math.min(
    REMOTE_DISTANCE_M.max,
    Math.max(REMOTE_DISTANCE_M.min, medianGapM * REMOTE_GAP_FACTOR),
  );
  return gaps
    .filter(({ distanceM }) => distanceM > thresholdM)
    .map((gap) => ({ ...gap, code: 'pin_remote' }));
}

/** What would make `draft` better for listeners, most serious first. None of it blocks publishing. */
export function findAdvice(draft: PublishableDraft): StopAdvice[] {
  const transcriptAdvice = draft.stops
    .filter((stop) => stop.text.trim() === '')
    .map((stop): StopAdvice => ({ code: 'transcript_missing', stopId: stop.id }));
  if (draft.type === 'museum_guide') return transcriptAdvice;

  const geofences = createGeofences(draft.stops);
  return [
    ...findRemotePins(geofences),
    ...findOverlaps(geofences),
    ...findSmallRadii(geofences),
    ...findLongStories(draft),
    ...transcriptAdvice,
  ];
}
