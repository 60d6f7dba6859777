import { getDistanceMilestoneM, isNearStop, type Stop } from '@cobbletale/domain';
import { t } from 'i18next';

import type { Formatters } from '@/i18n/formatters';

import {
  describeSpokenGuidance,
  getCourseDeg,
  getDirections,
  getGuidance,
  getListenerPosition,
} from './guidanceText';
import type { ActiveTour } from './listeningTypes';

/** The retreat that causes the first wrong-way warning. It doubles with each further one. */
const INITIAL_RETREAT_LIMIT_M = 50;
/** Beyond its radius by this much, the listener has left a stop and can enter it again. */
const EXIT_MARGIN_M = 30;

export type LegNarrator = {
  stop: Stop;
  /** The sentences that have become due, each returned once. */
  takeSentences: (tour: ActiveTour) => string[];
};

/** Decides what a screen reader says on the way to `stop`. */
export function createLegNarrator(stop: Stop, getFormatters: () => Formatters): LegNarrator {
  const { title } = stop;
  let wasNamed = false;
  let wereDirectionsSpoken = false;
  let isAtStop = false;
  let spokenMilestoneM: number | null = null;
  let closestDistanceM = Infinity;
  let retreatLimitM = INITIAL_RETREAT_LIMIT_M;

  function takeName(): string[] {
    if (wasNamed) return [];
    wasNamed = true;
    return [t('player:nextStopNamed', { title })];
  }

  function takeDistance(tour: ActiveTour): string[] {
    const guidance = getGuidance(getListenerPosition(tour), stop);
    if (!guidance) return [];
    const { distanceM, accuracyM } = guidance;
    const text = describeSpokenGuidance(guidance, getCourseDeg(tour), getFormatters());
    const milestoneM = getDistanceMilestoneM(distanceM);
    closestDistanceM = Math.min(closestDistanceM, distanceM + accuracyM);

    if (spokenMilestoneM === null || milestoneM < spokenMilestoneM) {
      spokenMilestoneM = milestoneM;
      retreatLimitM = INITIAL_RETREAT_LIMIT_M;
      return [text];
    }
    if (distanceM - accuracyM < closestDistanceM + retreatLimitM) return [];
    spokenMilestoneM = milestoneM;
    closestDistanceM = distanceM;
    retreatLimitM *= 2;
    return [t('player:movingAway', { title }), text];
  }

  function takeDirections(tour: ActiveTour): string[] {
    const directions = getDirections(tour, stop);
    if (!directions || wereDirectionsSpoken) return [];
    wereDirectionsSpoken = true;
    return [directions];
  }

  /** A stop is offered once, so entering it again would otherwise be silent. */
  function takeEntry(tour: ActiveTour): string[] {
    const position = getListenerPosition(tour);
    if (!position) return [];
    const wasAtStop = isAtStop;
    isAtStop = isNearStop(stop, position, wasAtStop ? EXIT_MARGIN_M : 0);
    const wasOffered = tour.state.offerHistory.arrivedStopIds.includes(stop.id);
    return isAtStop && !wasAtStop && wasOffered ? [t('player:atOfferedStop', { title })] : [];
  }

  return {
    stop,
    takeSentences(tour) {
      const entry = takeEntry(tour);
      const guidance = [...takeName(), ...takeDistance(tour), ...takeDirections(tour)];
      return entry.length > 0 ? entry : guidance;
    },
  };
}
