import { isNearStop } from './geofence';
import { recordOffer, wasOffered } from './offerHistory';
import { pausePlayback, playStop, withdrawOffers } from './playbackTransitions';
import { findStop, type Offer, type TourContext, type TourState } from './tourState';

/** Beyond its radius by this much, a waiting stop is offered instead of played. */
const FAR_BEHIND_MARGIN_M = 60;
/** Beyond its radius by this much, an unanswered offer gives way to a newer one. */
const LEFT_STOP_MARGIN_M = 15;
/** After this long without a fix, the listener may have walked beyond `FAR_BEHIND_MARGIN_M`. */
const MAX_POSITION_AGE_MS = 60_000;

/** True when the listener is within `marginM` of the radius of an offered stop that was not passed. */
function isOfferWithin({ stops, detector }: TourState, offer: Offer, marginM: number): boolean {
  return (
    offer.kind !== 'passed' &&
    isNearStop(findStop(stops, offer.stopId), detector.lastTrackFix, marginM)
  );
}

/** The queued offer that the listener is still near, earliest in route order. */
function findNearbyOffer(state: TourState): Offer | undefined {
  const getRouteIndex = (offer: Offer): number =>
    state.stops.findIndex(({ id }) => id === offer.stopId);
  return state.queuedOffers
    .filter((offer) => isOfferWithin(state, offer, FAR_BEHIND_MARGIN_M))
    .sort((first, second) => getRouteIndex(first) - getRouteIndex(second))[0];
}

/** The queued offer that comes next: a nearby arrival, else the most recent. */
export function getNextQueuedOffer(state: TourState): Offer | undefined {
  return findNearbyOffer(state) ?? state.queuedOffers.at(-1);
}

function dropOfferLeftBehind(state: TourState): TourState {
  if (!state.offer || isOfferWithin(state, state.offer, LEFT_STOP_MARGIN_M)) return state;
  return { ...state, offer: null };
}

function isBehind(state: TourState, offer: Offer): boolean {
  return offer.source !== 'listener' && !isOfferWithin(state, offer, FAR_BEHIND_MARGIN_M);
}

/** How to word the offer on screen: `passed` once the listener has gone by, however it was detected. */
export function getOfferKind(state: TourState): Offer['kind'] | null {
  const { offer } = state;
  return offer && (isBehind(state, offer) ? 'passed' : offer.kind);
}

/** The stops that the listener has gone by, and is being asked about or is about to be. */
export function listStopIdsBehind(state: TourState): string[] {
  const offers = state.offer ? [state.offer, ...state.queuedOffers] : [];
  return offers.filter((offer) => isBehind(state, offer)).map(({ stopId }) => stopId);
}

/** "Later". Declining a stop from beyond it skips it, so guidance does not point back. */
export function dismissOffer(state: TourState): TourState {
  const { offer, chosenStopId, skippedStopIds } = state;
  if (!offer || !isBehind(state, offer)) return { ...state, offer: null };
  return {
    ...state,
    offer: null,
    chosenStopId: chosenStopId === offer.stopId ? null : chosenStopId,
    skippedStopIds: [...skippedStopIds, offer.stopId],
  };
}

/** Queues a new detection, unless its stop is heard, already offered in this way, or playing. */
export function enqueueOffer(state: TourState, offer: Offer, nowMs: number): TourState {
  const { playback, progress, offerHistory } = state;
  if (progress.completedStopIds.includes(offer.stopId) || wasOffered(offerHistory, offer))
    return state;
  if (offerHistory.arrivedStopIds.includes(offer.stopId)) return state;
  if (playback.kind === 'playing' && playback.stopId === offer.stopId) {
    return { ...state, offerHistory: recordOffer(offerHistory, offer, nowMs) };
  }
  const withdrawn = withdrawOffers(state, offer.stopId);
  // "I'm here" is used when the position is wrong, so only an arrival overrules it.
  const shouldKeepOffer = withdrawn.offer?.source === 'listener' && offer.kind !== 'arrived';
  const cleared = shouldKeepOffer ? withdrawn : dropOfferLeftBehind(withdrawn);
  return { ...cleared, queuedOffers: [...cleared.queuedOffers, offer], quizStopId: null };
}

/** "I'm here": an arrival that needs no fix and works even for a stop that was offered before. */
export function arriveManually(
  state: TourState,
  stopId: string,
  { nowMs, autoPlay }: TourContext,
): TourState {
  if (!findStop(state.stops, stopId)) return state;
  const offer: Offer = { stopId, kind: 'arrived', source: 'listener' };
  const recorded = {
    ...withdrawOffers(state, stopId),
    offerHistory: recordOffer(state.offerHistory, offer, nowMs),
  };
  if (autoPlay && !state.isReading) return playStop(recorded, stopId, nowMs);
  return { ...pausePlayback(recorded, 'listener', nowMs), offer, quizStopId: null };
}

function canAutoPlay(state: TourState, offer: Offer, nowMs: number): boolean {
  const isWaitingForStory = state.playback.kind === 'idle' || state.playback.kind === 'failed';
  const isListenerBusy = state.isReading || state.quizStopId !== null;
  const positionAgeMs = nowMs - (state.detector.lastTrackFix?.timestampMs ?? -Infinity);
  return (
    isWaitingForStory &&
    !isListenerBusy &&
    offer.kind === 'arrived' &&
    offer.source !== 'delayed_fix' &&
    positionAgeMs <= MAX_POSITION_AGE_MS &&
    isOfferWithin(state, offer, FAR_BEHIND_MARGIN_M)
  );
}

type Presentation = { state: TourState; newOffer: Offer | null };

/**
 * Shows or auto-plays the next queued offer once nothing plays and the offer on screen has been
 * answered or left behind. `newOffer` is set the first time that an offer is presented.
 */
export function presentNextOffer(
  current: TourState,
  { nowMs, autoPlay }: TourContext,
): Presentation {
  const offer = current.playback.kind === 'playing' ? undefined : getNextQueuedOffer(current);
  if (!offer) return { state: current, newOffer: null };

  const state = isOfferWithin(current, offer, LEFT_STOP_MARGIN_M)
    ? dropOfferLeftBehind(current)
    : current;
  if (state.offer) return { state, newOffer: null };

  const dequeued = {
    ...withdrawOffers(state, offer.stopId),
    offerHistory: recordOffer(state.offerHistory, offer, nowMs),
  };
  return {
    state:
      autoPlay && canAutoPlay(state, offer, nowMs)
        ? playStop(dequeued, offer.stopId, nowMs)
        : { ...dequeued, offer },
    newOffer: wasOffered(state.offerHistory, offer) ? null : offer,
  };
}
