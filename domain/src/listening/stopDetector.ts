import { computeDistanceM } from '../geo';
import { hasDwelled, updateDwellStartMs } from './dwellRule';
import { isAccurateFix, type Fix } from './fix';
import type { Geofence } from './geofence';
import { hasDeparted, isTrackFix, measureApproachM, type TrackSegment } from './passRule';

const ARRIVAL_FIX_COUNT = 2;

export type Detection = { stopId: string; kind: 'arrived' | 'nearby' | 'passed' };

type ArmedStop = {
  geofence: Geofence;
  consecutiveInsideCount: number;
  /** Null until the track has come near. */
  closestApproachM: number | null;
  wasPassed: boolean;
  dwellStartMs: number | null;
  wasNearby: boolean;
};

export type StopDetector = {
  /** In route order. A stop leaves the list on arrival. */
  armedStops: ArmedStop[];
  /** The last stop of a loop, which is armed only once the listener has left the loop's start. */
  loopEnd: { geofence: Geofence; hasWalkBegun: boolean } | null;
  lastFix: Fix | null;
  lastTrackFix: Fix | null;
};

export type DetectionResult = { detector: StopDetector; detections: Detection[] };

function armStop(geofence: Geofence): ArmedStop {
  return {
    geofence,
    consecutiveInsideCount: 0,
    closestApproachM: null,
    wasPassed: false,
    dwellStartMs: null,
    wasNearby: false,
  };
}

export function doGeofencesOverlap(first: Geofence, second: Geofence): boolean {
  return computeDistanceM(first.centre, second.centre) <= first.radiusM + second.radiusM;
}

/** The last geofence, when it overlaps the first and the listener may still be at the start. */
function findLoopEnd(
  geofences: readonly Geofence[],
  disarmedIds: ReadonlySet<string>,
): StopDetector['loopEnd'] {
  const first = geofences[0];
  const last = geofences.at(-1);
  if (!first || !last || disarmedIds.has(last.stopId) || !doGeofencesOverlap(first, last))
    return null;
  const distantGeofences = geofences.filter((geofence) => !doGeofencesOverlap(geofence, last));
  const hasWalkBegun = disarmedIds.has(first.stopId);
  const hasLeftStart =
    hasWalkBegun && distantGeofences.some(({ stopId }) => disarmedIds.has(stopId));
  return distantGeofences.length > 0 && !hasLeftStart ? { geofence: last, hasWalkBegun } : null;
}

/** Arms each of `geofences` except those of `disarmedStopIds`. */
export function createStopDetector(
  geofences: readonly Geofence[],
  disarmedStopIds: readonly string[] = [],
): StopDetector {
  const disarmedIds = new Set(disarmedStopIds);
  const loopEnd = findLoopEnd(geofences, disarmedIds);
  return {
    armedStops: geofences
      .filter((geofence) => geofence !== loopEnd?.geofence && !disarmedIds.has(geofence.stopId))
      .map(armStop),
    loopEnd,
    lastFix: null,
    lastTrackFix: null,
  };
}

function isInside({ centre, radiusM }: Geofence, fix: Fix): boolean {
  return isAccurateFix(fix) && computeDistanceM(centre, fix) <= radiusM;
}

function trackStop(stop: ArmedStop, fix: Fix, segment: TrackSegment | null): ArmedStop {
  const { geofence } = stop;
  const consecutiveInsideCount = isInside(geofence, fix) ? stop.consecutiveInsideCount + 1 : 0;
  if (!segment || stop.wasPassed) return { ...stop, consecutiveInsideCount };

  const approachM = measureApproachM(geofence, segment);
  const closestApproachM =
    approachM === null
      ? stop.closestApproachM
      : Math.min(approachM, stop.closestApproachM ?? Infinity);
  const wasPassed = closestApproachM !== null && hasDeparted(geofence, closestApproachM, fix);
  const dwellStartMs = updateDwellStartMs(geofence, stop.dwellStartMs, fix);
  const wasNearby = stop.wasNearby || hasDwelled(dwellStartMs, fix);
  return { geofence, consecutiveInsideCount, closestApproachM, wasPassed, dwellStartMs, wasNearby };
}

function updateLoopEnd(
  { detector, detections }: DetectionResult,
  segment: TrackSegment | null,
): StopDetector {
  if (!detector.loopEnd || !segment) return detector;
  const { geofence } = detector.loopEnd;
  const hasWalkBegun =
    detector.loopEnd.hasWalkBegun || detections.length > 0 || isInside(geofence, segment.to);
  const hasLeft =
    measureApproachM(geofence, segment) === null && hasDeparted(geofence, 0, segment.to);
  if (!hasWalkBegun || !hasLeft) return { ...detector, loopEnd: { geofence, hasWalkBegun } };
  return { ...detector, loopEnd: null, armedStops: [...detector.armedStops, armStop(geofence)] };
}

/**
 * Applies one fix. A stop is `arrived` on the second consecutive fix that is within its radius and
 * accurate to 50 m, `nearby` after 15 s there on weaker fixes, and `passed` when the track came near
 * and then left without an arrival. Each is reported once, in route order. A fix that is not newer
 * than the previous one is ignored.
 */
export function detectStops(detector: StopDetector, fix: Fix): DetectionResult {
  if (detector.lastFix && fix.timestampMs <= detector.lastFix.timestampMs)
    return { detector, detections: [] };

  const segment = isTrackFix(fix) ? { from: detector.lastTrackFix ?? fix, to: fix } : null;
  const armedStops: ArmedStop[] = [];
  const detections: Detection[] = [];
  for (const previous of detector.armedStops) {
    const stop = trackStop(previous, fix, segment);
    const { stopId } = stop.geofence;
    if (stop.consecutiveInsideCount >= ARRIVAL_FIX_COUNT) {
      detections.push({ stopId, kind: 'arrived' });
      continue;
    }
    if (stop.wasNearby && !previous.wasNearby) detections.push({ stopId, kind: 'nearby' });
    if (stop.wasPassed && !previous.wasPassed) detections.push({ stopId, kind: 'passed' });
    armedStops.push(stop);
  }

  const tracked = {
    ...detector,
    armedStops,
    lastFix: fix,
    lastTrackFix: segment?.to ?? detector.lastTrackFix,
  };
  return { detector: updateLoopEnd({ detector: tracked, detections }, segment), detections };
}
