import { findStop, getOfferKind, isSignalFault, type Signal } from '@cobbletale/domain';
import { t } from 'i18next';

import { getNextStop } from './guidanceText';
import { createLegNarrator, type LegNarrator } from './legNarrator';
import type { ActiveTour, ListeningDependencies } from './listeningTypes';
import { speakText } from './tourAlerts';

/** Accuracy can alternate all along a street, and is not worth a sentence each time. */
const MIN_ACCURACY_ANNOUNCEMENT_GAP_MS = 15_000;
const ACCURACY_SIGNALS: Signal[] = ['good', 'weak'];

export type TourAnnouncer = {
  /** Makes `announceChanges` speak the next stop and its directions afresh. */
  resetGuidance: () => void;
  /** Speaks what has changed in the signal, the offer and the way to go, but never over a story. */
  announceChanges: (tour: ActiveTour) => void;
  /** Keeps silent until `alert`, which speaks the offer in `tour` itself, has ended. */
  yieldToAlert: (tour: ActiveTour, alert: Promise<void>) => Promise<void>;
};

function joinSentences(sentences: string[]): string {
  return sentences.reduce((text, next) => `${text}${/[.?!]$/.test(text) ? '' : '.'} ${next}`);
}

export function createTourAnnouncer(dependencies: ListeningDependencies): TourAnnouncer {
  const { services, settings, getFormatters, onError } = dependencies;
  const { device, alerts } = services;
  const spokenPassedStopIds = new Set<string>();
  let spokenSignal: { signal: Signal; atMs: number } | null = null;
  let narrator: LegNarrator | null = null;
  let pendingAlertCount = 0;
  let wasInForeground = true;

  function isSignalDue(signal: Signal): boolean {
    if (!spokenSignal) return isSignalFault(signal);
    if (signal === spokenSignal.signal) return false;
    const isAccuracyChange =
      ACCURACY_SIGNALS.includes(signal) && ACCURACY_SIGNALS.includes(spokenSignal.signal);
    return !isAccuracyChange || Date.now() - spokenSignal.atMs >= MIN_ACCURACY_ANNOUNCEMENT_GAP_MS;
  }

  function takeSignal({ signal }: ActiveTour): string[] {
    if (!isSignalDue(signal)) return [];
    spokenSignal = { signal, atMs: Date.now() };
    return [t(`player:signal.${signal}.title`), t(`player:signal.${signal}.advice`)];
  }

  function takePassedOffer({ experience, state }: ActiveTour): string[] {
    const stop = findStop(experience.stops, state.offer?.stopId);
    if (!stop || getOfferKind(state) !== 'passed' || spokenPassedStopIds.has(stop.id)) return [];
    spokenPassedStopIds.add(stop.id);
    return [t('player:alerts.passed', { title: stop.title })];
  }

  function takeGuidance(tour: ActiveTour): string[] {
    const { playback, chosenStopId, offer } = tour.state;
    const stop = getNextStop(tour);
    const isAtOffer = offer !== null && getOfferKind(tour.state) !== 'passed';
    if (!stop || (isAtOffer && offer.stopId !== stop.id)) return [];
    if (narrator?.stop !== stop) {
      // A pause in a story is no reason to speak the next stop's directions.
      if (playback.kind !== 'idle' && chosenStopId === null) return [];
      narrator = createLegNarrator(stop, getFormatters);
    }
    const sentences = narrator.takeSentences(tour);
    // The offer has said where the listener is, so "Later" must not release these sentences.
    return isAtOffer ? [] : sentences;
  }

  /** The notifications that carried the guidance in the background may have gone unread. */
  function resetOnReturn(): void {
    const isInForeground = device.isInForeground();
    if (isInForeground && !wasInForeground) {
      narrator = null;
      spokenSignal = null;
      alerts.dismissGuidance().catch(onError);
    }
    wasInForeground = isInForeground;
  }

  function canSpeak({ state }: ActiveTour): boolean {
    const isAskingAboutAutoPlay = settings.getState().autoPlay === null && device.isInForeground();
    return state.playback.kind !== 'playing' && pendingAlertCount === 0 && !isAskingAboutAutoPlay;
  }

  return {
    resetGuidance() {
      narrator = null;
    },
    announceChanges(tour) {
      if (!device.isScreenReaderEnabled()) return;
      resetOnReturn();
      if (!canSpeak(tour)) return;
      const sentences = [...takePassedOffer(tour), ...takeSignal(tour), ...takeGuidance(tour)];
      if (sentences.length > 0) speakText(dependencies, joinSentences(sentences));
    },
    async yieldToAlert(tour, alert) {
      takePassedOffer(tour);
      pendingAlertCount += 1;
      await alert;
      pendingAlertCount -= 1;
    },
  };
}
