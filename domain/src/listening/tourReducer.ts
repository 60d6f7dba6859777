import type { Fix } from './fix';
import { applyFixes, restartDetection, suspendIfInactive } from './locationTransitions';
import { arriveManually, dismissOffer, getOfferKind, presentNextOffer } from './offerQueue';
import {
  advancePosition,
  failPlayback,
  finishStory,
  markStopRead,
  pausePlayback,
  playStop,
  seekPlayback,
} from './playbackTransitions';
import { discardSample } from './sampling';
import { listStateEffects, type TourEffect } from './tourEffects';
import { getCurrentStopId, type Offer, type TourContext, type TourState } from './tourState';

/** What the listener does on screen. */
export type TourCommand =
  | { type: 'play'; stopId: string }
  | { type: 'pause' }
  | { type: 'seek'; positionSec: number }
  | { type: 'skip'; offsetSec: number }
  | { type: 'arrive_manually'; stopId: string }
  | { type: 'dismiss_offer' }
  | { type: 'choose_next'; stopId: string }
  | { type: 'mark_read'; stopId: string }
  | { type: 'close_quiz' }
  | { type: 'resume_location' }
  | { type: 'end' };

/** What the audio player reports about the stop that it holds. */
export type AudioReport =
  | { type: 'audio_position'; positionSec: number }
  | { type: 'audio_paused' | 'audio_resumed' | 'audio_finished' | 'audio_failed' };

export type TourEvent =
  | TourCommand
  | (AudioReport & { stopId: string })
  | { type: 'fixes'; fixes: readonly Fix[] }
  | { type: 'discard_sample' };

export type TourTransition = { state: TourState; effects: TourEffect[] };

function applyEvent(state: TourState, event: TourEvent, context: TourContext): TourState {
  const { nowMs } = context;
  switch (event.type) {
    case 'play':
    case 'audio_resumed':
      return playStop(state, event.stopId, nowMs);
    case 'pause':
      return pausePlayback(state, 'listener', nowMs);
    case 'audio_paused':
      return pausePlayback(state, 'system', nowMs);
    case 'seek':
      return seekPlayback(state, event.positionSec, nowMs);
    case 'skip':
      return seekPlayback(state, state.positionSec + event.offsetSec, nowMs);
    case 'audio_position':
      return advancePosition(state, event.positionSec, nowMs);
    case 'audio_finished':
      return finishStory(state, event.stopId, context);
    case 'audio_failed':
      return failPlayback(state, event.stopId, nowMs);
    case 'arrive_manually':
      return arriveManually(state, event.stopId, context);
    case 'dismiss_offer':
      return dismissOffer(state);
    case 'choose_next':
      return { ...state, chosenStopId: event.stopId };
    case 'mark_read':
      return markStopRead(state, event.stopId, nowMs);
    case 'close_quiz':
      return { ...state, quizStopId: null };
    case 'resume_location':
      return state.isLocationSuspended ? restartDetection(state, nowMs) : state;
    case 'discard_sample':
      return discardSample(state, nowMs);
    case 'end':
      return { ...pausePlayback(state, 'listener', nowMs), queuedOffers: [] };
    case 'fixes':
      return suspendIfInactive(applyFixes(state, event.fixes, nowMs), nowMs);
  }
}

/** True for a late report about a story that is no longer playing. */
function isOutdatedReport({ playback }: TourState, event: TourEvent): boolean {
  switch (event.type) {
    case 'audio_position':
    case 'audio_paused':
    case 'audio_failed':
      return playback.kind !== 'playing' || playback.stopId !== event.stopId;
    case 'audio_finished':
      // The end report can follow a pause that was made in the story's last moment.
      return getCurrentStopId({ playback }) !== event.stopId;
    default:
      return false;
  }
}

function createAlertEffect(state: TourState, { stopId, kind }: Offer): TourEffect {
  const { playback, isReading } = state;
  const mayBeInCall = playback.kind === 'paused' && playback.pausedBy === 'system';
  return {
    kind: 'alert',
    detection: { stopId, kind },
    isBehind: getOfferKind(state) === 'passed',
    isAutoPlaying: playback.kind === 'playing',
    isSilent: isReading || mayBeInCall,
  };
}

function listEventEffects(before: TourState, after: TourState, event: TourEvent): TourEffect[] {
  const currentStopId = getCurrentStopId(after);
  if ((event.type === 'seek' || event.type === 'skip') && currentStopId !== null) {
    return [{ kind: 'seek_audio', stopId: currentStopId, positionSec: after.positionSec }];
  }
  if (
    (event.type === 'audio_finished' || event.type === 'mark_read') &&
    after.progress !== before.progress
  ) {
    return [
      {
        kind: 'complete_stop',
        stopId: event.stopId,
        isFirstTime: !before.progress.completedStopIds.includes(event.stopId),
      },
    ];
  }
  return [];
}

/** The listening state machine. An empty `fixes` event only lets time pass. */
export function reduceTour(
  before: TourState,
  event: TourEvent,
  context: TourContext,
): TourTransition {
  if (isOutdatedReport(before, event)) return { state: before, effects: [] };

  const lastActivity =
    event.type === 'fixes' ? before.lastActivity : { ...before.lastActivity, atMs: context.nowMs };
  const { state, newOffer } = presentNextOffer(
    applyEvent({ ...before, lastActivity }, event, context),
    context,
  );
  return {
    state,
    effects: [
      ...(newOffer ? [createAlertEffect(state, newOffer)] : []),
      ...listStateEffects(before, state),
      ...listEventEffects(before, state, event),
    ],
  };
}
