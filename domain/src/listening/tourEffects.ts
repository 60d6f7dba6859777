import type { Progress } from '../api/library';
import type { OfferHistory } from './offerHistory';
import { getStartPositionSec } from './playbackTransitions';
import type { Detection } from './stopDetector';
import type { TourState } from './tourState';

/** What the one audio player should hold. */
export type AudioTarget = { stopId: string; isPlaying: boolean };

export type TourEffect =
  | {
      kind: 'alert';
      detection: Detection;
      isBehind: boolean;
      isAutoPlaying: boolean;
      isSilent: boolean;
    }
  | { kind: 'set_audio'; target: AudioTarget; startSec: number }
  | { kind: 'stop_audio' }
  | { kind: 'seek_audio'; stopId: string; positionSec: number }
  | { kind: 'save_progress'; progress: Progress }
  | { kind: 'save_offer_history'; offerHistory: OfferHistory }
  | { kind: 'complete_stop'; stopId: string; isFirstTime: boolean }
  | { kind: 'suspend_location' }
  | { kind: 'resume_location' };

/**
 * An offered stop is loaded paused, so that Play on a headset accepts it. A story that the system
 * paused stays loaded instead, because the end of a call resumes whatever the player holds.
 */
function getAudioTarget({ playback, offer }: TourState): AudioTarget | null {
  if (playback.kind === 'playing') return { stopId: playback.stopId, isPlaying: true };
  if (playback.kind === 'paused' && (playback.pausedBy === 'system' || !offer)) {
    return { stopId: playback.stopId, isPlaying: false };
  }
  return offer && { stopId: offer.stopId, isPlaying: false };
}

/** The effects that bring the player, the storage and location from `before` to `after`. */
export function listStateEffects(before: TourState, after: TourState): TourEffect[] {
  const effects: TourEffect[] = [];
  const previousTarget = getAudioTarget(before);
  const target = getAudioTarget(after);
  if (
    target?.stopId !== previousTarget?.stopId ||
    target?.isPlaying !== previousTarget?.isPlaying
  ) {
    effects.push(
      target
        ? { kind: 'set_audio', target, startSec: getStartPositionSec(after, target.stopId) }
        : { kind: 'stop_audio' },
    );
  }
  if (after.progress !== before.progress)
    effects.push({ kind: 'save_progress', progress: after.progress });
  if (after.offerHistory !== before.offerHistory)
    effects.push({ kind: 'save_offer_history', offerHistory: after.offerHistory });
  if (after.isLocationSuspended !== before.isLocationSuspended) {
    effects.push({ kind: after.isLocationSuspended ? 'suspend_location' : 'resume_location' });
  }
  return effects;
}
