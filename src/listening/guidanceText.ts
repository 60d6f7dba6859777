import {
  computeGuidance,
  findStop,
  getNextStopId,
  getRelativeDirection,
  isOnLeg,
  toLatLng,
  type Fix,
  type Guidance,
  type Stop,
} from '@cobbletale/domain';
import { t } from 'i18next';

import type { Formatters } from '@/i18n/formatters';

import type { ActiveTour } from './listeningTypes';

/** The listener's position, or null while location gives none that can be trusted. */
export function getListenerPosition({ signal, state }: ActiveTour): Fix | null {
  return signal === 'good' || signal === 'weak' ? state.detector.lastFix : null;
}

/** The listener's direction of travel, or null while they stand still. */
export function getCourseDeg({ signal, state }: ActiveTour): number | null {
  return signal === 'good' ? (state.course?.bearingDeg ?? null) : null;
}

export function getNextStop({ experience, state }: ActiveTour): Stop | undefined {
  return findStop(experience.stops, getNextStopId(state));
}

export function getGuidance(position: Fix | null, stop: Stop | undefined): Guidance | null {
  const destination = stop && toLatLng(stop);
  return position && destination ? computeGuidance(position, destination) : null;
}

/** The written directions to `stop`. They begin at the stop before it, so off that leg they are empty. */
export function getDirections(tour: ActiveTour, stop: Stop): string {
  const { stops } = tour.experience;
  const previousStop = stops[stops.indexOf(stop) - 1];
  const start = previousStop && toLatLng(previousStop);
  const end = toLatLng(stop);
  const position = getListenerPosition(tour) && tour.state.detector.lastTrackFix;
  return position && start && end && !isOnLeg(position, start, end) ? '' : stop.directions;
}

/** `140 m north-east`, `Nearby` or `Right here`. */
export function describeGuidance(
  { distanceM, compassPoint, proximity }: Guidance,
  formatDistance: Formatters['formatDistance'],
): string {
  if (proximity === 'here') return t('player:rightHere');
  if (proximity === 'nearby') return t('player:nearby');
  return t(`player:compass.${compassPoint}`, { distance: formatDistance(distanceM) });
}

/** `140 metres north-east, to your left`, for a screen reader. */
export function describeSpokenGuidance(
  guidance: Guidance,
  courseDeg: number | null,
  { formatSpokenDistance }: Formatters,
): string {
  const text = describeGuidance(guidance, formatSpokenDistance);
  if (courseDeg === null || guidance.proximity !== 'distant') return text;
  const direction = getRelativeDirection(guidance.bearingDeg, courseDeg);
  return t(`player:relativeDirection.${direction}`, { guidance: text });
}
