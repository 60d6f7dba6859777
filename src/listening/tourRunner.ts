import {
  classifySignal,
  getCurrentStopId,
  reduceTour,
  type TourEffect,
  type TourEvent,
  type TourState,
} from '@cobbletale/domain';
import { t } from 'i18next';

import { getNextStop } from './guidanceText';
import type { ActiveTour, ListeningDependencies } from './listeningTypes';
import { alertAudioFailure, alertDetection, alertSuspension } from './tourAlerts';
import { createTourAnnouncer } from './tourAnnouncer';
import { openTourAudio } from './tourAudio';
import type { LocationStatus, LocationSubscriber, TourLocation } from './tourLocation';

/** Notices a lost signal while no fix arrives. Nothing else depends on it: Android freezes timers. */
const CLOCK_INTERVAL_MS = 2000;

/** The effects that outlive a tour, which a rehearsal drops. */
export type RecordEffect = Extract<
  TourEffect,
  { kind: 'save_progress' | 'save_offer_history' | 'complete_stop' }
>;

type RunnerOptions = {
  initialTour: ActiveTour;
  tourLocation: TourLocation;
  onChange: (tour: ActiveTour) => void;
  onRecordEffect: (effect: RecordEffect) => void;
  /** Called after each event's effects have run. */
  onSettled: (tour: ActiveTour) => void;
};

export type TourRunner = {
  dispatch: (event: TourEvent) => void;
  /** Adopts progress that was merged outside the tour, without saving it again. */
  replaceProgress: (progress: TourState['progress']) => void;
  close: () => void;
};

/** Feeds one tour's events to the listening rules, and runs the effects that they return. */
export function runTour(
  dependencies: ListeningDependencies,
  { initialTour, tourLocation, onChange, onRecordEffect, onSettled }: RunnerOptions,
): TourRunner {
  const { services, settings, offline, isRecording, onError } = dependencies;
  const { experience, isRehearsal } = initialTour;
  const isWalk = experience.type !== 'museum_guide';
  let tour = initialTour;
  let locationStatus: LocationStatus = { access: 'granted', startedAtMs: Date.now() };
  let prefetchedStopId: string | undefined;
  let alertedStopId: string | null = null;
  let isClosed = false;

  const announcer = createTourAnnouncer(dependencies);
  const audio = openTourAudio(dependencies, experience, {
    dispatch: dispatchEvent,
    onLoadingChange: (isAudioLoading) => updateTour({ isAudioLoading }),
  });
  const locationSubscriber: LocationSubscriber = {
    notice: { title: experience.title, body: t('player:alerts.trackingBody') },
    onFixes: (fixes) => dispatchEvent({ type: 'fixes', fixes }),
    onStatus(status) {
      locationStatus = status;
      dispatchEvent({ type: 'fixes', fixes: [] });
    },
  };

  function updateTour(changes: Partial<ActiveTour>): void {
    if (isClosed) return;
    tour = { ...tour, ...changes };
    onChange(tour);
  }

  function dismissAlert(): void {
    alertedStopId = null;
    services.alerts.dismiss().catch(onError);
  }

  function dismissAnsweredAlert({ state }: ActiveTour): void {
    const openStopIds = [state.offer?.stopId, getCurrentStopId(state)];
    if (alertedStopId !== null && !openStopIds.includes(alertedStopId)) dismissAlert();
  }

  function runEffect(effect: TourEffect): void {
    switch (effect.kind) {
      case 'alert': {
        alertedStopId = effect.detection.stopId;
        const prelude = alertDetection(dependencies, experience, effect).catch(onError);
        if (effect.isAutoPlaying) audio.delayNextPlay(prelude);
        void announcer.yieldToAlert(tour, prelude);
        return;
      }
      case 'set_audio':
        return audio.setTarget(effect.target, effect.startSec);
      case 'stop_audio':
        return audio.clearTarget();
      case 'seek_audio':
        return audio.seek(effect.stopId, effect.positionSec);
      case 'suspend_location':
        tourLocation.setSubscriber(null);
        alertedStopId = null;
        return alertSuspension(dependencies, experience);
      case 'resume_location':
        dismissAlert();
        return tourLocation.setSubscriber(locationSubscriber);
      case 'complete_stop':
        announcer.resetGuidance();
        return onRecordEffect(effect);
      case 'save_progress':
      case 'save_offer_history':
        return onRecordEffect(effect);
    }
  }

  /** Waits for the playing story to load first, so that it has the connection to itself. */
  function prefetchNextStop(): void {
    const isStoryLoading = tour.isAudioLoading && tour.state.playback.kind === 'playing';
    const stop = isRehearsal || isStoryLoading ? undefined : getNextStop(tour);
    if (!stop || stop.id === prefetchedStopId) return;
    prefetchedStopId = stop.id;
    offline.prefetchStop(experience, stop);
  }

  function dispatchEvent(event: TourEvent): void {
    if (isClosed) return;
    const nowMs = Date.now();
    const { autoPlay, familyMode } = settings.getState();
    const { state, effects } = reduceTour(tour.state, event, {
      nowMs,
      familyMode,
      autoPlay: autoPlay === true && !isRecording(),
    });
    const signal = classifySignal({
      ...locationStatus,
      isSuspended: state.isLocationSuspended,
      lastFix: state.detector.lastFix,
      quality: state.signalQuality,
      nowMs,
    });
    const hasAudioFailed =
      state.playback.kind === 'failed' && tour.state.playback.kind !== 'failed';
    updateTour({ state, signal });
    if (hasAudioFailed) alertAudioFailure(dependencies);
    effects.forEach(runEffect);
    dismissAnsweredAlert(tour);
    if (isWalk) announcer.announceChanges(tour);
    prefetchNextStop();
    onSettled(tour);
  }

  const clock = isWalk ? setInterval(tourLocation.refresh, CLOCK_INTERVAL_MS) : undefined;
  if (isWalk) tourLocation.setSubscriber(locationSubscriber);
  onChange(tour);

  return {
    dispatch: dispatchEvent,
    replaceProgress: (progress) => updateTour({ state: { ...tour.state, progress } }),
    close() {
      isClosed = true;
      clearInterval(clock);
      audio.close();
      services.alerts.dismissGuidance().catch(onError);
      if (!isWalk) return;
      tourLocation.setSubscriber(null);
      dismissAlert();
    },
  };
}
