import { getDistanceMilestoneM, type Signal } from '@cobbletale/domain';
import { t } from 'i18next';

import { describeGuidance, getGuidance, getListenerPosition, getNextStop } from './guidanceText';
import type { ActiveTour, ListeningDependencies } from './listeningTypes';

/** Accuracy that hovers at the limit would otherwise be announced every second. */
const MIN_SIGNAL_ANNOUNCEMENT_GAP_MS = 15_000;

export type TourAnnouncer = {
  /** Speaks the next stop and its directions. */
  announceNextStop: (tour: ActiveTour) => void;
  /** Speaks a changed signal or next stop, or a newly reached milestone, but never over a story. */
  announceChanges: (tour: ActiveTour) => void;
};

export function createTourAnnouncer({
  services: { device },
  getFormatters,
}: ListeningDependencies): TourAnnouncer {
  let lastSignal: { signal: Signal; atMs: number } = { signal: 'searching', atMs: -Infinity };
  let lastMilestone: { stopId: string; distanceM: number } | null = null;
  let lastNamedStopId: string | undefined;

  /** Describes the way to the next stop, and records its milestone as spoken. */
  function takeGuidanceText(tour: ActiveTour): string | null {
    const stop = getNextStop(tour);
    const guidance = getGuidance(getListenerPosition(tour), stop);
    if (!stop || !guidance) return null;
    const distanceM = getDistanceMilestoneM(guidance.distanceM);
    if (lastMilestone?.stopId === stop.id && distanceM >= lastMilestone.distanceM) return null;
    lastMilestone = { stopId: stop.id, distanceM };
    return describeGuidance(guidance, getFormatters());
  }

  function canSpeak({ state }: ActiveTour): boolean {
    return device.isScreenReaderEnabled() && state.playback.kind !== 'playing' && !state.offer;
  }

  function announceNextStop(tour: ActiveTour): void {
    const stop = getNextStop(tour);
    if (!stop || !canSpeak(tour)) return;
    lastNamedStopId = stop.id;
    lastMilestone = null;
    const sentences = [
      t('player:nextStopNamed', { title: stop.title }),
      takeGuidanceText(tour),
      stop.directions,
    ];
    void device.announce(sentences.filter(Boolean).join('. '));
  }

  return {
    announceNextStop,
    announceChanges(tour) {
      if (!canSpeak(tour)) return;
      const nowMs = Date.now();
      if (
        tour.signal !== lastSignal.signal &&
        nowMs - lastSignal.atMs >= MIN_SIGNAL_ANNOUNCEMENT_GAP_MS
      ) {
        lastSignal = { signal: tour.signal, atMs: nowMs };
        void device.announce(
          `${t(`player:signal.${tour.signal}.title`)}. ${t(`player:signal.${tour.signal}.advice`)}`,
        );
      }
      // A pause in a story is no reason to speak the next stop's directions.
      const isWalking = tour.state.playback.kind === 'idle' || tour.state.chosenStopId !== null;
      if (isWalking && getNextStop(tour)?.id !== lastNamedStopId) announceNextStop(tour);
      const guidanceText = getNextStop(tour)?.id === lastNamedStopId && takeGuidanceText(tour);
      if (guidanceText) void device.announce(guidanceText);
    },
  };
}
