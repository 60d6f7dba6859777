import {
  computeGuidance,
  findStop,
  getNextStopId,
  toLatLng,
  type Guidance,
  type LatLng,
  type Stop,
} from '@cobbletale/domain';
import { t } from 'i18next';

import type { Formatters } from '@/i18n/formatters';

import type { ActiveTour } from './listeningTypes';

/** The listener's position, or null while location gives none that can be trusted. */
export function getListenerPosition({ signal, state }: ActiveTour): LatLng | null {
  return signal === 'good' || signal === 'weak' ? state.detector.lastFix : null;
}

export function getNextStop({ experience, state }: ActiveTour): Stop | undefined {
  return findStop(experience.stops, getNextStopId(state));
}

export function getGuidance(position: LatLng | null, stop: Stop | undefined): Guidance | null {
  const destination = stop && toLatLng(stop);
  return position && destination ? computeGuidance(position, destination) : null;
}

/** `140 m north-east`. */
export function describeGuidance(
  { distanceM, compassPoint }: Guidance,
  { formatDistance }: Formatters,
): string {
  return t(`player:compass.${compassPoint}`, { distance: formatDistance(distanceM) });
}
