import {
  createEmptyProgress,
  createTourState,
  findResumableStop,
  listHeardStops,
  mergeProgress,
  resolveSample,
  startNextRound,
  type Experience,
  type Progress,
  type TourCommand,
} from '@cobbletale/domain';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/store/readonlyStore';

import type {
  ActiveTour,
  ListeningDependencies,
  ListeningState,
  TourMode,
  TourOptions,
} from './listeningTypes';
import { createScreenStore } from './screenStore';
import { createTourLocation } from './tourLocation';
import { createTourRecords, type TourRecords } from './tourRecords';
import { runTour, type TourRunner } from './tourRunner';

export type Listening = Pick<
  TourRecords,
  'load' | 'onMilestone' | 'isSampleOnly' | 'wasReviewRequested' | 'recordReviewRequest'
> & {
  store: ReadonlyStore<ListeningState>;
  /**
   * Starts `experience`, ending any other tour, and plays `stopId` or the stop left unfinished.
   * Resolves once `store` shows the tour.
   */
  startTour: (experience: Experience, options?: TourOptions) => Promise<void>;
  send: (command: TourCommand) => void;
  pause: () => void;
  /** Ends the tour, leaving a recap if any stop was heard. */
  endTour: () => void;
  /** Puts the tour away for later, with its progress saved and no recap. */
  closeTour: () => void;
  dismissRecap: () => void;
  /** Prompts for location, then for arrival notifications. */
  requestPermissions: () => Promise<void>;
};

function isComplete({ experience, state }: ActiveTour): boolean {
  return listHeardStops(experience.stops, state.progress).length === experience.stops.length;
}

export function createListening(dependencies: ListeningDependencies): Listening {
  const { services, session, settings, progress, offline, onError } = dependencies;
  const liveStore = createStore<ListeningState>(() => ({ tour: null, recap: null }));
  const screens = createScreenStore(liveStore);
  const records = createTourRecords(dependencies);
  const tourLocation = createTourLocation(services.location, onError);
  let runner: TourRunner | null = null;
  let releaseExperience: (() => void) | null = null;

  /** Stops sound and location without saving. */
  function discardTour(): void {
    runner?.close();
    releaseExperience?.();
    runner = null;
    releaseExperience = null;
    liveStore.setState({ tour: null, recap: null });
  }

  function closeTour(): void {
    runner?.dispatch({ type: 'end' });
    discardTour();
  }

  function closeWithRecap(): void {
    const { tour } = liveStore.getState();
    if (!tour) return;
    const { experience, isRehearsal, state } = tour;
    discardTour();
    if (listHeardStops(experience.stops, state.progress).length === 0) return;
    if (!isRehearsal) records.recordRecap(state.progress);
    liveStore.setState({ recap: { experience, isRehearsal, progress: state.progress } });
    void services.device.announce(
      t(isComplete(tour) ? 'player:recap.complete' : 'player:recap.partial'),
    );
  }

  function loadProgress(experienceId: string, mode: TourMode): Progress {
    const saved = mode === 'rehearsal' ? undefined : progress.getState()[experienceId];
    if (!saved) return createEmptyProgress(experienceId);
    if (mode !== 'restart') return saved;
    const nextRound = startNextRound(saved, Date.now());
    void progress.set(experienceId, nextRound);
    return nextRound;
  }

  function settleSample({ experience, isRehearsal, state }: ActiveTour): void {
    if (isRehearsal || !records.isSampleOnly(state.progress)) return;
    const resolution = resolveSample(state, Date.now());
    if (resolution === 'keep') records.clearSample(experience.id);
    if (resolution === 'discard') runner?.dispatch({ type: 'discard_sample' });
  }

  function openTour(experience: Experience, mode: TourMode): void {
    const isRehearsal = mode === 'rehearsal';
    const state = createTourState({
      stops: experience.stops,
      progress: loadProgress(experience.id, mode),
      offerHistory: isRehearsal ? undefined : records.getOfferHistory(experience.id),
      nowMs: Date.now(),
    });
    const initialTour: ActiveTour = {
      experience,
      isRehearsal,
      state,
      signal: 'searching',
      isAudioLoading: false,
    };
    const isReplay = isComplete(initialTour);
    if (!isRehearsal) {
      releaseExperience = offline.retainExperience(experience);
      records.recordStart(state.progress);
    }
    runner = runTour(dependencies, {
      initialTour,
      tourLocation,
      onChange: (tour) => liveStore.setState({ tour }),
      onRecordEffect(effect) {
        if (!isRehearsal) records.recordEffect(experience.id, effect);
      },
      onSettled(tour) {
        const isIdle = tour.state.playback.kind === 'idle' && tour.state.quizStopId === null;
        if (isIdle && !isReplay && isComplete(tour)) closeWithRecap();
        else settleSample(tour);
      },
    });
  }

  async function requestPermissions(): Promise<void> {
    const access = await services.location.requestAccess();
    // Android refuses to start location updates while the next prompt covers the app.
    await tourLocation.refresh();
    const shouldNotify =
      settings.getState().notifyOnArrival || services.device.isScreenReaderEnabled();
    if (access === 'granted' && shouldNotify) {
      await services.alerts.requestPermission(t('player:alerts.channelName'));
    }
  }

  function startTour(
    experience: Experience,
    { stopId, mode = 'continue', isReading }: TourOptions,
  ): void {
    const { tour } = liveStore.getState();
    const isAlreadyOpen =
      mode === 'continue' && tour?.experience.id === experience.id && !tour.isRehearsal;
    const isWalk = experience.type !== 'museum_guide';
    if (!isAlreadyOpen) {
      closeTour();
      openTour(experience, mode);
      // Sampling one stop, perhaps from home, is no reason to ask for permissions.
      if (isWalk && !stopId) requestPermissions().catch(onError);
    }
    const state = liveStore.getState().tour?.state;
    if (isWalk && state && stopId) records.recordSample(state.progress, stopId);
    const shouldResume = state && (isWalk || !settings.getState().prefersReading);
    const firstStopId =
      stopId ?? (shouldResume ? findResumableStop(state.stops, state.progress)?.id : undefined);
    if (firstStopId && !isReading) runner?.dispatch({ type: 'play', stopId: firstStopId });
    runner?.dispatch({ type: 'resume_location' });
  }

  progress.subscribe((recordsById) => {
    const { tour } = liveStore.getState();
    const saved = tour && !tour.isRehearsal ? recordsById[tour.experience.id] : undefined;
    if (tour && saved && saved !== tour.state.progress)
      runner?.replaceProgress(mergeProgress(tour.state.progress, saved));
  });

  // A guest's tour continues into their account. An account's tour must not be saved as another's.
  session.subscribe((current, previous) => {
    if (previous.user && current.user?.id !== previous.user.id) discardTour();
  });

  return {
    ...records,
    store: screens.store,
    startTour: (experience, options = {}) => screens.runBatch(() => startTour(experience, options)),
    send: (command) => void screens.runBatch(() => runner?.dispatch(command)),
    pause: () => runner?.dispatch({ type: 'pause' }),
    endTour() {
      runner?.dispatch({ type: 'end' });
      closeWithRecap();
    },
    closeTour,
    dismissRecap: () => liveStore.setState({ recap: null }),
    requestPermissions,
  };
}
